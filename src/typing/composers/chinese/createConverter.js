import { distinctCandidates } from '../common/candidates';
import { byCost, createLattice, wordsOf } from '../common/createLattice';

const WORDS_PER_GUESS = 5;

function syllableEnds(words) {
  const ends = new Set();
  words.forEach((word) => {
    for (let match = word.match; match.parent; match = match.parent) ends.add(match.end);
  });
  return ends;
}

/** Returns `convert(input)`: the likeliest sentence, then words for all of the input, then for ever less of it. */
export function createConverter(dictionary) {
  const { lexicon } = dictionary;
  const lattice = createLattice(dictionary);
  const listed = new WeakMap();

  function listFirstWords(column) {
    const words = [];
    column.matches.forEach(({ node, start, end, penalty }) => {
      if (start > 0) return;
      const first = lexicon.firstEntry(node);
      const stop = Math.min(lexicon.firstEntry(node + 1), penalty > 0 ? first + WORDS_PER_GUESS : Infinity);
      for (let entry = first; entry < stop; entry += 1) {
        words.push({
          text: lexicon.textOf(entry),
          length: end,
          penalty,
          cost: lexicon.costs[entry] + entry / 1e6,
        });
      }
    });
    return words.sort((a, b) => a.penalty - b.penalty || byCost(a, b));
  }

  function firstWords(column) {
    if (!listed.has(column)) listed.set(column, listFirstWords(column));
    return listed.get(column);
  }

  return function convert(input) {
    const columns = lattice.columnsFor(input);
    const words = wordsOf(columns[input.length].paths[0]);
    const ends = syllableEnds(words);
    const sentence = words.map(({ text }) => (dictionary.isMark(text) ? '' : text)).join('');

    let likely = sentence ? [{ text: sentence, length: input.length }] : [];
    let otherCuts = [];
    for (let end = input.length; end > 0; end -= 1) {
      if (dictionary.isMark(input[end])) continue;
      if (ends.has(end)) likely = likely.concat(firstWords(columns[end]));
      else otherCuts = otherCuts.concat(firstWords(columns[end]).filter(({ penalty }) => penalty === 0));
    }
    return distinctCandidates(likely.concat(otherCuts));
  };
}
