import { createHash } from 'node:crypto';
import { lerp, times } from './geometry';

const WAVE_STEPS = 64;

/** A repeatable source of chance: the same seed text always gives the same draws. */
export function createRandom(seed) {
  let state = createHash('sha1').update(seed).digest().readUInt32LE(0);
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
  const between = (low, high) => lerp(low, high, next());
  const around = (spread) => between(-spread, spread);

  /** A smooth curve between -1 and 1 that turns about once per unit; more octaves make it rougher. */
  const wave = (octaves = 1) => {
    const levels = times(WAVE_STEPS, () => around(1));
    const level = (step) => levels[step & (WAVE_STEPS - 1)];
    const smooth = (t) => {
      const step = Math.floor(t);
      return lerp(level(step), level(step + 1), (1 - Math.cos((t - step) * Math.PI)) / 2);
    };
    return (t) => times(octaves, (n) => smooth(t * 2.1 ** n + n * 17.3) / 2 ** n).reduce((a, b) => a + b);
  };

  return {
    next,
    between,
    around,
    wave,
    within: ([low, high]) => between(low, high),
    whole: (limit) => Math.floor(next() * limit),
    chance: (odds) => next() < odds,
    pick: (items) => items[Math.floor(next() * items.length)],
    /** Like `around`, but mostly near zero. */
    bell: (spread) => (around(spread) + around(spread) + around(spread)) / 2,
  };
}
