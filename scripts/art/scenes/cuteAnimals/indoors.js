import { fade } from '../../core/colour';
import { cycle, steps } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, band, circle, rect, ring } from '../../core/shapes';
import { assorted, placed, scatter, tiled } from '../../kit/arrange';
import { blossom } from '../../kit/blooms';
import { puff } from '../../kit/clouds';
import { head, peeking, sitting } from '../../kit/critters';
import { garland, pennant } from '../../kit/lamps';
import { cake, carton, gingham, heart, pawPrint, pointedHat, strawberry, teacup, tub } from '../../kit/props';
import { sky } from '../../kit/sky';
import {
  bear,
  bunny,
  cat,
  chick,
  CREAM,
  fox,
  frog,
  hamster,
  koala,
  owl,
  panda,
  penguin,
  pig,
  sheep,
  shiba,
} from '../../kit/species';
import { bubble } from '../../kit/water';
import { GINGER, pastel, pet } from './common';

const TABBY = cat('#c4c6d6', '#9497b0');
const SNOWY = cat(CREAM, '#f3dcc4');
const wallpaper = (motif, size = 150) =>
  tiled(at(0, 0, 26, motif), { size, down: size * 0.7, stagger: true, turn: 24 });

export const indoors = [
  scene('Teacup Trio', 'at home', pastel('#ffd9e0', '#ffeede'), [
    sky(600),
    wallpaper(heart('#fff')),
    band('#fff8f0', 590),
    tiled(gingham('#ff9db3'), { size: 90, y: [635, 860] }),
    at(200, 490, 200, peeking(hamster(), teacup('#8fd3c9'))),
    at(870, 490, 200, peeking(bunny(), teacup('#c4a9f0'), 'happy')),
    at(530, 470, 280, peeking(TABBY, teacup('#ff9db3'))),
    placed(strawberry, [350, 690, 64, -20], [740, 710, 56, 24]),
  ]),
  scene('If It Fits', 'at home', pastel('#cfeee6', '#eaf7ea'), [
    sky(620),
    wallpaper(pawPrint('#fff')),
    band(['#f3d9b8', '#e6bf94'], 620),
    at(540, 330, 230, peeking(SNOWY, carton, 'happy')),
    at(540, 472, 300, carton),
    at(200, 560, 210, peeking(GINGER, carton)),
    at(880, 570, 200, peeking(TABBY, carton)),
  ]),
  scene('Berry Picnic', 'treats', pastel('#fff6f0', '#fff0ea'), [
    sky(),
    tiled(gingham('#ff8a94'), { size: 130 }),
    circle(540, 420, 330, '#fff', { shadow: [fade(1, 0.3), 10, 12] }),
    ring(540, 420, 300, 300, '#ffc9d0', 5, { 'stroke-dasharray': '2 16' }),
    pet(430, 580, 310, hamster(), { holds: at(0, 0, 130, strawberry), mood: 'happy' }),
    pet(680, 580, 230, hamster('#c9c4d0'), { tilt: 10 }),
    placed(strawberry, [110, 150, 130, -24], [980, 200, 110, 20], [120, 660, 110, 16], [960, 690, 140, -14]),
    placed(blossom('#fff'), [220, 70, 60], [1020, 440, 64], [60, 420, 54]),
  ]),
  scene('Bubble Bath', 'at home', pastel('#cfe9fb', '#e6f4fd'), [
    sky(),
    tiled(rect(-47, -47, 94, 94, fade('#fff', 0.5), { rx: 10 }), { size: 110 }),
    band('#b5d9f0', 690),
    placed(puff(['#fff', '#f0f3ff']), [300, 520, 260], [790, 520, 260]),
    at(700, 500, 130, sitting(chick, { mood: 'happy' }), { turn: 8 }),
    at(540, 500, 340, peeking(pig, tub('#ffd9a0'), 'happy')),
    at(540, 320, 130, puff('#fff')),
    scatter([circle(0, 0, 48, fade('#b9a3f5', 0.2)), bubble], {
      count: 24,
      y: [40, 460],
      size: [24, 90],
      apart: 110,
    }),
  ]),
  scene('Birthday Party', 'treats', pastel('#e6d9fb', '#ffe9f0'), [
    sky(),
    scatter(
      assorted((colour) => rect(-50, -20, 100, 40, colour, { rx: 20 }), ['#ff9db3', '#ffd76a', '#8fd9c4']),
      { count: 70, size: [12, 24], turn: 90 },
    ),
    garland([30, 30], 80, 12, 90, assorted(pennant, ['#ff9db3', '#ffd76a', '#8fd9c4', '#9fb8f5'])),
    band(['#fff', '#f3e3f0'], 620),
    pet(220, 650, 300, shiba, { hat: pointedHat('#8fd9c4'), tilt: -8 }),
    pet(860, 650, 290, SNOWY, { hat: pointedHat('#ff9db3'), mood: 'happy', tilt: 8 }),
    at(540, 660, 300, cake),
  ]),
  scene('Happy Faces', 'pattern', pastel('#ffeccf', '#ffe0d6'), [
    sky(),
    steps([70, 800], 170, (y, row) =>
      steps([10, 1100], 212, (x, column) => [
        at(
          x + (row % 2) * 106,
          y,
          132,
          head(
            cycle(
              [GINGER, panda, frog, bear(), koala, shiba, pig, owl, chick, fox, penguin(), hamster(), sheep],
              column + row * 5,
            ),
            (row + column) % 3 ? 'open' : 'happy',
          ),
          { turn: column % 2 ? 9 : -9 },
        ),
        at(x + (row % 2) * 106 + 106, y, 24, heart('#ffa9b5')),
      ]),
    ),
  ]),
];
