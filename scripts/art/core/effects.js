import { element } from './shapes';

const turbulence = ({ frequency, octaves = 3, seed = 1 }) =>
  element('feTurbulence', { type: 'fractalNoise', baseFrequency: frequency, numOctaves: octaves, seed });
const flood = (colour, opacity = 1) =>
  element('feFlood', { 'flood-color': colour, 'flood-opacity': opacity });
const composite = (operator, in2) => element('feComposite', { operator, in2 });
const alphaRange = ([from, to], result) =>
  element('feComponentTransfer', { result }, [
    element('feFuncA', { type: 'linear', slope: 1 / (to - from), intercept: -from / (to - from) }),
  ]);
const blurred = (stdDeviation, result) => element('feGaussianBlur', { stdDeviation, result });
const under = (...names) =>
  element(
    'feMerge',
    {},
    names.map((name) => element('feMergeNode', { in: name })),
  );

/** The filters that a style can name, innermost first. Each is a pass over the picture, so use them sparingly. */
export const EFFECTS = {
  /** Washes a colour over the drawing, as air and distance do. */
  tint: ([colour, amount]) => [flood(colour, amount), composite('atop', 'SourceGraphic')],
  /** Lights the edge that faces away from the offset. */
  rim: ([colour, dx, dy]) => [
    element('feOffset', { dx, dy }),
    blurred(Math.hypot(dx, dy) / 2, 'body'),
    flood(colour),
    composite('out', 'body'),
    composite('atop', 'SourceGraphic'),
  ],
  /** Pushes the drawing about with noise: torn edges, ripples, marbling. */
  warp: ({ amount, ...noise }) => [
    turbulence(noise),
    element('feDisplacementMap', {
      in: 'SourceGraphic',
      scale: amount,
      xChannelSelector: 'R',
      yChannelSelector: 'G',
    }),
  ],
  /** Keeps the drawing only where noise rises through `range`: clouds, nebulae, grain. */
  patchy: ({ range = [0.45, 0.75], ...noise }) => [
    turbulence(noise),
    alphaRange(range, 'patches'),
    element('feComposite', { in: 'SourceGraphic', in2: 'patches', operator: 'in' }),
  ],
  blur: (radius) => [blurred(radius)],
  shine: (radius) => [blurred(radius, 'shine'), under('shine', 'shine', 'SourceGraphic')],
  shadow: ([colour, dy, radius]) => [
    element('feDropShadow', { dx: 0, dy, stdDeviation: radius, 'flood-color': colour }),
  ],
};
