import { NO_HEAD } from './beam';
import { createFormCost, formOf } from './form';
import { Flag, MARKER_COUNT } from './format';
import { createShortlist } from './shortlist';
import { STRIP } from './weights';

const STRIP_SIZE = 3;

/**
 * Takes the candidates for one keystroke and keeps the best: for the `strip`, and as the `whole` word that the keys
 * stand for. A candidate is { id, head, slips, cost }. Learned words outside the dictionary get ids above it.
 */
export function createRanking({ lexicon, word, passed, hidden }) {
  const strip = createShortlist(STRIP_SIZE, STRIP.leastLikely);
  const whole = createShortlist(1, 0);
  const newWords = new Map();
  const spell = (id) => newWords.get(id) ?? lexicon.spell(id);
  const formCost = createFormCost(word, spell);

  const ranking = {
    strip,
    whole,
    textOf: ({ id, head }) => (head === NO_HEAD ? spell(id) : `${spell(head)} ${spell(id)}`),

    /** The cost of the likeliest longer word that begins with exactly these keys. */
    completionCost: Infinity,

    idForNewWord(node, text) {
      const id = lexicon.size + MARKER_COUNT + node;
      newWords.set(id, text);
      return id;
    },

    /** `rest` is the cost of the word itself. Returns the cost that the next candidate for the strip must beat. */
    offer(id, head, slips, rest, isWhole) {
      const least = slips + rest;
      if (least >= strip.limit && !(isWhole && least < whole.limit)) return strip.limit;
      const flags = id < lexicon.size ? lexicon.flags[id] : formOf(spell(id));
      const cost = least + formCost(id, flags, isWhole);
      if (hidden.has(id) || hidden.has(head)) return strip.limit;
      if (isWhole && cost < whole.limit) whole.add({ id, head, slips, cost, flags });
      if (!isWhole && slips === 0 && cost < ranking.completionCost) ranking.completionCost = cost;
      if (flags & Flag.OFFENSIVE) return strip.limit;

      let shown = cost;
      if (head === NO_HEAD && passed.includes(id)) shown += STRIP.typedPast;
      if (isWhole && slips === 0 && !(flags & Flag.APOSTROPHE)) shown += STRIP.alreadyTyped;
      if (shown < strip.limit) strip.add({ id, head, slips, cost: shown });
      return strip.limit;
    },
  };
  return ranking;
}
