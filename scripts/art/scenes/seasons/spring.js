import { deep, pale } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, ellipse, group, line, rect } from '../../core/shapes';
import { assorted, crowd, oneOf, placed, scatter } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { blossom, cup, floret } from '../../kit/blooms';
import { clouds } from '../../kit/clouds';
import { sitting } from '../../kit/critters';
import { beachUmbrella, kite, nest } from '../../kit/festive';
import { groundShadow, ridge } from '../../kit/land';
import { light, MORNING, NOON, SPRING } from '../../kit/lights';
import { butterfly } from '../../kit/markedAnimals';
import { grass, leaf, mapleLeaf, petal } from '../../kit/plants';
import { rainbow, sky, sparkle, sun } from '../../kit/sky';
import { chick } from '../../kit/species';
import { STEM, tulip } from '../../kit/stems';
import { branching, tree } from '../../kit/trees';
import { bokeh, rain, snowflake } from '../../kit/weather';
import { bough, trunks } from '../../kit/woods';
import { SNOWFIELD } from './common';

const BLOSSOM = ['#e88ab0', '#ffc0d6', '#fff3f7'];
const wildflowers = (y, count) =>
  crowd(() => assorted(floret, ['#fff', '#ffe06a', '#ffb3cb']), { count, y, size: [6, 26] });

export const spring = [
  scene('Blossom Hill', 'spring view', SPRING, [
    sky(560),
    clouds([
      [170, 420, 400],
      [940, 300, 320, 18],
    ]),
    ridge([520, 480, 530], 0.1, { cover: tree(BLOSSOM, 0.4), size: 70, gap: 110 }),
    ridge([660, 590, 640], [0.3, 0.65], { rough: 1 }),
    groundShadow(560, 612, 260, 0.3),
    at(540, 610, 520, tree(BLOSSOM, '#5f4038', 3.5)),
    line('M690 400V540M750 400V540', '#8a6a4a', 3),
    line('M680 542H760', '#8a5a3c', 9),
    wildflowers([630, 810], 150),
    scatter(petal('#ffc0d6'), { count: 50, size: [7, 17], turn: 180 }),
  ]),
  scene(
    'April Showers',
    'spring close up',
    light('#9fc4d9 #dcefe9', '#c4e3c0 #8fcc7f #4fa05a #24603c', '#fff'),
    [
      sky(620),
      rainbow(600, 760, 660),
      ridge(620, [0.2, 0.6]),
      at(430, 700, 470, beachUmbrella('#ffc92e'), { turn: -12 }),
      at(440, 690, 120, sitting(chick, { mood: 'happy' })),
      [
        [-10, 250],
        [660, 1090],
      ].map((x) =>
        crowd(() => assorted(tulip, ['#ff6a8a', '#ffd04a', '#c48af0']), {
          count: 22,
          x,
          y: [700, 860],
          size: [170, 300],
          turn: 8,
        }),
      ),
      grass([720, 840], [0.4, 0.9]),
      rain(200),
    ],
  ),
  scene('First Thaw', 'spring close up', MORNING, [
    sky(600),
    sun(820, 200, 40),
    group({ blur: 7 }, trunks(9, 600, 30, 0.2), ridge(580, SNOWFIELD)),
    bokeh(20, ['glow']),
    ridge([660, 620, 670], SNOWFIELD),
    [
      [250, 690, 300, '#9a6fe0'],
      [400, 660, 380, '#b58af0'],
      [540, 700, 270, '#ffcf3c'],
      [760, 680, 330, '#8a5fd6'],
      [880, 710, 220, '#fff0f6'],
    ].map(([x, y, size, colour]) => [
      ellipse(x, y, size / 4.5, size / 18, ['#4f6b3c', '#7f9f5a']),
      at(x, y, size, [
        [-24, 20].map((turn) => at(0, 0, 66, leaf(STEM, 6), { turn })),
        line('M0 0V-58', '#a9cf8f', 4),
        at(0, -54, 46, cup(colour, 20)),
      ]),
    ]),
  ]),
  scene('Kite Weather', 'spring view', SPRING, [
    sky(640),
    clouds([
      [260, 560, 520, 28],
      [900, 520, 420],
    ]),
    ridge([620, 580, 640], 0.2, { rough: 1, cover: tree(BLOSSOM, 0.6), size: 90, gap: 170 }),
    at(420, 260, 170, kite('#f0505f'), { turn: 20 }),
    at(760, 330, 120, kite('#7a5fe0'), { turn: 28 }),
    at(930, 150, 80, kite('#ffb02e'), { turn: 16 }),
    ridge([680, 720, 670], [0.35, 0.6], { rough: 1 }),
    wildflowers([710, 810], 130),
    flock(170, 200, 4),
  ]),
  scene(
    'Spring Nest',
    'spring close up',
    light('#bfe6e3 #f3f9dc', '#d3ecc0 #9fd08a #5fa05f #3f3028', '#fff'),
    [
      sky(),
      bokeh(36, ['#fff', '#ffd0e0', 0.3]),
      placed(
        bough('#6b4a3a', oneOf(blossom('#ffe3ec'), blossom('#ffc4d9'), leaf('#8fc96a')), { size: 7 }),
        [1120, 60, 620, 172],
        [-60, 600, 1150, -4],
      ),
      at(560, 520, 360, nest('#9fe0e3')),
      at(300, 220, 90, butterfly('#ffd76a'), { turn: 24 }),
    ],
  ),
  scene('Four Seasons', 'whole year', NOON, [
    [
      ['#cfeef7', '#9fd97f', tree(BLOSSOM, '#5f4038'), petal('#ffb8d0')],
      ['#6fc0f0', '#4fa84f', tree('#3f9f4a', '#5f4038'), sparkle('#fff3a0')],
      ['#ffdca0', '#d9853a', tree('#e8602a', '#5f4038'), mapleLeaf('#d9452a')],
      ['#9fb5dc', '#fff', branching('#4a3a45'), snowflake('#fff')],
    ].map(([air, ground, standing, falling], n) =>
      group(
        { clip: rect(n * 270 - (n ? 0 : 30), -30, 330, 870, '#000') },
        band([air, pale(air, 0.7)]),
        ridge(570, [ground, deep(ground)], { swell: 10 }),
        at(n * 270 + 135, 590, 280, standing, { squash: 1.2 }),
        scatter(falling, { count: 16, x: [n * 270, n * 270 + 270], size: [14, 32], turn: 180 }),
      ),
    ),
  ]),
];
