import { DOWN } from '../../core/canvas';
import { fade } from '../../core/colour';
import { FREE, FROSTED, scene } from '../../core/scene';
import { at, band, circle, glow, group, path } from '../../core/shapes';
import { assorted, crowd, oneOf, placed, scatter } from '../../kit/arrange';
import { lotus } from '../../kit/blooms';
import { cottage } from '../../kit/buildings';
import { wisps } from '../../kit/clouds';
import { turret } from '../../kit/fairytale';
import { ridge } from '../../kit/land';
import { NIGHT } from '../../kit/lights';
import {
  banded,
  brushwork,
  colourField,
  eddies,
  marbling,
  splatter,
  spotted,
  washes,
} from '../../kit/paintings';
import { constructivistShape } from '../../kit/patterns';
import { lilyPad } from '../../kit/plants';
import { CRESCENT, grain, sky } from '../../kit/sky';
import { cypress } from '../../kit/trees';
import { sailboat } from '../../kit/vehicles';
import { CANVAS } from './common';

const STAR = ['#fffbe0', '#ffe27a', '#f0c64f', '#a9cfc4', '#4f86c0'];
const NIGHT_STARS = [
  [880, 170, 130],
  [150, 130, 70],
  [400, 90, 52],
  [660, 110, 46],
  [290, 480, 56],
  [980, 430, 50],
];
const NIGHT_WIND = eddies([470, 330, 150], [710, 410, 90], ...NIGHT_STARS);
const NIGHT_SKY = spotted(
  banded(['#14246b', '#1f449a', '#2f6ab8', '#4f94c9', '#1f449a', '#8fc0d0'], [0, 640], 0.1),
  ...NIGHT_STARS.map((spot) => [...spot, STAR]),
  [470, 330, 170, ['#e9f3dc', '#2f6ab8', '#bfe0e0', '#1f449a', '#8fc4dc', '#3f7fc0']],
  [710, 410, 95, ['#e9f3dc', '#2f6ab8', '#a9d6dc', '#3f7fc0']],
);
const LILY_WATER = spotted(
  banded(['#2f6b6b', '#6f9fc9', '#b9a9dc', '#5f8fb8', '#3f7a70', '#4f6fb0'], DOWN, 0.16),
  [620, 300, 170, ['#fbe3d9', '#d9c4e3', '#9fb0dc']],
);
const SEASIDE = spotted(
  banded(['#7fb0e9', '#f7c9d9', '#ffe08a', '#4fb5c9', '#2f6fc0', '#3f4fa8'], DOWN, 0.01),
  [700, 310, 110, ['#fff', '#ffd03c', '#ff8a4a']],
  [700, 520, 70, ['#ffd97a', '#ff9d7a']],
  [700, 650, 50, ['#ffb08a', '#b08ad0']],
);

export const paintings = [
  scene(
    'Swirling Night',
    'brushwork',
    NIGHT,
    [
      band('#1f449a'),
      brushwork(NIGHT_SKY, NIGHT_WIND, { count: 7500, length: 50, width: 7, stray: 9, x: [-60, 1100] }),
      NIGHT_STARS.map(([x, y, radius]) => glow(x, y, radius * 1.2, '#fff0a0', 0.7)),
      at(880, 170, 110, path(CRESCENT, '#f5a82e')),
      group(
        { warp: { frequency: 0.05, amount: 9 } },
        ridge([680, 660, 620, 570], '#1f3573', { haze: 0 }),
        brushwork(
          banded(['#3f63a8', '#1c3570', '#173a52', '#0f2440'], [620, 810]),
          ([x]) => Math.sin(x / 110) * 20 - 8,
          { count: 900, y: [670, 830], width: 6 },
        ),
        crowd(() => cottage('#4f74ad', '#14204a'), {
          count: 15,
          x: [380, 1040],
          y: [690, 780],
          size: [34, 60],
        }),
        at(640, 740, 170, turret(0, 100, 13, '#5f83b8', '#14204a')),
      ),
      group(
        { warp: { frequency: '0.02 0.014', amount: 56 } },
        placed(cypress('#0f2426'), [140, 860, 620], [205, 860, 420], [80, 860, 380]),
        brushwork(
          () => '#24483c',
          () => -90,
          { count: 90, x: [100, 190], y: [520, 840], width: 4, length: 70 },
        ),
      ),
      grain(0.1),
    ],
    FREE,
  ),
  scene('Lily Impression', 'brushwork', CANVAS, [
    band('#5f8fb8'),
    brushwork(LILY_WATER, () => 0, { stray: 70, width: 11 }),
    group(
      { warp: { frequency: 0.05, amount: 22 } },
      crowd(
        () => [
          at(0, 0, 100, assorted(lilyPad, ['#6fae6f', '#9fc47a', '#3f8a70']), { squash: 0.3 }),
          oneOf(null, at(0, 2, 26, lotus('#ff8fb0')), at(8, 2, 22, lotus('#fff0c4'))),
        ],
        { count: 34, y: [90, 780], size: [90, 250] },
      ),
    ),
    grain(0.1),
  ]),
  scene(
    'Dotted Bay',
    'brushwork',
    CANVAS,
    [
      band(['#a9c9f0', '#ffe9c4', '#6fb5d6', '#4f63b5']),
      brushwork(SEASIDE, () => 0, { count: 9000, length: 2, width: 15, stray: 44 }),
      group(
        { warp: { frequency: 0.09, amount: 14 } },
        placed(sailboat('#fff6e6', '#a8304f'), [300, 560, 300], [920, 470, 110]),
      ),
    ],
    FROSTED,
  ),
  scene('Wet on Wet', 'watercolour', CANVAS, [
    band('#fffcf5'),
    washes(
      [220, 240, 290, '#ff6f9f'],
      [560, 470, 300, '#ffb83c'],
      [880, 260, 270, '#35b8cf'],
      [240, 660, 200, '#8f6fe9'],
      [900, 680, 190, '#ff7a5c'],
    ),
    scatter(
      assorted((colour) => circle(0, 0, 50, fade(colour, 0.5)), ['#ff6f9f', '#35b8cf', '#8f6fe9']),
      { count: 70, size: [3, 20] },
    ),
    grain(0.07),
  ]),
  scene('Poured Marble', 'poured paint', CANVAS, [
    marbling(['#0c2f4a', '#14707f', '#6fc4bd', '#f3eee0'], '#d9ae4f'),
  ]),
  scene(
    'Action Painting',
    'poured paint',
    CANVAS,
    [
      sky(),
      ['#c9b99a', '#2f8f9f', '#f0b02e', '#22202b', '#d9452f', '#22202b', '#fff', '#f0b02e'].map(splatter),
      grain(0.08),
    ],
    FROSTED,
  ),
  scene(
    'Composition Nine',
    'abstract',
    CANVAS,
    [
      sky(),
      washes([260, 300, 300, '#f5d98a'], [840, 520, 300, '#a9cfe0']),
      scatter(assorted(constructivistShape, ['#d9402f', '#f0b02e', '#2a5fa8', '#7a3f94', '#2f8f7a']), {
        count: 26,
        x: [60, 1020],
        y: [60, 750],
        size: [110, 330],
        turn: 70,
        apart: 125,
      }),
      grain(0.08),
    ],
    FROSTED,
  ),
  scene('Color Field', 'abstract', CANVAS, [
    band(['#b5302f', '#8f2238']),
    colourField(60, 320, '#f58a2e'),
    colourField(410, 60, '#ffd08a'),
    colourField(500, 250, '#4a1838'),
    wisps([-200, 1000], '#ff6a3c', 0.2),
    grain(0.14),
  ]),
];
