// Measures characters as people see them, in the UTF-16 units that Android edits in.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Longer than any emoji, and a whole number of flags.
const REACH = 64;
const FIRST_COMBINING = 0x300;
const NEWLINE = 10;
// From Hebrew to Lao, vowel signs and tone marks have keys of their own, as does the Persian half space.
const SEPARATELY_TYPED = /[\u0590-\u0eff\u200c]$/;

/** The last `units` of a text, without half an emoji at the cut. */
export const tailOf = (text, units) => text.slice(-units).replace(/^[\udc00-\udfff]/, '');

export function lastCharacterLength(text) {
  const last = text.charCodeAt(text.length - 1);
  if (last < FIRST_COMBINING && last !== NEWLINE) return 1;
  return [...splitGraphemes(text.slice(-REACH))].pop()?.length ?? 0;
}

export const firstCharacterLength = (text) => splitGraphemes(text.slice(0, REACH)).next().value?.length ?? 0;

/** Backspace takes a whole character or emoji, but only the last mark where marks are typed one by one. */
export const backspaceLength = (text) =>
  SEPARATELY_TYPED.test(text.slice(-1)) ? 1 : lastCharacterLength(text);
