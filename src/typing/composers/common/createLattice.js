const PATH_BEAM = 14;
const GUESS_BEAM = 40;
const UNKNOWN = -1;

export const byCost = (a, b) => a.cost - b.cost;

/** A path's words, first to last. */
export function wordsOf(path) {
  const words = [];
  for (let word = path; word.previous; word = word.previous) words.unshift(word);
  return words;
}

/**
 * Finds the cheapest ways to cut an input into dictionary words. Column n depends only on the first
 * n characters, so a keystroke adds one column whatever the length of the phrase.
 *
 * column = { matches, paths }   trie positions, and cheapest ways through the input, that end there
 * match  = { node, start, end, penalty, parent }
 * path   = { cost, text, left, right, start, end, match, previous }   named after its last word
 *
 * grammar = {
 *   lexicon, entriesPerReading,
 *   spans(input, end) -> [{ start, low, high, penalty, inWordOnly? }]   the labels that input[start, end) may mean
 *   leftOf(entry), rightOf(entry), connect(right, left)                 word classes, and the cost of joining two
 *   textOf(entry, match), unknown(character) -> { kind, cost }          an unknown character stands for itself
 *   bonuses?(match) -> Map of text to saving, or null;  allows?(path)
 * }
 */
export function createLattice(grammar, rightBefore = 0) {
  const { lexicon, connect } = grammar;
  const columns = [{ matches: [], paths: [{ cost: 0, right: rightBefore, previous: null }] }];
  let known = '';

  function findMatches(input, end) {
    const sure = [];
    const guesses = [];
    grammar.spans(input, end).forEach((span) => {
      const { matches } = columns[span.start];
      const root = { node: 0, start: span.start, penalty: 0, parent: null };
      (span.inWordOnly ? matches : matches.concat(root)).forEach((parent) => {
        const { start } = parent;
        const penalty = parent.penalty + span.penalty;
        const stop = lexicon.firstChild(parent.node + 1);
        let node = lexicon.childFrom(parent.node, span.low);
        for (; node < stop && lexicon.labels[node] <= span.high; node += 1) {
          const cost = columns[start].paths[0].cost + penalty + lexicon.cheapest[node];
          (penalty === 0 ? sure : guesses).push({ node, start, end, penalty, parent, cost });
        }
      });
    });
    return sure.concat(guesses.sort(byCost).slice(0, GUESS_BEAM));
  }

  function extend(match, entry, left, right, wordCost) {
    const { paths } = columns[match.start];
    let previous = null;
    let cost = Infinity;
    for (let index = 0; index < paths.length && paths[index].cost < cost; index += 1) {
      const joined = paths[index].cost + connect(paths[index].right, left);
      if (joined < cost) {
        cost = joined;
        previous = paths[index];
      }
    }
    return {
      cost: cost + wordCost,
      text: '',
      entry,
      left,
      right,
      start: match.start,
      end: match.end,
      match,
      previous,
    };
  }

  function findPaths(input, end, matches) {
    const character = input[end - 1];
    const { kind, cost } = grammar.unknown(character);
    const paths = [extend({ start: end - 1, end, parent: null }, UNKNOWN, kind, kind, cost)];
    matches.forEach((match) => {
      const bonuses = grammar.bonuses?.(match);
      const first = lexicon.firstEntry(match.node);
      const stop = Math.min(lexicon.firstEntry(match.node + 1), first + grammar.entriesPerReading);
      for (let entry = first; entry < stop; entry += 1) {
        const bonus = bonuses?.get(grammar.textOf(entry, match)) ?? 0;
        const wordCost = lexicon.costs[entry] + match.penalty - bonus;
        paths.push(extend(match, entry, grammar.leftOf(entry), grammar.rightOf(entry), wordCost));
      }
    });

    // Of paths that end in the same class only the cheapest can win. One that is a single word has a place
    // of its own, so that a set phrase does not hide the other ways to write it.
    const kept = new Map();
    for (const path of paths.sort(byCost)) {
      const key = path.right * 2 + (path.start === 0 ? 1 : 0);
      if (kept.has(key)) continue;
      path.text = path.entry === UNKNOWN ? character : grammar.textOf(path.entry, path.match);
      if (path.entry === UNKNOWN || (grammar.allows?.(path) ?? true)) kept.set(key, path);
      if (kept.size === PATH_BEAM) break;
    }
    return [...kept.values()];
  }

  return {
    /** The columns for `input`, from 0 to its length. */
    columnsFor(input) {
      let shared = 0;
      while (shared < input.length && input[shared] === known[shared]) shared += 1;
      columns.length = shared + 1;
      known = input;
      for (let end = shared + 1; end <= input.length; end += 1) {
        const matches = findMatches(input, end);
        columns.push({ matches, paths: findPaths(input, end, matches) });
      }
      return columns;
    },
  };
}
