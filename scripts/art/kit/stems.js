import { deep, fade, pale, ramp, sideways } from '../core/colour';
import { bezier, lerp, polar, times } from '../core/geometry';
import { at, circle, ellipse, glow, line, path, shared, symmetric } from '../core/shapes';
import { many, stock } from './arrange';
import { leaf } from './plants';

export const STEM = '#3f8a52';

export const tulip = (colour) => [
  line('M0 0V-68', STEM, 2.4),
  at(0, 0, 62, leaf(STEM, 12), { turn: -18 }),
  at(0, 0, 50, leaf(STEM, 12), { turn: 22 }),
  path('M-9-92L0-102L9-92V-74H-9Z', deep(colour)),
  symmetric(path('M-3-65Q18-64 13-99Q-6-90-3-65Z', [pale(colour, 0.35), colour])),
];

/** Puts a flower head on a stem. */
export const stemmed =
  (head, size = 34, green = STEM, blade = leaf(green, 18)) =>
  (random) => {
    const top = [random.around(12), -100 + size / 2];
    const spine = bezier([0, 0], [random.around(8), -50], top);
    return [
      line(`M0 0Q${spine(0.5)} ${top}`, green, 0.6 + size / 45),
      [0.3, 0.48].map((t, n) => at(...spine(t), size * 0.65, blade, { turn: n ? 55 : -55 })),
      at(...top, size, head, { squash: random.between(0.7, 1), turn: random.around(30) }),
    ];
  };

/** A tapering spike of small flowers: lavender, lupin, or wisteria when hung upside down. */
export const spike = (colour, width = 6, from = 45) =>
  stock((random) => {
    const lean = random.around(6);
    const bud = (_, t) => {
      const [x, y] = [lean * t * t + random.around(width * (1.05 - t)), -lerp(from, 100, t)];
      return ellipse(
        x,
        y,
        1.2 + width * 0.22 * (1 - t),
        1.4 + width * 0.16 * (1 - t),
        ramp([deep(colour), colour, pale(colour, 0.55)], random.next() * 0.7 + t * 0.3),
      );
    };
    return [line(`M0 0V${-from - 10}`, STEM, 0.9), times((100 - from) * (0.5 + width / 9), bud)];
  });

export const seed = shared(
  line(
    `M0 0V-80${times(9, (_, t) => `M0-80L${polar(-170 + t * 160, 22, [0, -80])}`).join('')}`,
    fade('#fff', 0.8),
    1.3,
  ),
);
export const dandelion = [
  glow(0, 0, 75, '#fff', 0.45),
  many(70, (random, n) => at(0, 0, random.between(28, 50), seed, { turn: n * 137.5 })),
  circle(0, 0, 5, '#8a7a4a'),
];

export const bell = (colour) => (random) => {
  const [control, tip] = [
    [0, -120],
    [random.between(24, 36), -84],
  ];
  const flower = path(
    'M0 0C30 0 26 50 42 76L16 66L0 82L-16 66L-42 76C-26 50-30 0 0 0Z',
    sideways(pale(colour, 0.35), colour),
  );
  return [
    line(`M0 0Q${control} ${tip}`, STEM, 1.4),
    at(0, 0, 60, leaf(STEM, 10), { turn: -14 }),
    [0.5, 0.66, 0.84, 1].map((t) => at(...bezier([0, 0], control, tip)(t), 17, flower, { turn: -18 })),
  ];
};

export const vase = (colour, neck = 10, belly = 30) =>
  path(
    `M${-neck}-100H${neck}C${neck * 0.6}-66 ${belly * 1.6}-56 ${belly * 0.7} 0H${-belly * 0.7}C${-belly * 1.6}-56 ${-neck * 0.6}-66 ${-neck}-100Z`,
    sideways(pale(colour, 0.4), colour, deep(colour, 0.15)),
  );

export const bouquet = (motif, count = 7) =>
  many(count, (random, _, t) => at(0, 0, random.between(72, 100), motif, { turn: (t - 0.5) * 56 }));

/** A head of lavender in a few strokes, for fields of thousands. */
export const simpleSpike = (colour) => line('M0-36V-100', colour, 9, { 'stroke-dasharray': '3 9' });
