import { fade } from '../../core/colour';
import { FROSTED, scene } from '../../core/scene';
import { at, band, group, path } from '../../core/shapes';
import { oneOf, scatter } from '../../kit/arrange';
import { tent } from '../../kit/buildings';
import { clouds } from '../../kit/clouds';
import { beachBall, beachUmbrella, fruitSlice, melonSlice } from '../../kit/festive';
import { groundShadow, ridge } from '../../kit/land';
import { GLADE, NOON } from '../../kit/lights';
import { grass } from '../../kit/plants';
import { starfish } from '../../kit/seaLife';
import { crescent, sky, stars, sun } from '../../kit/sky';
import { tree } from '../../kit/trees';
import { sailboat } from '../../kit/vehicles';
import { bubble, caustics, surf } from '../../kit/water';
import { motes } from '../../kit/weather';

export const summer = [
  scene('Beach Day', 'summer view', NOON, [
    sky(380),
    sun(860, 130, 46),
    clouds([[220, 360, 420]]),
    band(['#fbe9bd', '#f0cf94'], 380),
    surf([560, 430], [fade('#c9cfa8', 0.5), '#7fe0d6', '#35bdd6', '#1f94cf'], { top: 380, reach: 16 }),
    at(720, 400, 60, sailboat('#fff')),
    groundShadow(400, 700, 260, 0.3),
    path('M300 670H560L620 740H320Z', '#3fa9d9'),
    at(330, 700, 420, beachUmbrella('#f0504f'), { turn: 10 }),
    groundShadow(830, 712, 70, 0.3),
    at(820, 665, 100, beachBall),
    at(700, 760, 60, starfish('#f2784b'), { squash: 0.6 }),
  ]),
  scene(
    'Summer Fruit',
    'summer close up',
    NOON,
    [
      band(['#7fe6dc', '#3fc9d6']),
      caustics([-20, 2000], 0.6, 0.8),
      group(
        { shadow: [fade('#0f6b80', 0.4), 16, 8] },
        scatter(
          oneOf(
            fruitSlice('#ffd02e', '#ffe35f'),
            fruitSlice('#ff8a1f', '#ffa63c'),
            fruitSlice('#5fb53c', '#b0e06a'),
            at(0, 0, 130, melonSlice),
            at(0, 0, 130, melonSlice),
          ),
          { count: 20, size: [140, 210], turn: 180, apart: 205 },
        ),
      ),
      scatter(bubble, { count: 40, size: [8, 26] }),
    ],
    FROSTED,
  ),
  scene('Firefly Night', 'summer view', GLADE, [
    sky(560),
    stars(160, 420),
    crescent(220, 150, 36),
    ridge(520, 0.4, { cover: tree(0.4, 0.5), size: 110, gap: 50 }),
    ridge(560, [0.55, 1]),
    at(850, 620, 520, tree(0.8, 1, 3.5)),
    at(380, 620, 110, tent('#ffc45e')),
    grass([640, 840], [0.6, 1], { count: 700, height: [30, 130] }),
    motes(90, '#e3ff7a', { y: [300, 800], size: [12, 48] }),
  ]),
];
