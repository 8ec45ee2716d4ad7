import { lit } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, circle } from '../../core/shapes';
import { crowd, placed, stock } from '../../kit/arrange';
import { cottage } from '../../kit/buildings';
import { cloudBank, clouds, mist, streaks, wisps } from '../../kit/clouds';
import { ranges, ridge, terraces, winding } from '../../kit/land';
import { windmill } from '../../kit/landmarks';
import { light, MORNING } from '../../kit/lights';
import { grass, plume } from '../../kit/plants';
import { sky, sun } from '../../kit/sky';
import { cypress, palm, tree } from '../../kit/trees';
import { lightning, rain } from '../../kit/weather';

export const lowlands = [
  scene(
    'Tuscan Morning',
    'farmland',
    light('#9cc6dc #f6e3bd #ffe9b3', '#e2d49c #b3b455 #6f8a34 #253f22', '#fff3c6'),
    [
      sky(380),
      sun(190, 250, 34),
      streaks([60, 220]),
      ranges(2, [350, 400], [0, 0.15], () => ({ rough: 1 })),
      ridge([500, 470, 400, 440], 0.35, { rough: 1 }),
      at(760, 418, 76, cottage('#f3dcae', '#b9583a')),
      placed(cypress(0.9), [670, 425, 110], [645, 432, 84], [850, 428, 120], [878, 436, 90]),
      ridge([500, 540, 620, 560], 0.5, { rough: 1 }),
      ridge([700, 640, 690, 640], 0.66, { rough: 1 }),
      winding(730, 420, ['#fbeec6', '#e3c488'], { to: 420, width: 240, sway: 130, bends: 1.6 }),
      placed(cypress(0.95), [330, 560, 150], [250, 600, 200], [140, 680, 290], [900, 700, 250]),
      crowd(() => circle(0, 0, 50, '#e0452f'), { count: 120, y: [700, 810], size: [4, 11] }),
    ],
  ),
  scene('Rice Terraces', 'farmland', MORNING, [
    sky(260),
    sun(820, 130, 30),
    ranges(2, [190, 250], [0, 0.2]),
    terraces(290, ['#a9d67a', '#c4e3c9', '#8fca6a', '#b9d970', '#9fd07a']),
    mist(290, 110, 0.8),
    wisps([260, 520], '#fff', 0.6),
    at(300, 470, 60, cottage('#b98a5a', '#6b4a34')),
    placed(palm(0.85), [390, 480, 150], [200, 470, 120, -14]),
  ]),
  scene(
    'Harvest Mill',
    'farmland',
    light('#4f9bd1 #a9d6e8 #fdf0cf', '#d9dcb0 #e8c25e #b9842e #5a3a1a', '#fff6d6'),
    [
      sky(480),
      clouds([
        [220, 330, 480, 30],
        [900, 220, 380],
      ]),
      ridge(480, '#9db98a', { cover: tree('#7fa574', '#5f8560'), size: 44, gap: 50 }),
      ridge([540, 530, 490, 520], [0.3, 0.55]),
      at(720, 505, 320, windmill('#f1e3cb')),
      crowd((near) => stock(plume(lit(0.4 + near * 0.1, 0.2), 7, 1.3), 1), {
        count: 620,
        y: [560, 900],
        size: [30, 230],
      }),
    ],
  ),
  scene(
    'Prairie Storm',
    'plain',
    light('#1b2438 #44526b #e8cf9a', '#b9a86a #8a8a3c #4a5a2a #18241a', '#f7ecc9'),
    [
      sky(560),
      lightning([700, 190], [770, 550]),
      at(0, 300, 100, cloudBank(130, { colours: ['#7a86a0', '#232c44'], rows: 3, size: 60 }), {
        squash: -0.8,
      }),
      ridge(550, [0.2, 0.9], { swell: 5 }),
      at(300, 556, 70, cottage('#b23a2e', 0.9)),
      at(190, 556, 130, tree(0.8)),
      winding(340, 556, [0, 0.3], { to: 600, sway: 40, bends: 1 }),
      grass([640, 830], [0.4, 1]),
      rain(160),
    ],
  ),
];
