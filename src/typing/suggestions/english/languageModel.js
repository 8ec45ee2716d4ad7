import { COST_STEP, Marker, pairKey } from './format';
import { lowerBound } from './lowerBound';
import { CONTEXT } from './weights';

// How much a word's class is expected to lower its cost at most.
const CLASS_REACH = 1.5 / COST_STEP;

const NO_FOLLOWERS = { row: -1, start: 0, end: 0, backoff: 0 };

// `contexts` holds where each context's entries start (24 bits) and its backoff cost (8).
function findFollowers(keys, contexts, key) {
  const row = lowerBound(keys, 0, keys.length, key);
  if (keys[row] !== key) return NO_FOLLOWERS;
  return { row, start: contexts[row] >>> 8, end: contexts[row + 1] >>> 8, backoff: contexts[row] & 255 };
}

/**
 * A backoff trigram model. An entry is a word id (24 bits) and its cost (8), sorted by id, so the followers that
 * begin with given letters lie together. Each backoff step is adjusted by the classes of the words involved.
 */
export function openLanguageModel(sections) {
  const { wordCosts, wordClasses, classBigrams, classTrigrams, bigrams, trigrams } = sections;
  const classCount = Math.sqrt(classBigrams.length);

  /** The model after two tokens (word or marker ids). */
  function after(earlier, last) {
    const single = findFollowers(sections.bigramKeys, sections.bigramContexts, last);
    const earlierRow = findFollowers(sections.bigramKeys, sections.bigramContexts, earlier).row;
    const pair =
      single.row < 0 || earlierRow < 0
        ? NO_FOLLOWERS
        : findFollowers(sections.trigramKeys, sections.trigramContexts, pairKey(earlierRow, single.row));
    const bigramClasses = wordClasses[last] * classCount;
    const trigramClasses = (wordClasses[earlier] * classCount + wordClasses[last]) * classCount;

    const mostAgainst =
      last === wordCosts.length + Marker.START ? CONTEXT.mostAgainstAtStart : CONTEXT.mostAgainst;

    function cost(id) {
      const trigram = lowerBound(trigrams, pair.start, pair.end, id << 8);
      if (trigram < pair.end && trigrams[trigram] >> 8 === id) return (trigrams[trigram] & 255) * COST_STEP;
      const wordClass = wordClasses[id];
      const bigram = lowerBound(bigrams, single.start, single.end, id << 8);
      const lower =
        bigram < single.end && bigrams[bigram] >> 8 === id
          ? bigrams[bigram] & 255
          : single.backoff + classBigrams[bigramClasses + wordClass] + wordCosts[id];
      const inContext = (pair.backoff + classTrigrams[trigramClasses + wordClass] + lower) * COST_STEP;
      const most = wordCosts[id] * COST_STEP + mostAgainst;
      return inContext < most ? inContext : most;
    }

    /**
     * Calls `visit(id)` for the listed followers with ids from `first` to `end` that may cost less than `budget`.
     * `visit` returns the budget that is left.
     */
    function eachFollower(first, end, budget, visit) {
      let limit = budget / COST_STEP;
      let stop = lowerBound(trigrams, pair.start, pair.end, end << 8);
      for (let at = lowerBound(trigrams, pair.start, stop, first << 8); at < stop; at++) {
        if ((trigrams[at] & 255) < limit) limit = visit(trigrams[at] >> 8) / COST_STEP;
      }
      limit -= pair.backoff;
      stop = lowerBound(bigrams, single.start, single.end, end << 8);
      for (let at = lowerBound(bigrams, single.start, stop, first << 8); at < stop; at++) {
        const entry = bigrams[at];
        const own = entry & 255;
        if (
          own - CLASS_REACH < limit &&
          own + classTrigrams[trigramClasses + wordClasses[entry >> 8]] < limit
        ) {
          limit = visit(entry >> 8) / COST_STEP - pair.backoff;
        }
      }
    }

    const backoff = Math.min(mostAgainst, (pair.backoff + single.backoff) * COST_STEP);
    return { last, cost, eachFollower, backoff };
  }

  return { after, costAlone: (id) => wordCosts[id] * COST_STEP };
}
