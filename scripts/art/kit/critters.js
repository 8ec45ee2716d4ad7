import { domed, fade, mix, pale } from '../core/colour';
import { at, circle, ellipse, glow, group, line, path, symmetric } from '../core/shapes';
import { CREAM, INK } from './species';

const HEAD = 'M0-34C26-34 42-16 42 6C42 26 22 32 0 32C-22 32-42 26-42 6C-42-16-26-34 0-34Z';

const plush = (fur) => domed(pale(fur, 0.2), fur, mix(fur, '#9a6a8a', 0.22));
const edged = (fur) => ({ stroke: fade(mix(fur, INK, 0.6), 0.3), 'stroke-width': 0.8 });

const EYES = {
  open: [ellipse(0, 0, 4, 4.6, INK), circle(-1.2, -1.7, 1.5, '#fff')],
  happy: line('M-4.5 1.5q4.5-7 9 0', INK, 1.9),
  asleep: line('M-5 0q5 5.5 10 0', INK, 1.8),
};

export const head = ({ fur, ears, coat, face, eyes = [17, 2] }, mood = 'open') => [
  ears,
  path(HEAD, plush(fur), edged(fur)),
  group({ clip: path(HEAD) }, coat),
  [-1, 1].map((side) => [
    at(side * eyes[0], eyes[1], 100, EYES[mood]),
    glow(side * 27, 13, 13, '#ff7d94', 0.85, 0.7),
  ]),
  face,
];

const paw = ({ fur, limbs = fur }, x, y, rx = 8, ry = 6) => ellipse(x, y, rx, ry, limbs, edged(limbs));

/** Sits facing us. `holds` goes between the paws, `wears` round the neck, and `hat` on the head. */
export const sitting = (species, { mood, holds, wears, hat, tilt = 0 } = {}) => {
  const { fur, body = fur, belly = CREAM, feet = species.limbs, tail } = species;
  return [
    tail,
    path('M-19-48C-34-30-36 0-14 0H14C36 0 34-30 19-48Z', plush(body), edged(body)),
    ellipse(0, -17, 16, 15, belly),
    symmetric(paw({ fur, limbs: feet }, 18, -3, 10, 6)),
    wears && at(0, -39, 100, wears),
    at(0, -66, 88, [head(species, mood), hat && at(0, -29, 100, hat)], { turn: tilt }),
    holds && at(0, -22, 32, holds),
    symmetric(paw(species, holds ? 15 : 21, -25, 6.5, 8)),
  ];
};

export const sleeping = (species, hat) => [
  at(30, 4, 80, species.tail, { turn: 14 }),
  ellipse(22, -25, 44, 27, plush(species.body ?? species.fur), edged(species.fur)),
  species.stripes && line('M26-50q3 8 0 15M38-48q3 7 0 14M49-44q3 6 0 11', species.stripes, 3.4),
  at(-20, -29, 84, [head(species, 'asleep'), hat && at(0, -29, 100, hat)], { turn: -9 }),
  [-40, -4, 40].map((x) => paw(species, x, -2, 10, 6)),
];

/** Looks over the top of `container`, whose rim is at the origin. */
export const peeking = (species, container, mood) => [
  at(0, -27, 100, head(species, mood)),
  container,
  symmetric(paw(species, 24, 2, 9, 7.5)),
];

export const onGround = (critter) => [glow(0, 0, 62, 1, 0.4, 0.16), critter];
