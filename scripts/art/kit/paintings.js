import { ACROSS, BOTTOM, DOWN, LEFT, RIGHT, TOP } from '../core/canvas';
import { deep, fade, pale, radial, ramp } from '../core/colour';
import { blob, lerp, polar, polygon, polyline, ribbon, steps, times } from '../core/geometry';
import { at, circle, group, line, path, rect } from '../core/shapes';
import { many } from './arrange';

const distance = ([x, y], [otherX, otherY]) => Math.hypot(x - otherX, y - otherY);

/** The heading of a wind that blows right and circles each [x, y, radius] eddy. */
export const eddies =
  (...centres) =>
  (point) => {
    const push = centres.map(([x, y, radius]) => {
      const away = distance(point, [x, y]) || 1;
      const pull = (6 * Math.exp(-((away / radius) ** 2))) / away;
      return [(y - point[1]) * pull, (point[0] - x) * pull];
    });
    const [dx, dy] = push.reduce(
      (sum, force) => [sum[0] + force[0], sum[1] + force[1]],
      [0.6, Math.sin(point[0] / 130) * 0.25],
    );
    return (Math.atan2(dy, dx) * 180) / Math.PI;
  };

/** A colour for each point: `ground(point)`, or the rings of the first [x, y, radius, colours] spot that holds it. */
export const spotted =
  (ground, ...spots) =>
  (point) => {
    const spot = spots.find(([x, y, radius]) => distance(point, [x, y]) < radius);
    return spot ? ramp(spot[3], distance(point, spot) / spot[2]) : ground(point);
  };

/** A colour for each point, in bands from top to bottom that undulate. */
export const banded =
  (colours, [top, bottom] = DOWN, ripple = 0.06) =>
  ([x, y]) =>
    ramp(colours, (y - top) / (bottom - top) + Math.sin(x / 140 + y / 90) * ripple);

/** Strokes of thick paint that follow `headingAt(point)` and take their colour from near `colourAt(point)`. */
export const brushwork = (
  colourAt,
  headingAt,
  { count = 4200, length = 44, width = 8, stray = 16, x = ACROSS, y = DOWN } = {},
) =>
  many(count, (random) => {
    const start = [random.within(x), random.within(y)];
    const stride = (length * random.between(0.5, 1.2)) / 4;
    const stroke = times(4, () => stride).reduce(
      (trail, step) => [...trail, polar(headingAt(trail.at(-1)), step, trail.at(-1))],
      [start],
    );
    const colour = colourAt(stroke[2].map((value) => value + random.around(stray)));
    const tone = random.chance(0.5) ? pale(colour, random.next() * 0.16) : deep(colour, random.next() * 0.08);
    return line(polyline(stroke), tone, width * random.between(0.5, 1.1), { opacity: 0.9 });
  });

/** Pools of watercolour at [x, y, radius, colour] spots, darker where they dried at the edge. */
export const washes =
  (...spots) =>
  (random) =>
    spots.map(([x, y, radius, colour]) =>
      group(
        { warp: { frequency: 0.014, octaves: 4, amount: 70, seed: random.whole(99) }, blend: 'multiply' },
        at(
          x,
          y,
          100,
          times(2, (n) =>
            path(
              blob(random, radius * (1 - n * 0.35)),
              radial([fade(colour, 0.2), fade(colour, 0.3), fade(colour, 0.5)]),
              { stroke: fade(colour, 0.4), 'stroke-width': 2 },
            ),
          ),
        ),
      ),
    );

/** Veins of poured paint. */
export const marbling = (colours, vein) => (random) => {
  const [bend, curl] = [random.wave(3), random.wave(2)];
  const twist = ([x, y], [cx, cy, radius, turn]) => {
    const away = distance([x, y], [cx, cy]);
    return polar(
      (Math.atan2(y - cy, x - cx) * 180) / Math.PI + turn * Math.exp(-((away / radius) ** 2)),
      away,
      [cx, cy],
    );
  };
  const whirls = times(7, (n) => [
    random.within(ACROSS),
    random.within(DOWN),
    random.between(130, 260),
    n % 2 ? 150 : -150,
  ]);
  return times(64, (n, t) => {
    const edge = steps([-700, 1800], 6, (x) =>
      whirls.reduce(twist, [x, lerp(-400, 1150, t) + bend(x / 300 + t) * 70 + curl(t * 30) * 14]),
    );
    return path(
      polygon([[-700, 2000], ...edge, [1800, 2000]]),
      ramp(colours, (1 + Math.sin(n / 3.3)) / 2 + random.around(0.18)),
      n % 5 ? {} : { stroke: vein, 'stroke-width': 3 },
    );
  });
};

export const splatter = (colour) => (random) => {
  const [across, down] = [random.wave(2), random.wave(2)];
  const fling = () => {
    const [x, y, start, swell] = [
      random.within(ACROSS),
      random.within(DOWN),
      random.around(30),
      random.wave(2),
    ];
    return path(
      ribbon(
        (t) => [x + across(start + t * 2.5) * 330, y + down(start + t * 2.5) * 260],
        (t) => Math.sin(t * Math.PI) * (2 + Math.abs(swell(t * 9)) * 15),
        90,
      ),
      colour,
    );
  };
  const drop = () =>
    at(
      random.within(ACROSS),
      random.within(DOWN),
      100,
      path(blob(random, 2 + random.next() ** 6 * 22, 0.4, 12), colour),
    );
  return [times(5, fling), times(70, drop)];
};

/** Sheets of cut paper, each with a smaller hole than the one above it. */
export const paperCut = (x, y, colours) => (random) => {
  const wobble = random.wave();
  const hole = (t) =>
    times(120, (n) =>
      polar(
        n * 3,
        lerp(70, 640, t) *
          (1 +
            0.16 * Math.sin((n * Math.PI) / 20 + t * 2) +
            0.1 * Math.sin((n * Math.PI) / 12 + wobble(t * 2) * 2)),
      ),
    ).map(([dx, dy]) => [x + dx * 1.15, y + dy * 0.8]);
  const sheet = (_, t) =>
    path(`M${LEFT} ${TOP}H${RIGHT}V${BOTTOM}H${LEFT}Z${polygon(hole(t))}`, ramp(colours, 0.1 + t * 0.9), {
      'fill-rule': 'evenodd',
      shadow: [fade('#000', 0.45), 6, 9],
    });
  return times(9, sheet);
};

export const colourField = (y, height, colour) =>
  rect(70, y, 940, height, [colour, deep(colour, 0.05), colour], {
    warp: { frequency: 0.03, octaves: 4, amount: 36 },
    blur: 5,
  });

/** Lines that bulge over a hidden ball. */
export const opticalLines = (x, y, radius, colours) =>
  steps([TOP - 60, BOTTOM + 60], 22, (top, n) => {
    const swollen = (left) => [
      left,
      top +
        (top - y) * 0.9 * Math.exp(-((distance([left, top], [x, y]) / radius) ** 2)) +
        Math.sin(left / 90 + top / 140) * 12,
    ];
    return path(
      polygon([[LEFT, 999], ...steps(ACROSS, 8, swollen), [RIGHT, 999]]),
      n % 2 ? ramp(colours.slice(1), top / 810) : colours[0],
    );
  });

export const halftone = (colour, x, y, reach) =>
  steps(DOWN, 20, (top, row) =>
    steps(ACROSS, 23, (left) =>
      circle(left + (row % 2) * 11.5, top, Math.min(9, (distance([left, top], [x, y]) / reach) * 9), colour),
    ),
  );
