import { ACROSS, BOTTOM, LEFT, RIGHT, TOP } from '../core/canvas';
import { between, fade, lit, mix, pale, ramp } from '../core/colour';
import { lerp, polygon, polyline, steps, times } from '../core/geometry';
import { at, band, circle, ellipse, glow, group, line, path, rect, ring, shared } from '../core/shapes';
import { many } from './arrange';

/** Flecks of light on water below `y`, gathered about `x` when `spread` is small. */
export const glitter = (
  x,
  y,
  { spread = 90, count = 130, colour = 'glow', bottom = BOTTOM, strength = 0.8 } = {},
) =>
  many(count, (random) => {
    const near = random.next() ** 1.7;
    const [across, length] = [
      x + random.bell(spread * (0.5 + near)),
      random.between(5, 26) * (0.6 + near * 1.6),
    ];
    return ellipse(across, lerp(y + 3, bottom, near), length, 0.7 + near * 1.6, colour, {
      opacity: random.between(0.2, 1) * strength * (1 - near * 0.5),
    });
  });

/** Draws the layers, then still water below `y` that mirrors them. */
export function mirrored(y, layers, { water = [fade('sky', 0.12), fade(0.8, 0.6)], ripple = 22 } = {}) {
  const view = shared(layers);
  const upsideDown = group({ transform: `translate(0 ${2 * y}) scale(1 -1)` }, view);
  return [
    view,
    group(
      { clip: band('#000', y) },
      band('sky', y),
      group({ warp: { frequency: '0.006 0.13', octaves: 2, amount: ripple }, blur: 1.1 }, upsideDown),
    ),
    band(water, y),
    glitter(540, y, { spread: 700, count: 70, strength: 0.3 }),
    band([fade('glow', 0.35), fade('glow', 0)], y, y + 5),
  ];
}

/** The long, wavering reflections of lamps along a shore at height `y`. */
export const lampsOnWater = (y, x, colours) =>
  group(
    { warp: { frequency: '0.01 0.2', octaves: 2, amount: 34 }, blur: 1 },
    many(26, (random) => {
      const colour = random.pick(colours);
      return rect(random.within(x), y, random.between(5, 15), random.between(90, 260), [
        fade(colour, 0.7),
        fade(colour, 0),
      ]);
    }),
  );

/** Open water from the horizon down. */
export const ocean = (y, colours = [0.15, 0.5, 0.8]) => [
  band(colours, y),
  glitter(540, y, { spread: 800, count: 260, colour: 1, strength: 0.22 }),
  glitter(540, y, { spread: 800, count: 220, colour: 'haze', strength: 0.4 }),
];

/** Rows of pointed waves between two heights. */
export const swell = (y, colours, { count = 5, height = [14, 46], foam = 0.6 } = {}) =>
  many(count, (random, _, t) => {
    const [roll, tall, phase] = [random.wave(2), lerp(...height, t), random.around(9)];
    const crest = steps(ACROSS, 5, (x) => [
      x,
      lerp(...y, t) +
        Math.abs(Math.sin(x / (tall * 2.4) + phase + roll(x / 200))) * tall +
        roll(x / 260 + 7) * tall * 0.7 -
        tall,
    ]);
    const colour = ramp(colours, t);
    return [
      path(
        polygon([[LEFT, BOTTOM], ...crest, [RIGHT, BOTTOM]]),
        between(lerp(...y, t) - tall, lerp(...y, t) + tall * 2, [lit(colour, 0.22), colour]),
      ),
      line(polyline(crest), ['#fff', fade('#fff', 0.1)], 1.5 + t * 3, { opacity: foam }),
    ];
  });

/** Washes of surf that run up a shore, from the lowest (`y[0]`) back to the deepest. `slant` tilts them. */
export const surf =
  (y, colours, { slant = 0, reach = 40, foam = '#fff', top = TOP } = {}) =>
  (random) =>
    colours.map((colour, index) => {
      const [lap, t] = [random.wave(3), index / (colours.length - 1)];
      const edge = steps(ACROSS, 6, (x) => [
        x,
        Math.max(top, lerp(...y, t) + (x - 540) * slant + lap(x / 190) * reach * (1 - t * 0.5)),
      ]);
      const sheet = polygon([[LEFT, top], ...edge, [RIGHT, top]]);
      const lace = { patchy: { frequency: '0.04 0.07', range: [0.46, 0.6], seed: index } };
      return index < 3
        ? [
            path(sheet, colour),
            group({ clip: path(sheet) }, line(polyline(edge), fade(foam, 0.55), reach * 1.5, lace)),
            line(polyline(edge), fade(foam, 0.9 - index * 0.2), reach / 5, {
              warp: { frequency: 0.06, amount: 12 },
            }),
          ]
        : path(sheet, colour, { blur: 24 });
    });

/** The net of light that ripples cast between two heights. */
export const caustics = ([top, bottom], strength = 0.3, squash = 0.3) =>
  group(
    { warp: { frequency: 0.016, octaves: 2, amount: 60 }, blur: 1.4 },
    many(150, (random) => {
      const t = random.next();
      const radius = random.between(30, 70);
      return ring(
        random.within(ACROSS),
        lerp(top, bottom, t),
        radius,
        radius * squash,
        'glow',
        random.between(1, 3.5),
        { opacity: strength * (1 - t * 0.9) },
      );
    }),
  );

export const ripples = (colour = 'glow', squash = 0.25) =>
  times(3, (n) => ring(0, 0, 20 + n * 15, (20 + n * 15) * squash, fade(colour, 0.55 - n * 0.17), 1));

export const waterfall = (x, [top, bottom], width) => [
  rect(x - width / 2, top, width, bottom - top, [mix('haze', 0.2, 0.4), pale('haze', 0.7)], { rx: 8 }),
  many(width * 1.2, (random) => {
    const start = random.between(top, bottom - 60);
    const fall = Math.min(bottom - start, random.between(70, 260));
    const colour = random.pick(['#fff', '#fff', 0.3]);
    return rect(x + random.around(width / 2) - 2, start, random.between(1.5, 5), fall, [
      fade(colour, 0),
      fade(colour, 0.6),
      fade(colour, 0),
    ]);
  }),
  many(14, (random) =>
    glow(x + random.around(width * 0.8), bottom - random.between(0, 24), width * 0.5, '#fff', 0.55, 0.6),
  ),
];

export const bubble = [
  circle(0, 0, 48, fade('#fff', 0.1), { stroke: fade('#fff', 0.55), 'stroke-width': 5 }),
  at(-18, -20, 100, ellipse(0, 0, 13, 7, fade('#fff', 0.8)), { turn: -40 }),
];

export const iceberg = [
  path('M-80 0L-62-34L-44-42L-22-100L4-78L20-86L48-36L66-28L84 0Z', ['#fff', lit(0.05, 0.5)]),
  path('M-22-100L-12-52L-26-24L-8 0H84L66-28L48-36L20-86L24-44L4-78Z', [
    fade('#4aa3d8', 0.35),
    fade('#2f7fc4', 0.6),
  ]),
  path('M-44-42L-50 0H-34ZM48-36L36 0H56Z', fade('#2f7fc4', 0.25)),
];
