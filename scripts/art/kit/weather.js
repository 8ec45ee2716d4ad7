import { ACROSS, DOWN } from '../core/canvas';
import { fade, pale, radial } from '../core/colour';
import { midway, polar, polyline, times } from '../core/geometry';
import { circle, glow, group, line } from '../core/shapes';
import { assorted, many, scatter, wheel } from './arrange';

export const rain = (count = 220, colour = 'glow') =>
  many(count, (random) => {
    const length = random.between(18, 56);
    const d = `M${random.within(ACROSS)} ${random.within(DOWN)}l${-length / 5} ${length}`;
    return line(d, colour, random.between(0.8, 1.8), { opacity: random.between(0.12, 0.45) });
  });

export const snow = (count = 220) =>
  scatter(circle(0, 0, 50, radial(['#fff', '#fff', fade('#fff', 0)])), {
    count,
    size: [3, 11],
    opacity: [0.4, 0.95],
  });

export const snowflake = (colour) => (random) => {
  const barbs = times(4, (n) => {
    const [root, reach] = [-14 - n * 9, random.between(3, 13 - n * 1.5)];
    return `M${-reach} ${root - reach * 0.7}L0 ${root}L${reach} ${root - reach * 0.7}`;
  });
  return wheel(6, line(`M0 0V-50M0-11L9.5-5.5${barbs.join('')}`, colour, 2));
};

/** Fireflies, embers, spores or dust in the light. */
export const motes = (count, colour = 'glow', area = {}) =>
  scatter([glow(0, 0, 50, colour, 0.75), circle(0, 0, 9, pale(colour, 0.6))], {
    count,
    size: [10, 36],
    opacity: [0.45, 1],
    ...area,
  });

/** Lights far out of focus. */
export const bokeh = (count, colours, area = {}) => {
  const disc = (colour) =>
    circle(0, 0, 50, radial([0.6, 0.6, 0.65, 0.7, 0.75, 0.8, 0].map((a) => fade(colour, a))));
  return scatter(assorted(disc, colours), { count, size: [30, 130], opacity: [0.1, 0.45], ...area });
};

/** A broken line between two points; `roughness` is how far it strays for its length. */
export function jagged(random, from, to, roughness = 0.14, depth = 5) {
  if (!depth) return [from, to];
  const stray = Math.hypot(to[0] - from[0], to[1] - from[1]) * roughness;
  const middle = midway(from, to).map((value) => value + random.around(stray));
  const half = (a, b) => jagged(random, a, b, roughness, depth - 1);
  return [...half(from, middle), ...half(middle, to).slice(1)];
}

export const lightning =
  (from, to, colour = '#b9c8ff') =>
  (random) => {
    const bolt = jagged(random, from, to, 0.18);
    const fork = () => {
      const root = random.pick(bolt.slice(3, 22));
      return line(
        polyline(jagged(random, root, polar(90 + random.around(60), 130, root), 0.2, 4)),
        '#fff',
        1.3,
      );
    };
    const strokes = [line(polyline(bolt), colour, 7), line(polyline(bolt), '#fff', 3), times(5, fork)];
    return [glow(...from, 340, colour, 0.7, 0.6), group({ shine: 8 }, strokes)];
  };
