import { Marker } from './format';

export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏ';
const TOKEN = new RegExp(`[${LETTERS}]+(?:['’][${LETTERS}]+)*|\\d+(?:[.,:]\\d+)*[a-z]*|[.!?\\n,;:]`, 'g');
const PLAIN = /^[a-z]*$/;

/** Words that differ only in case or in the kind of apostrophe are one word. */
export const fold = (word) => word.toLowerCase().replace(/’/g, "'");

/** The letter keys that type a word: a to z, without accents or apostrophes. */
export function keysOf(word) {
  const lower = word.toLowerCase();
  return PLAIN.test(lower) ? lower : lower.normalize('NFD').replace(/[^a-z]/g, '');
}

export const letterAt = (keys, index) => keys.charCodeAt(index) - 97;

export const tokenize = (text) => text.match(TOKEN) ?? [];

/** The marker that a token stands for, or undefined for a word. */
export function markerOf(token) {
  if ('.!?\n'.includes(token)) return Marker.START;
  if (',;:'.includes(token)) return Marker.PAUSE;
  return token[0] <= '9' ? Marker.NUMBER : undefined;
}

export const capitalise = (word) => word.charAt(0).toUpperCase() + word.slice(1);
export const isCapitalised = (word) => word.charAt(0) !== word.charAt(0).toLowerCase();
export const hasInnerCapital = (word) => word.slice(1) !== word.slice(1).toLowerCase();
export const isUpperCase = (word) => hasInnerCapital(word) && word === word.toUpperCase();
