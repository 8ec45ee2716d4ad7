import { ACROSS } from '../core/canvas';
import { deep, domed, fade, lit, pale, ramp, sideways } from '../core/colour';
import { bezier, lerp, polar, polygon, polyline, ribbon, times } from '../core/geometry';
import { at, ellipse, glow, line, path, symmetric } from '../core/shapes';
import { many } from './arrange';

/** A leaf that points up from its stalk. */
export const leaf = (colour, width = 26) => [
  path(`M0 0C${width * 1.3}-25 ${width}-68 0-100C${-width}-68 ${-width * 1.3}-25 0 0Z`, [
    lit(colour, 0.14),
    colour,
  ]),
  path(`M0 0C${width * 1.3}-25 ${width}-68 0-100Z`, fade('#000', 0.13)),
];

export const veinedLeaf = (colour, width = 30) => [
  leaf(colour, width),
  symmetric(
    line(
      `M0 0V-90${times(5, (n) => `M0 ${-10 - n * 14}q${width / 3} -5 ${width * (0.7 - n * n * 0.025)} -18`).join('')}`,
      fade(pale(colour, 0.5), 0.35),
      0.8,
    ),
  ),
];

export const mapleLeaf = (colour) => [
  line('M0 14V44', deep(colour), 2.5),
  [104, -104, 50, -50, 0].map((turn) =>
    at(
      0,
      14,
      64 - Math.abs(turn) * 0.2,
      path('M0 6L20-30L31-64L17-60L16-78L9-75L0-100L-9-75L-16-78L-17-60L-31-64L-20-30Z', [
        lit(colour, 0.2),
        colour,
      ]),
      { turn },
    ),
  ),
];

export const ginkgoLeaf = (colour) => [
  line('M0 10Q0 34 6 50', deep(colour), 2.5),
  path('M0 16Q-10-2-46-10Q-38-46-4-44L0-26L4-44Q38-46 46-10Q10-2 0 16Z', [lit(colour, 0.3), colour]),
];

export const petal = (colour) =>
  path('M0 45C-40 15-34-35-8-45L0-34L8-45C34-35 40 15 0 45Z', [pale(colour, 0.5), colour]);

/** A fern or palm leaf that arches to the right by `droop`. */
export const frond = (colour, droop = 0.3) => {
  const spine = bezier([0, 0], [droop * 10, -75], [droop * 110, -100 + droop * 50]);
  const leaflets = times(22, (_, t) => {
    const root = spine(0.1 + t * 0.9);
    const reach = 4 + 20 * Math.sin((0.2 + t * 0.75) * Math.PI);
    const heading = -90 + t * droop * 170;
    return [-58, 58].map((side) =>
      polygon([spine(0.07 + t * 0.9), polar(heading + side, reach, root), spine(0.13 + t * 0.9)]),
    );
  });
  return [
    path(
      ribbon(spine, (t) => 1.8 - t),
      colour,
    ),
    path(leaflets.flat().join(''), colour),
  ];
};

export const fern = (colour) =>
  symmetric(
    many(3, (random, n) =>
      at(0, 0, random.between(75, 100), frond(lit(colour, n * 0.03), 0.35), {
        turn: n * 24 + random.around(8),
      }),
    ),
  );

/** A stem with pairs of some leaf. */
export const sprig = (colour, blade = leaf(colour), pairs = 5) => [
  line('M0 0V-76', colour, 1.3),
  symmetric(times(pairs, (_, t) => at(0, -16 - t * 54, 32 - t * 9, blade, { turn: 58 - t * 16 }))),
  at(0, -74, 26, blade),
];

/** Blades of grass rooted between two heights, coloured from far to near. */
export const grass = (y, colours, { count = 500, height = [20, 70], x = ACROSS } = {}) =>
  many(count, (random, _, t) => {
    const tall = lerp(...height, t) * random.between(0.5, 1.2);
    const [lean, width] = [random.around(tall * 0.35) + tall * 0.1, 1 + tall / 30];
    const d = `M${random.within(x)} ${lerp(...y, t)}q0 ${-tall * 0.6} ${lean} ${-tall}q${width / 2 - lean} ${tall * 0.45} ${width - lean} ${tall}Z`;
    return path(d, ramp(colours, t + random.around(0.25)));
  });

export const reed = (colour) => (random) => {
  const lean = random.around(9);
  return [
    line(`M0 0Q0-50 ${lean}-100`, colour, 0.9),
    line(`M${lean * 0.6}-78L${lean * 0.85}-92`, colour, 3.4),
    path(`M0 0Q2-50 ${random.around(34)}-78Q5-46 2 0Z`, colour),
  ];
};

/** A stalk with a nodding plume: wheat or pampas grass. */
export const plume =
  (colour, hair = 12, width = 0.5) =>
  (random) => {
    const spine = bezier([0, 0], [0, -85], [random.between(8, 28), -96]);
    const hairs = times(26, (n, t) =>
      polyline([
        spine(0.55 + t * 0.45),
        polar(-60 + t * 70 + (n % 2 ? 30 : -22), hair, spine(0.55 + t * 0.45)),
      ]),
    );
    return [
      line(polyline(times(10, (_, t) => spine(t))), deep(colour), 0.7),
      line(hairs.join(''), colour, width),
    ];
  };

export const lilyPad = (colour) => [
  path('M0 0L48-12A50 50 0 1 0 49 8Z', domed(lit(colour, 0.3), colour, deep(colour, 0.08))),
  line(times(11, (n) => `M0 0L${polar(30 + n * 30, 44)}`).join(''), fade(pale(colour), 0.4), 0.8),
];

export const mushroom =
  (cap, shine = 0) =>
  (random) => [
    shine > 0 && glow(0, -62, 120, cap, shine),
    path('M-7-64Q-5-30-12 0Q0 5 12 0Q5-30 7-64Z', sideways(pale(cap, 0.85), pale(cap, 0.6), pale(cap, 0.2))),
    ellipse(0, -62, 45, 8, pale(cap, 0.65)),
    line(
      times(15, (_, t) => `M0-60L${(t - 0.5) * 86} ${-61 + Math.sin(t * Math.PI) * 6}`).join(''),
      fade(cap, 0.5),
      0.6,
    ),
    path('M-47-62C-44-112 44-112 47-62Q0-74-47-62Z', domed(pale(cap, 0.3), cap, deep(cap, 0.2))),
    [
      [-28, -77],
      [-12, -89],
      [2, -77],
      [14, -91],
      [29, -78],
    ].map(([x, y]) => ellipse(x, y, random.between(3, 6), random.between(2, 3.4), fade('#fff', 0.8))),
  ];
