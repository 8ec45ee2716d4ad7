import { fade } from '../../core/colour';
import { cycle, times } from '../../core/geometry';
import { FROSTED, scene } from '../../core/scene';
import { at, band, glow, line } from '../../core/shapes';
import { placed } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { skyline, terrace, townhouse } from '../../kit/buildings';
import { clouds, mist } from '../../kit/clouds';
import { LAMPLIGHT, streetLamp } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { viaduct } from '../../kit/landmarks';
import { GLADE, light, MORNING, NOON, SUNSET } from '../../kit/lights';
import { CYAN } from '../../kit/machines';
import { sky, sun } from '../../kit/sky';
import { avenue, lightTrails, pedestrian } from '../../kit/streets';
import { tree } from '../../kit/trees';
import { sailboat, train } from '../../kit/vehicles';
import { mirrored, ocean } from '../../kit/water';
import { bokeh, rain, snow } from '../../kit/weather';
import { PASTELS } from './common';

const BRICKS = ['#b5523f', '#3f5a6b', '#e3b877', '#7a3f3c', '#e9dcc4', '#4f7a6b'];

export const streets = [
  scene(
    'Canal Houses',
    'old town',
    MORNING,
    [
      mirrored(
        560,
        [
          sky(420),
          clouds([
            [300, 220, 380, 20],
            [880, 170, 300, 18],
          ]),
          terrace(530, 330, BRICKS),
          band(['#7a6a63', '#4a4040'], 528, 561),
          placed(tree('#6fae55'), [130, 532, 170], [930, 532, 180]),
          placed(streetLamp(), [400, 530, 100], [680, 530, 100]),
        ],
        { water: [fade('#2f6b70', 0.3), fade('#12383f', 0.8)] },
      ),
    ],
    FROSTED,
  ),
  scene(
    'Rainy Avenue',
    'street',
    light('#141f3d #2f4a73 #8fa3b8', '#6b82a3 #3a4f78 #1f2c4f #0b1126', '#ffe9c4'),
    [
      sky(480),
      skyline(470, 330, 0.1, { width: 40 }),
      avenue(560, 450, { lamps: [LAMPLIGHT, '#ffb070'] }),
      mist(450, 120, 0.35),
      placed(streetLamp(), [450, 520, 130], [670, 520, 130], [330, 600, 270], [790, 600, 270]),
      at(610, 560, 100, pedestrian('#ffc94a')),
      at(490, 690, 230, pedestrian('#e0453f')),
      rain(260),
    ],
  ),
  scene('Evening Line', 'transit', SUNSET, [
    sky(560),
    sun(300, 330, 70),
    skyline(700, 520, 0.15, { windows: 0.1, centre: 820 }),
    skyline(830, 470, 0.45, { width: 84, centre: 900, spread: 800 }),
    at(90, 520, 250, train(3, '#d9cfe0', '#e8504a')),
    viaduct(522, 190, 0.88),
  ]),
  scene(
    'Hillside Town',
    'old town',
    NOON,
    [
      sky(520),
      clouds([[880, 330, 420]]),
      ocean(480, ['#4fc4dc', '#1478b5']),
      ridge([170, 330, 520, 840, 900], '#4f8a55', { cover: tree('#5f9a55'), size: 80, x: [-20, 560] }),
      times(6, (row) =>
        times(3 + row * 1.5, (n) =>
          at(
            10 + n * 84 + (row % 2) * 30,
            290 + row * 88 + n * 7,
            190,
            townhouse(cycle(PASTELS, n * 2 + row * 3 + (n > 2)), { slate: '#c9603f', lamps: 0 }),
          ),
        ),
      ),
      band(['#b9a58f', '#7a6a5f'], 790),
      placed(sailboat('#fff'), [880, 560, 80], [1000, 660, 110]),
      flock(760, 170, 5, '#fff'),
    ],
    FROSTED,
  ),
  scene('Rush Hour', 'transit', GLADE, [
    sky(440),
    skyline(430, 330, 0.3, { width: 40, centre: 700, spread: 420 }),
    skyline(440, 190, 0.6, { width: 50, spread: 1000 }),
    band([0.7, 1], 436),
    bokeh(80, [LAMPLIGHT, CYAN], { y: [440, 560], size: [4, 16], opacity: [0.4, 1] }),
    lightTrails(720, 438),
  ]),
  scene(
    'Snowy Tram',
    'transit',
    light('#27335f #5a6a9f #c4b5cf', '#a9a9cf #6b70a3 #3f4578 #1a1c3d', '#fff0d6'),
    [
      sky(500),
      terrace(600, 400, ['#8a5f73', '#5f6b94', '#a8857f', '#4f5a80'], { lamps: 0.6, snow: true }),
      band(['#e3e6f7', '#9fa8d6'], 596),
      line('M-20 676H1100M-20 440H1100M540 520l40-40l-40-40', 0.9, 3),
      glow(540, 690, 380, LAMPLIGHT, 0.5, 0.2),
      at(310, 676, 480, train(1, '#d9403a', '#fff0d6')),
      placed(streetLamp(), [130, 700, 300], [960, 700, 300]),
      snow(240),
    ],
  ),
];
