import { HEART, SPARKLE, STAR, circle, polyline, roundedPolygon } from './outlines';
import { boxOf } from './pen';
import { scatter } from './scatter';

// Patterns use only their ink over their ground, which is what the legibility rules assume of them.

/** Calls `place(x, y, index)` on a lattice that overruns the box, every other row shifted by `stagger`. */
function lattice({ width, height }, stepX, stepY, stagger, place) {
  const results = [];
  for (let row = 0; (row - 1) * stepY < height; row++) {
    for (let column = -1; (column - 1) * stepX < width; column++) {
      results.push(place((column + (row % 2) * stagger) * stepX, row * stepY, row * 101 + column + 1));
    }
  }
  return results;
}

const count = (length, step) => Array.from({ length: Math.ceil(length / step) + 1 }, (_, i) => i * step);
const across = (box, step) => count(box.height, step).map((y) => `M0 ${y}H${box.width}`);
const down = (box, step) => count(box.width, step).map((x) => `M${x} 0V${box.height}`);

/** One small path stamped many times, which the GPU takes better than one path of many parts. */
const stamp = (pen, svg, style) => (x, y) => pen.at({ x, y }, () => pen.draw(svg, style));
const lines = (pen, svgs, style) => svgs.forEach((svg) => pen.draw(svg, style));

const chip = (seed) =>
  roundedPolygon(
    [0, 1, 2, 3, 4].map((corner) => {
      const angle = ((corner + scatter(seed, corner) * 0.6) * Math.PI * 2) / 5;
      const reach = 7 + scatter(seed, corner + 9) * 4;
      return [Math.cos(angle) * reach, Math.sin(angle) * reach * 0.75, 1];
    }),
  );

const jittered = (index, x, y, spread) => ({
  x: x + (scatter(index, 1) - 0.5) * spread,
  y: y + (scatter(index, 2) - 0.5) * spread,
  turn: scatter(index, 3) * 360,
});

const PAINTERS = {
  dots: (pen, box, color) => lattice(box, 24, 12, 0.5, stamp(pen, circle(0, 0, 3.2), { color })),

  stripes(pen, { width, height }, color) {
    const slant = (x) => `M${x} -12l${-height - 24} ${height + 24}`;
    lines(pen, count(width + height + 24, 34).map(slant), { color, stroke: 11 });
  },

  gingham: (pen, box, color) =>
    lines(pen, [...across(box, 26), ...down(box, 26)], { color, alpha: 0.5, stroke: 13 }),

  grid(pen, box, color) {
    lines(pen, [...across(box, 10), ...down(box, 10)], { color, alpha: 0.4, stroke: 0.6 });
    lines(pen, [...across(box, 50), ...down(box, 50)], { color, stroke: 1 });
  },

  waves: (pen, box, color, ground) =>
    lattice({ ...box, height: box.height + 24 }, 52, 13, 0.5, (x, y) => {
      pen.canvas.drawCircle(x, y, 26, pen.paint({ color: ground }));
      for (const radius of [25, 18.5, 12, 5.5])
        pen.canvas.drawCircle(x, y, radius, pen.paint({ color, stroke: 1.6 }));
    }),

  honeycomb: (pen, box, color) =>
    lattice(box, 26, 22.5, 0.5, stamp(pen, 'M-13-7.5L0-15L13-7.5V7.5', { color, stroke: 1.8 })),

  chevron: (pen, box, color) => lattice(box, 36, 22, 0, stamp(pen, 'M0 6L18-6L36 6', { color, stroke: 7 })),

  stars: (pen, box, color) =>
    lattice(box, 27, 22, 0.5, (x, y, index) => {
      const size = scatter(index, 4);
      const [svg, scale] =
        size > 0.55 ? [STAR, 0.17] : size > 0.25 ? [SPARKLE, 0.17] : [circle(0, 0, 30), 0.05];
      pen.at({ ...jittered(index, x, y, 15), scale }, () => pen.draw(svg, { color, alpha: 0.5 + size / 2 }));
    }),

  hearts: (pen, box, color) =>
    lattice(box, 34, 17, 0.5, (x, y) =>
      pen.at({ x, y, scale: 0.2, turn: y % 34 ? 14 : -14 }, () => pen.draw(HEART, { color })),
    ),

  terrazzo: (pen, box, color) =>
    lattice(box, 23, 19, 0.5, (x, y, index) =>
      pen.at({ ...jittered(index, x, y, 10), scale: 0.45 + scatter(index, 4) ** 2 * 0.7 }, () =>
        pen.draw(chip(index % 7), { color, alpha: [1, 0.6, 0.3][index % 3] }),
      ),
    ),

  contours: (pen, box, color) =>
    count(box.height + 130, 11).forEach((level, index) => {
      const rise = (x) => Math.sin(x / 58 + level / 75) * 26 + Math.sin(x / 27 - level / 44) * 9;
      const points = count(box.width, 6).map((x) => [x, level - 65 + rise(x)]);
      pen.draw(polyline(points), { color, stroke: index % 5 ? 0.8 : 1.8 });
    }),

  diamonds: (pen, box, color) =>
    lattice(box, 32, 24, 0.5, stamp(pen, 'M-16 0L0-24L16 0M0-13L8.5 0L0 13L-8.5 0Z', { color, stroke: 0.9 })),
};

/** Patterns keep their scale at every size. The caller clips. */
export function paintPattern(pen, size, { name, ground, ink }) {
  pen.fill(boxOf(size), { color: ground });
  PAINTERS[name](pen, size, ink, ground);
}
