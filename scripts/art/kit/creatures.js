import { fade, lit, pale, sideways } from '../core/colour';
import { times } from '../core/geometry';
import { at, circle, ellipse, glow, line, path, symmetric } from '../core/shapes';
import { horse, traced } from './beasts';
import { LAMPLIGHT } from './lamps';
import { sparkle } from './sky';

export const unicorn = (coat) => [
  path('M41-92L60-114L46-87Z', '#ffe08a'),
  horse(coat),
  at(60, -114, 26, sparkle()),
];
export const pegasus = (coat) => {
  const wing = times(8, (_, t) =>
    at(8, -62, 78 - t * 34, path('M0 0Q16-50 0-100Q-12-50 0 0Z', coat), { turn: -14 - t * 56 }),
  );
  return [at(14, 4, 90, wing, { turn: 16, opacity: 0.8 }), horse(coat), wing];
};

export const phoenix = (colours) => {
  const feather = path('M0 0Q18-55 0-100Q-9-50 0 0Z', colours);
  return [
    glow(0, 0, 90, colours[1], 0.7),
    symmetric(
      times(3, (n) =>
        path(`M0 8Q${2 + n * 3} 34 ${8 + n * 15} ${58 - n * 9}Q${n * 5 - 3} 44 0 8Z`, [...colours].reverse()),
      ),
      times(11, (_, t) =>
        at(2 + (1 - t) * 14, -2 - (1 - t) * 10, 50 - t * 26, feather, { turn: 42 + t * 86 }),
      ),
      path('M0-4Q12-6 22-20Q20-2 0 8Z', colours[0]),
    ),
    path('M0 20Q-8 2-3-10Q-5-20 1-21L9-18L3-16Q2-12 4-8Q7 4 0 20Z', colours[0]),
    [-50, -75, -25].map((turn) => at(0, -19, 11, feather, { turn })),
  ];
};

export const witch = (colour) => [
  line('M-40 6L50-6', colour, 2.4),
  path(
    'M-32 4L-62-2L-58 6L-64 10L-57 13L-60 20L-32 7ZM4-32Q-14-30-36-16Q-22-16-26-6Q-14-8-12 4L4 6L2 20L12 22L8 17L14-2L8-14L24-4L26-7L12-28Z',
    colour,
  ),
  circle(9, -35, 5.5, colour),
  path('M-6-36L2-41L-6-60L12-44L24-44ZM4-38Q-8-30-18-32Q-8-25 6-30Z', colour),
];

export const serpent = (colour, fin) => [
  [
    [-62, 17],
    [-112, 12],
  ].map(([x, r]) => [
    line(`M${x - r} 0a${r} ${r * 1.5} 0 0 1 ${r * 2} 0`, fin, r * 0.95, {
      'stroke-dasharray': '1.5 3',
      'stroke-linecap': 'butt',
    }),
    line(`M${x - r} 0a${r} ${r * 1.5} 0 0 1 ${r * 2} 0`, [lit(colour, 0.25), colour], r * 0.62),
  ]),
  path('M-14-50L-28-58L-17-64L-27-78L-13-79L-17-95L-3-90L-2-106L8-94Z', fin),
  path(
    'M-14 2C-2-30-22-50-14-76Q-6-98 16-93L24-89L42-85L41-80L24-79L37-72L35-69L14-75Q2-74 2-62C4-44 14-26 6 2Z',
    sideways(colour, lit(colour, 0.25)),
  ),
  ellipse(18, -86, 2.4, 1.3, LAMPLIGHT),
];

export const fairy = (colour) => [
  glow(0, 0, 95, colour, 0.7),
  path('M-2-8Q-50-60-46-16Q-36-2-2-6Q-40 4-28 22Q-12 20-2-4Z', fade(pale(colour, 0.6), 0.7)),
  path('M0-18H6L8-2L16 14L5 15L-2 40L-1 15L-14 34L-6 13L-10 12L-1-2Z', '#fff'),
  line('M5-14L18-16L28-28', '#fff', 2),
  circle(4, -25, 6, '#fff'),
];

/** In flight, about 100 from nose to tail. */
export const dragon = (fill, membrane = fill) => [
  path('M8-2Q18-20 16-34L34-52Q28-40 34-30Q26-28 27-18Q19-16 16-2Z', membrane),
  traced(
    '-58,2 -58,2 -48,14 -34,14 -22,3 -8,-3 6,-5 16,-3 24,-8 28,-16 34,-18 27,-25 27,-25 38,-20 42,-19 51,-16 51,-14 43,-14 43,-14 49,-10 48,-9 39,-12 33,-11 30,-1 20,7 19,12 24,14 22,16 15,14 13,9 2,10 -5,9 -8,15 -15,17 -14,21 -19,18 -13,12 -14,8 -22,10 -34,19 -50,17',
    '-56,6 -56,6 -64,4 -64,4 -62,-6 -62,-6 -53,1 -53,1',
  )(fill),
  path('M10-3Q10-22 0-38Q-22-52-52-46Q-38-42-38-30Q-26-32-24-19Q-14-20-10-1Z', membrane),
  line('M10-3Q12-20 0-38Q-22-52-52-46M0-38Q-22-40-38-30M0-38Q-16-32-24-19M0-38L3-43', fill, 1.5),
  path('M-14-1l-5-4v7M-22 3l-6-2l1 7M-29 9l-6-1l2 5M20-4l-1-7l5 3M24-9l-2-6l5 1', fill),
];
