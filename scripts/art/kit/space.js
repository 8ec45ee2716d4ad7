import { ACROSS, BOTTOM, DOWN, TOP } from '../core/canvas';
import { fade, halo, pale, radial, ramp, sideways } from '../core/colour';
import { polar, polyline, times } from '../core/geometry';
import { at, band, circle, ellipse, glow, group, line, rect, ring } from '../core/shapes';
import { many } from './arrange';
import { flare } from './sky';

/** Glowing gas around some [x, y, radius, colour] centres. */
export const nebula =
  (...centres) =>
  (random) => {
    const gas = (strength) =>
      centres.map(([x, y, radius, colour]) => glow(x, y, radius, colour, strength, 0.8));
    const lace = (frequency, range) => ({ frequency, octaves: 5, range, seed: random.whole(999) });
    return [
      gas(0.6),
      group({ patchy: lace(0.0045, [0.38, 0.72]), blend: 'screen' }, gas(1), gas(0.8)),
      band(fade('sky', 0.55), TOP, BOTTOM, { patchy: lace(0.006, [0.5, 0.72]) }),
    ];
  };

export const milkyWay = (x, y, turn) => [
  group(
    { patchy: { frequency: 0.011, octaves: 5, range: [0.28, 0.7] } },
    at(x, y, 100, [glow(0, 0, 1100, '#9d8cff', 1, 0.24), glow(0, 0, 900, '#ffd9c9', 1, 0.12)], { turn }),
  ),
  group(
    { patchy: { frequency: 0.016, octaves: 4, range: [0.4, 0.6], seed: 5 } },
    at(x, y, 100, glow(0, 8, 900, 'sky', 1, 0.05), { turn }),
  ),
  at(
    x,
    y,
    100,
    many(900, (random) =>
      circle(random.around(700), random.bell(110), random.between(0.5, 1.3), '#fff', {
        opacity: random.next(),
      }),
    ),
    { turn },
  ),
];

const DISC = circle(0, 0, 50, '#000');

/** Bands of cloud for a gas planet. */
export const belts = (colours) => (random) =>
  group(
    { warp: { frequency: '0.05 0.16', amount: 5, seed: random.whole(99) }, blur: 0.3 },
    times(46, (_, t) =>
      ellipse(0, 58 - t * 124 - 20, 110, 24, ramp(colours, (1 + Math.sin(t * 13)) / 2 + random.around(0.25))),
    ),
  );

/** Continents and weather for a rocky planet. */
export const continents =
  (land, weather = '#fff', frequency = 0.04) =>
  (random) => [
    circle(0, 0, 52, land, {
      patchy: { frequency, octaves: 5, range: [0.52, 0.54], seed: random.whole(99) },
    }),
    circle(0, 0, 52, weather, {
      patchy: {
        frequency: `${frequency} ${frequency * 2.4}`,
        octaves: 5,
        range: [0.5, 0.72],
        seed: random.whole(99),
      },
    }),
  ];

/** A globe lit from the upper left, with an optional surface and rings. */
export function planet(colour, { surface, rings, air = colour, night = 'sky' } = {}) {
  const hoops = (clip) =>
    rings &&
    group(
      { clip },
      times(22, (n, t) =>
        at(
          0,
          0,
          100,
          ring(0, 0, 64 + t * 44, 64 + t * 44, sideways(pale(rings, 0.3), rings, fade(rings, 0.35)), 2.3),
          { squash: 0.22, opacity: n === 13 ? 0.05 : 0.7 + 0.22 * Math.sin(n * 1.1) },
        ),
      ),
    );
  return [
    circle(-3, -3, 57, radial([...times(5, () => fade(air, 0.8)), fade(air, 0.25), fade(air, 0)])),
    hoops(rect(-120, -60, 240, 60, '#000')),
    group({ clip: DISC }, circle(0, 0, 50, colour), surface),
    circle(
      0,
      0,
      50.2,
      radial([fade('#fff', 0.25), fade(night, 0), fade(night, 0.35), fade(night, 0.88), fade(night, 0.96)], {
        cx: 0.26,
        cy: 0.24,
        r: 0.9,
      }),
    ),
    hoops(rect(-120, 0, 240, 60, '#000')),
  ];
}

export const galaxy = (core, arms) => {
  const onArm = (random, index, scatter) => {
    const t = random.next() ** 0.8;
    const [x, y] = polar((index % 2) * 180 + t * 520, 4 + t * 48);
    return [x + random.bell(scatter), y + random.bell(scatter), t];
  };
  return [
    glow(0, 0, 85, arms, 0.9),
    many(700, (random, index) => {
      const [x, y, t] = onArm(random, index, 4.5);
      return glow(x, y, random.between(3, 11), ramp([core, '#e58ad8', arms], Math.round(t * 6) / 6), 0.22);
    }),
    many(2600, (random, index) =>
      circle(...onArm(random, index, 4.5).slice(0, 2), random.between(0.05, 0.2), '#fff', {
        opacity: random.next(),
      }),
    ),
    glow(0, 0, 26, core, 1),
    glow(0, 0, 11, '#fff', 1),
  ];
};

export const starTrails = (x, y) =>
  many(520, (random) => {
    const [radius, start] = [12 + random.next() ** 0.7 * 900, random.around(180)];
    const d = `M${polar(start, radius, [x, y])}A${radius} ${radius} 0 0 1 ${polar(start + 24, radius, [x, y])}`;
    return line(d, random.pick(['#fff', '#9cc4ff', '#ffd9b0']), random.between(0.7, 2), {
      opacity: random.between(0.12, 0.7),
    });
  });

/** Stars that streak away from a point. */
export const warpStreaks = (x, y, colours) =>
  many(420, (random) => {
    const [angle, start] = [random.around(180), 40 + random.next() ** 1.4 * 560];
    const d = polyline([start, start * random.between(1.2, 1.9)].map((reach) => polar(angle, reach, [x, y])));
    return line(d, random.pick(colours), 0.5 + start / 220, { opacity: random.between(0.15, 0.8) });
  });

/** Stars joined by lines, from a list of points. */
export const constellation = (corners, colour = 'glow') => [
  line(polyline(corners), fade(colour, 0.6), 0.8),
  (random) => corners.map(([x, y]) => at(x, y, random.between(26, 44), flare(colour))),
];

export const corona = (colour) => [
  many(70, (random) =>
    at(0, 0, 100, ellipse(50, 0, random.between(24, 80), random.between(5, 14), halo(colour, 0.3)), {
      turn: random.around(180),
    }),
  ),
  glow(0, 0, 130, colour, 0.9),
  circle(0, 0, 51.5, '#fff', { shine: 2 }),
  circle(0.4, 0.4, 50, '#05040f'),
];

export const blackHole = (colour) => {
  const disc = many(46, (random, _, t) =>
    ring(
      0,
      0,
      34 + t * 96,
      34 + t * 96,
      ramp(['#fff', colour, fade('#b0306a', 0.1)], t),
      random.between(1, 4),
      { opacity: random.between(0.5, 1) },
    ),
  );
  return [
    glow(0, 0, 150, colour, 0.55, 0.7),
    at(0, 0, 100, disc, { squash: 0.14 }),
    at(
      0,
      0,
      100,
      times(14, (n, t) =>
        ring(0, 0, 29 + n * 1.2, 29 + n * 1.2, ramp(['#fff', colour, fade(colour, 0.1)], t), 1.1),
      ),
    ),
    circle(0, 0, 28, '#020108'),
    group({ clip: rect(-140, 0, 280, 40, '#000') }, at(0, 0, 100, disc, { squash: 0.14 })),
  ];
};

export const dust = (count, colour) =>
  many(count, (random) =>
    circle(random.within(ACROSS), random.within(DOWN), random.between(0.8, 2.6), colour, {
      opacity: random.between(0.15, 0.7),
    }),
  );
