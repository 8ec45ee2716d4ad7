import { byCost } from '../common/createLattice';

const READINGS = 16;
const ENTRIES_PER_READING = 3;
const MAX_STEPS = 60;

/** The likeliest words whose reading goes on from `match`, as { text, reading, right, cost }. */
export function predict(dictionary, match, rightBefore) {
  const { lexicon } = dictionary;
  const words = [];
  const frontier = [];

  function expand(parent) {
    const stop = lexicon.firstChild(parent.node + 1);
    for (let node = lexicon.firstChild(parent.node); node < stop; node += 1) {
      frontier.push({ node, parent, cost: lexicon.cheapest[node] });
    }
  }

  function takeCheapest() {
    let best = 0;
    for (let index = 1; index < frontier.length; index += 1) {
      if (frontier[index].cost <= frontier[best].cost) best = index;
    }
    return frontier.splice(best, 1)[0];
  }

  function wordAt(longer, entry) {
    const right = dictionary.rightOf(entry);
    const edges = dictionary.connect(rightBefore, dictionary.leftOf(entry)) + dictionary.costToEnd(right);
    return { entry, longer, right, cost: lexicon.costs[entry] + edges };
  }

  expand(match);
  for (let step = 0; step < MAX_STEPS && frontier.length > 0; step += 1) {
    const longer = takeCheapest();
    const first = lexicon.firstEntry(longer.node);
    const stop = Math.min(lexicon.firstEntry(longer.node + 1), first + ENTRIES_PER_READING);
    for (let entry = first; entry < stop; entry += 1) words.push(wordAt(longer, entry));
    expand(longer);
  }

  return words
    .sort(byCost)
    .slice(0, READINGS)
    .map(({ entry, longer, right, cost }) => ({
      text: dictionary.textOf(entry, longer),
      reading: dictionary.readingOf(longer),
      right,
      cost,
    }));
}
