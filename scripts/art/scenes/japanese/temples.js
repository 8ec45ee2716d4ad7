import { ramp, shaded } from '../../core/colour';
import { times } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, band, glow, path } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { streaks } from '../../kit/clouds';
import { keep, pagoda, torii, VERMILION } from '../../kit/japan';
import { paperLantern } from '../../kit/japaneseCrafts';
import { ranges, ridge } from '../../kit/land';
import { DUSK, light, SUNSET } from '../../kit/lights';
import { moon, sky, stars, sun } from '../../kit/sky';
import { pedestrian } from '../../kit/streets';
import { foliage, pine } from '../../kit/trees';
import { glitter, mirrored } from '../../kit/water';
import { snow } from '../../kit/weather';
import { petals, SAKURA } from './common';

export const temples = [
  scene('Sea Gate', 'shrine', SUNSET, [
    mirrored(
      560,
      [
        sky(540),
        sun(540, 420, 70),
        streaks([90, 340], { colour: '#ffa98a' }),
        ridge([430, 510, 540, 500, 420], 0.2, { rough: 4 }),
        ridge([500, 570, 570, 570, 510], 0.45),
        at(540, 562, 380, torii('#c42a24')),
      ],
      { ripple: 34 },
    ),
    glitter(540, 562),
    flock(200, 250, 5),
  ]),
  scene(
    'Thousand Gates',
    'shrine',
    light('#14261f #3f4a2a #ffdca0', '#ffc98a #b5703c #52301f #1a100f', '#fff0c9'),
    [
      sky(460),
      band([0, 0.5, 0.9], 470),
      path('M590 470H620L900 834H120Z', ['glow', '#7a6a5f']),
      glow(604, 430, 200, 'glow', 1),
      times(13, (n, t) =>
        at(
          604 - 90 * 0.8 ** (12 - n),
          466 + 460 * 0.8 ** (12 - n),
          1250 * 0.8 ** (12 - n),
          torii(ramp(['#ffc47a', '#f2602a', '#b52a1c'], t), ramp(['#e8975a', '#241414'], t)),
        ),
      ),
      at(510, 150, 130, paperLantern('#ffd9a0')),
    ],
  ),
  scene('Castle Blossoms', 'castle', DUSK, [
    sky(640),
    stars(120, 360),
    moon(830, 180, 60),
    glow(500, 430, 420, '#ffd9e0', 0.5),
    at(500, 640, 470, keep('#2f5f63')),
    band(0.8, 630),
    crowd((near) => foliage(SAKURA.map((colour) => shaded(colour, 0.3 - near * 0.25))), {
      count: 46,
      y: [660, 830],
      size: [150, 220],
    }),
    petals(50),
  ]),
  scene(
    'Snow Temple',
    'shrine',
    light('#5f7394 #a9b8cc #e9e9ee', '#d0d6e3 #94a3bd #55668a #232c47', '#fff'),
    [
      sky(600),
      ranges(2, [380, 500], [0.1, 0.25], (depth) => ({ cover: pine(depth), size: 60, haze: 0.9 })),
      at(680, 630, 500, pagoda(VERMILION, ['#fff', '#fff', 0.8])),
      ridge(630, ['#fff', '#c9d3e9'], { swell: 10 }),
      placed(pine(0.85, '#fff'), [980, 670, 400], [90, 650, 330]),
      at(330, 660, 200, torii(VERMILION, '#fff')),
      at(450, 720, 130, pedestrian('#8a2f6b')),
      snow(260),
    ],
  ),
];
