import { Flag } from './format';
import { lowerBound } from './lowerBound';
import { capitalise, fold, keysOf, letterAt } from './text';
import { childWith, letterOf, nextSibling, ROOT } from './trie';

// The words below a node have consecutive ids: the first (17 bits) and how many (15).
export const FIRST_WORD_SHIFT = 15;
export const WORD_COUNT_MASK = (1 << 15) - 1;

/** The dictionary's words. A word's id is its place in a depth-first walk of the trie. */
export function openLexicon({ nodes, nodeWords, wordFlags, irregularIds, irregularEnds, irregularText }) {
  const size = wordFlags.length;
  const nodeCount = nodes.length;

  const firstWord = (node) => nodeWords[node] >>> FIRST_WORD_SHIFT;
  function endOfWordsBelow(node) {
    const packed = nodeWords[node];
    return node === 0 ? size : (packed >>> FIRST_WORD_SHIFT) + (packed & WORD_COUNT_MASK);
  }

  // The next node's words come next, whether it is a child or not.
  const endOfWordsAt = (node) => (node + 1 < nodeCount ? nodeWords[node + 1] >>> FIRST_WORD_SHIFT : size);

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
