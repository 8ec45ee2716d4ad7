import {
  capitalise,
  hasInnerCapital,
  isCapitalised,
  isUpperCase,
  LETTERS,
} from '../../suggestions/english/text';

/** Anything longer is not a word, and is neither decoded nor learned. */
const LONGEST_WORD = 32;

const WORD_PART = new RegExp(`[${LETTERS}0-9'’]`);
const OPENING_QUOTES = /^['’]+/;
const REST_OF_WORD = new RegExp(`^(?:['’]?[${LETTERS}0-9])+`);
// Part of an address, a path, a handle, a tag or an identifier, or of a word in another script.
const JOINED = /[@#/\\_=&\d]|[^.]\.$|:$|[\u0250-\u1fff\u3040-\ud7ff]$/;
const SENTENCE_END = /(^|[.!?\n])[\s"'“‘’”()[\]*-]*$/;
const LOOK_BACK = 64;

export const isWordPart = (character) => WORD_PART.test(character);

/**
 * The word that ends at or surrounds the cursor: `typed` before the cursor and `rest` after it, with the text `before`
 * it. Between words both are empty. `isProse` is false for what only looks like a word.
 */
export function wordAtCursor({ before: text, after, known }) {
  let start = text.length;
  const earliest = Math.max(0, start - LOOK_BACK);
  while (start > earliest && WORD_PART.test(text[start - 1])) start -= 1;
  const typed = text.slice(start).replace(OPENING_QUOTES, '');
  const rest = typed ? (REST_OF_WORD.exec(after)?.[0] ?? '') : '';
  const end = text.length - typed.length;
  const before = text.slice(Math.max(0, end - LOOK_BACK), end);
  const joined = before.slice(Math.max(before.lastIndexOf(' '), before.lastIndexOf('\n')) + 1);
  const whole = typed + rest;
  return {
    typed,
    rest,
    before,
    text: whole.replace(/’/g, "'"),
    startsSentence: SENTENCE_END.test(before.slice(-8)),
    isProse: whole.length <= LONGEST_WORD && !/\d/.test(whole) && !JOINED.test(joined),
    hasKnownStart: known || start > 0,
  };
}

/** Gives `text` the capitals of what was typed, or before any letter those that shift would give. */
export function matchCase(text, typed, shift) {
  if (isUpperCase(typed) || (shift === 'locked' && typed === typed.toUpperCase())) return text.toUpperCase();
  const wantsCapital = typed ? isCapitalised(typed) : shift === 'once';
  return wantsCapital && !hasInnerCapital(text.split(' ')[0]) ? capitalise(text) : text;
}
