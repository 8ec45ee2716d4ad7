import { fade } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, glow, group, path, ring } from '../../core/shapes';
import { crowd, placed, scatter } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { cottage } from '../../kit/buildings';
import { clouds, mist, streaks, wisps } from '../../kit/clouds';
import { LAMPLIGHT, searchlight } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { lighthouse } from '../../kit/landmarks';
import { DAWN, light, NIGHT, NOON, SUNSET } from '../../kit/lights';
import { boulder, cliff } from '../../kit/mountains';
import { figure } from '../../kit/parts';
import { fern } from '../../kit/plants';
import { coral, starfish, turtle } from '../../kit/seaLife';
import { grain, sky, stars, sun } from '../../kit/sky';
import { milkyWay } from '../../kit/space';
import { palm } from '../../kit/trees';
import { sailboat } from '../../kit/vehicles';
import { caustics, glitter, mirrored, ocean, surf, swell } from '../../kit/water';
import { motes } from '../../kit/weather';

export const shores = [
  scene('Harbor Light', 'coast', NIGHT, [
    sky(520),
    stars(200, 480),
    wisps([200, 480], 0.1, 0.8),
    ocean(510),
    glitter(770, 520, { colour: LAMPLIGHT }),
    at(780, 228, 900, searchlight(LAMPLIGHT), { turn: 176 }),
    at(780, 480, 300, lighthouse('#d9483b')),
    at(900, 455, 66, cottage('#c9d0e3', 0.9)),
    cliff('right', 690, 475, 0.8, { lean: 150 }),
    swell([690, 800], [0.5, 0.8], { count: 3 }),
  ]),
  scene(
    'Turtle Lagoon',
    'shallows',
    light('#8ff0dc #35c9cf #1a9cc4', '#5fd3cf #2aa9b8 #14789a #0a4a6b', '#fff'),
    [
      sky(),
      wisps([-200, 1000], '#f6f0c4', 0.55),
      scatter(coral(fade(0.6, 0.35)), { count: 14, size: [70, 140], turn: 180 }),
      group(
        { shadow: [fade(1, 0.4), 40, 10] },
        placed(turtle('#9a6a34', '#8fb87a'), [440, 390, 360, 50], [790, 540, 170, 36], [820, 230, 130, 64]),
      ),
      caustics([-20, 2000], 0.4, 0.8),
      caustics([-20, 1200], 0.35, 0.8),
    ],
  ),
  scene('Tide Line', 'beach', light('#f3dfb8 #fbeccb', '#e8cf9f #c9a874 #8a6f4a #4a3a2a', '#fff'), [
    sky(),
    grain(0.2, 0.6),
    surf([500, -60], [fade('#8fe3d0', 0.45), '#8fe3d0', '#45cbcb', '#1fa9c4', '#1683b5', '#0f62a0'], {
      slant: -0.22,
    }),
    group(
      { shadow: [fade(1, 0.4), 6, 4] },
      placed(starfish('#f2784b'), [820, 640, 110, 14], [930, 720, 60, -20]),
      at(620, 750, 70, figure('spiral-shell'), { turn: 30 }),
    ),
  ]),
  scene('Palm Sunset', 'beach', SUNSET, [
    sky(470),
    sun(600, 430, 66),
    streaks([100, 380], { colour: '#ffae86', count: 12 }),
    band([0.4, 0.8], 470),
    surf([720, 560], [fade('#f9a06f', 0.4), '#b4537f', '#c9587a'], {
      top: 470,
      reach: 22,
      slant: 0.08,
      foam: '#ffd9c4',
    }),
    band([fade('haze', 0.7), fade('haze', 0)], 470, 600),
    glitter(600, 470, { bottom: 720 }),
    placed(palm(1), [70, 840, 720, 6], [190, 850, 480, 18]),
    at(860, 480, 50, sailboat(0.6)),
    flock(820, 240, 5),
  ]),
  scene('Sea Stacks', 'coast', DAWN, [
    mirrored(
      520,
      [
        sky(500),
        sun(430, 450, 30),
        streaks([120, 400], { colour: '#ffd0c4' }),
        at(620, 522, 150, boulder(0.3), { squash: 2.4 }),
        at(230, 522, 130, boulder(0.3), { squash: 1.5 }),
        at(830, 526, 250, boulder(0.55), { squash: 2.6 }),
        at(960, 526, 110, boulder(0.6)),
      ],
      { ripple: 50 },
    ),
    mist(520, 44, 0.6),
    glitter(430, 522),
    swell([730, 800], ['#5f5fa0', '#3a437f'], { count: 2, height: [16, 30] }),
    placed(boulder(0.9), [90, 830, 400], [300, 830, 160]),
    flock(560, 230, 9),
  ]),
  scene('Glowing Tide', 'beach', NIGHT, [
    sky(380),
    milkyWay(600, 120, -24),
    stars(200, 370),
    band([0.8, 1], 380),
    group(
      { shine: 12 },
      surf([690, 470], [fade('#0f6fd0', 0.3), fade('#0a2a66', 0.7), fade('#0a1f52', 0.9)], {
        top: 380,
        foam: '#4fe3ff',
        slant: 0.14,
        reach: 26,
      }),
    ),
    motes(110, '#4fe3ff', { y: [560, 800], size: [4, 14] }),
    ridge([400, 400, 400, 370, 310], [0.9, fade(0.9, 0), fade(0.9, 0)], {
      swell: 2,
      cover: palm(0.9),
      size: 90,
      gap: 40,
      x: [900, 1080],
    }),
  ]),
  scene('Tiny Island', 'beach', NOON, [
    sky(440),
    clouds([
      [170, 420, 420, 30],
      [930, 410, 380],
    ]),
    ocean(430, ['#35b5dc', '#14a0c9', '#0c70b0']),
    glow(540, 560, 620, '#7ff5e0', 1, 0.3),
    glow(540, 550, 460, '#d9fbe0', 1, 0.22),
    ring(540, 546, 290, 38, '#fff', 7, { warp: { frequency: 0.05, amount: 16 } }),
    path('M270 548Q420 480 560 486T812 548Q540 600 270 548Z', ['#fff3cf', '#ecd096']),
    crowd(() => fern('#2f8a4f'), { count: 6, x: [440, 640], y: [505, 525], size: [50, 70] }),
    placed(palm('#2f9a55', '#8a5f3c'), [550, 520, 370], [490, 524, 270, -28], [610, 522, 200, 16]),
    at(900, 600, 110, sailboat('#fff', '#e8604f')),
    swell([750, 810], ['#14a0c9', '#0c70b0'], { count: 2, height: [14, 22] }),
  ]),
];
