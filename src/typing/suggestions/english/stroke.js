import { EDGE } from './format';
import { TABLE_WIDTH } from './spellingRules';
import { letterAt } from './text';
import { touchCosts } from './touchModel';
import { SLIP, TOUCH } from './weights';

const ABOVE_SPACE = 'cvbn';

function listRewrites(rules, keys, at) {
  const letter = letterAt(keys, at);
  const rewrites = rules.respellings[letter].filter(({ typed }) => keys.endsWith(typed, at + 1));
  if (at >= 1) {
    const previous = letterAt(keys, at - 1);
    const swap = rules.swapped[previous * TABLE_WIDTH + letter] + (at === 1 ? SLIP.atFirstLetter / 2 : 0);
    rewrites.push({ span: 2, meant: [letter, previous], cost: swap });
    if (at >= 2)
      rewrites.push({ span: 3, meant: [letter, previous, letterAt(keys, at - 2)], cost: SLIP.distantSwap });
  }
  return rewrites;
}

/**
 * Everything that the key at `at` may have meant, with its cost: any one letter (`meant`, of which `touch` is the
 * part that a stray finger explains), nothing (`extra`), a space, or with the keys before it other letters (`rewrites`).
 */
export function readStroke({ rules, letterKeys, keys, at, point }) {
  const letter = letterAt(keys, at);
  const previous = at > 0 ? letterAt(keys, at - 1) : EDGE;
  const touch = touchCosts(letterKeys, letter, point);
  const { wrong } = rules;
  const firstLetter = at === 0 ? SLIP.atFirstLetter : 0;
  const meant = new Array(EDGE + 1).fill(Infinity);
  for (let other = 0, row = letter * TABLE_WIDTH; other < EDGE; other++) {
    const misspelt = wrong[row + other] + firstLetter;
    meant[other] = touch[other] < misspelt ? touch[other] : misspelt;
  }
  const brushed = touch[previous] < TOUCH.wildMiss ? SLIP.extraNeighbour : Infinity;
  const echoed = keys[at] === keys[at - 2] || keys[at] === keys[at - 3] ? SLIP.extraEcho : Infinity;
  return {
    letter,
    point,
    touch,
    meant,
    extra: Math.min(rules.extra[previous * TABLE_WIDTH + letter], brushed, echoed),
    space: ABOVE_SPACE.includes(keys[at]) ? SLIP.letterForSpace : Infinity,
    rewrites: listRewrites(rules, keys, at),
  };
}
