import { between, fade, lit } from '../../core/colour';
import { FROSTED, scene } from '../../core/scene';
import { at, band, circle, ellipse, group, line, shared } from '../../core/shapes';
import { assorted, crowd, placed, scatter } from '../../kit/arrange';
import { cosmos, daisy, poppy, sunflower } from '../../kit/blooms';
import { cottage } from '../../kit/buildings';
import { clouds, mist, streaks, wisps } from '../../kit/clouds';
import { ridge, rows } from '../../kit/land';
import { windmill } from '../../kit/landmarks';
import { DUSK, FOREST, FROST, GOLDEN, light, NOON } from '../../kit/lights';
import { peak } from '../../kit/mountains';
import { grass, veinedLeaf } from '../../kit/plants';
import { rays, sky, sun } from '../../kit/sky';
import { bell, dandelion, seed, simpleSpike, spike, stemmed, tulip } from '../../kit/stems';
import { tree } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { bokeh } from '../../kit/weather';
import { canopy, trunks } from '../../kit/woods';
import { tinted } from './common';

const bed = (motif, colours, count, y, size) =>
  crowd(() => assorted(motif, colours), { count, y, size, turn: 8 });
const onStems = (head, size) => (colour) => stemmed(shared(head(colour)), size);

export const fields = [
  scene(
    'Tulip Fields',
    'field',
    NOON,
    [
      sky(380),
      clouds([
        [220, 330, 420],
        [900, 200, 300, 18],
      ]),
      ridge(376, 0.3, { swell: 2, cover: tree(0.4, 0.6), size: 36, gap: 60 }),
      at(760, 380, 210, windmill('#8a5f4a')),
      rows(500, 378, ['#f0435a', '#ffd03c', '#ff8ab8', '#a05fd6', '#fff0e0'], {
        soil: '#2f6b3c',
        width: 260,
        plantAt: tulip,
        size: 130,
      }),
    ],
    FROSTED,
  ),
  scene(
    'Lavender Rows',
    'field',
    light('#6f6ac0 #e3a3c4 #ffdcb0', '#c9a3cf #8f74b8 #4f3f85 #241c4a', '#fff0cf'),
    [
      sky(400),
      sun(540, 350, 40),
      streaks([80, 280], { colour: '#ffd9c9' }),
      ridge([340, 385, 390, 330], 0.15),
      at(850, 400, 150, tree(0.5)),
      at(220, 400, 50, cottage('#f0d3b8', '#a8584f')),
      rows(540, 398, ['#8a63d9', '#9a6fe0'], {
        soil: '#3a3560',
        width: 280,
        plantAt: (colour, near) =>
          [-16, 0, 16].map((turn) => at(0, 0, 100, simpleSpike(lit(colour, 0.3 - near * 0.3)), { turn })),
        size: 120,
      }),
      mist(400, 50, 0.5),
    ],
  ),
  scene('Sunflower Day', 'field', NOON, [
    sky(480),
    clouds([
      [780, 300, 440, 26],
      [150, 180, 260, 16],
    ]),
    ridge(470, [0.4, 0.95], { swell: 6 }),
    bed(
      onStems(() => sunflower, 44),
      ['#ffc928'],
      150,
      [490, 860],
      [40, 290],
    ),
    placed(stemmed(sunflower, 50, '#3f8a52', veinedLeaf('#3f8a52')), [260, 920, 680], [820, 930, 540]),
  ]),
  scene('Poppy Meadow', 'meadow', GOLDEN, [
    band(between(0, 460, ['#a9cfd6', '#fdeec9'])),
    sun(850, 260, 34),
    ridge([400, 450, 420], '#b9c49a'),
    ridge(480, ['#bdbd6a', '#3f6035']),
    bed((colour) => ellipse(0, 0, 50, 34, colour), ['#e8452f', '#f26a3c'], 380, [490, 700], [4, 22]),
    grass([600, 840], ['#a8b45f', '#2f5530'], { count: 700, height: [40, 150] }),
    bed(onStems(poppy, 36), ['#ee3524', '#f9562e'], 20, [740, 900], [170, 470]),
  ]),
  scene('Daisy Sky', 'meadow', NOON, [
    sky(),
    sun(820, 170, 36),
    wisps([100, 500], '#fff', 0.6),
    grass([830, 860], [0.35, 0.8], { count: 300, height: [120, 280] }),
    [
      [120, 520, 14],
      [330, 700, 4],
      [560, 560, -4],
      [760, 450, -6],
      [960, 600, -12],
      [440, 330, 8],
      [220, 300, -8],
      [880, 280, 0],
    ].map(([x, size, turn]) => at(x, 880, size, stemmed(daisy(), 36), { turn })),
  ]),
  scene('Dandelion Wish', 'meadow', DUSK, [
    sky(),
    sun(820, 700, 20),
    bokeh(20, ['glow'], { y: [420, 810] }),
    grass([830, 860], [0.7, 1], { count: 300, height: [70, 190] }),
    line('M300 840Q280 600 330 380M130 840Q140 700 110 570', 0.85, 6),
    at(330, 380, 340, dandelion),
    at(110, 570, 170, dandelion),
    scatter(seed, { count: 22, x: [500, 1060], y: [140, 520], size: [40, 84], turn: 50, apart: 70 }),
  ]),
  scene('Cosmos Breeze', 'meadow', tinted('#c9e3f5', '#fff0e9'), [
    sky(),
    group({ blur: 6 }, bed(onStems(cosmos, 30), ['#ffb8d6', '#fff'], 46, [760, 880], [240, 400])),
    grass([830, 860], [0.2, 0.6], { count: 200, height: [100, 240] }),
    scatter(assorted(onStems(cosmos, 30), ['#ff7fb5', '#e0479a', '#ffc4dc']), {
      count: 15,
      y: [860, 940],
      size: [340, 720],
      turn: 14,
      apart: 60,
    }),
  ]),
  scene('Bluebell Wood', 'meadow', FOREST, [
    sky(430),
    trunks(16, 450, 16, 0.15),
    ridge(440, ['#9aa3e0', '#2f3f8f'], { swell: 6 }),
    trunks(6, 520, 46, 0.6),
    canopy(['#4f9a55', '#9fd36a', '#e6f7a0'], 170),
    bed(
      (colour) => circle(0, 0, 50, colour),
      ['#7f86e9', '#b0b0f7', '#5a5fd0', '#5f9a70'],
      1500,
      [450, 760],
      [3, 12],
    ),
    rays(300, -60, { angles: [45, 90] }),
    bed(bell, ['#7f7ff0', '#a39af7'], 46, [740, 880], [110, 330]),
  ]),
  scene(
    'Lupine Shore',
    'field',
    FROST,
    [
      mirrored(
        420,
        [
          sky(400),
          peak(700, 170, 420, { depth: 0.4, spread: 1.7 }),
          peak(280, 250, 420, { depth: 0.3, spread: 1.7 }),
        ],
        { water: [fade('#4fc9d9', 0.5), '#2f9fb8'] },
      ),
      ridge([520, 580, 540], ['#6fa06a', '#24503c']),
      bed(
        (colour) => spike(colour, 9, 35),
        ['#7a5fe0', '#e86ab5', '#5f7fe9', '#ffc4e0'],
        170,
        [570, 900],
        [70, 400],
      ),
    ],
    FROSTED,
  ),
];
