import { BOTTOM, LEFT, RIGHT, TOP } from '../core/canvas';
import { deep, fade, pale, radial } from '../core/colour';
import { cycle, midway, polar, polygon, ribbon, steps, times } from '../core/geometry';
import { at, circle, line, path, rect, ring, turned } from '../core/shapes';
import { oneOf, wheel } from './arrange';

const BAUHAUS_SHAPES = [
  'M-50-50H50A100 100 0 0 1-50 50Z',
  'M-50 0A50 50 0 0 1 50 0ZM-50 50A50 50 0 0 1 50 50Z',
  'M-50-50L50 50H-50Z',
  'M-36 0a36 36 0 1 1 0 .1Z',
  'M-50 50Q-50-50 50-50Q50 50-50 50Z',
  'M-50-50h20V50h-20ZM-10-50h20V50h-20ZM30-50h20V50H30Z',
];

export const bauhausTile = (colours) => (random) => {
  const ground = random.whole(colours.length);
  const ink = cycle(colours, ground + 1 + random.whole(colours.length - 1));
  return [
    rect(-50, -50, 100.5, 100.5, colours[ground]),
    turned(random.whole(4) * 90, path(random.pick(BAUHAUS_SHAPES), ink)),
  ];
};

/** Splits the picture into ever smaller ruled panels. */
export const panels = (colours, rule) => (random) => {
  const split = (x, y, width, height) => {
    if (width * height < random.between(16000, 62000))
      return rect(x, y, width, height, random.pick(colours), { stroke: rule, 'stroke-width': 11 });
    const share = random.pick([0.3, 0.4, 0.62, 0.7]);
    return width > height
      ? [split(x, y, width * share, height), split(x + width * share, y, width * (1 - share), height)]
      : [split(x, y, width, height * share), split(x, y + height * share, width, height * (1 - share))];
  };
  return split(LEFT, TOP, RIGHT - LEFT, BOTTOM - TOP);
};

/** Irregular triangles, or leaded quadrilaterals, each in the colour of `colourAt` its middle. */
export const facets = (colourAt, size, lead) => (random) => {
  const grid = steps([TOP - size, BOTTOM + size], size, (y) =>
    steps([LEFT - size, RIGHT + size], size, (x) => [
      x + random.around(size * 0.38),
      y + random.around(size * 0.38),
    ]),
  );
  const pane = (corners) => {
    const colour = deep(colourAt(midway(corners[0], corners[2])), random.around(0.05));
    return path(polygon(corners), lead ? radial([pale(colour, 0.25), colour]) : colour, {
      stroke: lead ?? colour,
      'stroke-width': lead ? size / 12 : 1,
    });
  };
  return grid.slice(1).map((row, y) =>
    row.slice(1).map((corner, x) => {
      const [a, b, c] = [grid[y][x], grid[y][x + 1], row[x]];
      return lead ? pane([a, b, corner, c]) : [pane([a, b, corner]), pane([corner, a, c])];
    }),
  );
};

export const decoFan = (colours, gold) => (random) => [
  circle(0, 0, 50, [random.pick(colours), deep(colours[0], 0.1)], { stroke: gold, 'stroke-width': 1.6 }),
  ring(0, 0, 44, 44, gold, 0.5),
  line(times(9, (_, t) => `M0 46Q${(t - 0.5) * 16} 0 ${polar(-150 + t * 120, 44)}`).join(''), gold, 0.6),
];

export const mandala = (colours, ink) =>
  times(9, (n, t) => {
    const count = [32, 32, 24, 24, 16, 16, 12, 8, 8][n];
    const width = 170 / count;
    const petal = `M${-width} -34Q${-width} -44 0-50Q${width} -44 ${width} -34L0 0Z`;
    const ornament = [
      path(petal, [cycle(colours, n), deep(cycle(colours, n), 0.3)], {
        stroke: ink,
        'stroke-width': 0.22 / (1.1 - t),
      }),
      circle(0, -43.5, width / 6, ink),
    ];
    return at(0, 0, 100 * 0.79 ** n, wheel(count, ornament, (n % 2) * (180 / count)));
  });

/** A lobed leaf, cut with scissors. */
export const cutLeaf = (colour) => (random) => [
  line('M0 48V-36', colour, 11),
  times(4, (n) =>
    [-1, 1].map((side) =>
      line(
        `M0 ${36 - n * 19}q${side * 20} 2 ${side * random.between(20, 34 - n * 3)} ${-random.between(14, 22)}`,
        colour,
        10,
      ),
    ),
  ),
];

export const memphisShape = (colour) =>
  oneOf(
    line('M-48 0q12-26 24 0t24 0t24 0t24 0', colour, 9),
    line('M-48 10l16-20l16 20l16-20l16 20l16-20', colour, 8),
    [path('M-30 36L6-34L42 36Z', '#22223b'), path('M-36 30L0-40L36 30Z', colour)],
    ring(0, 0, 26, 26, colour, 11),
    path('M-42 10A42 42 0 0 1 42 10Z', colour),
    times(16, (n) => circle((n % 4) * 18 - 27, Math.floor(n / 4) * 18 - 27, 4, colour)),
  );

export const constructivistShape = (colour) =>
  oneOf(
    [
      circle(0, 0, 50, radial([fade(colour, 0.7), fade(colour, 0.5), fade(colour, 0)])),
      circle(0, 0, 28, '#22202b'),
      circle(0, 0, 19, colour),
    ],
    path('M-22 46L0-56L22 46Z', fade(colour, 0.8)),
    times(9, (n) => rect((n % 3) * 15 - 22, Math.floor(n / 3) * 15 - 22, 15, 15, n % 2 ? '#22202b' : colour)),
    [path('M-40 0A40 40 0 0 1 40 0Z', fade(colour, 0.75)), line('M-80 0H90M-60 8H70', '#22202b', 1.2)],
    [
      path(
        ribbon(
          (t) => [t * 200 - 100, 0],
          (t) => t * 4,
        ),
        '#22202b',
      ),
      circle(30, 0, 16, fade(colour, 0.85)),
    ],
  );
