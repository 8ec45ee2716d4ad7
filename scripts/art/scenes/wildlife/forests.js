import { between, lit } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, glow, group, line } from '../../core/shapes';
import { assorted, crowd, placed, scatter } from '../../kit/arrange';
import { grizzly, stag } from '../../kit/beasts';
import { hibiscus } from '../../kit/blooms';
import { mist } from '../../kit/clouds';
import { groundShadow, ranges, ridge } from '../../kit/land';
import { GLADE, light } from '../../kit/lights';
import { butterfly, hummingbird, macaw, tawnyOwl, tiger } from '../../kit/markedAnimals';
import { boulder, cliff } from '../../kit/mountains';
import { cutout } from '../../kit/parts';
import { frond, grass, leaf, sprig } from '../../kit/plants';
import { fish } from '../../kit/seaLife';
import { moon, rays, sky, stars, sun } from '../../kit/sky';
import { spike } from '../../kit/stems';
import { pine } from '../../kit/trees';
import { glitter, waterfall } from '../../kit/water';
import { bokeh, motes } from '../../kit/weather';
import { bamboo, bough, trunks } from '../../kit/woods';
import { backlit } from './common';

const JUNGLE = light('#0b3330 #2a7a58 #bfe08f', '#7fbd7f #35855a #165240 #06211d', '#f3ffc0');
const jungleLeaves = (colour, ...spots) =>
  spots.map(([x, y, size, turn], n) =>
    at(x, y, size, n % 2 ? cutout('monstera-leaf', colour) : frond(lit(colour, 0.06), 0.3), { turn }),
  );

export const forests = [
  scene(
    'Forest Monarch',
    'forest',
    light('#1f4a52 #6fa596 #fbe9b0', '#b9cfa0 #5f947f #24524f #0a2126', '#fff3c4'),
    [
      sky(600),
      sun(560, 330, 20),
      trunks(18, 610, 16, 0.14),
      mist(560, 150, 0.7),
      trunks(8, 640, 38, 0.45, { clearing: [380, 720] }),
      rays(760, -60, { angles: [92, 135], strength: 0.4 }),
      ridge([680, 620, 670], [0.8, 1], { swell: 6 }),
      backlit(at(530, 628, 370, stag(0.92))),
      trunks(4, 820, 90, 0.98, { clearing: [200, 880] }),
      grass([640, 830], [0.7, 1]),
      motes(26),
    ],
  ),
  scene(
    'Salmon Run',
    'forest',
    light('#7fa9b0 #dfe3c9 #f3f6e9', '#c4d3c4 #6f9c94 #35635f #122a2e', '#fff3cf'),
    [
      sky(400),
      sun(260, 150, 30),
      ranges(2, [290, 400], [0.1, 0.35], (depth) => ({
        cover: pine(depth),
        size: 70 + depth * 260,
        swell: 20,
      })),
      band(['#cfe6dc', '#5fa3a3'], 430, 530),
      glitter(400, 434, { spread: 600, bottom: 520 }),
      band(['#bfe3dc', '#2f7a80', 0.9], 690),
      waterfall(330, [520, 700], 740),
      cliff('right', 560, 530, 0.75, { lean: -30 }),
      backlit(at(780, 528, 240, grizzly(between(-100, 0, ['#7a4e30', '#2f1e1a'])), { flip: true })),
      placed(fish('#d9604f'), [430, 440, 100, -32], [270, 560, 84, -62], [130, 480, 66, -20]),
      placed(boulder(0.9), [90, 840, 260], [620, 840, 220]),
    ],
  ),
  scene(
    'Tiger Grass',
    'jungle',
    light('#33421f #8a8f3c #f3d98a', '#c9bd6a #8a8a35 #4a5a22 #1a240f', '#fff0b8'),
    [
      sky(600),
      bamboo(14, 20, 0.2),
      rays(200, -80, { angles: [40, 85] }),
      ridge(590, [0.35, 0.9]),
      grass([580, 640], [0.1, 0.5], { height: [90, 150] }),
      groundShadow(540, 650, 300),
      backlit(at(540, 650, 250, tiger)),
      grass([690, 850], [0.35, 1], { count: 520, height: [70, 190] }),
      motes(20),
    ],
  ),
  scene('Canopy Macaws', 'jungle', JUNGLE, [
    sky(700),
    bokeh(26, ['glow', 0]),
    jungleLeaves(0.25, [200, 820, 600, -10], [820, 860, 380, 10], [760, -60, 460, 150], [300, -60, 320, 170]),
    line('M-20 560Q400 470 1100 530', '#4a3524', 26),
    at(400, 505, 320, macaw('#e8352f', '#ffc92e', '#1f6fd0')),
    at(690, 505, 290, macaw('#1f9fd9', '#1f7fc9', '#17499f', '#ffc92e'), { flip: true }),
    jungleLeaves(0.8, [0, 860, 460, 20], [1000, 920, 330, -20], [-30, 60, 380, 70], [1100, -30, 320, -140]),
  ]),
  scene(
    'Hummingbird',
    'small wonders',
    light('#1f6b66 #5fb08f #d9efb0', '#9fd6a0 #4fa37a #1f6b55 #0c332e', '#fbffd9'),
    [
      sky(),
      bokeh(40, ['glow', '#ffc4d6', 0]),
      at(900, 860, 620, sprig(0.6), { turn: -4 }),
      at(760, 470, 250, hibiscus('#ff5a7a'), { squash: 0.9, turn: -70 }),
      at(960, 250, 170, hibiscus('#ff8a5c')),
      glow(400, 340, 240, 'glow', 0.6),
      at(420, 400, 440, hummingbird),
      motes(24),
    ],
  ),
  scene('Night Owl', 'forest', GLADE, [
    sky(),
    stars(120, 500),
    moon(620, 300, 170),
    trunks(9, 830, 26, 0.45, { clearing: [400, 840] }),
    at(-60, 560, 1050, bough(0.95, leaf(0.9), { size: 5, each: 4 }), { squash: 0.8 }),
    at(560, 552, 300, tawnyOwl),
    ridge(800, 1, { cover: pine(1), size: 150 }),
    motes(20),
  ]),
  scene(
    'Monarch Flight',
    'small wonders',
    light('#3f94d9 #9fd3f0 #fff0d0', '#bfdcb0 #7fb86a #3f8a4f #1c4f35', '#fffbe0'),
    [
      sky(),
      sun(160, 140, 30),
      group(
        { blur: 3 },
        scatter(butterfly('#ffa63c'), { count: 22, y: [40, 640], size: [24, 56], turn: 50, apart: 90 }),
      ),
      crowd(() => assorted(spike, ['#a97be0', '#e08ad0']), { count: 130, y: [820, 880], size: [150, 260] }),
      placed(
        butterfly('#ff8a1f'),
        [480, 390, 290, 18],
        [800, 280, 160, -26],
        [200, 470, 120, 40],
        [880, 530, 100, -10],
      ),
    ],
  ),
];
