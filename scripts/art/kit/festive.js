import { deep, domed, fade, pale } from '../core/colour';
import { cycle, times } from '../core/geometry';
import { at, circle, ellipse, line, path, rect, symmetric, turned } from '../core/shapes';
import { many } from './arrange';
import { bulb } from './lamps';
import { scarf } from './props';
import { sparkle } from './sky';
import { pine } from './trees';

const SNOWBALL = domed('#fff', '#f0f5ff', '#aebfe3');

export const snowman = [
  symmetric(line('M16-48L38-62M31-58l2-9M31-58l9 1', '#6b4630', 1.6)),
  circle(0, -20, 25, SNOWBALL),
  circle(0, -48, 18, SNOWBALL),
  circle(0, -73, 14, SNOWBALL),
  at(0, -62, 56, scarf('#e0454f')),
  [
    [-5, -76],
    [5, -76],
    [0, -48],
    [0, -39],
    [0, -24],
  ].map(([x, y]) => circle(x, y, 1.5, '#2b2b3d')),
  path('M0-73.5L14-70L0-69.5Z', '#ff8a3c'),
  path('M-16-83v-3h6v-14h20v14h6v3Z', '#2b2b3d'),
];

export const litTree = (colours) => [
  pine('#17503f', fade('#fff', 0.85)),
  many(44, (random, n, t) => at(random.around(2 + t * 19), -88 + t * 78, 4.5, bulb(cycle(colours, n)))),
  at(0, -100, 22, sparkle('#ffe08a')),
];

export const pumpkin = (colour) => [
  line('M0-66Q0-82 10-86', '#5a5a2b', 8),
  [
    [-28, 27],
    [28, 27],
    [-13, 24],
    [13, 24],
    [0, 18],
  ].map(([x, width]) => ellipse(x, -34, width, 35, domed(pale(colour, 0.2), colour, deep(colour, 0.16)))),
];

export const hayBale = [
  rect(-10, -80, 90, 80, ['#e8b85a', '#a8742e'], { rx: 34 }),
  circle(0, -40, 40, '#f0cb78'),
  times(3, (n) => circle(0, -40, 9 + n * 11, 'none', { stroke: '#c4923e', 'stroke-width': 2.5 })),
];

export const beachUmbrella = (colour) => [
  line('M0 0V-96', '#f4efe8', 2.2),
  [
    [54, colour],
    [34, '#fff'],
    [12, colour],
  ].map(([width, fill]) =>
    path(`M${-width} -66Q${-width * 0.8} -98 0-98Q${width * 0.8} -98 ${width} -66Z`, fill),
  ),
];

export const beachBall = [
  ['#f0504f', '#fff', '#ffc92e', '#fff', '#2f9fd9', '#fff'].map((colour, n) =>
    turned(n * 60, path('M0 0Q12-26 0-50A50 50 0 0 1 43.3-25Q28.5-2.6 0 0Z', colour)),
  ),
  circle(0, 0, 50, domed(fade('#fff', 0.3), fade('#000', 0), fade('#000', 0.25))),
];

export const fruitSlice = (rind, flesh) => [
  circle(0, 0, 50, rind),
  circle(0, 0, 45, pale(flesh, 0.8)),
  times(9, (n) =>
    at(
      0,
      0,
      100,
      path('M0-5L-12-38Q0-44 12-38Z', [flesh, pale(flesh)], {
        stroke: flesh,
        'stroke-linejoin': 'round',
        'stroke-width': 2,
      }),
      { turn: n * 40 },
    ),
  ),
];

export const melonSlice = [
  path('M-50-14A50 50 0 0 0 50-14Z', '#3f9a55'),
  path('M-45-14A45 45 0 0 0 45-14Z', '#eaf7d0'),
  path('M-41-14A41 41 0 0 0 41-14Z', ['#ff5a6e', '#ff8a8a']),
  [
    [-24, -4],
    [-11, 8],
    [0, -3],
    [11, 9],
    [24, -3],
  ].map(([x, y]) => ellipse(x, y, 1.6, 2.8, '#40292e')),
];

export const kite = (colour) => [
  line('M0 40Q-60 200-260 420', fade('#fff', 0.7), 0.8),
  line('M0 50q22 22 0 44t6 50', colour, 2.4),
  path('M0-50L34-14L0 50L-34-14Z', colour),
  path('M0-50L34-14H-34L0 50Z', fade('#fff', 0.6)),
];

export const fence = (colour) => [
  line('M-50-62H50M-50-26H50', deep(colour, 0.08), 8),
  [-25, 25].map((x) => path(`M${x - 9} 0V-86L${x} -100L${x + 9} -86V0Z`, colour)),
];

export const nest = (egg) => [
  ellipse(0, -12, 42, 10, '#4a3020'),
  [
    [-17, -14],
    [17, 16],
    [0, 0],
  ].map(([x, turn]) => at(x, -20, 100, ellipse(0, 0, 11, 14, domed('#fff', egg, deep(egg))), { turn })),
  path('M-45-13Q0-2 45-13Q40 20 0 20T-45-13Z', '#6b4a2c'),
  many(90, (random) => {
    const [x, y] = [random.around(26), random.between(-12, 12)];
    const reach = 26 - Math.max(0, y) * 1.2;
    return line(
      `M${x - reach} ${y + random.around(4)}q${reach} 12 ${reach * 2} ${random.around(7)}`,
      random.pick(['#c99a5a', '#a8773f', '#e3c07f']),
      0.9,
    );
  }),
];
