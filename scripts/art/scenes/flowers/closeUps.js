import { fade, mix } from '../../core/colour';
import { FREE, scene } from '../../core/scene';
import { at, band, glow, group, line } from '../../core/shapes';
import { assorted, crowd, placed, scatter } from '../../kit/arrange';
import { blossom, cup, dahlia, floret, hibiscus, hydrangea, lotus, peony, rose } from '../../kit/blooms';
import { mist } from '../../kit/clouds';
import { ridge } from '../../kit/land';
import { light } from '../../kit/lights';
import { cutout } from '../../kit/parts';
import { frond, leaf, lilyPad, reed, sprig, veinedLeaf } from '../../kit/plants';
import { sky, vignette } from '../../kit/sky';
import { bokeh, motes, rain } from '../../kit/weather';

const GARDEN = light('#0d2f35 #174a48 #0f3338', '#5f9c86 #35786a #1b524c #0a2428', '#ffe9dc');
const raised = (...blooms) => group({ shadow: [fade(1, 0.55), 8, 12] }, blooms);
const leaves = (colour, count, size, area) =>
  scatter(veinedLeaf(colour), { count, size, turn: 180, ...area });

export const closeUps = [
  scene(
    'Peony Garden',
    'close up',
    GARDEN,
    [
      sky(),
      glow(540, 340, 640, '#3f8f7f', 0.6),
      group(
        { blur: 6 },
        leaves(0.55, 46, [150, 260]),
        scatter(peony('#d9708f'), { count: 7, size: [150, 220], apart: 380, opacity: [0.5, 0.7] }),
      ),
      placed(
        sprig(0.1, leaf(0.1, 22), 4),
        [320, 300, 300, -50],
        [600, 280, 260, 22],
        [900, 560, 260, 110],
        [380, 560, 280, -150],
        [130, 480, 240, -20],
        [720, 620, 220, 170],
      ),
      raised(leaves(0.36, 30, [140, 220], { x: [120, 960], y: [260, 640] })),
      raised(
        placed(peony('#ffd3c4'), [170, 560, 270, 20], [900, 250, 230, 50]),
        at(800, 520, 330, peony('#f2648c')),
      ),
      raised(at(450, 380, 430, peony('#ff9db5'))),
      raised(
        placed(
          blossom('#fff6ec'),
          [170, 300, 70],
          [225, 230, 50],
          [600, 670, 74],
          [520, 700, 48],
          [1010, 440, 58],
          [700, 190, 56],
        ),
      ),
      motes(22, '#ffe0b0', { size: [8, 24] }),
      vignette(0.5),
    ],
    FREE,
  ),
  scene(
    'Lotus Pond',
    'water garden',
    light('#bfe0d6 #f6f0d9', '#a9d3bd #5fa894 #2a7470 #0f3f47', '#fffbe9'),
    [
      sky(380),
      ridge(340, 0.05, { cover: reed(0.15), size: 170, gap: 14 }),
      band([0.05, 0.5, 0.9], 350),
      mist(350, 70, 0.8),
      crowd((near) => at(0, 0, 100, lilyPad(mix('#4fa868', 'haze', 0.5 - near * 0.5)), { squash: 0.3 }), {
        count: 44,
        y: [380, 820],
        size: [70, 330],
      }),
      line('M420 540V720M800 470V600M160 450V540', '#3f8a52', 7),
      glow(420, 440, 260, '#fff', 0.5),
      placed(lotus('#ff7fae'), [420, 545, 220], [800, 475, 130]),
      at(160, 455, 90, cup('#ff9dc0', 10)),
      at(680, 230, 64, cutout('dragonfly', 0.8)),
    ],
  ),
  scene('Hydrangea Rain', 'close up', light('#8fa9c9 #c9d9e3', '#9fc4b8 #4f8f80 #24605c #0f3038', '#fff'), [
    sky(),
    band(0.8, 480),
    group(
      { blur: 7 },
      leaves(0.2, 60, [150, 240], { y: [200, 520] }),
      scatter(hydrangea(['#a9b8f0', '#d0b8f0']), { count: 6, y: [160, 400], size: [160, 220], apart: 170 }),
    ),
    leaves(0.5, 60, [150, 240], { y: [480, 830] }),
    raised(
      placed(hydrangea(['#5f8cf0', '#9a8af0']), [250, 460, 370], [930, 640, 290]),
      placed(hydrangea(['#b07fe6', '#f09ad6']), [690, 390, 330], [520, 710, 260]),
    ),
    rain(130),
  ]),
  scene('Velvet Roses', 'close up', light('#1c0812 #33101f', '#4f6b4f #2f4a38 #1c2e26 #0c0810', '#ffd9d0'), [
    sky(),
    leaves(0.35, 70, [120, 200]),
    raised(
      scatter(assorted(rose, ['#c4173a', '#e0304f', '#9c1238']), {
        count: 20,
        size: [220, 340],
        turn: 180,
        apart: 205,
      }),
    ),
    vignette(0.7),
  ]),
  scene('Hibiscus Heat', 'close up', light('#0a4a52 #0f7a6f', '#4fc49a #1f9a78 #0f6b5c #06333a', '#fff3c4'), [
    sky(),
    scatter(frond(0.5), { count: 16, size: [340, 480], turn: 180 }),
    raised(scatter(cutout('monstera-leaf', 0.2), { count: 9, size: [220, 300], turn: 180, apart: 270 })),
    raised(
      at(380, 390, 360, hibiscus('#ff4a5f')),
      at(800, 520, 270, hibiscus('#ffb02e'), { turn: 80 }),
      at(830, 170, 180, hibiscus('#ff8ac0'), { turn: -60 }),
      placed(floret('#fffaf0'), [120, 650, 90], [200, 710, 70], [600, 130, 70]),
    ),
  ]),
  scene('Dahlia', 'close up', light('#2a1238 #4a1a4a', '#7a3f6b #52285a #33183f #160a22', '#ffe0c4'), [
    sky(),
    bokeh(22, ['#ff9d7a', '#c45fa8']),
    group({ blur: 5 }, at(60, 130, 380, dahlia('#b5408f'))),
    raised(at(680, 440, 940, dahlia('#ff7a52'))),
  ]),
];
