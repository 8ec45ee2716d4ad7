import { ACROSS } from '../core/canvas';
import { between, deep, fade, lit, mix, pale, shaded } from '../core/colour';
import { cycle, steps, times } from '../core/geometry';
import { at, glow, path, rect } from '../core/shapes';
import { LAMPLIGHT } from './lamps';

/** Path data for a random share of a grid of windows. */
export const windowGrid = (random, [x, y, width, height], pane, share) =>
  times(Math.floor(height / (pane * 2.4)), (row) => {
    const columns = Math.floor(width / (pane * 1.9));
    const busy = share * random.between(0.3, 1.7);
    const left = (column) => x + ((column + 0.5) * width) / columns - pane / 2;
    return times(columns, (column) =>
      random.chance(busy)
        ? `M${left(column).toFixed(1)} ${(y + row * pane * 2.4).toFixed(1)}h${pane}v${pane * 1.3}h${-pane}Z`
        : '',
    ).join('');
  }).join('');

const ROOFS = [
  '',
  '',
  'M20 0V-22H80V0ZM48-22V-80H51V-22Z',
  'M0 0L100-40V0Z',
  'M12 0V-26H28V-50H42L50-130L58-50H72V-26H88V0Z',
  'M15 0V-14H55V0Z',
];

/** A row of towers, tallest about `centre`. */
export const skyline =
  (
    base,
    height,
    depth,
    {
      width = 60,
      windows = 0.35,
      lamps = [LAMPLIGHT, '#bfe6ff'],
      centre = 540,
      spread = 620,
      haze = 0.35,
      x: reach = ACROSS,
    } = {},
  ) =>
  (random) =>
    steps(reach, width * 0.85, (left) => {
      const [x, wide] = [left + random.around(width / 5), width * random.between(0.6, 1.1)];
      const tall =
        height * random.between(0.45, 1) * (0.35 + 0.65 * Math.exp(-(((x - centre) / spread) ** 2) * 2));
      const wall = depth + random.around(0.06);
      return [
        at(x, base - tall + 0.5, wide, path(random.pick(ROOFS), wall)),
        rect(x, base - tall, wide, tall, between(base - height * 0.8, base, [wall, mix(wall, 'haze', haze)])),
        rect(x, base - tall, wide * 0.22, tall, fade('glow', 0.09)),
        lamps.map((lamp, n) =>
          path(
            windowGrid(
              random,
              [x + 3, base - tall + 8, wide - 6, tall - 8],
              Math.round(width / 8) / 2,
              windows / (1 + n * 2),
            ),
            lamp,
            { opacity: 0.35 + depth * 0.7 },
          ),
        ),
      ];
    });

const GABLES = [
  'M-20-76L0-100L20-76Z',
  'M-20-76v-7h5v-7h6v-8H9v8h6v7h5v7Z',
  'M-20-76Q-9-78-9-92Q0-104 9-92Q9-78 20-76Z',
];

/** A narrow town house, 40 wide, under a gable or a slate roof. */
export const townhouse =
  (colour, { lamps = 0.3, slate, snow } = {}) =>
  (random) => {
    const roof = slate ? 'M-21-76L-16-92H16L21-76ZM9-92v-7h5v7Z' : random.pick(GABLES);
    const pane = (x, y) =>
      rect(x, y, 6.4, 10, random.chance(lamps) ? LAMPLIGHT : mix('sky', 1, 0.55), {
        stroke: pale(colour, 0.6),
        'stroke-width': 0.9,
      });
    return [
      snow && at(0, -2.4, 100, path(roof, '#fff')),
      path(roof, slate ?? colour),
      rect(-20, -76.5, 40, 77, [colour, shaded(colour, 0.25)]),
      rect(-20.5, -77, 41, 1.5, pale(colour, 0.5)),
      pane(-3.2, -89),
      times(4, (floor) => [-15, -3.2, 8.6].map((x) => pane(x, -71 + floor * 17))),
    ];
  };

export const terrace = (base, size, colours, options) => (random) =>
  steps(ACROSS, size * 0.4, (x, n) =>
    at(x, base, size, townhouse(cycle(colours, n), options), { squash: random.between(0.82, 1.12) }),
  );

export const cottage = (wall, roof, lamp = LAMPLIGHT) => [
  rect(26, -98, 11, 30, shaded(wall)),
  rect(-10, -46, 80, 47, shaded(wall, 0.3)),
  path('M-66 1V-46L-34-86L-2-46V1Z', [lit(wall, 0.15), wall]),
  path('M-36-92H48L78-42H0L-34-83L-68-41L-74-45Z', [lit(roof, 0.15), roof]),
  rect(-42, -30, 16, 31, shaded(wall, 0.7)),
  [
    [-39, -60, 10],
    [12, -32, 15],
    [42, -32, 15],
  ].map(([x, y, size]) => [glow(x + size / 2, y + size / 2, 34, lamp, 0.45), rect(x, y, size, size, lamp)]),
];

export const tent = (colour) => [
  glow(0, -30, 190, colour, 0.5),
  path('M-20-90L60-80L110 0H40Z', [colour, deep(colour, 0.18)]),
  path('M-20-90L-84 0H44Z', [lit(colour, 0.2), colour]),
  path('M-20-70L-44 0H6Z', '#fff3c4'),
];
