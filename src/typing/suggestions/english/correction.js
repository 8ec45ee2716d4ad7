import { NO_HEAD } from './beam';
import { Flag } from './format';
import { fold, isCapitalised, keysOf, letterAt } from './text';
import { CORRECTION, SLIP } from './weights';

const PRONOUN_I = /^i('(m|d|ll|ve))?$/;
const DRAWN_OUT = /(.)\1\1$/;
const LONGEST_ABBREVIATION = 3;
const LONG_NAME = 6;
const SHORT_WORD = 4;

function describeTyped({ lexicon, word: { text, startsSentence } }) {
  const id = lexicon.find(text);
  const flags = id < 0 ? 0 : lexicon.flags[id];
  const lacksCapital =
    (flags & (Flag.CAPITALISED | Flag.EITHER_CASE)) === Flag.CAPITALISED && !isCapitalised(text);
  return {
    id,
    flags,
    // "im" and "ot" are slips far more often than they are IM and OT.
    isRealWord: id >= 0 && !(lacksCapital && text.length <= LONGEST_ABBREVIATION),
    isName: isCapitalised(text) && !startsSentence,
  };
}

function isDeliberate({ lexicon, word: { text } }, typed) {
  if (typed.flags & Flag.OFFENSIVE) return true;
  return (
    text.includes("'") && (typed.id >= 0 || (text.endsWith("'s") && lexicon.find(text.slice(0, -2)) >= 0))
  );
}

function isMissWithin(reach, meantKeys, strokes) {
  if (meantKeys.length !== strokes.length) return false;
  return strokes.every(({ touch }, at) => touch[letterAt(meantKeys, at)] < reach);
}

function isAllowedChange({ lexicon, languageModel, word, keys }, typed, best, meantKeys, strokes) {
  const hasApostrophe = Boolean(best.flags & Flag.APOSTROPHE);
  if (word.text.includes("'") && !hasApostrophe) return false;
  if (best.head !== NO_HEAD) {
    // An unlikely pair is more often one word that the dictionary lacks.
    if (typed.isRealWord || typed.isName || best.rest > CORRECTION.likelyPair) return false;
    return best.slips <= SLIP.missingSpace + CORRECTION.mostSlipsInTwoWords;
  }
  if (meantKeys === keys) return hasApostrophe;
  if (isMissWithin(CORRECTION.nearMiss, meantKeys, strokes)) return true;
  if (DRAWN_OUT.test(keys)) return false;
  // Two new words that differ by a vowel are probably two names.
  if (best.id >= lexicon.size)
    return !typed.isRealWord && !typed.isName && best.slips <= CORRECTION.mostSlipsInNewWord;

  // Anything more than a finger at the edge of a key is done to no real word, and to no name but the likes of February.
  const isCommonName =
    best.flags & Flag.CAPITALISED && languageModel.costAlone(best.id) < CORRECTION.commonName;
  if (typed.isRealWord || (typed.isName && !(isCommonName && keys.length >= LONG_NAME))) return false;
  return best.slips <= CORRECTION.mostSlips + CORRECTION.mostSlipsPerLetter * keys.length;
}

// A hurried finger lands squarely on the next key, even several times in one word.
function isWideMiss({ lexicon, word, keys }, typed, best, meantKeys, strokes) {
  if (typed.isRealWord || typed.isName || word.text.includes("'") || DRAWN_OUT.test(keys)) return false;
  if (best.head !== NO_HEAD || best.id >= lexicon.size || meantKeys === keys) return false;
  return isMissWithin(CORRECTION.wideMiss, meantKeys, strokes);
}

// How far the correction must lead every reading of what was typed.
function marginFor(query, typed, best, meantKeys, strokes) {
  const margin = typed.isRealWord ? CORRECTION.realWordMargin : CORRECTION.margin;
  if (isAllowedChange(query, typed, best, meantKeys, strokes)) return margin;
  return isWideMiss(query, typed, best, meantKeys, strokes) ? margin + CORRECTION.wideMissMargin : Infinity;
}

// People know how to spell short words, so there a stray finger is likelier than a letter too few or too many.
function likeliestRepair({ ranking, keys }) {
  let likeliest = null;
  for (const best of ranking.whole.items) {
    if (likeliest && best.cost >= likeliest.cost) break;
    const correction = ranking.textOf(best);
    const meantKeys = keysOf(correction);
    const isResized = keys.length <= SHORT_WORD && meantKeys.length !== keys.length;
    const cost = best.cost + (isResized ? CORRECTION.resizedShortWord : 0);
    if (!likeliest || cost < likeliest.cost) likeliest = { best, correction, meantKeys, cost };
  }
  return likeliest;
}

function unknownPrior(typed, text) {
  if (typed.isName) return CORRECTION.unknownName;
  return isCapitalised(text) ? CORRECTION.unknownCapitalised : CORRECTION.unknownWord;
}

// The user may have meant a dictionary word, a word that the dictionary lacks, or the start of a longer one.
function costAsTyped({ unknownWordCost, context, ranking, word, keys }, typed, meantKeys) {
  const asKnown =
    typed.id < 0 ? Infinity : context.cost(typed.id) + ranking.formCost(typed.id, typed.flags, true);
  if (meantKeys === keys && typed.isName) return asKnown;
  const asUnknown = unknownPrior(typed, word.text) + unknownWordCost(keys);
  const unfinished = CORRECTION.unfinishedWord + CORRECTION.unfinishedPerLetter * keys.length;
  return Math.min(asKnown, asUnknown, meantKeys === keys ? Infinity : ranking.completionCost + unfinished);
}

/** The text that should replace the typed word at a space, or null unless that is clearly likelier. */
export function chooseCorrection(query, { strokes }) {
  const { word } = query;
  if (PRONOUN_I.test(word.text)) return `I${word.text.slice(1)}`;
  const repair = likeliestRepair(query);
  if (!repair) return null;
  const { best, correction, meantKeys, cost } = repair;
  if (best.flags & Flag.OFFENSIVE || fold(correction) === fold(word.text)) return null;

  const typed = describeTyped(query);
  if (isDeliberate(query, typed)) return null;
  const margin = marginFor(query, typed, best, meantKeys, strokes);
  return margin < Infinity && cost + margin < costAsTyped(query, typed, meantKeys) ? correction : null;
}
