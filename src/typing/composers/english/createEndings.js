import { fold } from '../../suggestions/english/text';
import { isWordPart, wordAtCursor } from './wordAtCursor';

const CORRECTS = ' .,!?;:)]}"”…@/';
// A letter straight after one of these shows that the word was the start of an address.
const JOINS_ADDRESS = '.@/:_';

/** Ends a word by correcting and learning it, and takes that back if the very next key says so. */
export function createEndings({ field, trail, learner, suggester }) {
  // The last keystroke, if it ended a word: { word, correction, separator, lesson }.
  let ending = null;
  // The text up to the end of a word that the user got back with backspace.
  let restored = null;

  const written = () => (ending.correction ?? ending.word.typed) + ending.separator;
  const isFresh = () => ending !== null && !field.hasSelection() && field.before.endsWith(written());
  const isInAddress = () => isFresh() && JOINS_ADDRESS.includes(ending.separator);

  function revert(suffix, otherwise) {
    learner.unlearn(ending.lesson);
    field.replace({ before: written().length, text: ending.word.typed + suffix, otherwise });
    ending = null;
  }

  function learnAsTyped(word) {
    if (word.rest || field.hasSelection()) return null;
    if (restored === word.before + word.typed) return learner.learn(word.text, word, true);
    return trail.isEdited() ? learner.learn(word.text, word) : null;
  }

  function continueWith(text) {
    if (isInAddress() && ending.correction) {
      revert(ending.separator + text, text);
      return;
    }
    if (isInAddress()) learner.unlearn(ending.lesson);
    field.commit(text);
    ending = null;
  }

  return {
    /** Types a character that is part of a word. */
    continueWith,

    /** Types a character that is not, ending the word in hand. */
    endWith(separator) {
      if (separator === '/' && isInAddress()) return continueWith(separator);
      const word = wordAtCursor(field);
      const correction =
        CORRECTS.includes(separator) && !field.hasSelection() ? suggester.correctionFor(word) : null;
      const lesson = correction ? learner.learn(correction, word) : learnAsTyped(word);
      if (correction)
        field.replace({ before: word.typed.length, text: correction + separator, otherwise: separator });
      else field.commit(separator);
      ending = word.typed ? { word, correction, separator, lesson } : null;
      restored = null;
      trail.clear();
    },

    /** Multi-tap has turned the separator into `text`. */
    retype(text) {
      if (!ending) return;
      ending.separator = text;
      if (isFresh() && (isWordPart(text) || (ending.correction && !CORRECTS.includes(text))))
        revert(text, '');
    },

    /** Backspace. Returns whether it undid a correction. Without one, the word is merely open again. */
    undo() {
      const undone = isFresh() ? ending : null;
      if (undone?.correction) {
        learner.unlearn(undone.lesson);
        field.erase(written().length, undone.word.typed);
        // Refusing a capital or an apostrophe once does not make "i" or "dont" the user's own word.
        if (fold(undone.correction).replace("'", '') === fold(undone.word.text)) trail.reopen();
        else restored = undone.word.before + undone.word.typed;
      } else if (undone) {
        learner.unlearn(undone.lesson);
        trail.reopen();
      }
      ending = null;
      return Boolean(undone?.correction);
    },

    learnWordInHand: () => learnAsTyped(wordAtCursor(field)),

    clear() {
      ending = null;
      restored = null;
    },
  };
}
