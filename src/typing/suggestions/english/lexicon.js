import { FIRST_WORD_SHIFT, Flag, WORD_COUNT_MASK } from './format';
import { lowerBound } from './lowerBound';
import { capitalise, fold, keysOf, letterAt } from './text';
import { childWith, firstChild, letterOf, nextSibling, ROOT } from './trie';

/** The dictionary's words. A word's id is its place in a depth-first walk of the trie. */
export function openLexicon({ nodes, nodeWords, wordFlags, irregularIds, irregularEnds, irregularText }) {
  const size = wordFlags.length;

  const firstWord = (node) => nodeWords[node] >>> FIRST_WORD_SHIFT;
  const endOfWordsBelow = (node) =>
    node === ROOT ? size : firstWord(node) + (nodeWords[node] & WORD_COUNT_MASK);
  const endOfWordsAt = (node) => (firstChild(nodes, node) ? firstWord(node + 1) : endOfWordsBelow(node));

  function spellIrregular(id) {
    const row = lowerBound(irregularIds, 0, irregularIds.length, id);
    return String.fromCharCode(...irregularText.subarray(irregularEnds[row - 1] ?? 0, irregularEnds[row]));
  }

  function spell(id) {
    const flags = wordFlags[id];
    if (flags & Flag.IRREGULAR) return spellIrregular(id);
    let word = '';
    for (let node = ROOT; id >= endOfWordsAt(node);) {
      node += 1;
      while (id >= endOfWordsBelow(node)) node = nextSibling(nodes, node);
      word += String.fromCharCode(97 + letterOf(nodes, node));
    }
    if (flags & Flag.UPPER_CASE) return word.toUpperCase();
    return flags & Flag.CAPITALISED ? capitalise(word) : word;
  }

  /** The id of a word in any case, or -1. */
  function find(word) {
    const keys = keysOf(word);
    let node = ROOT;
    for (let index = 0; index < keys.length; index++) {
      node = childWith(nodes, node, letterAt(keys, index));
      if (!node) return -1;
    }
    const folded = fold(word);
    for (let id = firstWord(node); id < endOfWordsAt(node); id++) {
      if ((wordFlags[id] & Flag.IRREGULAR ? fold(spellIrregular(id)) : keys) === folded) return id;
    }
    return -1;
  }

  return { size, nodes, flags: wordFlags, firstWord, endOfWordsAt, endOfWordsBelow, spell, find };
}
