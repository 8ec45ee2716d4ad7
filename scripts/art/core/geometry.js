export const lerp = (from, to, t) => from + (to - from) * t;
export const clamp = (value, low = 0, high = 1) => Math.min(high, Math.max(low, value));
export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Calls `make(index, t)` `count` times, with t running from 0 to 1. */
export const times = (count, make) =>
  Array.from({ length: Math.round(count) }, (_, index) => make(index, index / (Math.round(count) - 1 || 1)));

/** Calls `make(value, index)` from `low` to at least `high`, `gap` apart. */
export const steps = ([low, high], gap, make) =>
  times(Math.ceil((high - low) / gap) + 1, (index) => make(low + index * gap, index));

export const cycle = (items, index) => items[((index % items.length) + items.length) % items.length];

/** The point at an angle in degrees, clockwise from the right. */
export const polar = (angle, radius, [x, y] = [0, 0]) => [
  x + Math.cos(radians(angle)) * radius,
  y + Math.sin(radians(angle)) * radius,
];

export const midway = (a, b, t = 0.5) => [lerp(a[0], b[0], t), lerp(a[1], b[1], t)];

export const bezier = (from, control, to) => (t) =>
  midway(midway(from, control, t), midway(control, to, t), t);

/** Reads "x,y x,y …" as points. */
export const points = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

const pair = ([x, y]) => `${+x.toFixed(1)} ${+y.toFixed(1)}`;

export const polyline = (corners) => `M${corners.map(pair).join('L')}`;
export const polygon = (corners) => `${polyline(corners)}Z`;

/** Path data for a closed shape that rounds off every corner. A repeated corner stays sharp. */
export const rounded = (corners) =>
  `M${pair(midway(corners.at(-1), corners[0]))}${corners
    .map((corner, index) => `Q${pair(corner)} ${pair(midway(corner, cycle(corners, index + 1)))}`)
    .join('')}Z`;

/** Path data for a band along `spine(t)` whose width is `widthAt(t)`. */
export function ribbon(spine, widthAt, samples = 16) {
  const side = (turn) =>
    times(samples, (_, t) => {
      const [from, to] = [spine(t - 0.01), spine(t + 0.01)];
      const heading = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
      return polar(heading + turn, widthAt(t) / 2, spine(t));
    });
  return polygon([...side(90), ...side(-90).reverse()]);
}

export const star = (tips, outer, inner) =>
  polygon(times(tips * 2, (index) => polar((index * 180) / tips - 90, index % 2 ? inner : outer)));

export const blob = (random, radius, wobble = 0.25, corners = 8) =>
  rounded(times(corners, (index) => polar((index * 360) / corners, radius * (1 + random.around(wobble)))));
