import { fade, mix } from '../../core/colour';
import { FREE, FROSTED, scene } from '../../core/scene';
import { at, band, circle, group, line, path, rect, shared } from '../../core/shapes';
import { crowd, oneOf, placed, scatter, tiled } from '../../kit/arrange';
import { flock, flyingCrane } from '../../kit/beasts';
import { blossom, floret } from '../../kit/blooms';
import { mist, mistBars, streaks, wisps } from '../../kit/clouds';
import { GOLD, INDIGO, pagoda, VERMILION } from '../../kit/japan';
import { breaker, foldingFan, goldLeaf, parasol, waveScale } from '../../kit/japaneseCrafts';
import { ridge } from '../../kit/land';
import { EMBER, light, NIGHT, PAPER } from '../../kit/lights';
import { cone } from '../../kit/mountains';
import { silhouette } from '../../kit/parts';
import { plume } from '../../kit/plants';
import { grain, moon, sky, sun } from '../../kit/sky';
import { cloudPine, pine, tree } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { bough } from '../../kit/woods';
import { petals, SAKURA } from './common';

const WOODBLOCK = ['#14305f', '#2f5f9f', '#8fb8d6', '#14305f'];
const cherryBough = bough('#3f2633', oneOf(shared(blossom('#ffa9c4')), shared(blossom('#ffdbe7'))), {
  size: 7.5,
  each: 7,
});
const redSeal = (x, y) => [rect(x, y, 44, 44, VERMILION, { rx: 5 }), at(x + 22, y + 22, 32, floret('haze'))];

export const prints = [
  scene(
    'Fuji in Spring',
    'Mount Fuji',
    light('#5f7fcf #b5b0e6 #fbc9d3 #ffe9d6', '#c9b5dc #8a83c0 #4f4f94 #232252', '#fff3e6'),
    [
      mirrored(540, [
        sky(520),
        sun(690, 300, 52),
        streaks([150, 400], { colour: '#ffe9ec' }),
        at(490, 535, 310, cone(['#3f4aa0', '#6f72c0', '#d9b9dc'], ['#fff', '#ffe3ec'])),
        wisps([420, 550], '#fff', 0.7),
        ridge([500, 530, 536, 520, 470], 0.45, { swell: 5, cover: pine(0.45), size: 22 }),
        at(900, 520, 330, pagoda()),
        ridge([520, 560, 570, 560, 515, 505], 0.7, { swell: 3, haze: 0 }),
        crowd(() => tree(SAKURA, 0.9), { count: 9, x: [760, 1090], y: [526, 538], size: [80, 100] }),
        crowd(() => tree(SAKURA, 0.9), { count: 5, x: [-10, 150], y: [534, 540], size: [70, 90] }),
      ]),
      at(-40, 40, 520, cherryBough, { turn: 10 }),
      at(-40, 130, 330, cherryBough, { turn: 40 }),
      at(1120, 10, 400, cherryBough, { turn: 168 }),
      petals(44),
    ],
    FREE,
  ),
  scene('Great Breaker', 'woodblock', PAPER, [
    band(['#e3c9a0', '#f6ead0', '#b9b5a8']),
    placed(mistBars('#fbf4e2'), [820, 150, 420]),
    at(850, 600, 130, cone('#4f74a3', '#fbf4e2')),
    band(INDIGO, 598),
    at(330, 680, 560, breaker(WOODBLOCK)),
    at(900, 830, 230, breaker(WOODBLOCK)),
    at(330, 880, 220, breaker(WOODBLOCK)),
    grain(0.12),
    redSeal(990, 50),
  ]),
  scene(
    'Red Fuji',
    'Mount Fuji',
    light('#1f4a85 #4f8ab5 #bfd9cf', '#7fa08a #4a705f #2a4a45 #16282a', '#fbf4e2'),
    [
      sky(700),
      scatter(mistBars(fade('glow', 0.85)), { count: 17, y: [40, 520], size: [150, 260], apart: 120 }),
      at(660, 810, 630, cone(['#6b2420', '#c9452a', '#d9733c', '#4f7058'], null)),
      at(
        660,
        290,
        112,
        group(
          { clip: path('M-95 0Q-80-70-86-98H86Q80-70 95 0Z') },
          line(
            'M-70-84L-96-20M-36-88L-52-6M0-86L-4-30M34-88L50 0M70-84L92-30',
            ['#fbf4e2', fade('#fbf4e2', 0.2)],
            9,
          ),
        ),
      ),
      ridge([720, 760, 790], 0.7, { cover: pine(0.75), size: 44, haze: 0 }),
      grain(0.14),
      redSeal(50, 50),
    ],
  ),
  scene(
    'Seigaiha',
    'pattern',
    NIGHT,
    [
      band(INDIGO),
      tiled(waveScale(['#1d3a6b', '#1d3a6b', '#27528f', '#16305a', '#3f78b0'], fade('#e9dfc4', 0.75)), {
        size: 180,
        down: 46,
        stagger: true,
        y: [-60, 900],
      }),
      placed(mistBars(GOLD), [220, 190, 420], [880, 620, 460]),
    ],
    FROSTED,
  ),
  scene('Golden Cranes', 'screen painting', PAPER, [
    tiled(goldLeaf, { size: 136 }),
    circle(720, 300, 170, VERMILION),
    placed(mistBars('#f9ecc4'), [300, 130, 520], [820, 660, 600]),
    at(90, 850, 470, cloudPine('#24523f', '#3f2a22')),
    group(
      { shadow: [fade('#5a3a10', 0.4), 4, 4] },
      placed(flyingCrane('#fffdf6', '#22202b', VERMILION), [540, 400, 380, -12], [850, 530, 250, -16]),
    ),
    grain(0.1),
  ]),
  scene('Ink Mountains', 'screen painting', PAPER, [
    sky(),
    circle(760, 220, 84, fade(VERMILION, 0.9)),
    group(
      { warp: { frequency: 0.04, amount: 12 } },
      ridge([420, 250, 400, 470, 330, 420], [0.25, fade(0, 0)], { rough: 5, span: 110, swell: 34 }),
      mist(520, 110, 1),
      ridge([250, 420, 600, 640, 600, 480], [0.75, fade(0.1, 0.2)], { rough: 5, span: 90, swell: 30 }),
      mist(720, 150, 1),
      band('haze', 720),
    ),
    at(215, 430, 190, pagoda(0.6, 1)),
    at(980, 800, 330, cloudPine(0.85), { flip: true }),
    flock(560, 300, 5, 1),
    grain(0.12),
    redSeal(60, 690),
  ]),
  scene('Folding Fans', 'pattern', EMBER, [
    band(['#8f1a24', '#5f101f']),
    tiled(waveScale(['#7f1622'], fade(GOLD, 0.25)), { size: 110, down: 28, stagger: true }),
    group(
      { shadow: [fade('#000', 0.5), 8, 10] },
      at(190, 330, 250, foldingFan(GOLD, at(10, -40, 56, cloudPine('#24523f'))), { turn: -24 }),
      at(900, 330, 260, foldingFan(INDIGO, at(0, -62, 70, flyingCrane('#fff', '#111', VERMILION))), {
        turn: 22,
      }),
      at(
        540,
        640,
        400,
        foldingFan('#fbf0dc', [circle(24, -74, 16, VERMILION), at(-12, -40, 36, cone(INDIGO, '#fff'))]),
      ),
    ),
    scatter(blossom('#ffd0dc'), { count: 16, y: [560, 810], size: [36, 80], turn: 90, apart: 110 }),
  ]),
  scene(
    'Moon Viewing',
    'screen painting',
    light('#141a42 #2f3570 #5f548f', '#6b64a0 #3f3f7a #23244f #0f1029', '#ffe9a8'),
    [
      sky(),
      moon(540, 350, 230),
      placed(mistBars(fade(GOLD, 0.85)), [250, 250, 440], [860, 470, 460]),
      at(900, 720, 270, pagoda(0.7, 0.9)),
      ridge([720, 640, 566, 600, 720, 740], 0.95, { haze: 0, swell: 3 }),
      at(480, 574, 130, silhouette('rabbit', 1)),
      crowd((near) => plume(mix('#f3dfae', 0.3, 0.5 - near * 0.4), 13, 0.4), {
        count: 60,
        y: [800, 900],
        size: [140, 270],
      }),
      grain(0.1),
    ],
  ),
  scene(
    'Paper Parasols',
    'pattern',
    PAPER,
    [
      band('#2a1f2e'),
      group(
        { shadow: [fade('#000', 0.6), 8, 12] },
        [
          [80, 110, 420, '#7a3f94'],
          [980, 90, 460, '#e8a03c'],
          [520, 60, 380, '#f08fa8'],
          [130, 690, 480, '#1f7a80'],
          [960, 660, 480, INDIGO],
          [560, 790, 340, '#e8a03c'],
        ].map(([x, y, size, colour]) => at(x, y, size, parasol(colour, '#fbf0dc'))),
      ),
      at(540, 410, 540, parasol('#d9302a', '#fbf0dc'), { shadow: [fade('#000', 0.6), 2, 3] }),
      petals(30),
    ],
    FROSTED,
  ),
];
