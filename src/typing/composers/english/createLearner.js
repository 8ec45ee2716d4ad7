import { hasInnerCapital } from '../../suggestions/english/text';

// One use may be a slip that nobody noticed. Two make the word the user's own.
const USES_TO_PROVE = 2;

/**
 * Decides what is learned, and in which case. `spellingOf` gives the dictionary's form of a word, if it has one.
 * A lesson waits for `catchUp`, so that the keystroke's edit can leave first.
 */
export function createLearner({ vocabulary, policy, spellingOf }) {
  let waiting = null;

  // A capital that only starts a sentence is not part of the word.
  const asWritten = (text, startsSentence) =>
    startsSentence && !hasInnerCapital(text) ? text.toLowerCase() : text;

  function formsOf({ text, startsSentence, isInsisted }) {
    if (isInsisted) {
      const form = asWritten(text, startsSentence);
      return Array(Math.max(1, USES_TO_PROVE - (vocabulary.find(form)?.count ?? 0))).fill(form);
    }
    return text
      .split(' ')
      .map((word) => word.replace(/'+$/, ''))
      .filter((word) => word && !/\d/.test(word))
      .map(
        (word) => spellingOf(word) ?? vocabulary.variants(word)[0]?.word ?? asWritten(word, startsSentence),
      );
  }

  function catchUp() {
    if (!waiting) return;
    waiting.forms = formsOf(waiting);
    waiting.forms.forEach((form) => vocabulary.learn(form));
    waiting = null;
  }

  return {
    catchUp,

    /**
     * Learns `text` in the place of `word`, and returns the lesson for `unlearn`. A word that the user insisted on
     * against a correction is not corrected again.
     */
    learn(text, { isProse, hasKnownStart, startsSentence }, isInsisted = false) {
      catchUp();
      if (policy().learn && isProse && hasKnownStart) waiting = { text, startsSentence, isInsisted };
      return waiting;
    },

    unlearn(lesson) {
      catchUp();
      lesson?.forms.forEach((form) => vocabulary.unlearn(form));
    },

    isOwnWord: (text) =>
      vocabulary.isForgotten(text) ||
      vocabulary
        .variants(text)
        .some(({ word, count }) => count >= USES_TO_PROVE && word !== spellingOf(text)),
  };
}
