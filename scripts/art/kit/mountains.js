import { BOTTOM, LEFT, RIGHT, TOP } from '../core/canvas';
import { between, fade, lit, mix, shaded, sideways } from '../core/colour';
import { points, polygon, polyline, steps, times } from '../core/geometry';
import { at, band, ellipse, group, line, outline, path, rect } from '../core/shapes';
import { many } from './arrange';
import { downTo } from './land';
import { jagged } from './weather';

/** A mountain with its summit at (x, y), lit from the left. `snow` is the share of its height that is white. */
export const peak =
  (x, y, base, { spread = 1.25, depth = 0.3, snow = 0.45, foot = 'haze' } = {}) =>
  (random) => {
    const height = base - y;
    const slope = (from, lean, roughness) =>
      jagged(random, from, [from[0] + (base - from[1]) * lean, base], roughness);
    const [left, right, spine] = [
      slope([x, y], -spread, 0.09),
      slope([x, y], spread, 0.09),
      slope([x, y], 0.1, 0.17),
    ];
    const body = downTo([...left.slice().reverse(), ...right], base + 40);
    const gully = (edge, lean) => {
      const head = edge[2 + random.whole(20)];
      const end = [
        head[0] + height * lean * random.between(0.05, 0.3),
        head[1] + height * random.between(0.25, 0.5),
      ];
      const side = () => jagged(random, head, end, 0.17, 4);
      return polygon([...side(), ...side().reverse()]);
    };
    const [drift, streak] = [random.wave(4), random.wave(3)];
    const snowline = steps([-spread, spread], 0.008, (across) => {
      const drop = snow * (1 + 0.3 * drift(across * 6) + 0.4 * Math.abs(streak(across * 26)) - 0.15);
      return [x + height * (across * (1 + (drop - snow) * 1.4)), y + height * drop];
    });
    const shadow = fade(mix(depth + 0.2, 'sky', 0.35), 0.62);
    return group(
      { clip: path(body) },
      path(body, lit(depth, 0.18)),
      snow > 0 &&
        path(downTo(snowline, y - 30), between(y, y + height * snow * 1.3, ['#fff', lit('haze', 0.5)])),
      path(polygon([...spine, [RIGHT + 400, base], [RIGHT + 400, y - 60], [x, y - 60]]), shadow),
      times(9, () => path(gully(left, 0.6), shadow, { opacity: 0.6 })),
      times(5, () => path(gully(spine, -1), shadow, { opacity: 0.7 })),
      times(6, () => path(gully(right, -0.2), fade('glow', 0.16))),
      band(between(y + height * 0.5, base, [fade(foot, 0), fade(foot, 0.7)]), y, base + 40),
    );
  };

/** A volcano's cone, 100 tall. */
export const cone = (rock, cap) => (random) => {
  const body = 'M-190 0Q-70-34-17-98L-8-100L0-98L9-100L17-98Q70-34 190 0Z';
  const hem = steps([-70, 70], 3.2, (x, n) => [
    x * (n % 2 ? 1.15 : 1),
    -66 + (n % 2 ? 15 : -8) * random.next(),
  ]);
  const furrow = (_, t) =>
    `M${(t - 0.5) * 30} -98Q${(t - 0.5) * 70} -55 ${(t - 0.5) * 210 + random.around(9)} -12`;
  return group(
    { clip: path(body) },
    path(body, rock),
    cap && path(downTo(hem, -110), cap),
    line(times(8, furrow).join(''), [fade(0.6, 0.08), fade(0.6, 0.16), fade(0.6, 0)], 1.6),
    path('M3-100Q10-70 22-52T58 0H190V-100Z', [fade(0.5, 0.32), fade(0.5, 0)]),
  );
};

/** A flat-topped tower of banded rock, 100 tall. */
export const butte =
  (colour, width = 40, skirt = 45) =>
  (random) => {
    const side = (sign) => [
      ...jagged(random, [sign * (width + skirt * 1.5), 0], [sign * (width + 4), -skirt], 0.06, 3),
      ...jagged(random, [sign * (width + 4), -skirt], [sign * (width - 3), -98 + random.around(3)], 0.08, 3),
    ];
    const body = polygon([...side(-1), ...side(1).reverse()]);
    return group(
      { clip: path(body) },
      path(body, sideways(lit(colour, 0.25), colour, shaded(colour, 0.35))),
      many(width / 2.5, () =>
        rect(
          random.around(width),
          -100,
          random.between(1, 6),
          random.between(25, 100 - skirt),
          fade(1, 0.13),
        ),
      ),
      many(8, () => rect(-200, -random.between(0, skirt + 8), 400, random.between(0.6, 2.5), fade(1, 0.12))),
      rect(-200, -40, 400, 40, [fade('haze', 0), fade('haze', 0.3)]),
    );
  };

/** A rock wall that comes in from the left or right edge as far as `x`, with its top at `y`. */
export const cliff =
  (side, x, y, depth, { lean = 70, cover, size = 60 } = {}) =>
  (random) => {
    const [edge, sign] = side === 'left' ? [LEFT, 1] : [RIGHT, -1];
    const top = jagged(random, [edge - sign * 30, y - 40], [x, y], 0.05);
    const face = jagged(random, [x, y], [x + sign * lean, BOTTOM + 30], 0.09);
    const body = polygon([...top, ...face, [edge, BOTTOM]]);
    const facet = () => {
      const head = [random.between(edge, x + sign * lean), random.between(y, BOTTOM - 100)];
      const crack = () => jagged(random, head, [head[0] + sign * 20, head[1] + 220], 0.16, 3);
      return path(
        polygon([...crack(), ...crack().reverse()]),
        random.pick([fade('glow', 0.07), fade(1, 0.2)]),
      );
    };
    return [
      cover && top.map(([left, height]) => at(left, height + 8, size * random.between(0.5, 1.1), cover)),
      path(body, [lit(depth, 0.06), shaded(depth, 0.3)]),
      group(
        { clip: path(body) },
        times(34, facet),
        line(polyline([...top, ...face]), [fade('glow', 0.3), fade('glow', 0)], 9),
      ),
    ];
  };

export const boulder = (colour) => (random) => {
  const rough = (corners) => points(corners).map(([x, y]) => [x + random.around(5), y + random.around(4)]);
  const [foot, hip, shoulder, crown, nape, back, heel, knee, chest] = rough(
    '-54,0 -46,-26 -24,-48 8,-54 32,-42 48,-20 54,0 6,8 12,-30',
  );
  const face = (corners, fill) => path(polygon(corners), fill, outline(fill, 3));
  return [
    face([foot, hip, shoulder, crown, nape, back, heel, knee], [colour, shaded(colour, 0.3)]),
    face([hip, shoulder, crown, nape, chest], lit(colour, 0.14)),
    face([chest, nape, back, heel, knee], shaded(colour, 0.4)),
  ];
};

/** The rough mouth of a cave or canyon, seen from within. */
export const cavern =
  (radius, fill, { x = 540, y = 400, squash = 0.7, teeth = 0.1 } = {}) =>
  (random) => {
    const [bulge, tooth] = [random.wave(3), random.wave(2)];
    const mouth = times(240, (n) => {
      const angle = (n / 120) * Math.PI;
      const reach = radius * (1 + bulge(n / 24) * 0.12);
      const bite = Math.max(0, tooth(n / 1.6)) * teeth * (Math.sin(angle) < 0 ? 3 : 1);
      return [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach * squash * (1 - bite)];
    });
    return path(`M${LEFT} ${TOP}H${RIGHT}V${BOTTOM}H${LEFT}Z${polygon(mouth)}`, fill, {
      'fill-rule': 'evenodd',
    });
  };

export const crater = [
  ellipse(0, 0, 50, 13, [fade('glow', 0.1), fade('glow', 0.35)]),
  ellipse(0, -1, 44, 10, [fade(1, 0.75), fade(1, 0.2)]),
];
