import { between, domed, fade, pale, radial, sideways } from '../core/colour';
import { bezier, blob, lerp, points, ribbon, rounded, times } from '../core/geometry';
import { at, circle, ellipse, group, line, path, rect, symmetric } from '../core/shapes';
import { many, scatter } from './arrange';
import { giraffe } from './beasts';

/* Animals near enough to show their colours, 100 tall, facing right. */

export const emperorPenguin = (back) => [
  path(
    'M-14 0L-26-2L-19-12C-26-44-16-70-9-80C-10-104 14-104 16-92L29-86L14-85Q12-80 14-74C26-50 24-16 12-3L20 0Z',
    back,
  ),
  path(
    'M11-80Q2-80-2-72C2-50-6-30-8-3H11C23-16 25-50 13-74Z',
    between(-80, 0, ['#ffe9a8', '#fff', '#fff', pale(back, 0.7)]),
  ),
  path('M1-90Q8-86 8-78Q0-76-2-82Z', '#ffb83c'),
  path('M-8-70Q4-46-8-22Q-18-46-8-70Z', back),
  line('M16-87L25-86.5', '#ff9a5c', 1.2),
];

export const swan = [
  path(
    'M-64-42Q-44-30-20-34Q6-36 22-28C34-44 10-62 16-86C20-104 44-102 47-84L44-78Q36-82 34-88Q26-92 26-80C28-60 52-44 46-16Q42 0 26 0H-30Q-56-8-64-42Z',
    ['#fff', '#fff', '#cfcbe6'],
  ),
  times(5, (n) =>
    at(18 - n * 5, -12, 76 - n * 5, path('M0 0Q34-44 0-100Q-14-50 0 0Z', ['#fff', '#dcd9ee']), {
      turn: -42 - n * 9,
    }),
  ),
  path('M41-88L47-86L54-71L43-79Z', '#f0783c'),
  path('M37-90L47-87L43-80Z', '#22202b'),
];

/** Perches on the origin. */
export const macaw = (head, shoulder, wing, breast = head) => [
  path('M-14-16L-34 74L-20 40L-22 62L2-6Z', [wing, head]),
  path(
    'M-12-4C-26-30-16-60-8-74C-8-104 24-104 24-84C24-74 18-70 20-58C24-32 12-8 2-2Z',
    sideways(head, breast),
  ),
  path('M-6-68C14-60 8-20-24 12C-28-20-24-56-6-68Z', [head, shoulder, wing, wing]),
  line('M-4-34L-19 0M-11-36L-22-8', fade('#000', 0.2), 0.8),
  ellipse(14, -84, 7, 8, '#fff6ec'),
  path('M19-80Q28-78 24-69Q17-70 17-76Z', '#2a2430'),
  path('M21-92Q38-90 30-68Q28-79 19-80Z', '#f0e3cf'),
  circle(14, -87, 1.7, '#2a2430'),
  line('M0-4V2M6-6L8 2', '#55505a', 3),
];

const TIGER_BODY = [
  '-84,-74 -64,-92 -24,-86 14,-90 38,-98 58,-88 70,-90 71,-102 81,-100 83,-90 96,-86 102,-75 113,-68 111,-56 100,-48 82,-48 66,-50 56,-40 64,-22 74,-9 86,-6 84,0 84,0 64,0 46,-22 34,-38 0,-34 -36,-44 -44,-32 -50,-20 -42,-8 -32,-5 -34,0 -34,0 -52,0 -68,-22 -66,-34 -82,-50',
  '20,-48 42,-46 32,-22 27,-8 37,-5 35,0 35,0 14,0 16,-22',
  '-83,-66 -62,-40 -86,-24 -92,-8 -84,-4 -86,0 -86,0 -103,0 -100,-30 -84,-42',
  '-76,-86 -98,-74 -108,-46 -124,-40 -134,-56 -141,-52 -128,-30 -102,-38 -92,-66 -78,-74',
].map((corners) => path(rounded(points(corners)), between(-100, -20, ['#e0701c', '#f59a35', '#fbe0b5'])));

export const tiger = [
  TIGER_BODY,
  group(
    { clip: TIGER_BODY },
    ellipse(100, -54, 18, 11, '#fff6e6'),
    many(19, (random, _, t) => {
      const x = lerp(-96, 80, t);
      return path(
        ribbon(
          bezier([x, -100], [x - 9, -74], [x + random.around(5), -random.between(42, 64)]),
          (s) => 5.5 * (1 - s),
        ),
        '#2a1812',
      );
    }),
    line(
      'M-140-48l10-2M-124-44l-2 12M-112-50l10 8M-106-62l12 4M-70-28h14M-100-24l12 3M48-30l12-5M56-19l10-5M16-26h12M84-72q-4 10 4 18',
      '#2a1812',
      2.6,
    ),
  ),
  line('M93-77l5 1.5M110-67l1 3M110-58q-6 3-12 1', '#2a1812', 2.2),
];

export const patchedGiraffe = [
  giraffe(between(-100, 0, ['#e9b866', '#f3d9a0', '#e9cf9f'])),
  group(
    { clip: giraffe('#000') },
    scatter((random) => path(blob(random, 50, 0.25, 5), '#a85f28'), {
      count: 170,
      x: [-28, 26],
      y: [-88, -30],
      size: [3.6, 4.6],
      turn: 90,
      apart: 3.9,
    }),
    rect(-40, -3, 60, 3, '#4a3020'),
  ),
  circle(28, -91.5, 0.7, '#2a1812'),
];

export const tawnyOwl = [
  path('M-10-12L-6 16H8L12-12Z', '#4a3226'),
  path(
    'M-24-84L-27-104L-12-94Q0-98 12-94L27-104L24-84C32-70 26-62 28-50C30-20 16-2 0-2C-16-2-30-20-28-50C-26-62-32-70-24-84Z',
    ['#8a6240', '#5f412c'],
  ),
  ellipse(0, -33, 17, 28, ['#e9d3ae', '#b9946a']),
  many(26, (random) => line(`M${random.around(11)} ${random.between(-52, -16)}l1.4 2l1.4-2`, '#6b4a30', 0.7)),
  symmetric(
    path('M26-58C34-36 26-14 12-4C18-24 14-44 26-58Z', '#4a3226'),
    circle(11, -75, 13, radial(['#f6e9cf', '#d9b98a'])),
    circle(10, -76, 5.6, '#ffb52e'),
    circle(10, -76, 3.2, '#1a1214'),
    line('M1-76Q10-88 24-92', '#4a3226', 2.4),
    line('M5-4V2M9-4V2', '#c99a4a', 2.4),
  ),
  path('M-3-73H3L0-63Z', '#2a1c1c'),
];

/** Hovers about the origin. */
export const hummingbird = [
  times(8, (_, t) =>
    at(0, -6, 56 - t * 24, path('M0 0Q13-60 0-100Q-13-60 0 0Z', [fade('#d9fbf3', 0.55), '#1f8f8a']), {
      turn: -12 - t * 62,
    }),
  ),
  times(4, (n) => at(-14, 16, 30, path('M0 0Q14-70 0-100Q-14-70 0 0Z', '#17506b'), { turn: -165 + n * 13 })),
  line('M24-13L54-1', '#1c2430', 1.2),
  path(
    'M-20 24C-14 6-6-8 6-13C10-25 26-22 26-12C22-6 20-2 16 6C10 18-6 20-20 24Z',
    domed('#5fe9b8', '#14a394', '#145f85'),
  ),
  path('M25-11C22-6 20-2 17 4Q8 0 10-8Q18-12 25-11Z', ['#ff4a8a', '#b5246b']),
  path('M17 4C10 18-6 20-18 23Q2 14 9-1Z', fade('#f3fbe9', 0.85)),
  circle(18, -15, 1.4, '#10161f'),
];

export const butterfly = (colour) => [
  symmetric(
    path('M1 0C14-38 52-48 48-20Q44-2 24 2Q42 12 32 30Q12 42 1 6Z', sideways(pale(colour), colour), {
      stroke: '#2a1c2e',
      'stroke-width': 3,
    }),
    line('M2 0L40-26M2 1L42-12M2 2H24M2 4L26 26M1-10Q4-24 10-28', '#2a1c2e', 1),
    [
      [45, -28],
      [46, -18],
      [31, 28],
    ].map(([x, y]) => circle(x, y, 1.4, '#fff')),
  ),
  ellipse(0, 3, 2.6, 16, '#2a1c2e'),
];
