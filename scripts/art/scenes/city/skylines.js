import { fade } from '../../core/colour';
import { times } from '../../core/geometry';
import { FREE, scene } from '../../core/scene';
import { at, band, glow } from '../../core/shapes';
import { along, assorted, oneOf, placed } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { skyline } from '../../kit/buildings';
import { cloudBank, mist, streaks, wisps } from '../../kit/clouds';
import { archedBridge } from '../../kit/japan';
import { bulb, firework, LAMPLIGHT } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { ferrisWheel, suspensionBridge } from '../../kit/landmarks';
import { GOLDEN, light, NIGHT, VIOLET } from '../../kit/lights';
import { spire } from '../../kit/machines';
import { sky, stars, sun } from '../../kit/sky';
import { tree } from '../../kit/trees';
import { glitter, lampsOnWater, mirrored, ocean } from '../../kit/water';

const FAIRGROUND = ['#ff7ad0', '#ffd97a', '#7ae0ff'];

export const skylines = [
  scene(
    'City Lights',
    'skyline',
    light('#081240 #1c3a85 #6f63ad #ff9f70', '#7f6fb0 #35478f #17245c #070d2b', '#ffd9b0'),
    [
      mirrored(
        540,
        [
          sky(440),
          stars(160, 240),
          sun(275, 420, 30),
          streaks([150, 380], { colour: '#ffa9a8', opacity: 0.6 }),
          skyline(540, 230, 0.08, { width: 34, windows: 0, spread: 420, centre: 760 }),
          skyline(540, 400, 0.38, { width: 48, centre: 800, spread: 380, windows: 0.3, x: [500, 1100] }),
          at(690, 540, 450, spire(0.55, LAMPLIGHT)),
          glow(780, 540, 460, '#ff9f6a', 0.6, 0.4),
          skyline(540, 230, 0.7, {
            width: 58,
            windows: 0.34,
            centre: 880,
            spread: 400,
            haze: 0.12,
            x: [540, 1100],
          }),
          at(0, 255, 52, suspensionBridge(470, 290, 0.85, [260, 800], LAMPLIGHT)),
          band(0.95, 532, 541),
          along((t) => [560 + t * 520, 530], 22, 30, glow(0, 0, 50, LAMPLIGHT, 1)),
        ],
        { ripple: 30, water: [fade(0.6, 0.15), fade(0.85, 0.85)] },
      ),
      lampsOnWater(545, [560, 1080], [LAMPLIGHT, '#ff9f7a', '#8fd9ff']),
      glitter(275, 545, { count: 70 }),
    ],
    FREE,
  ),
  scene(
    'Bridge in Fog',
    'bridge',
    light('#7fa9cf #e3cfcf #ffe0bd', '#c9bdcf #8f94b5 #55608a #232c52', '#fff3e0'),
    [
      sky(520),
      sun(540, 330, 36),
      skyline(560, 250, 0.15, { width: 36, windows: 0, centre: 560, spread: 300 }),
      ocean(560),
      suspensionBridge(500, 340, '#cf4a35', [230, 850]),
      cloudBank(650, { colours: ['#fff6ee', '#c4bdd9'], rows: 2 }),
      wisps([440, 680], '#fff', 0.9),
    ],
  ),
  scene('Pier Wheel', 'night out', VIOLET, [
    mirrored(
      600,
      [
        sky(600),
        stars(130, 400),
        skyline(600, 330, 0.35, { width: 50, centre: 150 }),
        at(680, 590, 480, ferrisWheel(0.1, FAIRGROUND)),
        band(0.95, 584, 601),
        along((t) => [t * 1080, 576], 34, 22, assorted(bulb, FAIRGROUND)),
      ],
      { ripple: 40 },
    ),
  ]),
  scene('Festival Sky', 'night out', NIGHT, [
    sky(760),
    [
      [330, 290, 420, '#ff6a8a'],
      [720, 230, 330, '#ffd06a'],
      [900, 420, 220, '#6ae0ff'],
      [560, 450, 170, '#c49aff'],
      [100, 440, 150, '#8affb8'],
    ].map(([x, y, size, colour]) => at(x, y, size, firework(colour))),
    skyline(800, 260, 0.45, { width: 44, spread: 1200 }),
    skyline(840, 210, 0.9, { width: 70, spread: 1400, haze: 0 }),
  ]),
  scene(
    'Central Green',
    'park',
    light('#6fbdee #c4e6f5 #fff6dd', '#b0c9e0 #7f9fc4 #4f6b94 #1f3f38', '#fffbe2'),
    [
      mirrored(570, [
        sky(500),
        skyline(520, 430, 0.02, { width: 56, lamps: ['#fff'], spread: 900 }),
        skyline(530, 300, 0.2, { width: 70, lamps: ['#fff'], spread: 900 }),
        ridge(550, '#5fa855', {
          cover: oneOf(tree('#7fbd55'), tree('#4f9a55')),
          size: 150,
          gap: 56,
          swell: 4,
        }),
        at(540, 572, 380, archedBridge('#f0e6d3'), { squash: 0.7 }),
      ]),
      placed(tree('#2f7a4a'), [20, 900, 460], [1070, 900, 400]),
    ],
  ),
  scene('Morning Haze', 'skyline', GOLDEN, [
    sky(620),
    sun(330, 290, 60),
    times(4, (n, t) => [
      skyline(560 + n * 100, 380 + n * 20, 0.05 + t * 0.75, {
        width: 40 + n * 24,
        windows: 0.12,
        lamps: ['glow'],
        centre: [700, 200, 900, 60][n],
        haze: 0.8 - t * 0.6,
      }),
      n < 3 && mist(560 + n * 100, 90, 0.7),
      n < 3 && band('haze', 559 + n * 100),
    ]),
    flock(520, 170, 6),
  ]),
];
