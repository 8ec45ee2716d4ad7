import { ACROSS, BOTTOM, TOP } from '../core/canvas';
import { between, fade, halo, mix, pale, radial, sideways } from '../core/colour';
import { polar, polygon, steps } from '../core/geometry';
import { at, band, circle, ellipse, glow, group, path, rect, ring } from '../core/shapes';
import { many, scatter } from './arrange';

/** The light's sky, reaching its horizon colour at height `horizon`. */
export const sky =
  (horizon = BOTTOM) =>
  (_, light) =>
    band(between(TOP, horizon, light.sky));

export const sun = (x, y, radius, colour = 'glow') => [
  glow(x, y, 380 + radius * 3, colour, 0.6),
  glow(x, y, radius * 3, colour, 0.9),
  circle(x, y, radius, [pale(colour, 0.75), colour]),
];

export const moon = (x, y, radius, colour = 'glow') => {
  const disc = circle(x, y, radius, [pale(colour, 0.6), colour]);
  const seas = { patchy: { frequency: 1.7 / radius, octaves: 4, range: [0.42, 0.7], seed: 8 } };
  return [glow(x, y, 160 + radius * 2.6, colour, 0.55), disc, circle(x, y, radius, fade(0.15, 0.28), seas)];
};

export const CRESCENT = 'M0-50A50 50 0 1 0 47 17A41.2 41.2 0 0 1 0-50Z';

export const crescent = (x, y, radius, colour = 'glow') => [
  glow(x, y, radius * 4, colour, 0.35),
  at(x, y, radius * 2, path(CRESCENT, [pale(colour, 0.6), colour])),
];

export const sparkle = (colour = '#fff') => [
  glow(0, 0, 48, colour, 0.6),
  path('M0-50Q4-4 50 0Q4 4 0 50Q-4 4-50 0Q-4-4 0-50Z', pale(colour, 0.5)),
];

/** A bright star as a lens sees it. */
export const flare = (colour) => [
  glow(0, 0, 40, colour, 0.9),
  glow(0, 0, 60, '#fff', 1, 0.025),
  ellipse(0, 0, 1.5, 60, halo('#fff')),
  glow(0, 0, 12, '#fff', 1),
  circle(0, 0, 2.5, '#fff'),
];

export const stars = (count = 260, bottom = BOTTOM) => [
  many(count, (random) => {
    const y = random.between(TOP, bottom);
    const opacity = random.between(0.3, 1) * Math.min(1, (bottom - y) / 200 + 0.1);
    const colour = random.pick(['#fff', '#cfe0ff', '#ffe9cf']);
    return circle(random.within(ACROSS), y, 0.7 + random.next() ** 4 * 1.7, colour, { opacity });
  }),
  scatter(sparkle(), { count: count / 36, y: [0, bottom * 0.8], size: [8, 18] }),
];

/** Shafts of light from a point, between two angles. */
export const rays = (
  x,
  y,
  { angles = [50, 130], length = 900, count = 12, colour = 'glow', strength = 0.3 } = {},
) => {
  const fill = radial([fade(colour, strength), fade(colour, strength / 2), fade(colour, 0)], {
    gradientUnits: 'userSpaceOnUse',
    cx: x,
    cy: y,
    r: length,
  });
  const shaft = (random, _, t) => {
    const angle = angles[0] + (angles[1] - angles[0]) * t + random.around(3);
    const edges = [angle, angle + random.between(1, 5)].map((edge) => polar(edge, length, [x, y]));
    return path(polygon([[x, y], ...edges]), fill, { opacity: random.between(0.4, 1) });
  };
  return group({ blur: 4 }, many(count, shaft));
};

/** A curtain of northern lights whose hem runs between two heights. */
export const aurora =
  ([from, to], { hem = '#63ffb8', crown = '#8a5cff', height = 300 } = {}) =>
  (random) => {
    const [drift, pleat] = [random.wave(2), random.wave(3)];
    const fill = [
      fade(crown, 0),
      fade(crown, 0.2),
      fade(mix(hem, crown, 0.3), 0.4),
      fade(hem, 0.9),
      fade(hem, 0),
    ];
    const strand = (x) => {
      const tall = height * (1 + 0.3 * pleat(x / 50));
      const y = from + ((to - from) * x) / 1080 + drift(x / 210) * 70;
      return rect(x, y - tall * 0.75, 8, tall, fill, { opacity: 0.5 + 0.3 * pleat(x / 34 + 9) });
    };
    return group({ blur: 3, blend: 'screen' }, steps(ACROSS, 4, strand));
  };

const SPECTRUM = ['#ff6b7a', '#ffab5c', '#ffe97a', '#7fe09a', '#6cc3ff', '#a98bff'];

export const rainbow = (x, y, radius, { width = 13, blur = 6, opacity = 0.6 } = {}) =>
  group(
    { blur, opacity },
    SPECTRUM.map((colour, n) => ring(x, y, radius - n * width, radius - n * width, colour, width + 1)),
  );

/** A shooting star that flies to the right, with its head on the origin. */
export const meteor = (colour = 'glow') => [
  path('M0-.7L-100 0L0 .7Z', sideways(fade(colour, 0), colour)),
  glow(0, 0, 6, colour, 1),
  circle(0, 0, 0.9, '#fff'),
];

export const vignette = (strength = 0.4, colour = 1) =>
  band(radial([fade(colour, 0), fade(colour, 0), fade(colour, strength)], { r: 0.75 }));

/** The tooth of paper or canvas. */
export const grain = (strength = 0.1, colour = '#000') =>
  band(fade(colour, strength), TOP, BOTTOM, { patchy: { frequency: 0.45, octaves: 2, range: [0.4, 0.8] } });
