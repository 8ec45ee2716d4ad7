import { NO_HEAD } from './beam';
import { TABLE_WIDTH } from './spellingRules';
import { bestCostBelow, firstChild, letterOf, nextSibling, ROOT } from './trie';
import { SEARCH, STRIP } from './weights';

// How much context is taken to lower the cost of a word, at most, when deciding whether to look at it.
const LISTED_REACH = 7;
const LEAST_HEAD_COST = 3;
const UNLISTED_REACH = 1;
const SLIP_FOR_SURE = 3;

/** Offers the dictionary words that the keys spell, perhaps without their last letter. */
export function offerWholeWords({ lexicon, languageModel, context, ranking }, { states, missing }) {
  const { nodes } = lexicon;
  const { strip, whole } = ranking;

  const costOfPair = (head, id) => context.cost(head) + languageModel.after(context.last, head).cost(id);

  function offerWordsAt(node, head, slips) {
    for (let id = lexicon.firstWord(node), end = lexicon.endOfWordsAt(node); id < end; id++) {
      const least =
        slips +
        languageModel.costAlone(id) -
        (head === NO_HEAD ? LISTED_REACH : LISTED_REACH - LEAST_HEAD_COST);
      if (least >= strip.limit && least >= whole.limit) continue;
      ranking.offer(id, head, slips, head === NO_HEAD ? context.cost(id) : costOfPair(head, id), true);
    }
  }

  for (let index = 0; index < states.length; index++) {
    const { node, head, cost } = states[index];
    if (node !== ROOT) offerWordsAt(node, head, cost);
  }
  for (let index = 0; index < states.length && index < SEARCH.completedStates; index++) {
    const { node, head, cost } = states[index];
    if (head !== NO_HEAD) continue;
    const row = letterOf(nodes, node) * TABLE_WIDTH;
    for (let child = firstChild(nodes, node); child; child = nextSibling(nodes, child)) {
      const slips = cost + missing[row + letterOf(nodes, child)];
      if (slips + bestCostBelow(nodes, child) - SLIP_FOR_SURE < whole.limit) offerWordsAt(child, head, slips);
    }
  }
}

/** Offers the dictionary words that the keys begin: those known to follow the context, then those common anywhere. */
export function offerCompletions({ lexicon, context, ranking }, { states }) {
  const { nodes } = lexicon;
  const { strip } = ranking;
  let slips = 0;
  const offer = (id) => ranking.offer(id, NO_HEAD, slips, context.cost(id), false) - slips;

  function offerCommonBelow(node) {
    const floor = slips + context.backoff - UNLISTED_REACH;
    for (let child = firstChild(nodes, node); child; child = nextSibling(nodes, child)) {
      // Children lie likeliest first.
      if (floor + bestCostBelow(nodes, child) >= strip.limit) return;
      for (let id = lexicon.firstWord(child), end = lexicon.endOfWordsAt(child); id < end; id++) offer(id);
      offerCommonBelow(child);
    }
  }

  for (let index = 0; index < states.length && index < SEARCH.completedStates; index++) {
    const { node, head, cost } = states[index];
    slips = cost > SLIP_FOR_SURE ? cost + STRIP.repairedCompletion : cost;
    if (head !== NO_HEAD || slips >= strip.limit) continue;
    context.eachFollower(
      lexicon.endOfWordsAt(node),
      lexicon.endOfWordsBelow(node),
      strip.limit - slips,
      offer,
    );
    offerCommonBelow(node);
  }
}
