import { ACROSS, BOTTOM, DOWN, LEFT, RIGHT, TOP } from '../core/canvas';
import { between, fade, lit, mix, pale, ramp } from '../core/colour';
import { lerp, polar, polygon, polyline, steps, times } from '../core/geometry';
import { at, band, circle, glow, group, line, path, rect, ring, symmetric } from '../core/shapes';
import { many, wheel } from './arrange';

export const gridFloor = (y, colour) => {
  const across = times(14, (_, t) => `M${LEFT} ${lerp(y, BOTTOM, t ** 2.4)}H${RIGHT}`);
  const away = steps([-20, 20], 1, (n) => `M${540 + n * 28} ${y}L${540 + n * 210} ${BOTTOM}`);
  return [
    band([0.55, 1], y),
    line([...across, ...away].join(''), between(y, BOTTOM, [fade(colour, 0.3), colour]), 1.6, { shine: 4 }),
  ];
};

export const slicedSun = (colours) => [
  glow(0, 0, 110, colours.at(-1), 0.7),
  circle(0, 0, 50, colours, {
    clip: [rect(-50, -50, 100, 42, '#000'), times(8, (n) => rect(-50, -7 + n * 7, 100, 6 - n * 0.6, '#000'))],
  }),
];

const bulkhead = (width, height, cut) =>
  polygon([
    [cut - width, -height],
    [width - cut, -height],
    [width, cut - height],
    [width, height - cut],
    [width - cut, height],
    [cut - width, height],
    [-width, height - cut],
    [-width, cut - height],
  ]);

export const corridor = (x, y, lamp) =>
  times(11, (n, t) =>
    at(x, y, 1500 * 0.76 ** n, [
      path(bulkhead(50, 36, 14), [ramp([0.95, 0.1], t), ramp([0.7, 0], t), ramp([0.95, 0.2], t)]),
      line(bulkhead(46, 33, 13), fade(1, 0.45), 2.4),
      symmetric(
        line('M42.5-16V16M12-30.5H29', fade(lamp, 0.25), 2.6),
        line('M42.5-16V16M12-30.5H29', pale(lamp), 0.7),
        line('M8 30H28', fade(lamp, 0.5), 0.4),
      ),
    ]),
  );

/** The frame of a wide window, seen from inside a ship. */
export const viewport = (frame, lamp) => [
  at(540, 370, 100, [
    path(`M-600-420H600V480H-600Z${bulkhead(500, 300, 120)}`, [frame, lit(frame, 0.06), frame], {
      'fill-rule': 'evenodd',
    }),
    symmetric(line('M230-300L290 0L230 300', frame, 20)),
    line(bulkhead(514, 314, 124), lamp, 3, { shine: 6 }),
  ]),
  many(44, (random, n) =>
    rect(
      120 + (n % 22) * 39,
      722 + Math.floor(n / 22) * 28,
      random.between(12, 30),
      8,
      random.pick([lamp, '#ffc15e', 0.3]),
      { rx: 3, opacity: 0.7 },
    ),
  ),
];

export const circuit = (x, y, colours) => {
  const trace = (random, _, t) => {
    const start = [(t - 0.5) * 170, -96];
    const bend = [start[0], -120 - (0.5 - Math.abs(t - 0.5)) * 240];
    const knee = polar(t < 0.5 ? -135 : -45, Math.abs(t - 0.5) * random.between(380, 520), bend);
    const end = [knee[0], knee[1] - random.between(20, 300)];
    const colour = random.pick(colours);
    return [
      line(polyline([start, bend, knee, end]), fade(colour, 0.6), 2.4),
      circle(...end, 6, 1, { stroke: colour, 'stroke-width': 2.4 }),
    ];
  };
  return at(x, y, 100, [
    group({ shine: 4 }, wheel(4, many(12, trace))),
    rect(-96, -96, 192, 192, [0.6, 0.95], { rx: 14, stroke: colours[0], 'stroke-width': 3 }),
    glow(0, 0, 170, colours[0], 0.7),
    rect(-46, -46, 92, 92, [pale(colours[0]), colours[1]], { rx: 8 }),
  ]);
};

/** Columns of falling code. */
export const codeRain = (colour, size, count) =>
  many(count, (random) => {
    const strokes = ['M0 0H6', 'M0 4H6', 'M0 8H6', 'M0 0V8', 'M3 0V8', 'M6 0V5L2 8', 'M0 2L6 8'];
    const [x, y, length] = [random.within(ACROSS), random.within(DOWN) + 160, 8 + random.whole(14)];
    const glyph = (n, t) =>
      at(
        x,
        y - n * size * 1.3,
        size * 12,
        line(times(3, () => random.pick(strokes)).join(''), n ? colour : '#fff', 1),
        { opacity: (1 - t) * Math.min(1, size / 20) },
      );
    return [glow(x + size / 3, y, size * 2.4, colour, 0.5), times(length, glyph)];
  });

/** The rings and ticks of a holographic dial. */
export const dial = (colour, inner = 26) =>
  many(7, (random, n, t) => {
    const radius = lerp(inner, 50, t);
    const dashes = n % 3 === 1 ? '0.3 1.4' : times(4, () => random.between(4, 50).toFixed()).join(' ');
    return circle(0, 0, radius, 'none', {
      stroke: colour,
      'stroke-width': n % 3 === 1 ? 2 : random.between(0.2, 1.3),
      'stroke-dasharray': dashes,
      opacity: random.between(0.4, 0.9),
    });
  });

export const wireGlobe = (colour) => [
  glow(0, 0, 90, colour, 0.5),
  circle(0, 0, 50, fade(colour, 0.6), {
    patchy: { frequency: 0.04, octaves: 4, range: [0.52, 0.54], seed: 4 },
  }),
  [50, 43, 28, 10].map((radius) => [
    ring(0, 0, radius, 50, colour, 0.35),
    ring(0, 0, 50, radius, fade(colour, 0.5), 0.3),
  ]),
];

export const barGraph = (colour) =>
  many(14, (random, n) => line(`M${n * 7 - 46} 0v${-random.between(4, 40)}`, fade(colour, 0.65), 3.4));

export const hexCell = (colour) => (random) =>
  path(polygon(times(6, (n) => polar(n * 60 + 30, 54))), fade(colour, random.next() ** 4 * 0.25), {
    stroke: fade(colour, 0.22),
    'stroke-width': 2,
  });

export const pyramid = (colour, seam) => [
  rect(-1.2, TOP - 400, 2.4, 330, seam, { shine: 3 }),
  path('M0-100L-92 0H22Z', [lit(colour, 0.22), colour]),
  path('M0-100L22 0H92Z', mix(colour, 1, 0.6)),
  line(
    `M0-100L22 0${[0.25, 0.5, 0.75].map((t) => `M${-92 * t} ${100 * t - 100}H${92 * t}`).join('')}`,
    seam,
    0.6,
  ),
  glow(0, -100, 30, seam, 1),
];
