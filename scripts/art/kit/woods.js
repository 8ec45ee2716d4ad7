import { BOTTOM, TOP } from '../core/canvas';
import { fade, lit, shaded, sideways } from '../core/colour';
import { bezier, polar, ribbon, times } from '../core/geometry';
import { at, ellipse, path, rect } from '../core/shapes';
import { many } from './arrange';
import { leaf } from './plants';
import { foliage } from './trees';

/** A branch that reaches 100 to the right, with twigs on both sides that carry `bloom`. */
export const bough =
  (bark, bloom, { size = 6, each = 5, twigs = 9, turn = 180 } = {}) =>
  (random) => {
    const kink = random.wave(2);
    const spine = (t) => [t * 100, kink(t * 4) * 4 * t];
    const shoots = times(twigs, (n, t) => {
      const [root, side, length] = [
        spine(0.12 + t * 0.82),
        n % 2 ? 1 : -1,
        random.between(16, 28) * (1 - t * 0.45),
      ];
      return bezier(
        root,
        polar(side * 60, length / 2, root),
        polar(side * random.between(25, 48), length, root),
      );
    });
    const dress = (shoot) =>
      times(each, (_, t) => {
        const spot = shoot(1 - t * 0.7).map((value) => value + random.around(size * t * 0.7));
        return at(...spot, size * random.between(0.65, 1.15), bloom, { turn: random.around(turn) });
      });
    return [
      path(
        ribbon(spine, (t) => 3.2 - t * 2.8, 30),
        bark,
      ),
      shoots.map((shoot) =>
        path(
          ribbon(shoot, (t) => 1.1 - t * 0.7, 8),
          bark,
        ),
      ),
      [...shoots, spine].map(dress),
    ];
  };

const spaced = (random, count, index) => ((index + random.between(0.15, 0.85)) * 1120) / count - 20;

/** Trunks that rise out of the picture from height `base`; `birch` marks their bark. */
export const trunks = (count, base, width, colour, { birch = false, clearing = [0, 0] } = {}) =>
  many(count, (random, index) => {
    const [x, girth, foot] = [
      spaced(random, count, index),
      width * random.between(0.6, 1.2),
      base + random.around(width / 2),
    ];
    if (x > clearing[0] && x < clearing[1]) return null;
    const spine = bezier([x, foot], [x + random.around(30), 300], [x + random.around(50), TOP - 20]);
    const limb = (t, side) =>
      path(
        ribbon(
          bezier(
            spine(t),
            polar(-90 + side * 60, girth * 2.5, spine(t)),
            polar(-90 + side * 32, 130 + girth * 3, spine(t)),
          ),
          (s) => girth * 0.3 * (1 - s),
        ),
        colour,
      );
    const scar = () => {
      const [left, top] = spine(random.next());
      return ellipse(
        left + random.pick([-1, 1]) * girth * 0.17,
        top,
        girth * random.between(0.12, 0.27),
        random.between(1, girth / 9),
        fade(1, 0.65),
      );
    };
    return [
      times(2, (n) => limb(random.between(0.45, 0.85), n ? 1 : -1)),
      path(
        ribbon(spine, (t) => girth * (1 - t * 0.3 + (birch ? 0 : Math.exp(-t * 22))), 40),
        sideways(lit(colour, 0.12), colour, shaded(colour, 0.2)),
      ),
      birch && times(22, scar),
    ];
  });

export const bamboo = (count, width, colour, clearing = [0, 0]) =>
  many(count, (random, index) => {
    const [x, girth] = [spaced(random, count, index), width * random.between(0.7, 1.15)];
    if (x > clearing[0] && x < clearing[1]) return null;
    const joint = 70 + girth * 3;
    const spray = (y) =>
      times(4, () =>
        at(0, y, girth * 1.4 + random.between(40, 70), leaf(colour, 9), {
          turn: random.pick([-1, 1]) * random.between(60, 140),
        }),
      );
    const culm = times(1000 / joint, (n) => [
      rect(
        -girth / 2,
        -(n + 1) * joint,
        girth,
        joint - 2,
        sideways(lit(colour, 0.3), colour, shaded(colour, 0.35)),
        { rx: 3 },
      ),
      rect(-girth * 0.56, -n * joint - 3, girth * 1.12, 4, lit(colour, 0.35), { rx: 2 }),
      n > 2 && random.chance(0.4) && spray(-n * joint),
    ]);
    return at(x, BOTTOM + random.between(0, 80), 100, culm, { turn: random.around(4) });
  });

/** Leaves that hang over the top of the picture, down to about `y`. */
export const canopy = (colours, y, { count = 26, size = 190, dab = 4 } = {}) => {
  const clump = foliage(colours, dab);
  return many(count, (random, index) => {
    const x = spaced(random, count, (index * 7) % count);
    return at(
      x,
      y * (0.25 + (Math.abs(x - 540) / 540) ** 2 * 0.75) * random.between(0.1, 1) - 20,
      size * random.between(0.7, 1.2),
      clump,
    );
  });
};
