import { ACROSS, BOTTOM, WIDTH } from '../core/canvas';
import { between, fade, lit, mix, shaded, sideways } from '../core/colour';
import { clamp, cycle, lerp, polygon, polyline, steps, times } from '../core/geometry';
import { at, band, glow, line, path } from '../core/shapes';

/** A smooth line through heights that are evenly spaced across the picture. */
const through = (heights) => (x) => {
  const position = clamp(x / WIDTH) * (heights.length - 1);
  const eased = (1 - Math.cos((position % 1) * Math.PI)) / 2;
  return lerp(heights[Math.floor(position)], heights[Math.ceil(position)], eased);
};

export const downTo = (edge, y = BOTTOM) => polygon([[edge[0][0], y], ...edge, [edge.at(-1)[0], y]]);

/**
 * Land from a skyline down. `y` is a height or a list of heights from left to right. A depth as `colour` fades
 * into haze at its foot. `cover` is a motif that grows along the top.
 */
export const ridge =
  (
    y,
    colour,
    { swell = 18, span = 240, rough = 2, haze = 0.4, cover, size = 60, gap = size / 4, x = ACROSS } = {},
  ) =>
  (random) => {
    const [heights, wander] = [[y].flat(), random.wave(rough)];
    const heightAt = (left) => through(heights)(left) + wander(left / span) * swell;
    const edge = steps(ACROSS, 4, (left) => [left, heightAt(left)]);
    const top = Math.min(...heights);
    const stops = Array.isArray(colour) ? colour : [colour, mix(colour, 'haze', haze)];
    const plant = (left) => {
      const spot = left + random.around(gap);
      return at(spot, heightAt(spot) + size * 0.14, size * random.between(0.6, 1.15), cover);
    };
    return [
      cover && steps(x, gap, plant),
      path(downTo(edge), between(top, Math.max(...heights) + 190, stops)),
    ];
  };

/** Ridge after ridge, each nearer and darker. `optionsAt(depth, t)` adds to each one's options. */
export const ranges = (count, y, depths, optionsAt = () => ({})) =>
  times(count, (_, t) => {
    const depth = lerp(...depths, t);
    return ridge(lerp(...y, t), depth, { swell: 46, rough: 4, haze: 0.5 - t * 0.3, ...optionsAt(depth, t) });
  });

/** A sand dune with its crest at (x, y), lit from the left. */
export const dune = (x, y, width, sunny, shady) => {
  const foot = y + width * 0.42;
  const lee = `C${x + width * 0.3} ${y + 10} ${x + width * 0.5} ${y + width * 0.2} ${x + width * 1.3} ${foot}`;
  const windward = `M${x - width * 1.5} ${foot}C${x - width * 0.7} ${y + width * 0.24} ${x - width * 0.35} ${y + 4} ${x} ${y}`;
  const crest = `C${x - width * 0.4} ${y + width * 0.32} ${x + width * 0.36} ${y + width * 0.14} ${x} ${y}`;
  return [
    path(`${windward}${lee}V${BOTTOM}H${x - width * 1.5}Z`, between(y, foot, [lit(sunny, 0.3), sunny])),
    path(`M${x} ${y}${lee}L${x - width * 0.1} ${foot + 30}${crest}Z`, [
      shady,
      fade(shady, 0.7),
      fade(shady, 0),
    ]),
  ];
};

/** A road or river that winds from (x, y) on the horizon to the bottom edge. */
export const winding = (x, y, fill, { to = x, width = 380, sway = 150, bends = 2.2 } = {}) => {
  const bank = (sign) =>
    times(70, (_, t) => [
      lerp(x, to, t) +
        Math.sin(t ** 0.75 * bends * 2 * Math.PI) * sway * (0.15 + t) +
        sign * (3 + (width / 2) * t ** 1.8),
      lerp(y, BOTTOM, t ** 1.7),
    ]);
  return path(polygon([...bank(-1), ...bank(1).reverse()]), fill);
};

/** Rows of crops that run to a point on the horizon. `plantAt(colour, nearness)` dresses them. */
export const rows =
  (x, y, colours, { width = 210, soil = 0.8, plantAt, size = 70 } = {}) =>
  (random) => {
    const spot = (lane, t) => [x + lane * width * (0.07 + t), lerp(y, BOTTOM + 40, t)];
    const lanes = steps([-40, 40], 1, (lane) => lane);
    const strip = (lane) => {
      const corners = [spot(lane - 0.4, 0), spot(lane + 0.4, 0), spot(lane + 0.36, 1), spot(lane - 0.36, 1)];
      return path(
        polygon(corners),
        between(y, BOTTOM, [mix(cycle(colours, lane), 'haze', 0.3), shaded(cycle(colours, lane), 0.4)]),
      );
    };
    const plant = (lane, t) => {
      const [left, top] = spot(lane + random.around(0.33), t);
      return (
        Math.abs(left - WIDTH / 2) < WIDTH * 0.56 &&
        at(left, top, size * (0.1 + t), plantAt(cycle(colours, lane), t), { turn: random.around(12) })
      );
    };
    return [
      band(soil, y),
      lanes.map(strip),
      plantAt && times(110, (_, t) => lanes.map((lane) => plant(lane, 0.04 + t ** 2))),
    ];
  };

/** Flooded steps that follow a hillside. */
export const terraces =
  (y, colours, count = 15) =>
  (random) => {
    const contour = random.wave(2);
    return times(count, (index, t) => {
      const edge = (drop) =>
        steps(ACROSS, 8, (x) => [
          x,
          lerp(y, BOTTOM, t ** 1.3) + drop + contour(x / 300 + t * 1.1) * (20 + 70 * t),
        ]);
      const step = 7 + t * 18;
      return [
        path(downTo(edge(0)), mix('#7fae6a', '#2f6b45', t)),
        path(downTo(edge(step * 0.7)), sideways(lit(cycle(colours, index)), cycle(colours, index))),
        line(polyline(edge(0)), lit(0.35, 0.3), 2 + t * 2),
      ];
    });
  };

export const groundShadow = (x, y, width, strength = 0.5) => glow(x, y, width, 1, strength, 0.16);
