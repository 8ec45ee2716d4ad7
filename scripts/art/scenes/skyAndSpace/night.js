import { fade } from '../../core/colour';
import { points } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, band, glow, line, ring } from '../../core/shapes';
import { placed, scatter, wheel } from '../../kit/arrange';
import { flyingCrane, wanderer } from '../../kit/beasts';
import { cloudBank, clouds, streaks } from '../../kit/clouds';
import { ranges, ridge } from '../../kit/land';
import { GLADE, light, NIGHT, POLAR, VIOLET } from '../../kit/lights';
import { peak } from '../../kit/mountains';
import { cutout, silhouette } from '../../kit/parts';
import { aurora, crescent, flare, meteor, moon, sky, sparkle, stars } from '../../kit/sky';
import { constellation, corona, milkyWay, starTrails } from '../../kit/space';
import { pine } from '../../kit/trees';
import { mirrored } from '../../kit/water';

export const night = [
  scene(
    'Milky Way',
    'night sky',
    light('#070a24 #1a1f52 #7a4a7a #e8956a', '#5a3f6b #2f2850 #17142f #08071a', '#ffe9d6'),
    [
      sky(720),
      milkyWay(560, 320, -52),
      stars(420, 680),
      ridge(660, 0.35, { rough: 4, swell: 40 }),
      ridge([760, 700, 640, 720], 1, { haze: 0 }),
      at(740, 650, 120, silhouette('telescope', 1)),
      at(660, 655, 100, wanderer(1)),
    ],
  ),
  scene('Northern Lights', 'night sky', POLAR, [
    mirrored(620, [
      sky(620),
      stars(260, 600),
      aurora([230, 430], { hem: '#4ad9ff' }),
      aurora([470, 240], { height: 380 }),
      peak(200, 500, 620, { depth: 0.6, foot: 0.7, spread: 2 }),
      peak(880, 470, 620, { depth: 0.6, foot: 0.7, spread: 2 }),
      ridge(615, 0.95, { cover: pine(0.95), size: 34, swell: 4 }),
    ]),
  ]),
  scene('Star Trails', 'night sky', NIGHT, [
    sky(760),
    starTrails(640, 320),
    glow(300, 740, 520, '#ff9d6a', 0.4, 0.5),
    ridge([700, 640, 740, 760], 1, { haze: 0, cover: pine(1), size: 70, x: [600, 1100] }),
    at(320, 660, 170, cutout('observatory', 1)),
  ]),
  scene(
    'Total Eclipse',
    'sun and moon',
    light('#070718 #191a45 #4a2f5c #e8824a', '#4a2f52 #2a1c3d #150f26 #08060f', '#ffe6c4'),
    [
      sky(800),
      stars(140, 600),
      at(540, 360, 300, corona('#ffd9a8')),
      at(648, 256, 420, flare('#fff3d9')),
      ranges(2, [730, 780], [0.5, 1], () => ({ haze: 0.1, swell: 26 })),
    ],
  ),
  scene('Crescent Dream', 'sun and moon', VIOLET, [
    sky(),
    stars(260),
    clouds(
      [
        [170, 330, 380, 18],
        [940, 240, 340, 16],
      ],
      ['#b98ae0', '#4a2585'],
    ),
    crescent(560, 350, 170, '#ffe9b0'),
    cloudBank(610, { colours: ['#e3a9ec', '#4f2a8f'], rows: 3, size: 60 }),
    scatter(sparkle('#ffe9b0'), { count: 9, y: [60, 520], size: [30, 64], apart: 150 }),
  ]),
  scene('Meteor Shower', 'night sky', GLADE, [
    sky(760),
    stars(380, 720),
    at(
      0,
      0,
      100,
      scatter(meteor(), { count: 24, x: [200, 1200], y: [-600, 260], size: [120, 420], apart: 90 }),
      { turn: 34 },
    ),
    ridge(720, 0.6, { rough: 4, swell: 36 }),
    ridge(790, 1, { cover: pine(1), size: 110 }),
  ]),
  scene(
    'Star Chart',
    'night sky',
    light('#0c1a45 #14286b #0c1a45', '#34589a #1d3470 #101e4a #060b22', '#ffe0a0'),
    [
      sky(),
      milkyWay(540, 420, 28),
      band(fade(0.6, 0.5)),
      at(540, 405, 100, [
        [130, 260, 390, 500, 512, 560].map((radius) => ring(0, 0, radius, radius, fade('glow', 0.4), 1.4)),
        wheel(12, line('M0-130V-560', fade('glow', 0.25), 1)),
        wheel(120, line('M0-512V-526', fade('glow', 0.6), 1.4)),
      ]),
      stars(420),
      crescent(540, 405, 44),
      at(290, 320, 300, constellation(points('-70,-22 -42,-30 -22,-16 2,-4 8,20 48,22 56,-8 2,-4'))),
      at(
        810,
        490,
        300,
        constellation(points('-26,-46 0,-60 24,-42 8,0 30,48 -20,54 -8,6 -26,-46 -8,6 0,3 8,0')),
      ),
      at(760, 170, 220, constellation(points('-60,-16 -30,18 0,-4 26,22 56,-18'))),
      at(
        330,
        620,
        220,
        constellation(points('-70,20 -36,-10 20,-6 30,-34 56,-40 66,-22 20,-6 36,26 -70,20')),
      ),
    ],
  ),
  scene('Moon Crossing', 'sun and moon', NIGHT, [
    sky(),
    stars(160),
    moon(560, 370, 230, '#fff0d0'),
    streaks([440, 640], { colour: 0.2, opacity: 0.9 }),
    placed(
      flyingCrane(0.9),
      [640, 310, 130, -8],
      [510, 380, 110, -8],
      [390, 330, 90, -8],
      [290, 440, 80, -8],
    ),
    cloudBank(720, { colours: ['#8fa8dc', 0.5], rows: 2 }),
  ]),
];
