import { createDictionaryOpener } from '../../suggestions/createDictionaryOpener';
import { createConverter } from './createConverter';
import { openJapaneseDictionary } from './dictionary';
import { ALL_KANA, convertible } from './kana';
import { rankCandidates } from './rankCandidates';

const LONGEST_LEARNED_READING = 20;
const DIGIT = /[0-9０-９]/;

const connect = createDictionaryOpener('japanese', openJapaneseDictionary);

/** Candidates for the composition in hand, from the dictionary and from what was picked before. */
export function createCandidateSource(context) {
  const { field, policy } = context;
  const dictionary = connect(context);
  const vocabulary = context.learnedWords.open('ja');
  const learned = {
    withReading: (prefix) => (policy().personal ? vocabulary.withReading(prefix) : []),
    isForgotten: vocabulary.isForgotten,
  };
  let convert = null;
  let rightBefore;

  function converter() {
    const opened = dictionary.get();
    if (opened && !convert) {
      const textBefore = field.before.slice(0, field.before.length - field.composing.length);
      convert = createConverter(opened, learned, rightBefore ?? opened.classAfter(textBefore));
    }
    return convert;
  }

  return {
    prepare: dictionary.prepare,

    /** Begins another composition, after a word of class `right` if it is the rest of a phrase. */
    restart(right) {
      convert = null;
      rightBefore = right;
    },

    /** A candidate for all of the kana also takes the consonants that still wait after them. */
    list(typed) {
      const reading = convertible(typed);
      if (!reading) return [{ text: typed, length: typed.length, reading: typed }];
      return rankCandidates(reading, converter()?.(reading), learned, policy().suggest).map((candidate) => ({
        text: candidate.text,
        right: candidate.right,
        reading: candidate.reading ?? reading.slice(0, candidate.length),
        length: candidate.length === reading.length ? typed.length : candidate.length,
      }));
    },

    learn({ text, reading }) {
      const isWord = ALL_KANA.test(reading) && reading.length <= LONGEST_LEARNED_READING;
      if (isWord && !DIGIT.test(text) && policy().learn) vocabulary.learn(text, reading);
    },

    forget(text) {
      vocabulary.forget(text);
      convert = null;
    },
  };
}
