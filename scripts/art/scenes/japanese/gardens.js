import { fade } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, ellipse, group, line } from '../../core/shapes';
import { assorted, crowd, oneOf, placed, scatter, wheel } from '../../kit/arrange';
import { camellia } from '../../kit/blooms';
import { mist, mistBars, wisps } from '../../kit/clouds';
import { archedBridge, GOLD, koi, pagoda, rakedSand, stoneLantern, torii } from '../../kit/japan';
import { floatingLantern, paperLantern, streamer } from '../../kit/japaneseCrafts';
import { firework, garland } from '../../kit/lamps';
import { ridge, winding } from '../../kit/land';
import { AUTUMN, FOREST, GLADE, light, NIGHT, NOON, PAPER } from '../../kit/lights';
import { boulder, cone } from '../../kit/mountains';
import { lilyPad, mapleLeaf } from '../../kit/plants';
import { rays, sky, stars } from '../../kit/sky';
import { pine, tree } from '../../kit/trees';
import { caustics, mirrored, ripples } from '../../kit/water';
import { bokeh } from '../../kit/weather';
import { bamboo, bough } from '../../kit/woods';
import { petals } from './common';

const mapleBough = bough('#2f1c1f', assorted(mapleLeaf, ['#d9302a', '#f0582e', '#b01f2e']), { size: 10 });

export const gardens = [
  scene(
    'Koi Pond',
    'garden',
    light('#0f4a55 #14706f #0c3a4a', '#3f9a8f #1f6b6b #0f4450 #06222e', '#e9fff6'),
    [
      sky(),
      wisps([-200, 1000], 0, 0.4),
      caustics([-20, 2000], 0.12, 0.8),
      group(
        { shadow: [fade(1, 0.6), 26, 9] },
        at(400, 400, 400, koi('#fff6ec', '#ee4a2a'), { turn: 50 }),
        at(720, 450, 340, koi('#ff9a2e', '#fff0d9'), { turn: -130 }),
        at(640, 150, 200, koi('#fff6ec', '#2a2430'), { turn: 100 }),
        placed(
          lilyPad('#5fa85f'),
          [90, 130, 230, 40],
          [230, 60, 130, 160],
          [980, 690, 260, 200],
          [120, 700, 150, -30],
          [1000, 130, 120, 90],
        ),
      ),
      at(960, 670, 130, camellia('#ffb3cb')),
      placed(ripples('glow', 1), [540, 280, 220], [330, 660, 160]),
      petals(18),
    ],
  ),
  scene('Bamboo Path', 'garden', FOREST, [
    sky(560),
    bamboo(30, 12, 0.08),
    mist(520, 200, 0.6),
    ridge(560, [0.3, 0.9], { swell: 4 }),
    winding(540, 558, ['#e9e6b8', '#8a8a63'], { sway: 40, bends: 1 }),
    at(540, 566, 130, torii()),
    bamboo(16, 24, 0.35, [400, 680]),
    rays(540, -80),
    bamboo(8, 44, 0.62, [270, 810]),
    placed(stoneLantern('#6b7a70'), [350, 690, 190], [740, 690, 190]),
  ]),
  scene('Lantern Festival', 'festival', NIGHT, [
    band(['#120f33', '#3f1f4f', '#a8403f']),
    at(800, 190, 260, firework('#ffc46a')),
    at(220, 800, 420, pagoda(0.8, 1)),
    at(760, 830, 230, torii(0.9, 1)),
    bokeh(40, ['#ffab4a'], { y: [560, 810], size: [14, 50] }),
    garland([430, 380], 50, 13, 66, paperLantern('#ffb347')),
    garland([110, 200], 80, 7, 160, assorted(paperLantern, ['#ee3f2f', '#ee3f2f', '#ffd9a0'])),
  ]),
  scene('Raked Sand', 'garden', PAPER, [
    band('#e9e1cf'),
    rakedSand('#e9e1cf', [
      [340, 430, 250],
      [830, 560, 170],
      [820, 210, 110],
    ]),
    [
      [340, 440, 220],
      [830, 566, 130],
      [820, 214, 70],
    ].map(([x, y, size]) => [
      ellipse(x, y, size * 0.66, size * 0.26, ['#8fa85a', '#55733c']),
      at(x, y + 6, size, boulder('#6f7378')),
    ]),
    at(-40, 20, 520, mapleBough, { turn: 12 }),
    placed(mapleLeaf('#d9402a'), [560, 660, 50, 40], [1000, 380, 44, -60], [160, 700, 40, 120]),
  ]),
  scene('Maple Bridge', 'garden', AUTUMN, [
    mirrored(
      540,
      [
        sky(480),
        ridge(440, 0.05, { cover: tree(0.1, 0.2), size: 170, gap: 60 }),
        at(860, 470, 330, pagoda(0.45, 0.6)),
        ridge(520, '#6b6a3a', {
          cover: oneOf(tree('#f0b03c'), tree('#7f8a3c')),
          size: 170,
          gap: 110,
          swell: 5,
        }),
        at(500, 542, 620, archedBridge()),
        at(130, 536, 120, stoneLantern('#7a7570')),
      ],
      { water: [fade('#2f4a45', 0.3), fade('#16282a', 0.85)] },
    ),
    at(-40, 30, 600, mapleBough, { turn: 10 }),
    scatter(mapleLeaf('#e8502e'), { count: 14, y: [600, 800], size: [24, 44], turn: 180 }),
  ]),
  scene('Carp Streamers', 'festival', NOON, [
    sky(),
    placed(mistBars('#fff'), [860, 110, 380], [320, 660, 420]),
    at(820, 800, 190, cone(['#5f8fcf', '#bfe0f3'], '#fff')),
    ridge(800, 0.5, { cover: tree(0.5), size: 90, gap: 40 }),
    line('M150 840V70', '#8a6a4a', 12),
    at(150, 66, 70, wheel(10, line('M0 0V-46', GOLD, 9))),
    [
      [200, 700, '#2a3550'],
      [380, 600, '#e8453a'],
      [540, 480, '#2f8fd9'],
    ].map(([y, size, colour]) => [
      line(`M150 ${y - 30}L196 ${y - size / 13}M150 ${y - 30}L196 ${y + size / 13}`, '#fff', 2),
      at(196, y, size, streamer(colour), { turn: -3 }),
    ]),
  ]),
  scene('Lantern River', 'festival', GLADE, [
    mirrored(
      380,
      [
        sky(380),
        stars(120, 340),
        at(300, 380, 200, cone([0.5, 0.3], 0.02)),
        ridge([380, 380, 370, 320], 0.8, { swell: 5, cover: pine(0.8), size: 36 }),
        at(950, 340, 190, pagoda(0.9, 1)),
        at(640, 382, 240, archedBridge('#a8352e')),
      ],
      { water: [fade(0.7, 0.5), fade(1, 0.9)] },
    ),
    crowd(() => floatingLantern, { count: 44, y: [400, 780], size: [12, 110] }),
  ]),
];
