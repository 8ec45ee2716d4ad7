import { domed, fade, lit, mix, pale, sideways } from '../core/colour';
import { bezier, polar, ribbon, times } from '../core/geometry';
import { at, circle, ellipse, glow, group, line, path, symmetric } from '../core/shapes';
import { many, oneOf, stock, wheel } from './arrange';
import { leaf } from './plants';
import { branching } from './trees';

/** A humpback, 100 long, swimming right. */
export const whale = (back, belly) => {
  const body =
    'M50-3C46-9 30-12 14-11C2-11-8-9-14-7L-19-9L-19-5.5C-28-3-34-3-39-5C-41-10-46-13-51-13C-48-9-47-6-45-3.5C-48-1-50 2-51 6C-46 5-41 3-39 0C-28 4-16 11 4 13C26 15 45 8 50-3Z';
  const grooves = times(
    7,
    (n) => `M${49 - n * 0.6} ${-1.5 + n}Q32 ${3 + n * 2.1} ${4 - n} ${6.5 + n * 1.1}`,
  ).join('');
  return [
    path('M24 8C25 16 22 22 17 26C17 20 16 14 14 9Z', mix(back, 1, 0.4)),
    path(body, [lit(back, 0.28), back, back]),
    group(
      { clip: path(body) },
      path('M51-3C42-2 33-1 27 2C12 6-12 7-38 0V20H51Z', [belly, mix(belly, back, 0.9)]),
      line(grooves, fade(back, 0.55), 0.3),
      many(60, (random) =>
        ellipse(
          random.between(-25, 44),
          random.between(-11, -4),
          random.between(0.3, 1.4),
          0.25,
          fade('glow', 0.22),
        ),
      ),
    ),
    path('M19 4C17 14 6 25-8 29C-2 22 5 14 9 4Z', [back, mix(back, belly, 0.6)]),
    circle(25, -0.4, 0.75, 1),
  ];
};

export const fish = (colour, stripe) => {
  const body = 'M50 0Q20-34-28-3L-50-18Q-42 0-50 18L-28 3Q20 34 50 0Z';
  return [
    path('M20-14Q0-34-14-10ZM14 14Q0 28-8 12Z', colour),
    path(body, [colour, lit(colour, 0.3)]),
    stripe && [
      group({ clip: path(body) }, line('M24-22Q17 0 24 22M0-22Q-6 0 0 22M-24-10V10', stripe, 7)),
      circle(36, -3, 2.6, '#14213d'),
    ],
  ];
};

/** Small fish that follow `spine(t)`. */
export const school = (spine, colour, { count = 90, spread = 40, size = [14, 30] } = {}) =>
  many(count, (random) => {
    const t = random.next();
    const [[x, y], [aheadX, aheadY]] = [spine(t), spine(t + 0.01)];
    const turn = (Math.atan2(aheadY - y, aheadX - x) * 180) / Math.PI + random.around(9);
    return at(x + random.bell(spread), y + random.bell(spread), random.within(size), fish(colour), {
      turn,
      squash: 0.7,
      opacity: random.between(0.45, 1),
    });
  });

export const jellyfish = (colour) => (random) => {
  const trail = (x, length) => {
    const sway = random.wave();
    return (t) => [x * (1 - t * 0.3) + sway(t * 4) * 9 * t, -22 + t * length];
  };
  return [
    glow(0, -28, 70, colour, 0.55),
    times(11, (_, t) =>
      line(
        ribbon(trail((t - 0.5) * 42, random.between(55, 95)), () => 0.1, 24),
        [pale(colour), fade(colour, 0)],
        0.4,
      ),
    ),
    times(4, (_, t) =>
      path(
        ribbon(trail((t - 0.5) * 12, 70), (s) => (1 - s) * (5 + Math.sin(s * 46) * 2), 50),
        [fade(pale(colour), 0.8), fade(colour, 0.25)],
      ),
    ),
    path(`M-24-22C-28-58 28-58 24-22${'q-4 4-8 0'.repeat(6)}Z`, [
      fade(pale(colour, 0.7), 0.9),
      fade(colour, 0.55),
    ]),
    ellipse(0, -23, 22, 3.5, fade(pale(colour, 0.6), 0.5)),
    at(0, -36, 100, wheel(4, circle(4, 4, 4, fade('#fff', 0.4)), 20), { squash: 0.55 }),
  ];
};

export const manta = (colour) =>
  symmetric(
    path('M-.3-22L4-22L5-29Q9-27 9-20Q30-18 50 6Q28-1 14 14Q6 20 1 22L0 58H-.3Z', [
      lit(colour, 0.15),
      colour,
    ]),
    path('M5-14Q16-15 24-8Q12-8 6-2Z', fade('glow', 0.3)),
  );

/** Seen from above. */
export const turtle = (shell, skin) => [
  symmetric(path('M12-22Q38-40 52 0Q34-18 18-8ZM12 24Q30 30 24 46Q12 42 6 30Z', [lit(skin, 0.2), skin])),
  ellipse(0, -37, 8, 12, domed(lit(skin), skin)),
  symmetric(circle(5, -41, 1.2, 1)),
  ellipse(0, 3, 25, 32, domed(lit(shell, 0.35), shell, mix(shell, 1, 0.4))),
  symmetric(
    line(
      'M0-20H5L10-12L5-4H0M5-4L11 4L5 12H0M5 12L9 19L4 26H0M5-20L9-26M10-12L20-15M11 4H24M9 19L18 24',
      fade('glow', 0.5),
      1,
    ),
  ),
];

export const kelp = (colour) => (random) => {
  const sway = random.wave();
  const spine = (t) => [sway(t * 2.5) * 9 * t, -t * 100];
  return [
    path(
      ribbon(spine, () => 0.7),
      colour,
    ),
    times(20, (n, t) =>
      at(...spine(t), random.between(11, 18), leaf(colour, 14), {
        turn: (n % 2 ? 1 : -1) * random.between(18, 52),
      }),
    ),
  ];
};

export const seaweed = (colour) =>
  many(6, (random) => {
    const [phase, lean, height] = [random.around(3), random.around(26), random.between(50, 100)];
    return path(
      ribbon(
        (t) => [lean * t + Math.sin(t * 9 + phase) * 5 * t, -t * height],
        (t) => 6 * (1 - t * t),
        24,
      ),
      [lit(colour, 0.2), colour],
    );
  });

const sponge = (colour) =>
  times(4, (n) => {
    const tube = [
      path('M-5 0L-10-70H10L5 0Z', sideways(lit(colour), colour)),
      ellipse(0, -70, 10, 3.5, mix(colour, 1, 0.5)),
    ];
    return at(n * 7 - 10, 0, [70, 100, 84, 56][n], tube, { turn: n * 13 - 20 });
  });

const anemone = (colour) =>
  many(36, (random, _, t) => {
    const tip = polar(-170 + t * 160, random.between(28, 48));
    return [
      path(
        ribbon(bezier([0, 4], [tip[0], -4], tip), () => 4, 6),
        colour,
      ),
      circle(...tip, 2.6, pale(colour, 0.45)),
    ];
  });

export const coral = (colour) =>
  oneOf(
    stock(branching(colour, { forks: 4, width: 13, spread: 46 })),
    stock(branching(colour, { forks: 6, width: 5, spread: 34 })),
    sponge(colour),
    anemone(colour),
  );

export const starfish = (colour) =>
  wheel(5, [
    path('M-15 0L-4-46Q0-53 4-46L15 0Z', colour),
    times(4, (n) => circle(0, -10 - n * 9, 2, pale(colour, 0.6))),
  ]);

export const tentacle = (colour, curl = 1) => {
  const heading = (t) => -100 + Math.sin(t * 5) * -22 + t ** 4 * 420 * curl;
  const spine = (t) =>
    times(40, (_, s) => s * t).reduce((point, s) => polar(heading(s), t * 3.6, point), [0, 0]);
  return [
    path(
      ribbon(spine, (t) => 15 * (1 - t) + 0.6, 60),
      sideways(lit(colour, 0.2), colour),
    ),
    times(20, (_, t) =>
      circle(
        ...polar(heading(t * 0.9) + 90, 5.5 * (1 - t * 0.9), spine(t * 0.9)),
        2.4 * (1 - t * 0.8),
        lit(colour, 0.5),
      ),
    ),
  ];
};
