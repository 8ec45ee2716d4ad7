import { NO_HEAD } from './beam';
import { EDGE } from './format';
import { bestCostBelow, firstChild, letterOf, nextSibling } from './trie';
import { CORRECTION } from './weights';

// A dictionary word's own probability may add this much to what its use gives it.
const REACH = 1;
const COMPLETED_STATES = 3;
// Bounds the walk when thousands of words weigh the same.
const MOST_OFFERS = 8;

/** Offers the learned words that the keys spell or begin, each by its use plus its probability in context. */
export function offerPersonalWords({ lexicon, context, ranking, personal }, { personalStates }) {
  const nodes = personal.nodes();
  const offset = personal.costOffset() - REACH;
  const { strip, whole } = ranking;
  let offersLeft = MOST_OFFERS;

  function offer(node, slips, isWhole) {
    const entry = personal.entryAt(node);
    if (!entry) return;
    const used = personal.probabilityOf(entry);
    const knownId = lexicon.find(entry.word);
    const id = knownId >= 0 ? knownId : ranking.idForNewWord(node, entry.word);
    const cost = -Math.log(knownId >= 0 ? used + Math.exp(-context.cost(id)) : used);
    // A new word typed only once may itself be a slip that nobody noticed.
    const isUnproven = knownId < 0 && entry.count === 1;
    if (isUnproven && isWhole && slips === 0) ranking.show(id, NO_HEAD, cost);
    else
      ranking.offer(
        id,
        NO_HEAD,
        slips,
        isUnproven && slips > 0 ? cost + CORRECTION.unprovenWord : cost,
        isWhole,
      );
  }

  // Takes the child that leads to the weightiest word first, so that the limit falls early.
  function offerBelow(node, slips, depth) {
    const bestCost = bestCostBelow(nodes, node);
    for (let pass = 0; pass < 2; pass++) {
      for (let child = firstChild(nodes, node); child && offersLeft > 0; child = nextSibling(nodes, child)) {
        const cost = bestCostBelow(nodes, child);
        if ((cost === bestCost) !== (pass === 0) || slips + offset + cost >= strip.limit) continue;
        if (letterOf(nodes, child) !== EDGE) offerBelow(child, slips, depth + 1);
        else if (depth > 0) {
          offersLeft -= 1;
          offer(child, slips, false);
        }
      }
    }
  }

  for (const { node, cost } of personalStates) {
    const limit = Math.max(strip.limit, whole.limit) - cost - offset;
    if (bestCostBelow(nodes, node) >= limit) continue;
    for (let child = firstChild(nodes, node); child; child = nextSibling(nodes, child)) {
      if (letterOf(nodes, child) === EDGE && bestCostBelow(nodes, child) < limit) offer(child, cost, true);
    }
  }
  for (const { node, cost } of personalStates.slice(0, COMPLETED_STATES)) {
    if (cost + offset + bestCostBelow(nodes, node) < strip.limit) offerBelow(node, cost, 0);
  }
}
