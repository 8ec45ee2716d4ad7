import { fold, hasInnerCapital, isUpperCase } from '../../suggestions/english/text';

// One use may be a slip that nobody noticed. Two make the word the user's own.
const USES_TO_PROVE = 2;

/** Decides what is learned, and in which case. `spellingOf` gives the dictionary's form of a word, or null. */
export function createLearner({ vocabulary, policy, spellingOf }) {
  // A capital that only starts a sentence, or comes from caps lock, is not part of the word.
  function formToLearn(text, startsSentence) {
    const known = spellingOf(text) ?? vocabulary.variants(text)[0]?.word;
    if (known) return known;
    return startsSentence && !hasInnerCapital(text) && !isUpperCase(text) ? text.toLowerCase() : text;
  }

  const usesOf = (text) => vocabulary.variants(fold(text)).reduce((sum, entry) => sum + entry.count, 0);

  /** Learns each word of `text`, and returns the forms learned. */
  function learn(text, { isProse, hasKnownStart, startsSentence }) {
    if (!policy().learn || !isProse || !hasKnownStart) return [];
    const forms = text
      .split(' ')
      .map((word) => word.replace(/'+$/, ''))
      .filter((word) => word && !/\d/.test(word))
      .map((word) => formToLearn(word, startsSentence));
    forms.forEach((form) => vocabulary.learn(form));
    return forms;
  }

  return {
    learn,
    unlearn: (forms) => forms.forEach((form) => vocabulary.unlearn(form)),

    /** Learns a word that the user kept against a correction, so that it is not corrected again. */
    insist(text, word) {
      const forms = learn(text, word);
      return usesOf(text) < USES_TO_PROVE ? forms.concat(learn(text, word)) : forms;
    },

    isOwnWord: (text) => vocabulary.isForgotten(text) || (usesOf(text) >= USES_TO_PROVE && !spellingOf(text)),
  };
}
