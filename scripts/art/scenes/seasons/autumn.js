import { fade, mix, shaded } from '../../core/colour';
import { times } from '../../core/geometry';
import { FREE, FROSTED, scene } from '../../core/scene';
import { at, band, group, path } from '../../core/shapes';
import { assorted, crowd, placed, scatter } from '../../kit/arrange';
import { flock, wanderer } from '../../kit/beasts';
import { sunflower } from '../../kit/blooms';
import { cottage } from '../../kit/buildings';
import { clouds, mist } from '../../kit/clouds';
import { hayBale, pumpkin } from '../../kit/festive';
import { streetLamp } from '../../kit/lamps';
import { groundShadow, ridge, rows } from '../../kit/land';
import { AUTUMN, GOLDEN, light, MIST, NOON, SUNSET } from '../../kit/lights';
import { cutout } from '../../kit/parts';
import { ginkgoLeaf, mapleLeaf, reed, veinedLeaf } from '../../kit/plants';
import { moon, rays, sky, sun, vignette } from '../../kit/sky';
import { stemmed } from '../../kit/stems';
import { pedestrian } from '../../kit/streets';
import { foliage, pine, tones, tree } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { motes, rain } from '../../kit/weather';
import { bough } from '../../kit/woods';

const FALL = ['#d9452a', '#ee8a2e', '#f5bd3c'];
const fallTree = assorted((colour) => tree(colour, '#3d2420'), [...FALL, '#b5302a']);
const fallingLeaves = (count, area) =>
  scatter(assorted(mapleLeaf, FALL), { count, size: [18, 46], turn: 180, ...area });

export const autumn = [
  scene(
    'Autumn Lake',
    'autumn view',
    light('#7fb0b8 #f7dca0 #ffe9b5', '#f5cf8f #d98f4a #8a4228 #2f1416', '#fff6d9'),
    [
      mirrored(
        530,
        [
          sky(480),
          sun(600, 330, 30),
          ridge([380, 450, 470, 400], 0.05, { cover: pine(0.08), size: 90, haze: 0.7 }),
          ridge(500, 0.2, {
            cover: tree(['#e09a4a', '#f0b55f', '#ffd98f'], 0.35),
            size: 130,
            gap: 50,
            swell: 6,
          }),
          mist(490, 80, 0.7),
          ridge(524, 0.6, { swell: 3, haze: 0 }),
          [
            [-30, 330],
            [860, 1110],
          ].map((x) => [
            crowd(() => pine('#4f5a3a'), { count: 3, x, y: [524, 526], size: [280, 260] }),
            crowd(() => fallTree, { count: 10, x, y: [526, 530], size: [220, 110] }),
            crowd(() => foliage(tones('#b5452a')), { count: 14, x, y: [516, 524], size: [50, 44] }),
          ]),
          at(720, 528, 74, cottage('#fbefdc', '#8a2f28')),
        ],
        { water: [fade('#d9822f', 0.12), fade('#3a2a30', 0.8)], ripple: 18 },
      ),
      rays(600, 330, { angles: [20, 160], length: 560, strength: 0.22 }),
      mist(534, 24, 0.4),
      placed(
        bough('#3a1a18', assorted(mapleLeaf, ['#c42a20', '#e8502a', '#f5822e']), { size: 10, each: 5 }),
        [-40, 20, 620, 6],
        [-40, 100, 340, 30],
        [1120, 30, 440, 166],
      ),
      crowd(() => reed(0.95), { count: 22, x: [900, 1100], y: [830, 860], size: [170, 280] }),
      fallingLeaves(14),
      motes(20),
    ],
    FREE,
  ),
  scene('Golden Avenue', 'autumn view', GOLDEN, [
    sky(460),
    sun(540, 400, 14),
    band([0.1, 0.5, 0.75], 460),
    path('M525 460H555L860 834H220Z', ['glow', '#c98f55']),
    times(6, (n, t) =>
      [-1, 1].map((side) =>
        at(
          540 + side * (50 + t * t * 470),
          466 + t * t * 260,
          130 + t * t * 760,
          tree(mix('#f0a01f', 'haze', 0.6 - t * 0.6), 0.3 + t * 0.7, 3.5),
        ),
      ),
    ),
    crowd(() => assorted(ginkgoLeaf, ['#ffd03c', '#f0a01f']), {
      count: 260,
      y: [490, 820],
      size: [5, 34],
      turn: 180,
    }),
    at(540, 560, 90, wanderer(0.8)),
    scatter(ginkgoLeaf('#ffd84a'), { count: 20, size: [18, 40], turn: 180 }),
  ]),
  scene('Pumpkin Patch', 'harvest', SUNSET, [
    sky(480),
    moon(780, 330, 100, '#ffdf9e'),
    ridge(470, 0.35, { cover: tree(0.4, 0.5), size: 70, gap: 70 }),
    at(200, 490, 90, cottage('#a8302f', 0.8)),
    ridge(490, ['#8a4a3f', '#2f1a22'], { swell: 5 }),
    at(560, 560, 220, cutout('scarecrow', 0.9)),
    crowd(
      (near) => [
        at(-50, 0, 70, veinedLeaf('#4f5a2a'), { turn: -70 }),
        pumpkin(shaded('#f5821f', 0.35 - near * 0.35)),
      ],
      { count: 30, y: [520, 810], size: [26, 170] },
    ),
    flock(420, 200, 6, 0.9),
  ]),
  scene(
    'Fallen Leaves',
    'autumn close up',
    AUTUMN,
    [
      band('#4a2418'),
      scatter(assorted(veinedLeaf, ['#8a3f1f', '#a85a24', '#6b301c']), {
        count: 130,
        size: [130, 200],
        turn: 180,
      }),
      group(
        { shadow: [fade(1, 0.7), 6, 7] },
        scatter(assorted(mapleLeaf, [...FALL, '#b5222a']), {
          count: 40,
          size: [140, 240],
          turn: 180,
          apart: 125,
        }),
      ),
      vignette(0.5),
    ],
    FROSTED,
  ),
  scene('October Rain', 'autumn view', MIST, [
    mirrored(
      590,
      [
        sky(560),
        ridge(560, 0.1, { cover: tree('#d9c4a0', 0.2), size: 240, gap: 100 }),
        mist(540, 110, 0.7),
        band(0.45, 570, 591),
        placed(fallTree, [130, 580, 480], [930, 580, 430]),
        at(690, 585, 260, streetLamp()),
        at(490, 590, 200, pedestrian('#d9352f')),
      ],
      { water: [fade(0.4, 0.5), fade(0.9, 0.85)] },
    ),
    fallingLeaves(34, { y: [380, 810] }),
    rain(220),
  ]),
  scene('Hay Days', 'harvest', NOON, [
    sky(470),
    sun(200, 150, 44),
    clouds([[760, 400, 620, 34]]),
    ridge(450, 0.25, { cover: tree(0.5), size: 56, gap: 60 }),
    rows(300, 470, ['#f0cf6a', '#e6bd55'], { soil: '#d9a845', width: 170 }),
    [
      [620, 500, 36],
      [180, 520, 50],
      [880, 560, 80],
      [400, 660, 170],
    ].map(([x, y, size]) => [groundShadow(x + size / 2, y, size, 0.4), at(x, y, size, hayBale)]),
    crowd(() => stemmed(sunflower, 40), { count: 8, x: [820, 1090], y: [840, 900], size: [200, 330] }),
  ]),
];
