import { deep, domed, fade, lit, mix, pale, ramp } from '../core/colour';
import { cycle, lerp, polar, steps, times } from '../core/geometry';
import { at, circle, ellipse, glow, group, line, path, rect, ring } from '../core/shapes';
import { many, wheel } from './arrange';
import { GOLD } from './japan';

/** Hangs from the origin. */
export const paperLantern = (colour) => [
  glow(0, 50, 130, colour, 0.55),
  rect(-16, 4, 32, 92, '#241a22', { rx: 3 }),
  rect(-34, 12, 68, 76, domed('#fff3c4', lit(colour, 0.2), deep(colour)), { rx: 30 }),
  line(times(6, (n) => `M-30 ${28 + n * 9}q30 5 60 0`).join(''), fade(deep(colour, 0.25), 0.3), 1),
];

export const floatingLantern = [
  glow(0, -40, 170, '#ffb347', 0.5),
  glow(0, 60, 50, '#ffb347', 0.6, 2),
  path('M-36-84L8-78V0L-36-6Z', ['#ffb35c', '#fff3c4']),
  path('M8-78L38-86V-8L8 0Z', ['#e8823c', '#ffd98a']),
  path('M-46-6L8 0L48-9V0L8 10L-46 3Z', '#3a1f1c'),
];

/** One scale of the seigaiha wave pattern. */
export const waveScale = (colours, ink) => (random) => {
  const colour = random.pick(colours);
  return [
    circle(0, 0, 50, [pale(colour, 0.12), deep(colour)]),
    [49, 38, 27, 16].map((radius) => ring(0, 0, radius, radius, ink, 2)),
  ];
};

/** A breaker that curls to the right, as in a woodblock print. */
export const breaker = (colours, foam = '#fbf4e2') => {
  const back = 'M-130 12C-80-4-66-62-26-90C4-108 46-98 58-66';
  const body = `${back}C44-80 18-76 10-54C2-24 40 4 110 12V60H-130Z`;
  const lip = (t) => polar(lerp(-165, -12, t), 48 - t * 2, [10, -52]);
  const claw = path('M-22 10C-30-50 30-84 66-40C34-52 16-30 22 10Z', foam, {
    stroke: colours[0],
    'stroke-width': 3,
  });
  return [
    path(body, colours[0]),
    group(
      { clip: path(body) },
      times(9, (n) =>
        line(
          `M${-118 + n * 19} 30C${-70 + n * 9} ${4 - n} ${-66 + n * 7.5} ${-62 + n * 3} ${-22 + n * 4} ${-86 + n * 2.4}S40-90 56-66`,
          cycle(colours.slice(1), n),
          3.2,
        ),
      ),
      line(back, foam, 15),
    ),
    many(64, (random, _, t) =>
      at(lip(t)[0] + random.around(4), lip(t)[1] + random.between(0, 13), random.between(7, 12), claw, {
        turn: lerp(40, 150, t) + random.around(25),
      }),
    ),
    many(46, (random) =>
      circle(random.between(30, 90), random.between(-80, -20), random.between(0.4, 1.2), foam),
    ),
  ];
};

/** Opens upward from its pivot. */
export const foldingFan = (colour, ornament) => {
  const leafShape = `M${polar(-160, 100)}A100 100 0 0 1 ${polar(-20, 100)}L${polar(-20, 38)}A38 38 0 0 0 ${polar(-160, 38)}Z`;
  return [
    times(11, (n) => line(`M${polar(20 + n * 14, 7)}L${polar(-160 + n * 14, 42)}`, '#4a2c22', 2)),
    path(leafShape, [pale(colour, 0.15), colour], { stroke: GOLD, 'stroke-width': 1.5 }),
    group(
      { clip: path(leafShape) },
      ornament,
      times(10, (n) =>
        path(`M0 0L${polar(-160 + n * 14, 102)}L${polar(-153 + n * 14, 102)}Z`, fade('#000', 0.1)),
      ),
    ),
  ];
};

export const parasol = (colour, hoop) => [
  circle(0, 0, 50, domed(lit(colour), colour, deep(colour))),
  ring(0, 0, 30, 30, fade(hoop, 0.9), 9),
  wheel(36, line('M0-5V-50', fade(deep(colour, 0.3), 0.4), 0.5)),
  circle(0, 0, 4.5, '#3a2420'),
];

/** A carp streamer that blows to the right from its mouth. */
export const streamer = (colour) => {
  const body = 'M0-8Q30-18 58-8Q74-2 84-5L102-15L95-1L102 12L83 4Q66 12 48 10Q22 14 0 8Z';
  const scale = (x, y) =>
    path(`M${x} ${y - 3}a4 3.4 0 0 1 0 6.4`, fade(pale(colour, 0.6), 0.5), {
      stroke: '#fff',
      'stroke-width': 0.5,
    });
  return [
    path(body, [colour, mix(colour, '#fff', 0.3)]),
    group(
      { clip: path(body) },
      steps([24, 76], 6, (x, n) => steps([-14, 14], 6.4, (y) => scale(x, y + (n % 2) * 3.2))),
    ),
    ellipse(0, 0, 2, 8, '#fff'),
    circle(11, -2, 4.6, '#fff'),
    circle(11, -2, 2.6, '#241a22'),
  ];
};

export const goldLeaf = (random) =>
  rect(-50, -50, 100.5, 100.5, [
    ramp(['#ecd088', GOLD], random.next()),
    ramp([GOLD, '#c99a44'], random.next()),
  ]);
