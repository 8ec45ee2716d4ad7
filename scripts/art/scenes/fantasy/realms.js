import { fade } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, glow, group, rect } from '../../core/shapes';
import { placed, scatter } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { cloudBank, clouds, wisps } from '../../kit/clouds';
import { dragon, pegasus } from '../../kit/creatures';
import { castle, crystals, floatingIsle, magicCircle, turret } from '../../kit/fairytale';
import { ranges, ridge, winding } from '../../kit/land';
import { AUTUMN, BLUSH, GOLDEN, light, MORNING, POLAR } from '../../kit/lights';
import { cliff, peak } from '../../kit/mountains';
import { silhouette } from '../../kit/parts';
import { aurora, rainbow, sky, sparkle, stars, sun } from '../../kit/sky';
import { pine, tree } from '../../kit/trees';
import { tallShip } from '../../kit/vehicles';
import { mirrored } from '../../kit/water';
import { motes, snow } from '../../kit/weather';

const isle = (...above) => [floatingIsle('#8a6f7f', '#6fc46a'), above];

export const realms = [
  scene('Floating Isles', 'sky realms', MORNING, [
    sky(),
    sun(880, 140, 30),
    cloudBank(700, { colours: ['#fff', '#bcd9ec'], rows: 2 }),
    group(
      { tint: ['haze', 0.5] },
      placed(isle(at(0, -2, 50, tree('#5fae6a'))), [150, 250, 170], [930, 480, 200], [820, 230, 90]),
    ),
    at(
      520,
      400,
      500,
      isle(at(4, -3, 56, castle('#f3e9dc', '#3f7fc4')), placed(tree('#4fa85c'), [-36, -1, 22], [38, -1, 17])),
    ),
    rect(380, 410, 26, 380, [fade('#fff', 0.9), fade('#cfeeff', 0.6), fade('#fff', 0)], { blur: 2 }),
    flock(200, 520, 6, '#fff'),
  ]),
  scene('Wizard Tower', 'castles', POLAR, [
    sky(),
    stars(260),
    at(600, 250, 520, magicCircle('#7affd9'), { opacity: 0.7 }),
    peak(200, 470, 780, { depth: 0.35, snow: 0.2 }),
    peak(600, 540, 860, { depth: 0.8, snow: 0, spread: 0.8, foot: 0.7 }),
    at(600, 600, 450, [
      turret(-11, 66, 7, 0.55, '#6a3fa0'),
      turret(10, 52, 7, 0.55, '#6a3fa0'),
      turret(0, 100, 14, 0.55, '#6a3fa0'),
    ]),
    wisps([580, 820], 0, 0.9),
    flock(880, 380, 7, 1),
    motes(30),
  ]),
  scene('Sky Galleon', 'sky realms', GOLDEN, [
    sky(640),
    sun(800, 380, 70),
    clouds([[160, 560, 560, 40]], ['glow', '#e8a070']),
    at(920, 220, 130, isle(at(0, -2, 60, castle(0.2, 0.5))), { opacity: 0.6 }),
    at(500, 590, 440, tallShip(0.85, '#fff0d6'), { turn: -6 }),
    cloudBank(660, { colours: ['glow', '#d98a66'], rows: 3, size: 56 }),
    placed(dragon(0.5), [200, 200, 90], [290, 140, 56]),
  ]),
  scene(
    'Ice Palace',
    'castles',
    light('#101f5c #2f5fb0 #a9dcf5', '#bfe3f7 #7fb0e3 #3f6fbd #1a2f73', '#fff'),
    [
      mirrored(590, [
        sky(580),
        stars(160, 400),
        aurora([240, 200], { hem: '#8affe9', crown: '#ff8ae0', height: 240 }),
        peak(150, 330, 590, { snow: 0.8 }),
        peak(950, 350, 590, { snow: 0.8 }),
        glow(540, 420, 380, '#fff', 0.6),
        at(540, 580, 440, castle('#cfeafb', '#6fb0f0', '#7afff0')),
        ridge(585, ['#fff', 0.1], { swell: 4 }),
      ]),
      placed(crystals('#9fdcff'), [110, 800, 260], [980, 790, 210], [260, 600, 80], [830, 600, 90]),
      snow(120),
    ],
  ),
  scene('The Long Quest', 'castles', AUTUMN, [
    sky(480),
    sun(760, 270, 90),
    peak(760, 360, 560, { depth: 0.1, snow: 0, spread: 1.6 }),
    at(760, 400, 200, castle(0.15, 0.4)),
    ranges(3, [520, 660], [0.15, 0.55], (depth) => ({
      rough: 2,
      swell: 24,
      cover: pine(depth),
      size: 20 + depth * 60,
    })),
    winding(760, 520, ['glow', 0.2], { to: 640, width: 200, sway: 90 }),
    cliff('left', 380, 600, 0.95),
    at(260, 596, 250, silhouette('mounted-knight', 1)),
    at(480, 190, 110, dragon(0.5)),
  ]),
  scene('Pegasus Flight', 'sky realms', BLUSH, [
    band(['#6f86e0', '#c9a0e6', '#ffd3d9']),
    stars(60, 300),
    rainbow(880, 700, 330),
    at(850, 620, 250, castle('#fff0f6', '#b98ae0')),
    cloudBank(650, { colours: ['#fff', '#d9a9dc'], rows: 3, size: 54 }),
    at(400, 510, 260, pegasus('#fff'), { turn: -14, shadow: [fade(0.8, 0.5), 2, 3] }),
    scatter(sparkle('#fff3c4'), { count: 22, x: [40, 330], y: [440, 600], size: [10, 36] }),
  ]),
];
