import { personalWordsOf } from '../../suggestions/english/personalWords';
import { STRIP_SIZE } from '../../suggestions/english/ranking';
import { fold, hasInnerCapital } from '../../suggestions/english/text';
import { matchCase } from './wordAtCursor';

const NO_POINTS = [];
// As in 'tis and 'em.
const ELIDED = /['’]$/;
const CORRECTABLE = /^[A-Za-z]+('[A-Za-z]+)?$/;

/** Asks the decoder about the word in hand, and remembers the correction so that the space bar need not wait. */
export function createSuggester({ context, dictionary, vocabulary, trail, learner }) {
  const personalWords = personalWordsOf(vocabulary);
  let decided = null;

  const mayCorrect = (word) =>
    context.policy().correct &&
    word.isProse &&
    word.hasKnownStart &&
    !word.rest &&
    !ELIDED.test(word.before) &&
    trail.covers(word.typed) &&
    CORRECTABLE.test(word.text) &&
    !hasInnerCapital(word.text);

  function decode(word) {
    const decoder = dictionary.get();
    if (!decoder || !word.isProse) return { words: [], correction: null };
    const { words, correction } = decoder.decode({
      word,
      points: trail.covers(word.typed) && !word.rest ? trail.points() : NO_POINTS,
      letterKeys: context.letterKeys(),
      passed: trail.passed(word.text.length),
      personal: context.policy().personal && !personalWords.isEmpty() ? personalWords : null,
      forgotten: vocabulary.forgottenWords(),
      corrects: mayCorrect(word),
    });
    const isWanted = correction && !learner.isOwnWord(word.text) && !vocabulary.isForgotten(correction);
    decided = { correction: isWanted ? matchCase(correction, word.text, 'off') : null };
    return { words, correction: decided.correction };
  }

  return {
    /** Call after anything that may change the word or its touches. */
    outdate() {
      decided = null;
    },

    correctionFor(word) {
      return mayCorrect(word) ? (decided ?? decode(word)).correction : null;
    },

    stripFor(word) {
      const { words, correction } = decode(word);
      const marked = correction
        ? [
            { text: correction, role: 'correction' },
            { text: word.typed, role: 'typed' },
          ]
        : [];
      const others = words
        .filter(
          ({ text }) =>
            !vocabulary.isForgotten(text) && !marked.some((item) => fold(item.text) === fold(text)),
        )
        .slice(0, STRIP_SIZE - marked.length);
      trail.noteShown(
        word.text.length,
        others.map(({ id }) => id),
      );
      const shift = context.shift();
      return marked.concat(
        others.map(({ text }) => ({ text: matchCase(text, word.text, shift), role: 'word' })),
      );
    },
  };
}
