import { createBeam, NO_HEAD } from './beam';
import { Flag } from './format';
import { createSpellingRules } from './spellingRules';
import { readStroke } from './stroke';
import { letterAt } from './text';
import { SEARCH, SLIP } from './weights';

// Only a likely, cleanly typed word can stand before a missed space.
const HEAD_MOST_SLIPS = 2.5;
const HEAD_MOST_COST = 13;
const HEAD_STATES = 4;

/** Keeps a beam over the dictionary and one over the learned words in step with the word being typed. */
export function createSearch(lexicon) {
  const rules = createSpellingRules();
  const { missing } = rules;
  const beam = createBeam({ width: SEARCH.width, spread: SEARCH.spread, missing, isLikeliestFirst: true });
  const personalBeam = createBeam({ width: SEARCH.personalWidth, spread: SEARCH.personalSpread, missing });
  const strokes = [];
  const heads = [null];
  let last = {};

  function likeliestWord(states, context) {
    let best = null;
    for (const { node, cost: slips, head } of states.slice(0, HEAD_STATES)) {
      if (head !== NO_HEAD || slips > HEAD_MOST_SLIPS) continue;
      for (let id = lexicon.firstWord(node), end = lexicon.endOfWordsAt(node); id < end; id++) {
        const cost = slips + context.cost(id);
        if (!(lexicon.flags[id] & Flag.OFFENSIVE) && cost < (best?.cost ?? HEAD_MOST_COST))
          best = { id, slips, cost };
      }
    }
    return best;
  }

  function advance(stroke, context) {
    const at = strokes.push(stroke);
    beam.advance(lexicon.nodes, stroke);
    const [earlier, head] = [heads[at - 1], likeliestWord(beam.levels[at], context)];
    heads[at] = head;
    if (head) beam.restart(head.id, head.slips + SLIP.missingSpace);
    if (earlier && stroke.space < Infinity) beam.restart(earlier.id, earlier.slips + stroke.space);
  }

  function sharedStrokes({ keys, points, letterKeys, context }) {
    if (context !== last.context || letterKeys !== last.letterKeys) return 0;
    let count = 0;
    const isSame = (stroke) =>
      stroke && stroke.letter === letterAt(keys, count) && stroke.point === points[count];
    while (isSame(strokes[count])) count += 1;
    return count;
  }

  /** Searches only the keys that differ from the last call's. */
  return function search(query) {
    const { keys, points, letterKeys, context, personal } = query;
    const shared = sharedStrokes(query);
    strokes.length = shared;
    beam.keep(shared);
    for (let at = shared; at < keys.length; at++) {
      advance(readStroke({ rules, letterKeys, keys, at, point: points[at] }), context);
    }

    const isSameTrie = personal === last.personal && personal?.version === last.version;
    personalBeam.keep(isSameTrie && personal ? shared : 0);
    for (let at = personalBeam.levels.length - 1; personal && at < keys.length; at++) {
      personalBeam.advance(personal.nodes(), strokes[at]);
    }

    last = { context, letterKeys, personal, version: personal?.version };
    return {
      strokes,
      missing,
      states: beam.levels[keys.length],
      personalStates: personal ? personalBeam.levels[keys.length] : [],
    };
  };
}
