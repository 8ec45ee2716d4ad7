import { fade } from '../../core/colour';
import { FROSTED, scene } from '../../core/scene';
import { at, band, circle, group, rect } from '../../core/shapes';
import { assorted, oneOf, placed, scatter } from '../../kit/arrange';
import { camellia, cosmos, cup, daisy, floret, peony, poppy } from '../../kit/blooms';
import { groundShadow } from '../../kit/land';
import { PAPER } from '../../kit/lights';
import { petal, sprig } from '../../kit/plants';
import { grain, sky } from '../../kit/sky';
import { bell, bouquet, spike, stemmed, tulip, vase } from '../../kit/stems';
import { bokeh } from '../../kit/weather';
import { bough } from '../../kit/woods';
import { tinted } from './common';

export const arrangements = [
  scene('Wisteria Veil', 'blossom', tinted('#d9d0f5', '#fff0ee'), [
    sky(),
    bokeh(24, ['#fff', '#c4a9f0'], { y: [400, 810] }),
    [
      ['#d3c0f5', 30, 330, 560],
      ['#b08ae9', 20, 280, 600],
      ['#8a63d6', 11, 300, 560],
    ].map(([colour, count, short, long]) =>
      at(0, 0, 100, scatter(spike(colour, 9, 8), { count, y: [0, 40], size: [short, long], apart: 30 }), {
        squash: -1,
      }),
    ),
    scatter(sprig('#8fbf6a'), { count: 22, y: [-60, 0], size: [130, 210], turn: 180 }),
    scatter(petal('#b99af0'), { count: 26, y: [460, 800], size: [10, 22], turn: 180 }),
  ]),
  scene('Magnolia Branch', 'blossom', tinted('#8fc4c9', '#d9ece3'), [
    sky(),
    circle(700, 330, 240, fade('#fff', 0.35)),
    grain(0.08),
    placed(
      bough('#4f3a38', cup('#f08ab5', 24, 2), { size: 11, each: 1, twigs: 11, turn: 40 }),
      [-40, 640, 1080, -14],
    ),
  ]),
  scene(
    'Pressed Flowers',
    'arrangement',
    PAPER,
    [
      sky(),
      grain(0.1),
      scatter(
        oneOf(
          sprig('#7f9f72'),
          stemmed(camellia('#f0a0b0'), 40),
          bell('#7f8fdc'),
          stemmed(cosmos('#e88aa8'), 44),
          stemmed(daisy('#f5cf5f'), 40),
          stemmed(poppy('#e8735a'), 42),
          spike('#9a7fd0', 8),
        ),
        { count: 44, y: [60, 900], size: [220, 290], turn: 40, apart: 140 },
      ),
      scatter(assorted(floret, ['#8fb0e0', '#f0b0a0']), { count: 40, size: [14, 24], apart: 100 }),
    ],
    FROSTED,
  ),
  scene('Window Vases', 'arrangement', tinted('#f3e0cf', '#ead0bd'), [
    sky(),
    group(
      { blur: 5, transform: 'skewX(-14)' },
      [
        [420, 60],
        [680, 60],
        [420, 330],
        [680, 330],
      ].map(([x, y]) => rect(x, y, 236, 246, fade('#fffbe9', 0.7))),
    ),
    band(['#c99a74', '#a87855'], 660),
    [
      [250, 240, '#5f8fb0', tulip('#ff7a8a'), 330],
      [560, 200, '#fff6ec', stemmed(peony('#ff9db5'), 42), 390],
      [850, 170, '#d9825a', stemmed(daisy(), 26), 330],
    ].map(([x, height, glaze, stem, size]) => [
      groundShadow(x + 20, 690, 130),
      at(x, 720 - height, size, bouquet(stem, 6)),
      at(x, 690, height, vase(glaze, 13)),
    ]),
  ]),
];
