import { deep, fade, lit, ramp, shaded, sideways } from '../core/colour';
import { bezier, blob, polar, polygon, ribbon, times } from '../core/geometry';
import { at, ellipse, line, path, rect, symmetric } from '../core/shapes';
import { many, stock } from './arrange';
import { frond } from './plants';

export const pine = (colour, snow) =>
  stock((random) => {
    const bough = (t) => [(3 + t * 19) * random.between(0.8, 1.2), -90 + t * 80 + random.around(1.5)];
    const tiers = times(11, (_, t) => [bough(t), bough(t)]);
    const side = (which, sign) =>
      tiers.flatMap((tier) => [
        [sign * tier[which][0], tier[which][1] + 2],
        [sign * tier[which][0] * 0.42, tier[which][1] + 1],
      ]);
    const drift = ([[left, y], [right]]) =>
      path(
        `M0 ${y - 10}Q${-left / 3} ${y - 3} ${-left} ${y + 1.5}Q${-left / 3} ${y + 1} 0 ${y - 3}Q${right / 3} ${y + 1} ${right} ${y + 1.5}Q${right / 3} ${y - 3} 0 ${y - 10}`,
        snow,
      );
    return [
      rect(-1.3, -14, 2.6, 16, colour),
      path(polygon([[0, -100], ...side(1, 1), ...side(0, -1).reverse()]), colour),
      snow && tiers.map(drift),
    ];
  });

/** A mass of leaves or blossom, centred on the origin. `colours` run from its shade to its highlight. */
export const foliage = (colours, dab = 5) =>
  stock((random) => [
    path(blob(random, 34, 0.15), colours[0]),
    times(900 / dab, (_, t) => {
      const [x, y] = polar(random.around(180), random.next() ** (0.2 + t * 0.4) * (48 - t * 20), [
        -t * 10,
        -t * 17,
      ]);
      return at(
        x,
        y,
        dab * 20 * random.between(0.7, 1.2),
        ellipse(0, 0, 5, 3.2, ramp(colours, t + random.around(0.15))),
        { turn: random.around(90) },
      );
    }),
  ]);

/** Shade, body and highlight for foliage. A depth is lit only by the air, so that it stays dark at night. */
export const tones = (colour) =>
  typeof colour === 'number'
    ? [colour + 0.12, colour, lit(colour - 0.18, 0.08)]
    : [deep(shaded(colour, 0.25), 0.06), colour, lit(colour, 0.4)];

/** Forking limbs from a point. Gives their drawing and the points where twigs end. */
function grow(random, from, angle, length, width, forks, bark, spread) {
  const to = polar(angle, length, from);
  const spine = bezier(from, polar(angle + random.around(20), length / 2, from), to);
  const wood = [
    path(
      ribbon(spine, (t) => width * (1 - t * 0.34), 6),
      bark,
    ),
    ellipse(...to, width / 3, width / 3, bark),
  ];
  if (!forks) return { wood, tips: [to] };
  const limbs = [-1, 1].map((side) =>
    grow(
      random,
      to,
      angle + side * random.between(0.3, 1) * spread,
      length * random.between(0.6, 0.85),
      width * 0.64,
      forks - 1,
      bark,
      spread,
    ),
  );
  return { wood: [wood, limbs.map((limb) => limb.wood)], tips: [to, ...limbs.flatMap((limb) => limb.tips)] };
}

/** A forking tree, bare unless `bloom` gives a motif for its twigs. */
export const branching =
  (bark, { bloom, size = 8, each = 1, forks = 6, width = 7, spread = 40, stray = size } = {}) =>
  (random) => {
    const { wood, tips } = grow(random, [0, 2], -90, 29, width, forks, bark, spread);
    const dress = ([x, y]) =>
      times(each, () =>
        at(x + random.around(stray), y + random.around(stray), size * random.between(0.6, 1.15), bloom, {
          turn: random.around(180),
        }),
      );
    return [wood, bloom && tips.slice(1).map(dress)];
  };

export const tree = (colours, bark = 0.9, dab = 5) => {
  const clump = foliage(Array.isArray(colours) ? colours : tones(colours), dab);
  const crown = [
    [0, -78],
    [-20, -68],
    [20, -68],
    [-32, -48],
    [32, -48],
    [-12, -54],
    [13, -50],
  ];
  return [
    path('M-6 1Q-2-12-3-26L-18-46L-15-48L0-33L13-50L16-47L3-26Q2-12 6 1Z', bark),
    (random) =>
      crown.map(([x, y]) => at(x + random.around(4), y + random.around(4), random.between(36, 46), clump)),
  ];
};

export const cypress = (colour) =>
  path('M0-100C9-70 13-30 6 0H-6C-13-30-9-70 0-100Z', sideways(lit(colour, 0.18), colour, shaded(colour)));

export const palm =
  (colour, bark = colour) =>
  (random) => {
    const top = [random.between(12, 24), -74];
    const half = many(5, (_, __, t) =>
      at(0, 0, random.between(34, 44), frond(colour, 0.5), { turn: t * 100 - 8 + random.around(8) }),
    );
    return [
      path(
        ribbon(bezier([0, 2], [0, -40], top), (t) => 4.6 - t * 2.2),
        bark,
      ),
      at(...top, 100, symmetric(half)),
    ];
  };

export const acacia = (colour) => (random) => {
  const { wood, tips } = grow(random, [0, 2], -90, 36, 6, 4, colour, 44);
  const pad = ([x, y]) =>
    times(16, () =>
      ellipse(
        x + random.bell(15),
        y - 2 + random.bell(3),
        random.between(3, 8),
        random.between(0.8, 1.9),
        colour,
      ),
    );
  return at(0, 0, 125, [wood, tips.filter(([, y]) => y < -72).map(pad)], { squash: 0.78 });
};

/** A garden pine with flat pads of needles on a leaning trunk. */
export const cloudPine =
  (colour, bark = 1) =>
  (random) => {
    const pads = [
      [8, -92, 20],
      [-22, -72, 22],
      [32, -66, 24],
      [-34, -46, 20],
      [48, -42, 18],
    ];
    const needles = ([x, y, width]) =>
      times(70, (_, t) =>
        ellipse(x + random.bell(width) * (1.1 - t * 0.5), y + 3 - t * 9, 5, 2.2, lit(colour, t * 0.25)),
      );
    return [
      path(
        ribbon(
          (t) => [Math.sin(t * 7) * 8 + t * 4, -t * 90],
          (t) => 10 - t * 7,
          24,
        ),
        bark,
      ),
      line(
        pads
          .map(([x, y]) => `M${Math.sin((y + 14) / -13) * 8} ${y + 14}Q${x / 2} ${y + 16} ${x} ${y + 2}`)
          .join(''),
        bark,
        2.2,
      ),
      pads.map(needles),
    ];
  };

export const cactus = (colour) => [
  line('M0 0V-93', colour, 13),
  line('M0-34H-12Q-22-34-22-46V-66M0-48H11Q20-48 20-58V-78', colour, 9),
  line('M-3-4V-92M-24-48V-66M18-60V-78', fade('glow', 0.2), 1.6),
];
