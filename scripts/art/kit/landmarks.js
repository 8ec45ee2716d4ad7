import { ACROSS, BOTTOM, LEFT, RIGHT } from '../core/canvas';
import { fade, lit, pale, shaded, sideways } from '../core/colour';
import { bezier, cycle, polar, steps, times } from '../core/geometry';
import { at, band, circle, glow, group, line, path, rect, ring, symmetric } from '../core/shapes';
import { along, wheel } from './arrange';
import { LAMPLIGHT } from './lamps';

export const lighthouse = (stripe, wall = '#f4f1ea') => {
  const tower = 'M-12 0L-7-76H7L12 0Z';
  return [
    path(tower, wall),
    group(
      { clip: path(tower) },
      [-62, -32].map((y) => rect(-14, y, 28, 15, stripe)),
      rect(-12, -80, 24, 80, sideways(fade(1, 0), fade(1, 0.6))),
    ),
    rect(-5.5, -90, 11, 13, LAMPLIGHT),
    path('M-10-75v-3h20v3ZM-8-89L0-100L8-89Z', shaded(stripe, 0.5)),
    glow(0, -84, 40, LAMPLIGHT, 0.9),
  ];
};

export const windmill = (wall, sail = 0.9) => [
  path('M-15 0L-8-56H8L15 0Z', sideways(lit(wall), shaded(wall))),
  path('M-10-55Q0-76 10-55ZM-3 0v-10h6V0Z', sail),
  at(
    0,
    -58,
    100,
    wheel(
      4,
      [
        rect(0, -46, 9, 36, fade('glow', 0.55)),
        line(`M0 0V-46M9-46V-10${times(7, (n) => `M0 ${-10 - n * 6}h9`).join('')}`, sail, 0.9),
      ],
      25,
    ),
  ),
];

export const suspensionBridge = (deck, height, colour, [left, right], lamp) => {
  const top = deck - height;
  const cables = [
    bezier([left - 460, deck], [left - 160, deck - 10], [left, top]),
    bezier([left, top], [(left + right) / 2, deck + height * 0.8], [right, top]),
    bezier([right, top], [right + 160, deck - 10], [right + 460, deck]),
  ];
  const pylon = [
    symmetric(path('M4-100H7.5L9 45H4Z', colour)),
    [-96, -70, -40].map((y) => rect(-5, y, 10, 5, colour)),
  ];
  return [
    cables.map((cable) => [
      line(`M${times(28, (_, t) => cable(t)).join('L')}`, colour, 3.5),
      line(times(28, (_, t) => `M${cable(t)}V${deck}`).join(''), colour, 1.1),
      lamp && along(cable, 16, 22, glow(0, 0, 50, lamp, 1)),
    ]),
    band(colour, deck, deck + 13),
    [left, right].map((x) => at(x, deck, height, pylon)),
  ];
};

export const viaduct = (y, span, colour, bottom = BOTTOM) => {
  const arches = steps(
    ACROSS,
    span,
    (x) =>
      `M${x} ${bottom}V${y + span * 0.6}a${span * 0.39} ${span * 0.39} 0 0 1 ${span * 0.78} 0V${bottom}Z`,
  );
  return [
    path(
      `M${LEFT} ${y}H${RIGHT + span * 2}V${bottom}H${LEFT}Z${arches.join('')}`,
      [colour, shaded(colour, 0.35)],
      { 'fill-rule': 'evenodd' },
    ),
    band(lit(colour, 0.2), y - 4, y + 5),
  ];
};

export const ferrisWheel = (frame, lamps) => [
  glow(0, -56, 70, lamps[0], 0.35),
  line('M-18 0L0-56L18 0', frame, 1.6),
  at(0, -56, 100, [
    [44, 39, 20].map((radius) => ring(0, 0, radius, radius, fade(pale(lamps[0]), 0.85), 0.45)),
    times(18, (n) => [
      line(`M0 0L${polar(n * 20, 44)}`, cycle(lamps, n), 0.35),
      at(...polar(n * 20, 44), 100, [
        glow(0, 2, 7, cycle(lamps, n), 0.7),
        rect(-2.2, 0, 4.4, 4.4, cycle(lamps, n), { rx: 1.5 }),
      ]),
    ]),
    glow(0, 0, 9, '#fff', 1),
  ]),
];

export const ironTower = (colour) => [
  symmetric(
    path(
      'M0-100L1-86L2.5-84L2-80Q3-44 10-26H13V-22H11.5Q16-9 24 0H14Q10-15 0-15V-22H6L3.5-42H0V-46H2.5L0-74Z',
      colour,
    ),
    rect(0, -46, 7, 3, colour),
  ),
  line('M-3-42L5-26M3-42L-5-26', colour, 0.5),
];

export const clockTower = (stone) => [
  path(
    'M-8 0V-58H-10V-76H-7L-4-86H-3L0-104L3-86H4L7-76H10V-58H8V0Z',
    sideways(lit(stone, 0.2), stone, stone),
  ),
  line('M-4-4V-54M0-4V-54M4-4V-54', fade(LAMPLIGHT, 0.35), 0.8),
  glow(0, -67, 22, LAMPLIGHT, 0.6),
  circle(0, -67, 6.5, pale(LAMPLIGHT)),
  line('M0-72V-67L3-65', 1, 0.7),
];

export const domedHall = (stone) =>
  symmetric(
    path('M-.3-72L1-62Q24-58 25-36H29V-28Q42-28 44-16H52V0H-.3Z', stone),
    [
      [60, 100],
      [78, 76],
    ].map(([x, size]) =>
      at(
        x,
        0,
        size,
        path('M-2.5 0V-52H-4V-55H-2V-70H-3.5V-73H-2V-82L0-100L2-82V-73H3.5V-70H2V-55H4V-52H2.5V0Z', stone),
      ),
    ),
    times(4, (n) => rect(2 + n * 5.5, -35, 2, 5, fade(LAMPLIGHT, 0.8), { rx: 1 })),
  );

export const waterTower = (colour) => [
  path('M-24-40V-82L0-100L24-82V-40Z', sideways(lit(colour, 0.2), colour)),
  line('M-20-40L-26 0M20-40L26 0M-20-40L24-8M20-40L-24-8M-24-68H24M-24-54H24', shaded(colour), 2),
];
