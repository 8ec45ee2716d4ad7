import { deep, fade, lit, mix, pale, shaded, sideways } from '../core/colour';
import { polar, polygon, times } from '../core/geometry';
import { at, circle, glow, group, line, path, rect, ring } from '../core/shapes';
import { many, wheel } from './arrange';
import { LAMPLIGHT } from './lamps';
import { mushroom } from './plants';
import { sparkle } from './sky';
import { jagged } from './weather';

const arch = (x, y, width, height, fill) =>
  path(`M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`, fill);

export const turret = (x, height, width, wall, roof, lamp = LAMPLIGHT) => {
  const eaves = width * 1.7 - height;
  return [
    rect(x - width / 2, eaves, width, 4 - eaves, sideways(lit(wall, 0.28), wall, shaded(wall, 0.25))),
    rect(x - width * 0.6, eaves, width * 1.2, width * 0.3, shaded(wall, 0.15)),
    path(
      `M${x - width * 0.72} ${eaves}Q${x - width * 0.2} ${eaves - width * 0.7} ${x} ${-height}Q${x + width * 0.2} ${eaves - width * 0.7} ${x + width * 0.72} ${eaves}Z`,
      sideways(lit(roof, 0.25), roof, shaded(roof)),
    ),
    path(`M${x} ${1 - height}v-5l4 1l-3.7 1.2v3Z`, roof),
    [1, 2.2].map((n) => [
      glow(x, eaves + width * n, width * 0.7, lamp, 0.45),
      arch(x, eaves + width * (n + 0.1), width * 0.2, width * 0.42, lamp),
    ]),
  ];
};

export const castle =
  (wall, roof, lamp = LAMPLIGHT) =>
  (random) => {
    const tower = ([x, height, width]) =>
      turret(x + random.around(2), height * random.between(0.88, 1.05), width, wall, roof, lamp);
    return [
      [
        [-11, 80, 8],
        [17, 74, 7],
        [3, 100, 10],
        [-26, 62, 8],
        [30, 56, 8],
      ].map(tower),
      path('M-20 0V-36L-14-46H14L20-36V0Z', [roof, wall, wall]),
      times(5, (n) => arch(-12 + n * 6, -26, 1.8, 5, lamp)),
      path(`M-42 4V-20${'h2.5v2.5h2.75v-2.5'.repeat(16)}V4Z`, [lit(wall, 0.1), shaded(wall, 0.2)]),
      [
        [-42, 42, 9],
        [42, 38, 9],
        [-12, 36, 7],
        [12, 36, 7],
      ].map(tower),
      glow(0, -5, 16, lamp, 0.7),
      arch(0, 2, 8, 13, lamp),
    ];
  };

/** A rock that hangs below the origin, 100 wide, with a turf top. */
export const floatingIsle = (rock, turf) => (random) => {
  const tip = [random.around(12), random.between(52, 70)];
  const body = polygon([...jagged(random, [-49, 0], tip, 0.16, 4), ...jagged(random, tip, [49, 0], 0.16, 4)]);
  return [
    path(body, [shaded(rock, 0.3), rock, mix(rock, 'haze', 0.4)]),
    group(
      { clip: path(body) },
      times(12, () =>
        path(
          polygon([
            [random.around(50), 0],
            [random.around(50), 0],
            [tip[0] + random.around(24), random.between(30, 70)],
          ]),
          random.pick([fade(1, 0.16), fade('glow', 0.12)]),
        ),
      ),
    ),
    times(9, () =>
      line(`M${random.around(44)} 2q${random.around(3)} 8 0 ${random.between(8, 24)}`, deep(turf), 0.6),
    ),
    path(`M-52 1Q0-11 52 1${'q-6.5 7-13 0'.repeat(8)}Z`, [lit(turf), turf]),
  ];
};

const crystal = (colour) => [
  path('M-11 0L-14-76L0-100L14-76L11 0Z', [pale(colour, 0.55), colour, deep(colour, 0.25)]),
  path('M0-100L4-74L3 0H11L14-76Z', fade(1, 0.3)),
  line('M0-100L4-74L3 0M-14-76L4-74L14-76', fade('#fff', 0.5), 0.7),
];

export const crystals = (colour) => [
  glow(0, -40, 110, colour, 0.55),
  (random) =>
    [
      [-50, 46],
      [46, 52],
      [-24, 76],
      [22, 68],
      [0, 100],
    ].map(([turn, size]) =>
      at(turn / 4, 4, size * random.between(0.8, 1.1), crystal(colour), { turn: turn + random.around(7) }),
    ),
];

export const toadstoolHouse = (cap) => [
  path('M-22-60Q-32-20-26 0H26Q32-20 22-60Z', sideways('#fff0d6', '#d9b998', shaded('#d9b998', 0.5))),
  group({ clip: rect(-60, -140, 120, 92, '#000') }, at(0, 22, 125, mushroom(cap))),
  glow(-6, -10, 44, LAMPLIGHT, 0.7),
  arch(-6, 0, 16, 26, '#ffb84d'),
  circle(14, -33, 5.5, '#ffcf66', { stroke: '#7a4e32', 'stroke-width': 1.4 }),
];

export const sword = [
  glow(0, -50, 70, 'glow', 0.7),
  path('M-4 0V-70H4V0Z', sideways('#fff', '#dfe9f5', '#8fa3c0')),
  path('M-18-68Q0-78 18-68V-73Q0-80-18-73Z', '#e8b84a'),
  rect(-2.2, -94, 4.4, 19, '#5a3524'),
  circle(0, -96, 4, '#e8b84a'),
  at(3, -58, 30, sparkle()),
];

export const runeStone = (stone, rune) => (random) => [
  path(
    `M-20 2L-22-60L${random.around(6) - 12}-98L14-${random.between(86, 100)}L21-50L20 2Z`,
    sideways(lit(stone, 0.16), stone, shaded(stone)),
  ),
  glow(0, -52, 34, rune, 0.5),
  line(
    times(3, (n) => `M-2 ${-80 + n * 22}v15m0-15l${random.pick([8, -7])} 5l${random.around(9)} 5`).join(''),
    pale(rune),
    1.6,
  ),
];

export const magicCircle = (colour) => [
  glow(0, 0, 70, colour, 0.5),
  [50, 43, 21].map((radius) => ring(0, 0, radius, radius, colour, 0.6)),
  line(polygon(times(7, (n) => polar((n * 720) / 7, 43))), colour, 0.5),
  wheel(24, (random) => line(`M-1-48.5v4l${random.around(3)}-2.5h2`, colour, 0.5)),
];

export const potion = (colour) => (random) => {
  const glass = random.pick([
    'M-8-84V-62A32 32 0 1 0 8-62V-84Z',
    'M-7-84V-56L-30-6Q-32 0-24 0H24Q32 0 30-6L7-56V-84Z',
    'M-8-84V-70Q-20-68-20-56V0H20V-56Q20-68 8-70V-84Z',
  ]);
  return [
    glow(0, -28, 80, colour, 0.55),
    rect(-6, -96, 12, 14, '#a9774e', { rx: 2 }),
    path(glass, fade('#fff', 0.14), { stroke: fade('#fff', 0.5), 'stroke-width': 1.5 }),
    group(
      { clip: path(glass) },
      rect(-40, -random.between(34, 52), 80, 60, [pale(colour), colour, deep(colour)]),
      times(5, () =>
        circle(random.around(16), -random.between(6, 32), random.between(1, 3), fade('#fff', 0.6)),
      ),
    ),
  ];
};

export const books = many(4, (random, n) => {
  const [height, colour] = [
    random.between(66, 98),
    random.pick(['#7a2f45', '#2f5a6b', '#5b3d80', '#8a5a2b']),
  ];
  return [
    rect(n * 19 - 38, -height, 18, height, sideways(lit(colour, 0.15), colour, shaded(colour)), { rx: 2 }),
    [12, height - 16].map((y) => rect(n * 19 - 36, -y, 14, 2, '#d9ad56')),
  ];
});

export const candle = [
  glow(0, -72, 90, LAMPLIGHT, 0.6),
  rect(-9, -58, 18, 58, ['#fff0d0', '#c9a57c'], { rx: 3 }),
  path('M0-86Q11-64 0-60Q-11-64 0-86Z', '#fff3b0'),
];
