import { NO_HEAD } from './beam';
import { createFormCost, formOf } from './form';
import { Flag, MARKER_COUNT } from './format';
import { createShortlist } from './shortlist';
import { soundOf } from './sound';
import { keysOf } from './text';
import { SLIP, STRIP } from './weights';

const STRIP_SIZE = 3;
const WHOLE_WORDS = 4;

/**
 * Takes the candidates for one keystroke and keeps the best: for the `strip`, and as the `whole` word that the keys
 * stand for. A candidate is { id, head, slips, cost }. Learned words outside the dictionary get ids above it.
 */
export function createRanking({ lexicon, word, passed, hidden }) {
  const strip = createShortlist(STRIP_SIZE, STRIP.leastLikely);
  const whole = createShortlist(WHOLE_WORDS, SLIP.sameSound + 1);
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
      if (isWhole && cost < whole.limit) whole.add({ id, head, slips, rest, cost, flags });
      if (!isWhole && slips === 0 && cost < ranking.completionCost) ranking.completionCost = cost;
      if (flags & Flag.OFFENSIVE) return strip.limit;

      let shown = cost;
      if (head === NO_HEAD && passed.includes(id))
        shown += isWhole && slips > 0 ? STRIP.repairTypedPast : STRIP.typedPast;
      if (isWhole && slips === 0 && !(flags & Flag.APOSTROPHE)) shown += STRIP.alreadyTyped;
      if (shown < strip.limit) strip.add({ id, head, slips, cost: shown });
      return strip.limit;
    },

    /** Lowers the cost of the repairs that sound like the keys. It is too slow to ask of every candidate. */
    favourSoundalikes(keys) {
      const repairs = whole.items.filter(
        ({ head, slips, cost }) => head === NO_HEAD && slips > SLIP.sameSound && cost <= whole.limit,
      );
      if (repairs.length === 0 || whole.items[0].slips === 0) return;
      const sound = soundOf(keys);
      for (const { id, head, slips, rest } of repairs) {
        if (soundOf(keysOf(spell(id))) === sound) ranking.offer(id, head, slips - SLIP.sameSound, rest, true);
      }
    },

    /** The strip's candidates. Completions never crowd out a likely repair of a long word. */
    best(keys) {
      const shown = strip.items.filter(({ cost }) => cost <= strip.limit);
      const [repair] = whole.items;
      const isOwed =
        repair &&
        repair.slips > 0 &&
        !(repair.flags & Flag.OFFENSIVE) &&
        repair.cost < ranking.completionCost + STRIP.repairPerLetter * keys.length - STRIP.repairHandicap &&
        !shown.some(({ id, head }) => id === repair.id && head === repair.head);
      return isOwed ? [...shown.slice(0, STRIP_SIZE - 1), repair] : shown;
    },
  };
  return ranking;
}
