import { deep, domed, fade, mix, pale, radial, ramp } from '../core/colour';
import { lerp, polar, times } from '../core/geometry';
import { at, circle, line, path, symmetric, turned } from '../core/shapes';
import { many, stock, wheel } from './arrange';

const POLLEN = '#ffcf4a';

/* Petals point up from the origin and are 50 long. */
const oval = (width) => `M0 0C${width}-14 ${width * 1.2}-50 0-50C${-width * 1.2}-50 ${-width}-14 0 0Z`;
const pointed = (width) => `M0 0C${width}-14 ${width}-36 0-50C${-width}-36 ${-width}-14 0 0Z`;
const notched = (width) =>
  `M0 0C${width}-14 ${width}-42 ${width / 4}-50L0-44L${-width / 4}-50C${-width}-42 ${-width}-14 0 0Z`;
const ruffled = (random, width) => {
  const hem = times(7, (_, t) =>
    polar(-90 + (t - 0.5) * width * 2.2, 48 - Math.abs(t - 0.5) * 14 + random.around(3)),
  );
  return `M0 0Q${-width}-16 ${hem[0]}${hem
    .slice(1)
    .map((point) => `A9 9 0 0 1 ${point}`)
    .join('')}Q${width}-16 0 0Z`;
};

const corolla = (count, outlineOf, fill, edge) =>
  many(count, (random, n) =>
    at(0, 0, random.between(88, 106), path(outlineOf(random), fill, { stroke: edge, 'stroke-width': 0.5 }), {
      turn: (n * 360) / count + random.around(50 / count),
    }),
  );

const stamens = (count, reach, colour = POLLEN) =>
  many(count, (random, n) => {
    const tip = polar(n * 137.5, reach * random.between(0.45, 1));
    return [line(`M0 0L${tip}`, fade(colour, 0.7), 0.5), circle(...tip, 1.2, colour)];
  });

/** Rings of petals that shrink towards the heart, each ring casting a little shade on the last. */
const layered = (colour, rings, count, outlineOf, core, bleach = 0.6) =>
  times(rings, (n, t) => {
    const tone = mix(colour, deep(colour, 0.06), t);
    const petals = corolla(
      count,
      outlineOf,
      [pale(tone, bleach), tone, deep(tone, 0.2), deep(tone, 0.3)],
      fade(pale(colour, bleach + 0.2), 0.6),
    );
    const shade = circle(
      0,
      2,
      55,
      radial([0.9, 0.9, 0.9, 0.8, 0.5, 0].map((alpha) => fade(deep(colour, 0.28), alpha))),
    );
    return at(0, -t * 6, lerp(100, core, t), [n > 0 && shade, turned(n * 137, petals)], {
      squash: 1 - t * 0.1,
    });
  });

export const peony = (colour) => [
  layered(colour, 5, 7, (random) => ruffled(random, 23), 30),
  at(0, -6, 100, stamens(30, 7)),
];
export const dahlia = (colour) => layered(colour, 8, 16, () => pointed(11), 14, 0.45);
export const rose = (colour) => layered(colour, 8, 5, () => oval(40), 12, 0.14);
export const camellia = (colour) => [
  layered(colour, 2, 6, () => oval(32), 70),
  circle(0, -3, 8, POLLEN),
  at(0, -3, 100, stamens(40, 13)),
];

const simple = (colour, count, shape, throat = deep(colour)) =>
  corolla(count, shape, [pale(colour, 0.3), colour, throat], fade(deep(colour, 0.25), 0.25));
const disc = (radius, colour = POLLEN) =>
  circle(0, 0, radius, domed(pale(colour), colour, deep(colour, 0.15)));

export const daisy = (colour = '#fff') => [simple(colour, 16, () => oval(8)), disc(12)];
export const cosmos = (colour) => [simple(colour, 8, () => notched(19)), disc(8)];
export const blossom = (colour) => [simple(colour, 5, () => notched(27)), stamens(9, 16, deep(colour, 0.3))];
export const floret = (colour) => [wheel(5, path(oval(28), colour)), circle(0, 0, 10, POLLEN)];
export const poppy = (colour) => [
  simple(colour, 5, (random) => ruffled(random, 40), deep(colour, 0.3)),
  disc(8, '#33263a'),
  stamens(26, 16, '#2a1c2e'),
];
export const hibiscus = (colour) => [
  simple(colour, 5, (random) => ruffled(random, 33), '#8c1040'),
  line('M0 0Q8-8 20-22', pale(colour, 0.7), 2.4),
  at(20, -22, 100, stamens(12, 6)),
];
export const sunflower = [
  turned(
    9,
    simple('#f5a80f', 20, () => pointed(9)),
  ),
  simple('#ffc928', 20, () => pointed(9)),
  disc(21, '#5a3216'),
  times(70, (n) => circle(...polar(n * 137.5, Math.sqrt(n) * 2.3), 0.9, '#c98a3a')),
];

/** Seen from the side, standing on the origin. */
export const cup = (colour, spread = 20, pairs = 1) => {
  const blade = (tone) =>
    path('M0 0C34-12 30-64 0-100C-30-64-34-12 0 0Z', [tone, pale(tone, 0.35), pale(tone, 0.7)]);
  return [
    symmetric(
      times(pairs, (n) =>
        at(0, 0, 92, blade(deep(colour, 0.04 * (pairs - n))), { turn: spread * (pairs - n) }),
      ),
    ),
    blade(colour),
  ];
};
export const lotus = (colour) => cup(colour, 25, 3);

export const hydrangea = (colours) =>
  stock(
    (random) => [
      circle(0, 0, 43, deep(colours[0], 0.2)),
      times(64, (n, t) => {
        const [x, y] = polar(n * 137.5, Math.sqrt(1 - t) * 43);
        const colour = pale(ramp(colours, random.next()), Math.max(0, 0.25 - (x + y) / 160));
        return at(
          x,
          y,
          19,
          [wheel(4, path(pointed(32), [pale(colour, 0.2), deep(colour, 0.07)])), circle(0, 0, 6, '#fff')],
          { turn: random.around(45) },
        );
      }),
    ],
    3,
  );
