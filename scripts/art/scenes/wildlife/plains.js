import { between, fade } from '../../core/colour';
import { FREE, scene } from '../../core/scene';
import { at, band } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { elephant, flock, giraffe, horse, wanderer } from '../../kit/beasts';
import { clouds, mist, streaks, wisps } from '../../kit/clouds';
import { dune, groundShadow, ridge } from '../../kit/land';
import { AUTUMN, light, STORM } from '../../kit/lights';
import { patchedGiraffe } from '../../kit/markedAnimals';
import { cone, peak } from '../../kit/mountains';
import { cutout, silhouette } from '../../kit/parts';
import { grass } from '../../kit/plants';
import { rays, sky, sun } from '../../kit/sky';
import { acacia } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { backlit } from './common';

export const plains = [
  scene(
    'Savanna Dusk',
    'savanna',
    light('#5a2452 #c4434f #fa8438 #ffd070', '#ee8f55 #b5483f #5f1f35 #1f0a1c', '#ffeab0'),
    [
      mirrored(
        560,
        [
          sky(520),
          sun(520, 390, 150),
          streaks([110, 400], { colour: '#ffb070', count: 11, opacity: 0.75 }),
          at(180, 520, 120, cone([0.12, 0])),
          ridge(510, 0.18, { swell: 10, cover: acacia(0.2), size: 44, gap: 130 }),
          mist(515, 36, 0.5),
          ridge(548, 0.9, { swell: 3, haze: 0 }),
          at(930, 552, 330, acacia(0.95)),
          placed(elephant(0.95), [560, 549, 150], [385, 549, 80]),
          at(220, 549, 210, giraffe(0.92)),
          at(110, 549, 140, giraffe(0.92)),
          grass([548, 556], [0.85, 0.95], { count: 420, height: [10, 18] }),
        ],
        { water: [fade('#c4434f', 0.15), fade(0.8, 0.75)] },
      ),
      flock(330, 200, 8, 0.7, 26),
      ridge([760, 810, 820, 750], 1, { haze: 0 }),
      grass([790, 850], [1, 1], { count: 300, height: [50, 120] }),
    ],
    FREE,
  ),
  scene('Bison Plains', 'grassland', AUTUMN, [
    sky(460),
    peak(300, 220, 480, { depth: 0.1, spread: 1.7 }),
    peak(780, 280, 480, { depth: 0.05, spread: 1.9 }),
    ridge(475, ['#e8c47a', '#a8702e'], { swell: 8 }),
    crowd((near) => silhouette('bison', 0.35 + near * 0.3), { count: 12, y: [500, 560], size: [44, 90] }),
    wisps([470, 640], 'haze', 0.7),
    groundShadow(560, 664, 220),
    backlit(at(560, 730, 380, [silhouette('bison', '#24120f'), cutout('bison', ['#7a4428', '#2f1814'])])),
    grass([660, 830], ['#d9a850', '#7a4a22'], { count: 900 }),
  ]),
  scene(
    'Desert Caravan',
    'desert',
    light('#d9684a #f5a85f #ffe3a8', '#f0b878 #d9823f #94452a #3d1a1a', '#fff3cf'),
    [
      sky(520),
      sun(540, 400, 130),
      dune(140, 440, 400, 0.1, 0.35),
      ridge([590, 550, 530, 560], [0.5, 0.7], { swell: 2 }),
      [
        [250, 574, 140],
        [430, 555, 150],
        [620, 541, 160],
      ].map(([x, y, size]) => at(x, y, size, silhouette('camel', 0.95))),
      at(770, 536, 96, wanderer(0.95)),
      ridge([640, 700, 660, 620], [0.75, 0.95], { rough: 1 }),
    ],
  ),
  scene(
    'Giraffe Noon',
    'savanna',
    light('#5fb0dc #bfe3e9 #fff0c9', '#c4cfc0 #dcc070 #a8863c #4f4420', '#fffbe0'),
    [
      sky(540),
      at(760, 530, 190, cone(['#8fa3c4', '#cfd9d0'], '#fff')),
      clouds([[200, 200, 340, 18]]),
      ridge(530, [0.25, 0.6], { swell: 5, cover: acacia('#8a9a60'), size: 60, gap: 150 }),
      at(930, 620, 400, acacia('#4f6030')),
      groundShadow(400, 690, 240, 0.4),
      at(470, 690, 500, patchedGiraffe),
      at(240, 690, 290, patchedGiraffe),
      grass([640, 830], [0.3, 0.75], { count: 800, height: [20, 60] }),
    ],
  ),
  scene('Wild Horses', 'grassland', STORM, [
    band(between(0, 560, ['#3f4f78', '#b58a94', '#ffcf94'])),
    wisps([0, 320], 0.5, 0.8),
    rays(820, 120, { angles: [95, 150], colour: '#ffe3b0' }),
    ridge([420, 480, 440], '#9a8090', { rough: 4 }),
    ridge(540, ['#a88a5f', '#3a2f2c'], { swell: 6 }),
    placed(horse('#6b5250'), [170, 560, 110], [900, 556, 100], [760, 560, 120]),
    wisps([470, 680], '#ffd9a8', 0.9),
    backlit(at(270, 630, 200, horse('#33211f')), at(680, 670, 260, horse('#17121a'))),
    grass([680, 830], ['#7a6440', '#1f1a1c']),
  ]),
];
