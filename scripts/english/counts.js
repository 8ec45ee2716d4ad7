import { Marker } from '../../src/typing/suggestions/english/format';

const ID_RANGE = 2 ** 17;

/**
 * Lists the distinct n-grams among `keys`, which hold ids in base 2^17 with the predicted word last.
 * `rowOf[i]` is the row that `keys[i]` became. Rows that share a context lie together, from `starts[context]`.
 */
function tabulate(keys) {
  const distinct = keys
    .slice()
    .sort()
    .filter((key, at, sorted) => key !== sorted[at - 1]);
  const rows = new Map();
  const contexts = [];
  const starts = [];
  distinct.forEach((key, row) => {
    rows.set(key, row);
    const context = Math.floor(key / ID_RANGE);
    if (context === contexts.at(-1)) return;
    contexts.push(context);
    starts.push(row);
  });
  starts.push(distinct.length);
  return {
    keys: distinct,
    words: Uint32Array.from(distinct, (key) => key % ID_RANGE),
    rowOf: Uint32Array.from(keys, (key) => rows.get(key)),
    earlier: Uint32Array.from(contexts, (context) => Math.floor(context / ID_RANGE)),
    last: Uint32Array.from(contexts, (context) => context % ID_RANGE),
    starts,
  };
}

function eachWord(sentences, wordCount, visit) {
  const start = wordCount + Marker.START;
  for (const { tokens, weight } of sentences) {
    tokens.forEach((token, at) => {
      if (token >= wordCount && token !== wordCount + Marker.UNKNOWN) return;
      visit(((tokens[at - 2] ?? start) * ID_RANGE + (tokens[at - 1] ?? start)) * ID_RANGE + token, weight);
    });
  }
}

/** The corpus's trigrams, and the bigrams that end them. Punctuation is context only, and is never predicted. */
export function listNgrams(sentences, wordCount) {
  const keys = [];
  eachWord(sentences, wordCount, (key) => keys.push(key));
  const trigrams = tabulate(Float64Array.from(keys));
  return { trigrams, bigrams: tabulate(trigrams.keys.map((key) => key % ID_RANGE ** 2)) };
}

/** For each trigram, how many `times` it occurs, and its `mass`: the summed weight of those sentences. */
export function countTrigrams(sentences, wordCount, trigrams) {
  const counts = emptyCounts(trigrams.keys.length);
  let at = 0;
  eachWord(sentences, wordCount, (_, weight) => {
    const row = trigrams.rowOf[at++];
    counts.times[row] += 1;
    counts.mass[row] += weight;
  });
  return counts;
}

export const emptyCounts = (size) => ({ times: new Float64Array(size), mass: new Float64Array(size) });
