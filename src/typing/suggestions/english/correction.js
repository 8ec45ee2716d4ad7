import { NO_HEAD } from './beam';
import { Flag } from './format';
import { fold, isCapitalised, keysOf, letterAt } from './text';
import { CORRECTION, FORM } from './weights';

const PRONOUN_I = /^i('(m|d|ll|ve))?$/;
const LONG_NAME = 6;

// The part of a candidate's slips that stray fingers alone would cost.
function touchCost(keys, strokes) {
  if (keys.length !== strokes.length) return Infinity;
  return strokes.reduce((sum, { touch }, at) => sum + touch[letterAt(keys, at)], 0);
}

function isPossessiveOfKnownWord(lexicon, text) {
  return text.endsWith("'s") && lexicon.find(text.slice(0, -2)) >= 0;
}

/**
 * The text that should replace the typed word at a space, or null. The likeliest whole word must beat what the user
 * may have meant as typed: a dictionary word, a word that the dictionary lacks, or the start of a longer one.
 */
export function chooseCorrection({ lexicon, unknownWordCost, context, ranking, word, keys }, { strokes }) {
  const { text, startsSentence } = word;
  if (PRONOUN_I.test(text)) return `I${text.slice(1)}`;
  const [best] = ranking.whole.items;
  const typedId = lexicon.find(text);
  if (!best || best.id === typedId || best.flags & Flag.OFFENSIVE) return null;
  const typedFlags = typedId < 0 ? 0 : lexicon.flags[typedId];
  if (typedFlags & Flag.OFFENSIVE || isPossessiveOfKnownWord(lexicon, text)) return null;

  const correction = ranking.textOf(best);
  if (fold(correction) === fold(text)) return null;
  const correctionKeys = keysOf(correction);
  const isName = isCapitalised(text) && !startsSentence;
  const isAbbreviation =
    typedFlags & Flag.CAPITALISED && !(typedFlags & Flag.EITHER_CASE) && !isCapitalised(text);
  const isRealWord = typedId >= 0 && !(isAbbreviation && keys.length <= 3);

  // A real word or a name is only ever changed for a near miss of the finger, or an apostrophe.
  const isNearMiss = best.head === NO_HEAD && touchCost(correctionKeys, strokes) < CORRECTION.nearMiss;
  const isMisspeltName = !isRealWord && best.flags & Flag.CAPITALISED && keys.length >= LONG_NAME;
  if ((isRealWord || (isName && !isMisspeltName)) && !isNearMiss) return null;
  const addsApostrophe = best.flags & Flag.APOSTROPHE;
  if (text.includes("'") && (typedId >= 0 || !addsApostrophe)) return null;
  if (correctionKeys === keys && best.head === NO_HEAD && !addsApostrophe) return null;
  const mostSlips = CORRECTION.mostSlips + CORRECTION.mostSlipsPerLetter * keys.length;
  if (best.head === NO_HEAD && best.slips > mostSlips) return null;

  const asUnknown =
    (isName ? CORRECTION.unknownName : CORRECTION.unknownWord) +
    CORRECTION.unknownLetters * unknownWordCost(keys);
  const asKnown =
    typedId < 0 ? Infinity : context.cost(typedId) + (isAbbreviation ? FORM.missingCapitals : 0);
  const asUnfinished =
    correctionKeys === keys ? Infinity : ranking.completionCost + CORRECTION.unfinishedWord;
  const margin = isRealWord ? CORRECTION.realWordMargin : CORRECTION.margin;
  return best.cost + margin < Math.min(asUnknown, asKnown, asUnfinished) ? correction : null;
}
