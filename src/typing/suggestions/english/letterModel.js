import { COST_STEP, EDGE } from './format';
import { letterAt } from './text';

export const ALPHABET = EDGE + 1;

/** The index in a table of letter trigrams for each letter of `keys`, and for its end. */
export function letterTrigrams(keys) {
  const indexes = [];
  let history = EDGE * ALPHABET + EDGE;
  for (let at = 0; at <= keys.length; at++) {
    const index = history * ALPHABET + (at < keys.length ? letterAt(keys, at) : EDGE);
    indexes.push(index);
    history = index % (ALPHABET * ALPHABET);
  }
  return indexes;
}

/** How unlike an English word or name some letters look. It tells a new word from a slip. */
export const openLetterModel =
  ({ letterCosts }) =>
  (keys) =>
    letterTrigrams(keys).reduce((sum, index) => sum + letterCosts[index], 0) * COST_STEP;
