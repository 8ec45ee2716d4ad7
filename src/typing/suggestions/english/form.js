// The form of a word is what its letter keys leave open: capitals and apostrophes.
import { Flag } from './format';
import { isCapitalised, isUpperCase } from './text';
import { FORM } from './weights';

const CONTRACTED_IS = /^(it|that|he|she|what|there|here|let|who|where|how|when|why)'s$/i;

export const formOf = (word) =>
  (isCapitalised(word) ? Flag.CAPITALISED : 0) |
  (isUpperCase(word) ? Flag.UPPER_CASE : 0) |
  (word.includes("'") ? Flag.APOSTROPHE : 0) |
  (word.endsWith("'s") && !CONTRACTED_IS.test(word) ? Flag.POSSESSIVE : 0);

function caseCost(flags, { text, startsSentence }) {
  if (!text || flags & Flag.EITHER_CASE) return 0;
  if (isUpperCase(text)) return flags & Flag.UPPER_CASE ? 0 : FORM.missingCapital;
  if (flags & Flag.UPPER_CASE && (text.length > 1 || !isCapitalised(text))) return FORM.missingCapitals;
  if (flags & Flag.CAPITALISED) return isCapitalised(text) ? 0 : FORM.missingCapital;
  return isCapitalised(text) && !startsSentence ? FORM.strayCapital : 0;
}

/** Returns `cost(id, flags, isWhole)`: how badly a word's form fits what was typed. */
export function createFormCost(word, spell) {
  const apostropheAt = word.text.indexOf("'");
  const caseCosts = [];
  const caseFlags = Flag.CAPITALISED | Flag.UPPER_CASE | Flag.EITHER_CASE;

  return function cost(id, flags, isWhole) {
    const ofCase = (caseCosts[flags & caseFlags] ??= caseCost(flags, word));
    if (apostropheAt >= 0) {
      if (!(flags & Flag.APOSTROPHE)) return ofCase + FORM.strayApostrophe;
      return ofCase + (spell(id).indexOf("'") === apostropheAt ? 0 : FORM.movedApostrophe);
    }
    if (!isWhole || !(flags & Flag.APOSTROPHE)) return ofCase;
    return ofCase + (flags & Flag.POSSESSIVE ? FORM.missingPossessive : FORM.missingApostrophe);
  };
}
