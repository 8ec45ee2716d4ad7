import { fade } from '../../core/colour';
import { polyline, times } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, band, glow, group, line } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { flock, wanderer } from '../../kit/beasts';
import { cottage } from '../../kit/buildings';
import { cloudBank, smoke, streaks, wisps } from '../../kit/clouds';
import { ranges, ridge, winding } from '../../kit/land';
import { EMBER, FROST, light, MIST, SPRING, SUNSET } from '../../kit/lights';
import { cliff, cone, peak } from '../../kit/mountains';
import { silhouette } from '../../kit/parts';
import { grass } from '../../kit/plants';
import { rainbow, rays, sky, stars, sun } from '../../kit/sky';
import { spike } from '../../kit/stems';
import { palm, pine, tree } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { jagged, motes } from '../../kit/weather';
import { canopy, trunks } from '../../kit/woods';

export const highlands = [
  scene(
    'Blue Ridges',
    'ridges',
    light('#f2b8a6 #fbdcc0 #fdf0dc', '#c5cfe3 #7f9cc8 #3d6099 #14284f', '#fff6e0'),
    [
      sky(340),
      sun(760, 220, 44),
      ranges(7, [290, 740], [0, 0.95], (depth, t) => t > 0.6 && { cover: pine(depth), size: 50 * t }),
      flock(330, 190),
    ],
  ),
  scene('River Bend', 'valley', SUNSET, [
    sky(380),
    sun(600, 320, 40),
    streaks([60, 260], { colour: '#ff9d7a' }),
    ridge([280, 340, 370, 300], 0.1, { rough: 4 }),
    band([0.25, 0.55, 0.85], 385),
    winding(600, 385, ['glow', '#f9784f', '#8a3a78'], { to: 520, sway: 190, width: 460 }),
    [
      [-20, 260],
      [880, 1100],
    ].map((x) =>
      crowd((near) => pine(0.35 + near * 0.65), { count: 110, x, y: [400, 850], size: [20, 220] }),
    ),
  ]),
  scene('Sleeping Fire', 'volcano', EMBER, [
    mirrored(600, [
      sky(600),
      stars(70, 260),
      glow(620, 260, 380, '#ff7a2e', 0.8),
      at(620, 290, 330, smoke('#3a1428', 0.8)),
      at(620, 590, 320, cone([0.8, 0.6])),
      group({ shine: 6 }, (random) =>
        [-130, -30, 90].map((reach) =>
          line(
            polyline(jagged(random, [620 + reach / 6, 274], [620 + reach, 500], 0.1)),
            ['#ffe08a', fade('#ff4a1f', 0.3)],
            5,
          ),
        ),
      ),
      motes(50, '#ffab4a', { x: [500, 760], y: [120, 290], size: [6, 18] }),
      ridge(585, 0.9, { cover: palm(0.9), size: 56, gap: 40, swell: 8 }),
    ]),
    placed(palm(1), [50, 860, 520, 4]),
  ]),
  scene('Misty Pines', 'forest', MIST, [
    sky(400),
    sun(330, 170, 34),
    times(5, (n, t) => [
      ridge(n % 2 ? [300 + n * 120, 380 + n * 120] : [380 + n * 115, 290 + n * 115], 0.1 + t * 0.85, {
        cover: pine(0.1 + t * 0.85),
        size: 60 + n * 36,
        swell: 30,
        haze: 0.7 - t * 0.6,
      }),
      n < 4 && wisps([300 + n * 120, 480 + n * 120], '#fff', 0.85),
    ]),
    flock(760, 170),
  ]),
  scene('Birch Path', 'forest', SPRING, [
    sky(450),
    sun(540, 360, 10),
    ridge(470, 0.1, { cover: tree(0.12, 0.2), size: 200, gap: 70 }),
    ridge(480, [0.25, 0.75], { swell: 5 }),
    winding(540, 478, ['#fff3cf', '#d9b47c'], { sway: 60, bends: 1.2 }),
    trunks(18, 510, 13, '#e6efd9', { birch: true, clearing: [480, 600] }),
    trunks(8, 650, 36, '#fbf8ee', { birch: true, clearing: [340, 740] }),
    canopy(['#4f9a4a', '#8fce5e', '#e3f59a'], 330),
    rays(540, 0, { strength: 0.35 }),
    [
      [-20, 300],
      [800, 1100],
    ].map((x) => grass([640, 830], [0.45, 0.9], { x, count: 320 })),
  ]),
  scene('Above the Clouds', 'peaks', FROST, [
    sky(460),
    sun(120, 300, 30),
    peak(880, 270, 540, { depth: 0.3, snow: 0.7 }),
    peak(480, 150, 560, { depth: 0.5, snow: 0.7, spread: 0.95 }),
    cloudBank(520, { colours: ['#fff', '#bccbec'] }),
    cliff('right', 850, 600, 0.95, { lean: 130 }),
    at(880, 598, 76, wanderer('#d9483b'), { flip: true }),
  ]),
  scene(
    'Highland Rain',
    'valley',
    light('#55708c #a3bcc4 #e9efd9', '#a9c0b0 #7fa85e #4a7a3c #1f3d2a', '#fffbe0'),
    [
      sky(480),
      wisps([0, 300], '#fff', 0.6),
      rainbow(640, 640, 480),
      ridge([240, 330, 470, 430, 320], 0.1, { rough: 4 }),
      ridge([400, 480, 520, 450], 0.35),
      ridge([600, 540, 600], 0.5),
      at(380, 560, 80, cottage('#f6f3ea', '#4a4f5c')),
      winding(560, 545, ['#e3f0f2', '#6f9fb8'], { to: 780, width: 220, sway: 80 }),
      crowd(() => silhouette('sheep', '#fbf8ee'), { count: 9, x: [60, 520], y: [600, 720], size: [26, 52] }),
      crowd(() => spike('#a86ac0', 12, 30), { count: 320, y: [750, 860], size: [40, 100] }),
    ],
  ),
];
