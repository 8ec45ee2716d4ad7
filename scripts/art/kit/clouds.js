import { ACROSS, BOTTOM } from '../core/canvas';
import { between, fade, mix, radial } from '../core/colour';
import { polar, steps, times } from '../core/geometry';
import { at, band, circle, ellipse, group, path, rect } from '../core/shapes';
import { scatter } from './arrange';

const FLUFF = { warp: { frequency: 0.035, octaves: 3, amount: 16 }, blur: 0.9 };

const billow = (random, x, y, radius, [top, body]) => {
  const fill = between(y - radius * 1.15, y + radius * 0.8, [top, mix(top, body, 0.6), body, fade(body, 0)]);
  const curls = times(6, (_, t) => polar(-175 + t * 170 + random.around(12), radius * 0.8, [x, y]));
  const discs = [[x, y, radius], ...curls.map((centre) => [...centre, radius * random.between(0.22, 0.42)])];
  return path(discs.map(([cx, cy, r]) => `M${cx - r} ${cy}a${r} ${r} 0 1 1 0 .1Z`).join(''), fill);
};

/** A heaped cloud, 100 wide, in a lit and a shaded colour. */
const cumulus =
  (colours = ['glow', mix('haze', 'sky', 0.3)], height = 30) =>
  (random) => {
    return times(Math.ceil(height / 8) + 1, (_, t) =>
      times(2 + t * 8, (__, across) => {
        const x = (across - 0.5) * (14 + 72 * t) + random.around(5);
        const radius = random.between(8, 13) * (1 - Math.abs(x) / 90);
        return billow(
          random,
          x,
          -height * 0.85 * (1 - t) + random.around(3) + (10 - radius),
          radius,
          colours,
        );
      }),
    );
  };

/** Softens the clouds given to it. */
const fluffy = (...drawings) => group(FLUFF, drawings);

/** Heaped clouds at [x, y, width, height] spots. */
export const clouds = (spots, colours) =>
  fluffy(spots.map(([x, y, width, height = 24]) => at(x, y, width, cumulus(colours, height))));

/** A sea of cloud from height `y` down, in rows that grow as they come nearer. */
export const cloudBank =
  (y, { colours = ['glow', 0.2], rows = 4, size = 46, gap = 70, soft = true } = {}) =>
  (random) => {
    const drawnRows = times(rows, (row) => {
      const [roll, radius, top] = [random.wave(), size * (1 + row * 0.3), y + row * gap];
      return [
        band([fade(colours[1], 0), colours[1]], top, top + radius),
        band(colours[1], top + radius - 1, BOTTOM),
        steps(ACROSS, radius * 1.2, (x) =>
          billow(random, x, top + roll(x / 170) * radius * 0.8, radius * random.between(0.7, 1.2), colours),
        ),
      ];
    });
    return soft ? fluffy(drawnRows) : drawnRows;
  };

/** Long, thin clouds between two heights. */
export const streaks = (y, { colour = 'glow', count = 9, opacity = 0.6 } = {}) => {
  const fill = [fade(colour, 0.25), colour];
  const streak = [
    ellipse(0, 0, 50, 2.2, fill),
    ellipse(16, -2.4, 24, 2.2, fill),
    ellipse(-22, 3, 34, 1, fill),
  ];
  return group(
    { warp: { frequency: '0.008 0.06', amount: 26 }, blur: 1.6, opacity },
    scatter(streak, { count, y, size: [240, 560], opacity: [0.5, 1] }),
  );
};

/** Ragged vapour between two heights. */
export const wisps =
  ([top, bottom], colour = 'glow', strength = 0.7) =>
  (random) =>
    band([fade(colour, 0), fade(colour, strength), fade(colour, 0)], top, bottom, {
      patchy: { frequency: '0.003 0.012', octaves: 4, range: [0.4, 0.72], seed: random.whole(999) },
    });

export const mist = (y, depth = 90, strength = 0.6, colour = 'haze') =>
  band(
    [0, 0.35, 1, 0.35, 0].map((alpha) => fade(colour, alpha * strength)),
    y - depth,
    y + depth,
  );

/** A storybook cloud with a flat base. */
export const puff = (fill = ['#fff', mix('#fff', 'sky', 0.25)]) =>
  path('M-38 0a12 12 0 0 1 1-24a16 16 0 0 1 24-13a20 20 0 0 1 37 8a14.5 14.5 0 0 1 14 29Z', fill);

/** The stacked bars of mist in Japanese prints. */
export const mistBars = (colour) =>
  [
    [-50, 0, 78],
    [-14, 3, 22],
    [-24, 7, 74],
    [-36, -6.5, 44],
  ].map(([x, y, width]) => rect(x, y, width, 5, colour, { rx: 2.5 }));

/** A plume that rises from the origin and drifts to the right. */
export const smoke =
  (colour, strength = 0.6) =>
  (random) =>
    times(26, (_, t) =>
      circle(
        t * t * 45 + random.around(1 + t * 7),
        -t * 100,
        4 + t * 20,
        radial([fade(colour, strength * (1 - t * 0.8)), fade(colour, 0)]),
      ),
    );
