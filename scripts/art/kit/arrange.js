import { ACROSS, DOWN } from '../core/canvas';
import { lerp, steps, times } from '../core/geometry';
import { at, shared, turned } from '../core/shapes';

/** Draws `make(random, index, t)` `count` times. */
export const many = (count, make) => (random) => times(count, (index, t) => make(random, index, t));

export const oneOf =
  (...drawings) =>
  (random) =>
    random.pick(drawings);

/** A motif in any of some colours. */
export const assorted = (motif, colours) => oneOf(...colours.map((colour) => motif(colour)));

/** A few fixed shapes of a detailed motif, to be placed many times at little cost. */
export const stock = (motif, count = 6) => oneOf(...times(count, () => shared(motif)));

/** Copies of a motif turned evenly about the origin. */
export const wheel = (count, motif, start = 0) =>
  times(count, (n) => turned(start + (n * 360) / count, motif));

/** Copies of a motif anywhere in an area, smallest first. With `apart`, none comes closer to another than that. */
export const scatter =
  (motif, { count, x = ACROSS, y = DOWN, size, turn = 0, apart = 0, opacity = [1, 1] }) =>
  (random) => {
    const spots = [];
    for (let tries = 0; tries < count * 40 && spots.length < count; tries++) {
      const spot = [random.within(x), random.within(y), lerp(...size, random.next() ** 1.6)];
      const clear = (other) => Math.hypot(other[0] - spot[0], other[1] - spot[1]) >= apart;
      if (!apart || spots.every(clear)) spots.push(spot);
    }
    return spots
      .sort((one, other) => one[2] - other[2])
      .map((spot) => at(...spot, motif, { turn: random.around(turn), opacity: random.within(opacity) }));
  };

/** Copies standing on the ground, smaller and denser with distance. `motifAt` is given the nearness, 0 to 1. */
export const crowd =
  (motifAt, { count, x = ACROSS, y, size, turn = 0 }) =>
  (random) =>
    times(count, (_, t) => {
      const near = t ** 1.8;
      const pose = { turn: random.around(turn), flip: random.chance(0.5) };
      const height = lerp(...size, near) * random.between(0.75, 1.15);
      return at(random.within(x), lerp(...y, near), height, motifAt(near), pose);
    });

/** A motif at each of some [x, y, size, turn] spots. */
export const placed = (motif, ...spots) => spots.map(([x, y, size, turn]) => at(x, y, size, motif, { turn }));

/** Copies along a line that `spine(t)` traces. */
export const along = (spine, count, size, motif) =>
  times(count, (_, t) => at(...spine(t), Array.isArray(size) ? lerp(...size, t) : size, motif));

/** Covers the picture with a motif on a grid; `stagger` shifts every other row by half a cell. */
export const tiled =
  (motif, { size, across = size, down = size, stagger = false, y = DOWN, turn = 0 }) =>
  (random) =>
    steps(y, down, (top, row) =>
      steps(ACROSS, across, (left) =>
        at(left + (stagger && row % 2 ? across / 2 : 0), top, size, motif, { turn: random.around(turn) }),
      ),
    );
