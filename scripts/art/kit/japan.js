import { BOTTOM } from '../core/canvas';
import { deep, fade, lit, pale, shaded, sideways } from '../core/colour';
import { bezier, blob, ribbon, steps, times } from '../core/geometry';
import { at, circle, ellipse, glow, group, line, path, rect, symmetric } from '../core/shapes';
import { LAMPLIGHT } from './lamps';

export const VERMILION = '#dc3f2a';
export const INDIGO = '#1d3a6b';
export const GOLD = '#dcb25a';

export const torii = (colour = VERMILION, cap = '#241a22') => [
  symmetric(
    path('M30-86H37L42 0H33Z', sideways(lit(colour, 0.15), shaded(colour))),
    rect(32, -9, 11, 10, cap),
  ),
  rect(-50, -70, 100, 6.5, colour),
  rect(-3.5, -86, 7, 17, shaded(colour, 0.2)),
  path('M-56-94Q0-86 56-94L53-86Q0-80-53-86Z', colour),
  path('M-62-101Q0-91 62-101L58-93Q0-85-58-93Z', cap),
];

const storey = (y, width, height, wall, roof, trim) => [
  rect(-width * 0.56, y - height, width * 1.12, height, sideways(lit(wall, 0.15), wall, shaded(wall))),
  [-0.32, 0, 0.32].map((x) =>
    rect(x * width - width * 0.08, y - height * 0.5, width * 0.16, height * 0.36, trim),
  ),
  symmetric(
    path(
      `M-.2 ${y - height * 1.12}H${width * 0.42}Q${width * 0.7} ${y - height * 0.72} ${width * 1.06} ${y - height * 0.86}Q${width} ${y - height * 0.6} ${width * 0.6} ${y - height * 0.6}H-.2Z`,
      roof,
    ),
  ),
];

export const pagoda = (wall = VERMILION, roof = 0.9) => [
  line('M0-76V-101', roof, 0.9),
  times(5, (n) => ellipse(0, -85 - n * 2.6, 2.2 - n * 0.25, 0.6, roof)),
  times(5, (n) => storey(-n * 14.5, 25 - n * 2.3, 17, wall, roof, LAMPLIGHT)).reverse(),
  path('M-8-76L0-83L8-76Z', roof),
];

export const keep = (roof) => [
  path('M-52 0Q-42-8-39-22H39Q42-8 52 0Z', [0.55, 0.85]),
  times(4, (n) => storey(-21 - n * 17, 58 - n * 11, 20, '#f4efe8', roof, 0.8)).reverse(),
  [
    [-16, -34],
    [16, -34],
    [0, -52],
    [0, -89],
  ].map(([x, y]) => [
    path(`M${x - 14} ${y}Q${x - 4} ${y - 4} ${x} ${y - 12}Q${x + 4} ${y - 4} ${x + 14} ${y}Z`, roof),
    path(`M${x - 6} ${y - 1}L${x} ${y - 7}L${x + 6} ${y - 1}Z`, '#f4efe8'),
  ]),
];

export const stoneLantern = (stone) => [
  glow(0, -60, 60, LAMPLIGHT, 0.6),
  symmetric(path('M-.3 0H20V-7H8V-42L20-47V-52H13V-70H32Q14-76 5-90Q8-96-.3-102Z', [lit(stone, 0.2), stone])),
  rect(-7, -67, 14, 13, LAMPLIGHT),
];

/** 100 wide. */
export const archedBridge = (colour = VERMILION) => {
  const deck = bezier([-50, 0], [0, -34], [50, 0]);
  return [
    line([0.2, 0.36, 0.64, 0.8].map((t) => `M${deck(t)}V2`).join(''), shaded(colour, 0.6), 1.8),
    line('M-50 0Q0-34 50 0', shaded(colour, 0.3), 3.4),
    line(
      `M-50-8Q0-42 50-8M-50-4.5Q0-38.5 50-4.5${times(11, (_, t) => `M${deck(t)}v-10`).join('')}`,
      colour,
      1.1,
    ),
  ];
};

/** Seen from above, heading up. */
export const koi = (ground, patch) => (random) => {
  const bend = random.around(26);
  const spine = bezier([0, -48], [-bend / 3, -6], [bend, 34]);
  const body = ribbon(spine, (t) => 21 * Math.sin(Math.PI * Math.max(0, t) ** 0.52) + 2.5 * t, 40);
  const fin = (t, size, turn) =>
    at(...spine(t), size, path('M0 0Q46-60 10-100Q-26-80 0 0Z', [fade(ground, 0.4), ground]), {
      turn,
      flip: turn < 0,
    });
  return [
    fin(0.2, 27, 112),
    fin(0.2, 27, -112),
    fin(0.6, 15, 140),
    fin(0.6, 15, -140),
    fin(0.96, 28, 150 - bend),
    fin(0.96, 28, -150 - bend),
    path(body, ground),
    group(
      { clip: path(body) },
      [0.1, 0.38, 0.66].map((t) =>
        at(spine(t)[0] + random.around(5), spine(t)[1], 100, path(blob(random, 9, 0.4), patch)),
      ),
    ),
    symmetric(circle(4.6, -41, 1, '#241a22')),
  ];
};

export const rakedSand = (sand, stones) => {
  const groove = (d) => [line(d, deep(sand, 0.13), 6), at(0, -4, 100, line(d, pale(sand, 0.5), 3))];
  const oval = (x, y, r) => `M${x - r} ${y}a${r} ${r * 0.6} 0 1 1 0 .1Z`;
  return [
    groove(steps([0, BOTTOM], 20, (y) => `M-30 ${y}q140-16 280 0t280 0t280 0t320 0`).join('')),
    stones.map(([x, y, reach]) => [
      path(oval(x, y, reach + 12), sand),
      groove(steps([40, reach - 24], 28, (r) => oval(x, y, r)).join('')),
    ]),
  ];
};
