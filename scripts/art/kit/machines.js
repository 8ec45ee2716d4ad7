import { fade, lit, mix, pale, shaded, sideways } from '../core/colour';
import { polar, times } from '../core/geometry';
import { at, circle, ellipse, glow, group, line, path, rect, ring, symmetric } from '../core/shapes';
import { many, wheel } from './arrange';

export const CYAN = '#5ef2ff';
export const MAGENTA = '#ff5ecb';
export const AMBER = '#ffc15e';

const exhaust = (x, y, length, width, colour) => [
  path(
    `M${x} ${y - width}L${x - length} ${y}L${x} ${y + width}Z`,
    sideways(fade(colour, 0), fade(colour, 0.9)),
  ),
  glow(x, y, width * 5, colour, 0.9),
];

/** A small ship that flies to the right. */
export const fighter = (hull, engine = CYAN) => [
  exhaust(-40, 1, 230, 3.5, engine),
  path('M-14-4L-42-26H-32L8-5Z', shaded(hull)),
  path('M52 3L14-8L-38-7L-42 7L10 9Z', [lit(hull, 0.4), hull, shaded(hull, 0.5)]),
  path('M30-3L14-11L0-8L8-3Z', engine),
  path('M8 4L-40 24H-50L-26 3Z', [hull, shaded(hull, 0.5)]),
];

/** A capital ship that flies to the right. */
export const cruiser = (hull, engine = CYAN) => {
  const body = 'M52 1L30-4L-8-7L-12-11H-20L-22-16H-30L-31-10L-46-8L-48 5L-30 9L-4 7L0 9L22 6Z';
  return [
    [-5, -1, 3].map((y) => exhaust(-47, y, 42, 1.3, engine)),
    line('M-27-16V-22M-24-16V-19M38-2H56', hull, 0.3),
    path(body, [lit(hull, 0.45), hull, shaded(hull, 0.6)]),
    group(
      { clip: path(body) },
      many(70, (random) =>
        rect(
          random.around(50),
          random.between(-15, 8),
          random.between(2, 9),
          random.between(0.4, 1.8),
          random.pick([fade(1, 0.25), fade('glow', 0.16)]),
        ),
      ),
      path('M52 1H-48V10H52Z', fade(1, 0.45)),
      many(60, (random) =>
        rect(random.around(44), random.pick([-13, -4, 1.6, 3.4]), 0.8, 0.35, random.pick([AMBER, engine])),
      ),
    ),
  ];
};

export const saucer = (hull, lamp) => [
  path('M-19-6C-18-30 18-30 19-6Z', [pale(lamp, 0.6), fade(lamp, 0.5)]),
  ellipse(0, 5, 26, 8, lamp),
  path('M-50 0Q0-22 50 0Q0 17-50 0Z', [lit(hull, 0.5), hull, shaded(hull, 0.6)]),
  times(7, (_, t) => glow((t - 0.5) * 70, Math.sin(t * Math.PI) * 2.5, 5, pale(lamp), 1)),
];

export const beam = (colour, top = 8, bottom = 34) => [
  path(`M${-top} 0H${top}L${bottom} 100H${-bottom}Z`, [fade(colour, 0.75), fade(colour, 0.12)]),
  glow(0, 100, bottom * 1.6, colour, 0.8, 0.18),
];

export const rocket = (hull, trim) => [
  glow(0, 14, 60, AMBER, 0.9),
  path('M-5 0Q-9 22 0 80Q9 22 5 0Z', ['#fff', AMBER, fade('#ff6a3c', 0.2)]),
  symmetric(path('M6-26L16-6V2L6-4Z', trim), rect(6, -46, 5, 40, shaded(hull, 0.2), { rx: 2.5 })),
  path('M-7 0V-70Q-6-88 0-100Q6-88 7-70V0Z', sideways('#fff', hull, shaded(hull, 0.5))),
  rect(-7, -66, 14, 4, trim),
  circle(0, -76, 2.4, 0.8),
];

/** A glass habitat, 100 wide. */
export const dome = (lamp, frame = 0.9) => [
  glow(0, -14, 95, lamp, 0.45),
  path('M-50 0A50 46 0 0 1 50 0Z', [fade(lamp, 0.2), fade(pale(lamp), 0.75)]),
  many(9, (random, n) =>
    rect(-36 + n * 8, -random.between(8, 34 - Math.abs(n - 4) * 5), 6, 34, fade(frame, 0.55), {
      clip: rect(-50, -50, 100, 50, '#000'),
    }),
  ),
  line(
    `${[50, 36, 14].map((rx) => `M${-rx} 0A${rx} 46 0 0 1 ${rx} 0`).join('')}M-47-15Q0-9 47-15M-36-32Q0-27 36-32`,
    fade(pale(lamp, 0.6), 0.7),
    0.7,
  ),
  rect(-54, -3, 108, 9, frame, { rx: 2 }),
  times(12, (n) => rect(-46 + n * 8, 0, 4, 1.6, lamp)),
];

export const spire = (colour, lamp) => (random) => {
  const decks = times(3, (n) => [-random.between(28, 44) - n * 19, random.between(11, 17) - n * 3]);
  return [
    path('M-9 0Q-2-30-2-80L0-104L2-80Q2-30 9 0Z', sideways(lit(colour, 0.25), colour, colour)),
    decks.map(([y, width]) => [
      path(`M${-width} ${y}Q0 ${y - 5} ${width} ${y}Q0 ${y + 8} ${-width} ${y}Z`, colour),
      line(`M${-width * 0.8} ${y + 0.4}H${width * 0.8}`, lamp, 0.55),
      glow(0, y, width * 1.4, lamp, 0.3, 0.4),
    ]),
    line('M0-4V-26', lamp, 0.5),
    glow(0, -103, 4, lamp, 1),
  ];
};

export const station = (hull, lamp = AMBER) => [
  line('M0-34V36', shaded(hull), 3.5),
  [-30, 30].map((y) =>
    symmetric(
      rect(4, y - 3, 22, 6, ['#3a62d8', '#16266e']),
      line(times(5, (n) => `M${7 + n * 4} ${y - 3}v6`).join(''), fade('#fff', 0.4), 0.2),
    ),
  ),
  at(0, 0, 100, wheel(6, line('M0 0H47', shaded(hull, 0.2), 2), 15), { squash: 0.36 }),
  ring(0, 2.5, 48, 17, shaded(hull, 0.55), 5),
  ring(0, 0, 48, 17, sideways(lit(hull, 0.6), hull, shaded(hull, 0.4)), 4.5),
  ring(0, 3.2, 48, 17, lamp, 0.6, { 'stroke-dasharray': '0.5 2' }),
  rect(-6, -13, 12, 22, sideways(lit(hull, 0.6), shaded(hull, 0.4)), { rx: 4 }),
];

/** A ring of machinery around a whirl of light. */
export const gate = (frame, energy) => [
  glow(0, 0, 110, energy, 0.7),
  circle(0, 0, 43, mix(energy, 1, 0.45)),
  many(70, (random) => {
    const [radius, start] = [random.between(6, 41), random.around(180)];
    return line(
      `M${polar(start, radius)}A${radius} ${radius} 0 0 1 ${polar(start + 80, radius * 0.8)}`,
      pale(energy, random.next()),
      random.between(0.3, 1.4),
      { opacity: 0.5 },
    );
  }),
  glow(0, 0, 36, '#fff', 0.95),
  ring(0, 0, 46, 46, frame, 8),
  ring(0, 0, 42, 42, pale(energy), 0.8),
  wheel(4, [path('M-7-44L-3-64H3L7-44Z', lit(frame, 0.12)), line('M0-47V-60', energy, 1.2)], 45),
  ring(0, 0, 47, 47, energy, 0.8, { 'stroke-dasharray': '6 4' }),
];

export const dish = (colour) => [
  path('M-14 0L-4-46H4L14 0H8L0-30L-8 0Z', shaded(colour)),
  at(
    0,
    -52,
    100,
    [
      path('M-44-14Q0 28 44-14Z', [colour, shaded(colour, 0.6)]),
      ellipse(0, -14, 44, 9, sideways(colour, lit(colour, 0.55))),
      line('M-30-13L0-46L30-13M0-46V-8', colour, 1),
      glow(0, -46, 7, '#ff5e6c', 1),
    ],
    { turn: 32 },
  ),
];

/** A three-legged machine with a searchlight. */
export const walker = (colour, eye) => [
  line('M-4-72L-30-56L-38 0M4-72L26-50L34 0M0-72L-6-42L2 0', colour, 2.2),
  line('M-4-72L-30-56M4-72L26-50M0-72L-6-42', colour, 4.5),
  line('M8-94V-108M12-92L17-103M-8-74Q-16-60-11-48', colour, 0.7),
  path('M-26-80Q-16-100 12-95Q26-91 24-80L10-70H-10Z', [lit(colour, 0.18), colour]),
  at(-19, -82, 120, path('M0 0L22 100H-22Z', [fade(eye, 0.6), fade(eye, 0)]), { turn: 50 }),
  glow(-19, -82, 12, eye, 1),
];

export const astronaut = (suit, visor = AMBER) => [
  rect(-22, -76, 44, 38, shaded(suit, 0.4), { rx: 6 }),
  symmetric(
    line('M8-38L11-6', suit, 14),
    line('M17-66L27-52L26-40', suit, 10),
    rect(3, -6, 18, 7, shaded(suit, 0.5), { rx: 3 }),
  ),
  rect(-17, -74, 34, 42, [suit, shaded(suit, 0.2)], { rx: 9 }),
  rect(-8, -62, 16, 11, shaded(suit, 0.5), { rx: 2 }),
  circle(0, -85, 15, suit),
  ellipse(0, -85, 11, 9, [visor, mix(visor, 1, 0.8)]),
];
