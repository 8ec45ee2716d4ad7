import { distinctCandidates } from '../common/candidates';
import { toKatakana } from './kana';

const LEADING_SEGMENTS = 4;
const LEADING_PREDICTIONS = 3;
const PARTICLES = /[がでとにのはへもを]+$/;
const NO_CONVERSION = { phrases: [], firstSegments: [], otherCuts: [], predictions: () => [] };

/**
 * The strip's order for a reading. A prediction has a `reading` of its own, longer than the typed one.
 * `conversion` is null while there is no dictionary.
 */
export function rankCandidates(reading, conversion, learned, predicts) {
  const { phrases, firstSegments, otherCuts, predictions } = conversion ?? NO_CONVERSION;
  const { length } = reading;
  const firstCut = firstSegments[0]?.length ?? length;

  const wholeWords = otherCuts.find(([first]) => first?.length === length) ?? [];

  const familiar = learned.withReading(reading.slice(0, firstCut));
  const used = (part) =>
    familiar
      .filter((entry) => entry.reading === part)
      .map(({ word }) => ({ text: word, length: part.length }));
  const longer = familiar
    .filter((entry) => entry.reading !== reading && entry.reading.startsWith(reading))
    .slice(0, LEADING_PREDICTIONS)
    .map((entry) => ({ text: entry.word, reading: entry.reading }));
  const completions = (predicts ? longer.concat(predictions()) : []).map((word) => ({ ...word, length }));
  const kana = (cut) =>
    [reading.slice(0, cut), toKatakana(reading.slice(0, cut))].map((text) => ({ text, length: cut }));

  const ranked = [
    used(reading),
    phrases.length > 0 ? phrases.slice(0, 1) : kana(length),
    completions.slice(0, longer.length),
    wholeWords.slice(0, LEADING_SEGMENTS),
    used(reading.slice(0, firstCut)),
    firstSegments.slice(0, LEADING_SEGMENTS),
    phrases,
    completions.slice(0, longer.length + LEADING_PREDICTIONS),
    kana(length),
    kana(firstCut),
    otherCuts.flatMap((segments) => segments.slice(0, 1)),
    firstSegments,
    completions,
    otherCuts.flat(),
  ].flat();
  const isForgotten = (text) => learned.isForgotten(text) || learned.isForgotten(text.replace(PARTICLES, ''));
  return distinctCandidates(ranked.filter(({ text }) => text === reading || !isForgotten(text)));
}
