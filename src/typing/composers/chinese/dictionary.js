import { openContainer } from '../../suggestions/container';
import { MAX_COST, openLexicon } from '../common/lexicon';
import { createSyllabary } from './syllabary';

export const CHINESE_FORMAT = 'chinese-1';

const noClass = () => 0;
const UNKNOWN = { kind: 0, cost: 2 * MAX_COST };

/** The lattice's grammar for Pinyin or Zhuyin: words have a frequency and no classes. */
export function openChineseDictionary(bytes) {
  const sections = openContainer(bytes, CHINESE_FORMAT);
  const lexicon = openLexicon(sections);
  const spellings = Array.from(sections.syllables, (unit) => String.fromCharCode(unit)).join('');
  return {
    ...createSyllabary(spellings.split(' ')),
    lexicon,
    entriesPerReading: 1,
    leftOf: noClass,
    rightOf: noClass,
    connect: noClass,
    textOf: lexicon.textOf,
    unknown: () => UNKNOWN,
  };
}
