import { createDictionaryOpener } from '../../suggestions/createDictionaryOpener';
import { openDecoder } from '../../suggestions/english/decoder';
import { createPlainComposer } from '../plain';
import { createEndings } from './createEndings';
import { createLearner } from './createLearner';
import { createSuggester } from './createSuggester';
import { createTrail } from './createTrail';
import { isWordPart, matchCase, wordAtCursor } from './wordAtCursor';

const connectDictionary = createDictionaryOpener('english', openDecoder);

const CLOSING_PUNCTUATION = /^[.,!?;:)\]}…”]/;
const NEEDS_SPACE_AFTER = /[.,!?;:)\]}…”]$/;

// An apostrophe makes a possessive, and a straight quote closes if the line has one open.
function closesUp(text, before) {
  if (text === '"') return before.slice(before.lastIndexOf('\n') + 1).split('"').length % 2 === 0;
  return "'’".includes(text) || CLOSING_PUNCTUATION.test(text);
}

/** English commits each letter as it is typed, and revisits the word when it ends or a suggestion is picked. */
export function createEnglishComposer(context) {
  const { field, policy } = context;
  const plain = createPlainComposer(context);
  const dictionary = connectDictionary(context);
  const vocabulary = context.learnedWords.open('en');
  const trail = createTrail();
  const learner = createLearner({
    vocabulary,
    policy,
    spellingOf: (text) => dictionary.get()?.spellingOf(text),
  });
  const suggester = createSuggester({ context, dictionary, vocabulary, trail, learner });
  const endings = createEndings({ field, trail, learner, suggester });

  vocabulary.loaded.then(context.refresh);

  // The space that a pick added. The next key may absorb it or close it up.
  let hasPickedSpace = false;

  function endKeystroke() {
    hasPickedSpace = false;
    suggester.outdate();
  }

  function retype({ text, point, replaces }) {
    plain.type({ text, replaces });
    if (isWordPart(replaces)) trail.pop();
    if (isWordPart(text)) trail.push(text, point);
    endings.retype(text);
  }

  function type(input) {
    const { text, point, replaces } = input;
    const isAfterPick = hasPickedSpace && field.before.endsWith(' ');
    if (replaces) {
      retype(input);
    } else if (isAfterPick && closesUp(text, field.before)) {
      field.replace({ before: 1, text, otherwise: text });
    } else if (isWordPart(text)) {
      endings.continueWith(text);
      const opensQuote = "'’".includes(text) && !wordAtCursor(field).typed;
      if (!opensQuote) trail.push(text, point);
    } else if (!isAfterPick || text !== ' ') {
      endings.endWith(text);
    }
    endKeystroke();
  }

  function pick(suggestion) {
    // The selection goes first, and what is left around the cursor is not the word being replaced.
    const word = wordAtCursor(field.hasSelection() ? { before: '', after: '', known: true } : field);
    if (field.hasSelection()) field.commit('');
    const text = matchCase(suggestion, word.text, context.shift());
    const following = field.after.slice(word.rest.length);
    const lead = NEEDS_SPACE_AFTER.test(field.before) ? ' ' : '';
    const space = CLOSING_PUNCTUATION.test(following) ? '' : ' ';
    const isKeptAsTyped = text === word.typed && suggester.correctionFor(word) !== null;

    field.replace({
      before: word.typed.length,
      after: word.rest.length + (following.startsWith(' ') ? 1 : 0),
      text: lead + text + space,
    });
    settle();
    learner.learn(text, word, isKeptAsTyped);
    hasPickedSpace = space !== '';
  }

  function settle() {
    learner.catchUp();
    endKeystroke();
    trail.clear();
    endings.clear();
  }

  return {
    type,
    pick,
    settle,
    prepare: dictionary.prepare,
    endWord: endings.learnWordInHand,

    backspace() {
      endKeystroke();
      if (endings.undo()) return true;
      if (field.hasSelection()) trail.clear();
      else trail.pop();
      return false;
    },

    suggest() {
      learner.catchUp();
      return policy().suggest && !field.hasSelection() ? suggester.stripFor(wordAtCursor(field)) : [];
    },

    forget(text) {
      learner.catchUp();
      vocabulary.forget(text.replace(/’/g, "'"));
      suggester.outdate();
    },
  };
}
