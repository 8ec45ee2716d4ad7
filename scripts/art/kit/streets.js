import { BOTTOM } from '../core/canvas';
import { fade, lit, mix, pale, ramp, shaded } from '../core/colour';
import { bezier, lerp, polygon, ribbon, steps, times } from '../core/geometry';
import { at, band, ellipse, glow, group, line, path, rect, symmetric } from '../core/shapes';
import { many } from './arrange';
import { windowGrid } from './buildings';
import { LAMPLIGHT } from './lamps';

/** A street that runs to (x, y) between walls of windows, with lit signs in the colours of `signs`. */
export const avenue =
  (x, y, { signs = [], lamps = [LAMPLIGHT], height = [420, 900] } = {}) =>
  (random) => {
    const block = (side, n) => {
      const [far, near, tall] = [0.07 * 1.38 ** n, 0.07 * 1.38 ** (n + 1), random.within(height)];
      const corner = (distance, up) => [x + side * 430 * distance, y + (250 - up) * distance];
      const panel = (from, to, low, high) =>
        polygon([corner(from, low), corner(to, low), corner(to, high), corner(from, high)]);
      const wall = 0.12 + n * 0.09 + random.around(0.05);
      const pane = (up, column) =>
        random.chance(0.55) &&
        path(
          panel(lerp(far, near, 0.1 + column * 0.22), lerp(far, near, 0.22 + column * 0.22), up, up + 30),
          random.pick([...lamps, 0.25]),
          { opacity: random.between(0.25, 0.85) },
        );
      const sign = (colour) =>
        at(...corner(near, random.between(190, 420)), near * 190, [
          glow(-side * 14, 50, 110, colour, 0.5),
          rect(-side * 14 - 13, 0, 26, 100, mix(colour, 1, 0.6), {
            rx: 4,
            stroke: colour,
            'stroke-width': 2.5,
          }),
          times(4, (row) =>
            line(
              `M${-side * 14 - 6} ${12 + row * 22}h12m-6-3v14l${random.around(7)}-5`,
              pale(colour, 0.6),
              2.4,
            ),
          ),
        ]);
      return [
        path(panel(far, near, 0, tall), [wall, lit(wall, 0.08)]),
        steps([110, tall - 110], 58, (up) => times(4, (column) => pane(up, column))),
        path(panel(far * 1.04, near * 0.95, 10, 76), random.pick([...signs, ...lamps]), { opacity: 0.6 }),
        signs.length > 0 && n > 0 && sign(random.pick(signs)),
      ];
    };
    const sheen = () => {
      const [near, colour] = [random.next() ** 1.5, random.pick([...signs, ...lamps])];
      return ellipse(
        x + random.around(40 + near * 520),
        y + 50 + near * 300,
        4 + near * 20,
        30 + near * 80,
        fade(colour, 0.3),
      );
    };
    return [
      band([0.25, 0.8, 1], y + 10),
      group({ warp: { frequency: '0.01 0.2', amount: 30 }, blur: 2 }, times(50, sheen)),
      times(10, (n) => [block(-1, n), block(1, n)]),
    ];
  };

export const pedestrian = (umbrella) => [
  path('M-8-72H8L12-28H6L5 0H1L0-26L-2 0H-6V-28H-12Z', 1),
  path('M-30-74Q-26-100 0-100Q26-100 30-74Q20-80 10-74Q0-80-10-74Q-20-80-30-74Z', [lit(umbrella), umbrella]),
  glow(0, 14, 16, 1, 0.6, 1.6),
];

/** A city block seen from above at an angle, on a diamond 100 wide. */
export const isometricBlock = (colours, park) => (random) => {
  const [colour, tall] = [random.pick(colours), 18 + random.next() ** 2 * 70];
  const wall = (shade) =>
    group(
      { transform: 'skewY(-30)' },
      rect(0, 16 - tall, 28, tall, shade),
      path(windowGrid(random, [2, 20 - tall, 24, tall - 4], 3, 3), fade('#fff', 0.65)),
    );
  const diamond = (half, y, fill) =>
    path(`M${-half} ${y}L0 ${y - half * 0.577}L${half} ${y}L0 ${y + half * 0.577}Z`, fill);
  if (random.chance(0.22))
    return [
      diamond(39, 0, '#8fd39a'),
      [
        [-14, 2],
        [12, -2],
        [0, 12],
      ].map(([x, y]) => at(x, y, 28, park)),
    ];
  return [
    diamond(39, 0, 'haze'),
    at(0, 0, 100, wall(colour), { flip: true }),
    wall(shaded(colour, 0.3)),
    diamond(28, -tall, pale(colour, 0.5)),
    diamond(20, -tall, pale(colour, 0.25)),
  ];
};

/** A street plan: blocks on a skewed grid, with some parks. */
export const streetPlan = (turn, colours) => (random) => {
  const block = (x, y) => {
    const split = random.between(0.3, 0.7) * 74;
    const fill = () => random.pick(colours);
    return [
      rect(x, y, split - 2, 50, fill(), { rx: 3 }),
      rect(x + split + 2, y, 72 - split, 23, fill(), { rx: 3 }),
      rect(x + split + 2, y + 27, 72 - split, 23, fill(), { rx: 3 }),
    ];
  };
  return at(
    540,
    405,
    100,
    steps([-720, 720], 84, (x) => steps([-700, 700], 60, (y) => block(x, y))),
    { turn },
  );
};

/** A long exposure of traffic that sweeps from (x, y) to the bottom edge. */
export const lightTrails = (x, y) => {
  const lane = (t) => bezier([x + t * 16, y], [x - 420 + t * 260, y + 70], [lerp(240, 1300, t), BOTTOM + 60]);
  const trail = (random, _, t) =>
    path(
      ribbon(lane(t), (s) => 0.4 + s * s * 7, 30),
      t < 0.5 ? ramp(['#fff', '#ffc15e'], random.next()) : ramp(['#ff2e55', '#ff8a5c'], random.next()),
      { opacity: Math.abs(t - 0.5) < 0.06 ? 0 : random.between(0.3, 1) },
    );
  return [
    path(
      ribbon(lane(0.5), (s) => 20 + s * s * 700, 30),
      0.9,
    ),
    group({ shine: 7 }, many(30, trail)),
  ];
};

/** A flat's window, with curtains and sometimes a light and a tenant. */
export const flatWindow = (tenants) => (random) => {
  const on = random.chance(0.62);
  const colour = random.pick([LAMPLIGHT, '#ffb877', '#ffe9b8']);
  return [
    on && glow(0, 0, 75, colour, 0.35),
    rect(-27, -36, 54, 68, on ? [colour, mix(colour, '#e8774a', 0.5)] : [0.45, 0.8]),
    on && at(random.around(8), 32, 36, random.pick(tenants)),
    symmetric(path('M27-36H8Q12-8 27 4Z', fade(random.pick(['#c9485b', '#fff', '#3f7d8c']), 0.5))),
    line('M-27-36H27V32H-27ZM-27-16H27M0-36V-16', 1, 2.4),
    rect(-33, 32, 66, 5, 0.3),
  ];
};
