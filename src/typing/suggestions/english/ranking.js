import { NO_HEAD } from './beam';
import { createFormCost, formOf } from './form';
import { Flag, MARKER_COUNT } from './format';
import { createShortlist, isSameCandidate } from './shortlist';
import { soundOf } from './sound';
import { keysOf } from './text';
import { SEARCH, SLIP, STRIP } from './weights';

export const STRIP_SIZE = 3;

/**
 * Takes the candidates for one keystroke and keeps the best: for the `strip`, and as the `whole` word that the keys
 * stand for. A candidate is { id, head, slips, cost }. Learned words outside the dictionary get ids above it.
 */
export function createRanking({ lexicon, word, passed, hidden }) {
  const strip = createShortlist(STRIP_SIZE, STRIP.leastLikely);
  const whole = createShortlist(SEARCH.wholeWords, SEARCH.soundReach);
  // The leaders if nothing had been typed past.
  const favourites = createShortlist(2, STRIP.clearLead);
  const newWords = new Map();
  const spell = (id) => newWords.get(id) ?? lexicon.spell(id);
  const formCost = createFormCost(word, spell);

  /** Offers a word to the strip alone, as no evidence for or against a correction. */
  function show(id, head, cost, typedPastCost = STRIP.typedPast) {
    if (cost < favourites.limit) favourites.add({ id, head, cost });
    const lowered = head === NO_HEAD && passed.includes(id) ? cost + typedPastCost : cost;
    if (lowered < strip.limit) strip.add({ id, head, cost: lowered });
  }

  /** `rest` is the cost of the word itself. Returns the cost that the next candidate for the strip must beat. */
  function offer(id, head, slips, rest, isWhole) {
    const least = slips + rest;
    if (least >= strip.limit && !(isWhole && least < whole.limit)) return strip.limit;
    if (hidden.size > 0 && (hidden.has(id) || hidden.has(head))) return strip.limit;
    const flags = id < lexicon.size ? lexicon.flags[id] : formOf(spell(id));
    const cost = least + formCost(id, flags, isWhole);
    if (isWhole && cost < whole.limit) whole.add({ id, head, slips, rest, cost, flags });
    if (!isWhole && slips === 0 && cost < ranking.completionCost) ranking.completionCost = cost;
    if (flags & Flag.OFFENSIVE) return strip.limit;

    // Whoever misspells a word is not watching the strip, and nobody gains by picking what they have typed.
    if (isWhole && slips > 0) show(id, head, cost, STRIP.repairTypedPast);
    else show(id, head, isWhole && !(flags & Flag.APOSTROPHE) ? cost + STRIP.alreadyTyped : cost);
    return strip.limit;
  }

  /** Lowers the cost of the dictionary's repairs that sound like the keys. It is too slow to ask of every candidate. */
  function favourSoundalikes(keys) {
    const repairs = whole
      .kept()
      .filter(({ id, head, slips }) => id < lexicon.size && head === NO_HEAD && slips > SLIP.sameSound);
    if (repairs.length === 0 || whole.items[0].slips === 0) return;
    const sound = soundOf(keys);
    for (const { id, head, slips, rest } of repairs) {
      if (soundOf(keysOf(spell(id))) !== sound) continue;
      // Spelling by ear is one mistake, however many letters it changes.
      const forgiven = SLIP.sameSound + SLIP.sameSoundShare * Math.max(0, slips - SLIP.respelling);
      offer(id, head, slips - forgiven, rest, true);
    }
  }

  // The longer the word, the less a completion may crowd out its likeliest repair.
  function owedRepair(keys) {
    const repair = whole.items[0];
    if (!repair || repair.slips === 0 || repair.flags & Flag.OFFENSIVE) return null;
    const allowance = STRIP.repairPerLetter * keys.length - STRIP.repairHandicap;
    return repair.cost < ranking.completionCost + allowance ? repair : null;
  }

  /** The strip's candidates, best first. */
  function best(keys) {
    const leaders = favourites.kept();
    const clear = leaders.length === 1 ? leaders : [];
    const others = strip.kept().filter((item) => !isSameCandidate(item, clear[0]));
    const shown = clear.concat(others).slice(0, STRIP_SIZE);
    const repair = owedRepair(keys);
    const isMissing = repair && !shown.some((item) => isSameCandidate(item, repair));
    return isMissing ? shown.slice(0, STRIP_SIZE - 1).concat(repair) : shown;
  }

  const ranking = {
    strip,
    whole,
    formCost,
    show,
    offer,
    favourSoundalikes,
    best,
    textOf: ({ id, head }) => (head === NO_HEAD ? spell(id) : `${spell(head)} ${spell(id)}`),

    /** The cost of the likeliest longer word that begins with exactly these keys. */
    completionCost: Infinity,

    idForNewWord(node, text) {
      const id = lexicon.size + MARKER_COUNT + node;
      newWords.set(id, text);
      return id;
    },
  };
  return ranking;
}
