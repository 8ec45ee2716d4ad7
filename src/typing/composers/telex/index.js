import { applyKey } from './applyKey';
import { isVietnamese, read, write } from './syllable';

const LETTERS = 'a-zA-ZÀ-ÃÈ-ÊÌÍÒ-ÕÙÚÝà-ãè-êìíò-õùúýĂăĐđĨĩŨũƠơƯưẠ-ỹ';
const KEY = /^[a-zăâđêôơư]$/i;
const LAST_WORD = new RegExp(`[${LETTERS}]*$`);
const LONGEST_SYLLABLE = 'nghiêng'.length;

const isCapital = (letter) => letter !== letter.toLowerCase();

/** `typed` is what to show if the keys turn out to spell a foreign word. */
const wordFrom = (text) => ({
  syllable: read(text),
  capitals: [...text].map(isCapital),
  typed: text,
  shown: text,
});
const NO_WORD = wordFrom('');

function withKey(word, key) {
  const before = word.syllable.letters;
  const syllable = applyKey(word.syllable, key.toLowerCase());
  const capitals = [...word.capitals, isCapital(key)].slice(0, syllable.letters.length);
  const written = write(syllable, capitals);
  const typed = syllable.undone ? written : word.typed + key;

  // Abbreviations with đ ("đc") and drawn-out endings ("đẹppp") are Vietnamese too.
  const isDrawnOut = word.shown !== word.typed && before.endsWith(key.toLowerCase()) && !syllable.undone;
  const keepsMarks = isVietnamese(syllable) || isDrawnOut || syllable.letters.startsWith('đ');
  return { syllable, capitals, typed, shown: keepsMarks ? written : typed };
}

/** Telex. Letters are committed at once and the word's end is rewritten as marks arrive. */
export function createTelexComposer({ field }) {
  let word = NO_WORD;
  let hasDeletedBack = false;

  function show(next, otherwise) {
    let same = 0;
    while (same < word.shown.length && word.shown[same] === next.shown[same]) same += 1;
    const [before, text] = [word.shown.length - same, next.shown.slice(same)];
    if (before > 0) field.replace({ before, text, otherwise });
    else field.commit(text);
    word = next;
  }

  function settle() {
    word = NO_WORD;
    hasDeletedBack = false;
  }

  // Deleting back to a word opens it again, so that a forgotten mark can be added.
  function reopen() {
    const [last] = LAST_WORD.exec(field.before.slice(-LONGEST_SYLLABLE - 1));
    const reopened = wordFrom(last);
    word = isVietnamese(reopened.syllable) || /^[a-z]+$/i.test(last) ? reopened : NO_WORD;
    hasDeletedBack = false;
  }

  return {
    type({ text }) {
      if (KEY.test(text)) {
        if (hasDeletedBack) reopen();
        return show(withKey(word, text), text);
      }
      settle();
      field.commit(text);
    },

    backspace() {
      const kept = wordFrom(word.shown.slice(0, -1));
      const retoned = isVietnamese(kept.syllable) ? write(kept.syllable, kept.capitals) : kept.shown;
      const movesTone = retoned !== kept.shown;
      if (movesTone) show(wordFrom(retoned), '');
      word = NO_WORD;
      hasDeletedBack = true;
      return movesTone;
    },

    enter: () => false,
    settle,
  };
}
