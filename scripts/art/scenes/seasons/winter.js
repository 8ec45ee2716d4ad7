import { between, fade } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, glow, group } from '../../core/shapes';
import { placed, scatter } from '../../kit/arrange';
import { stag } from '../../kit/beasts';
import { cottage, terrace } from '../../kit/buildings';
import { smoke } from '../../kit/clouds';
import { litTree, snowman } from '../../kit/festive';
import { LAMPLIGHT } from '../../kit/lamps';
import { groundShadow, ridge, winding } from '../../kit/land';
import { FROST, light, NIGHT, VIOLET } from '../../kit/lights';
import { figure } from '../../kit/parts';
import { moon, sky, stars, sun } from '../../kit/sky';
import { branching, pine } from '../../kit/trees';
import { bokeh, snow, snowflake } from '../../kit/weather';
import { trunks } from '../../kit/woods';
import { SNOWFIELD } from './common';

export const winter = [
  scene('Winter Cabin', 'winter view', NIGHT, [
    sky(560),
    stars(140, 420),
    moon(850, 160, 40),
    ridge([400, 470, 420], 0.15, { cover: pine(0.25), size: 70 }),
    ridge(560, ['#a9c0ee', '#4f6bb0']),
    at(560, 420, 220, smoke('#cfdcf7', 0.4)),
    glow(500, 610, 300, LAMPLIGHT, 0.55, 0.3),
    at(500, 590, 180, cottage('#7a4a38', '#eef3ff')),
    placed(pine(0.85, '#d0def9'), [230, 600, 300], [110, 660, 420], [830, 600, 260], [980, 680, 440]),
    ridge([740, 780, 730], ['#bfd0f5', '#6f88c9']),
    snow(200),
  ]),
  scene('Snow Day', 'winter fun', FROST, [
    sky(520),
    sun(170, 170, 34),
    ridge([440, 490, 420], ['#eef3fd', '#d0ddf5'], { cover: pine(0.45, '#fff'), size: 90, gap: 70 }),
    at(880, 480, 70, cottage('#c9453a', '#fff')),
    ridge([620, 570, 610], SNOWFIELD, { rough: 1 }),
    groundShadow(520, 650, 190, 0.3),
    at(480, 640, 400, snowman),
    at(730, 650, 190, snowman, { flip: true, turn: 5 }),
    snow(170),
  ]),
  scene('Frost Crystals', 'winter close up', FROST, [
    band(['#1f4a8f', '#4f8fd0', '#b5dcf5']),
    bokeh(40, ['#fff', '#9fdcff']),
    group(
      { blur: 3 },
      scatter(snowflake(fade('#fff', 0.6)), { count: 14, size: [70, 150], turn: 30, apart: 170 }),
    ),
    group(
      { shine: 5 },
      placed(
        snowflake('#f3fbff'),
        [400, 390, 430, 10],
        [830, 250, 230, -12],
        [850, 620, 170, 20],
        [110, 140, 140, 0],
      ),
    ),
    snow(80),
  ]),
  scene('Holiday Eve', 'winter fun', VIOLET, [
    band(between(0, 600, ['#0f1440', '#2f2f7a', '#8a5f9f'])),
    stars(160, 440),
    terrace(600, 230, ['#4f3f73', '#6b4468', '#3f4a7a'], { lamps: 0.7, snow: true }),
    ridge(600, ['#d9d3f3', '#7f78bd'], { swell: 6 }),
    glow(540, 480, 400, LAMPLIGHT, 0.55),
    at(540, 680, 560, litTree(['#ffd76a', '#ff6a7a', '#7adfff'])),
    placed(figure('wrapped-gift', 0.2), [440, 700, 70], [640, 706, 86]),
    snow(180),
  ]),
  scene(
    'Frozen Birches',
    'winter view',
    light('#b5b9e0 #f3d3d9 #ffe9cf', '#e3d6e6 #a9a8cf #6b6fa3 #33355f', '#fff6e6'),
    [
      sky(540),
      sun(620, 430, 44),
      ridge(530, 0.1, { cover: branching(0.2), size: 130, gap: 40 }),
      ridge(545, ['#fff6f3', '#bcc0e9'], { swell: 8 }),
      winding(620, 548, ['#ffe9d9', '#8f9fd9'], { to: 520, width: 300, sway: 100, bends: 1.5 }),
      trunks(11, 620, 24, '#f6f0f3', { birch: true, clearing: [420, 800] }),
      trunks(4, 790, 52, '#fffafa', { birch: true, clearing: [260, 860] }),
      at(740, 610, 130, stag(0.8), { flip: true }),
      snow(110),
    ],
  ),
];
