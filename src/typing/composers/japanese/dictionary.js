import { openContainer } from '../../suggestions/container';
import { MAX_COST, openLexicon } from '../common/lexicon';
import { openConnections } from './connections';
import { toKatakana } from './kana';

export const JAPANESE_FORMAT = 'japanese-1';

/** A kana's label in the lexicon is its code less this. */
export const LABEL_BASE = 0x3040;

/** An entry stores no text if it is its reading, and this if it is its reading in katakana. */
export const AS_KATAKANA = '\u0001';

/** Bits of a word class. Particles, endings and suffixes lean on the word before; a prefix leans on the next. */
export const LEANS_BACK = 1;
export const LEANS_FORWARD = 2;
/** The order of the `plainClasses` section. */
export const PLAIN_CLASSES = ['noun', 'number', 'comma', 'stop'];

/** The class before and after a phrase. */
export const SENTENCE_EDGE = 0;

const ENTRIES_PER_READING = 48;
const SINGLE_N_PENALTY = 40;
// "minna" spells みんあ, but those who are used to Hepburn mean みんな.
const AFTER_N = { あ: 'な', い: 'に', う: 'ぬ', え: 'ね', お: 'の' };

function spanOf(kana, start, penalty) {
  const label = kana.charCodeAt(0) - LABEL_BASE;
  return { start, low: label, high: label, penalty };
}

function spans(input, end) {
  const kana = input[end - 1];
  const meant = input[end - 2] === 'ん' && AFTER_N[kana];
  const typed = spanOf(kana, end - 1, 0);
  return meant ? [typed, spanOf(meant, end - 1, SINGLE_N_PENALTY)] : [typed];
}

/** The lattice's grammar for Japanese, and what the converter needs beside it. */
export function openJapaneseDictionary(bytes) {
  const sections = openContainer(bytes, JAPANESE_FORMAT);
  const { kinds, kindLefts, kindRights, leanings } = sections;
  const [noun, number, comma, stop] = sections.plainClasses;
  const lexicon = openLexicon(sections);
  const connect = openConnections(sections);

  const readingOf = ({ node, parent }) =>
    parent ? readingOf(parent) + String.fromCharCode(lexicon.labels[node] + LABEL_BASE) : '';

  return {
    lexicon,
    entriesPerReading: ENTRIES_PER_READING,
    spans,
    connect,
    readingOf,
    leftOf: (entry) => kindLefts[kinds[entry]],
    rightOf: (entry) => kindRights[kinds[entry]],
    costToEnd: (right) => connect(right, SENTENCE_EDGE),
    joins: (right, left) => Boolean((leanings[left] & LEANS_BACK) | (leanings[right] & LEANS_FORWARD)),

    /** The class that a phrase follows: after a digit, じ is 時. */
    classAfter: (text) => (/\d$/.test(text) ? number : SENTENCE_EDGE),

    textOf(entry, match) {
      const text = lexicon.textOf(entry);
      return text === AS_KATAKANA ? toKatakana(readingOf(match)) : text || readingOf(match);
    },

    unknown(character) {
      if (/\d/.test(character)) return { kind: number, cost: 0 };
      if (/[、,]/.test(character)) return { kind: comma, cost: 0 };
      if (/[。！？!?…]/.test(character)) return { kind: stop, cost: 0 };
      return { kind: noun, cost: MAX_COST };
    },
  };
}
