import { deep, domed, fade, pale, sideways } from '../core/colour';
import { times } from '../core/geometry';
import { at, circle, ellipse, glow, line, path, rect, symmetric } from '../core/shapes';
import { CREAM, INK } from './species';

export const heart = (colour) => path('M0 42C-70-4-36-62 0-24C36-62 70-4 0 42Z', domed(pale(colour), colour));

export const teacup = (colour) => [
  ellipse(0, 58, 66, 10, [pale(colour, 0.6), colour]),
  line('M46 12C78 4 76 44 36 42', colour, 8),
  path(
    'M-52 0H52C52 36 34 58 0 58C-34 58-52 36-52 0Z',
    sideways(pale(colour, 0.4), colour, deep(colour, 0.07)),
  ),
  line('M-51 1H51', '#fff', 4),
  at(0, 30, 24, heart('#fff')),
];

export const carton = [
  rect(-54, 0, 108, 62, ['#e3b27c', '#cf9760']),
  symmetric(path('M54 0L76 20L66 28L54 14Z', '#eec493')),
  rect(-8, 0, 16, 24, '#f5dcb4'),
  line('M24 50V38m-4 4l4-4l4 4M38 50V38m-4 4l4-4l4 4', '#8a5d3c', 1.6),
];

export const tub = (colour) => [
  path('M-92 0H92Q90 62 50 62H-50Q-90 62-92 0Z', [pale(colour, 0.4), colour]),
  line('M-94 2H94', '#fff', 9),
  symmetric(line('M54 62l6 10', '#e8b84a', 8)),
];

export const eggshell = path(
  'M-46-4L-32 8L-18-2L-4 9L10-2L24 9L36-1L46-4C52 66-52 66-46-4Z',
  domed('#fff', CREAM, '#ead3bd'),
);

export const swimRing = (colour) => [
  line('M-46 8Q0 24 46 8', colour, 26),
  line('M-46 8Q0 24 46 8', '#fff', 26, {
    'stroke-dasharray': '14 20',
    'stroke-dashoffset': -6,
    'stroke-linecap': 'butt',
  }),
];

export const scarf = (colour) => [
  path('M8 2L12 26L23 23L18 0Z', deep(colour, 0.07)),
  line('M-20-1Q0 8 20-1', colour, 10),
];

export const pointedHat = (colour) => [
  path('M-16 2L2-38L18 2Q0 8-16 2Z', [pale(colour), colour]),
  line('M-10-10L12-14M-4-23L8-25', '#fff', 2.5),
  circle(2, -38, 5, '#fff'),
];

/** Tied at the origin. */
export const toyBalloon = (colour) => [
  line('M0 0Q4-26 0-52', fade(INK, 0.4), 0.5),
  path('M0-54l-3 4h6Z', colour),
  ellipse(0, -76, 19, 23, domed(pale(colour, 0.6), colour, deep(colour, 0.08))),
];

export const strawberry = [
  path('M0 48C-56 10-48-40 0-34C48-40 56 10 0 48Z', domed('#ff8a8a', '#f0435a', '#c92a48')),
  times(12, (n) =>
    ellipse(((n % 4) - 1.5) * (18 - Math.floor(n / 4) * 5), -12 + Math.floor(n / 4) * 17, 1.8, 3, '#ffe9a8'),
  ),
  path('M0-46L7-37L28-38L15-27L0-18L-15-27L-28-38L-7-37Z', '#4fae5c'),
];

export const cake = [
  rect(-44, -46, 88, 46, ['#ffe9c9', '#f5cf9e'], { rx: 6 }),
  rect(-44, -20, 88, 7, '#ff9db3'),
  path(`M-44-38V-46Q-44-54-36-54H36Q44-54 44-46V-38${'q-5.5 12-11 0'.repeat(8)}Z`, '#ff9db3'),
  [-24, 0, 24].map((x) => [
    rect(x - 2, -76, 4, 22, '#8fd3f0'),
    glow(x, -82, 16, '#ffcf4a', 0.9),
    ellipse(x, -82, 3, 5.5, '#ffb83c'),
  ]),
  line('M-54 1H54', '#fff', 5),
];

export const snore = (colour) =>
  [
    [0, 0, 40],
    [28, -36, 56],
    [66, -82, 76],
  ].map(([x, y, size]) => at(x, y, size, line('M-18-20H18L-18 20H18', colour, 9), { turn: -10 }));

export const pawPrint = (colour) => [
  ellipse(0, 16, 26, 21, colour),
  symmetric(circle(13, -24, 11, colour), circle(35, -6, 10, colour)),
];

export const gingham = (colour) => [
  rect(-50, -50, 50, 100, fade(colour, 0.3)),
  rect(-50, -50, 100, 50, fade(colour, 0.3)),
];
