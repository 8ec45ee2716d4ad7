import { times } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, band } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { tent } from '../../kit/buildings';
import { clouds, wisps } from '../../kit/clouds';
import { dune, ridge, winding } from '../../kit/land';
import { DUSK, GOLDEN, light } from '../../kit/lights';
import { boulder, butte } from '../../kit/mountains';
import { grass } from '../../kit/plants';
import { crescent, sky, stars, sun } from '../../kit/sky';
import { cactus, palm } from '../../kit/trees';
import { mirrored } from '../../kit/water';

export const deserts = [
  scene(
    'Red Mesas',
    'desert',
    light('#3f8fb5 #a9d0cf #ffd9a3', '#eab088 #d4703f #93382a #3d1620', '#ffe9bd'),
    [
      sky(500),
      clouds([
        [250, 190, 380, 16],
        [880, 130, 300, 14],
      ]),
      at(560, 520, 110, butte(0.1, 80)),
      at(230, 550, 290, butte(0.42)),
      at(400, 550, 220, butte(0.38, 8)),
      at(850, 560, 250, butte(0.48, 52)),
      ridge(545, [0.2, 0.55], { swell: 5 }),
      crowd(() => boulder(0.6), { count: 40, y: [560, 800], size: [8, 50] }),
      ridge([740, 790, 720], 0.85),
      placed(cactus(0.95), [110, 770, 300], [960, 750, 190]),
    ],
  ),
  scene('Golden Dunes', 'desert', GOLDEN, [
    sky(380),
    sun(260, 230, 52),
    dune(820, 310, 380, 0.05, 0.3),
    dune(200, 370, 420, 0.12, 0.42),
    dune(700, 430, 560, 0.22, 0.58),
    dune(180, 580, 620, 0.3, 0.7),
    dune(900, 680, 600, 0.36, 0.8),
    wisps([380, 560], 'glow', 0.35),
  ]),
  scene('Oasis Night', 'desert', DUSK, [
    mirrored(570, [
      sky(480),
      stars(240, 420),
      crescent(800, 210, 56),
      dune(260, 380, 420, 0.15, 0.5),
      dune(860, 420, 460, 0.25, 0.6),
      ridge(556, 0.8, { swell: 6 }),
      placed(palm(0.95), [200, 565, 330, -6], [300, 565, 250, 8], [120, 565, 210, -20]),
      at(720, 560, 70, tent('#f2954a')),
    ]),
    ridge([770, 810, 740], 1),
    grass([770, 830], [1, 1], { count: 120, height: [60, 130] }),
  ]),
  scene(
    'Canyon River',
    'canyon',
    light('#5f9fc4 #f3d3b0 #ffdca8', '#f0b894 #d9784a #963a30 #3d1620', '#fff0cf'),
    [
      sky(380),
      sun(560, 250, 30),
      placed(butte(0.05, 110, 60), [380, 410, 100], [760, 410, 120]),
      band([0.1, 0.6], 405),
      winding(560, 406, ['#e9f6e0', '#3fb0b0', '#14707f'], { sway: 110, width: 340 }),
      times(3, (n, t) => [
        at(300 - n * 170, 480 + n * 170, 220 + n * 200, butte(0.2 + t * 0.55, 46, 38)),
        at(850 + n * 140, 470 + n * 180, 200 + n * 190, butte(0.25 + t * 0.55, 40, 42)),
      ]),
      flock(560, 170, 4),
    ],
  ),
];
