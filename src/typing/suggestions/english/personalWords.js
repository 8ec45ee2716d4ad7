import { EDGE } from './format';
import { keysOf, letterAt } from './text';
import {
  bestCostBelow,
  childWith,
  firstChild,
  MAX_NODES,
  nextSibling,
  packNode,
  ROOT,
  withCost,
  withSibling,
} from './trie';

// A learned word adds `SHARE × weight / (all weights + NEWCOMER)` to its probability. NEWCOMER keeps the first few
// words from taking the whole share, and MOST_WEIGHT lets a new word count among very many old ones.
const SHARE = 0.15;
const NEWCOMER = 500;
const MOST_WEIGHT = 20000;
const MOST_PROBABILITY = 0.01;

// A node's cost is ZERO_COST_LOG - ln(weight), so that it need not change when the total does.
const ZERO_COST_LOG = 12;
const NEVER = 32;

const indexes = new WeakMap();

/**
 * The learned words as a trie that the same beam can search. It grows in place. Each word hangs from its last letter
 * as an EDGE node, so every letter is born with a child, and a first child is always the next node.
 */
function createIndex(vocabulary) {
  let nodes = new Uint32Array(64);
  let size = 2;
  let totalCount = 0;
  const entries = new Map();
  nodes[ROOT] = packNode({ sibling: 0, hasChildren: true, letter: EDGE, cost: 0 });
  nodes[1] = packNode({ sibling: 0, hasChildren: false, letter: EDGE, cost: NEVER });

  function addChild(parent, letter) {
    if (size === nodes.length) {
      const grown = new Uint32Array(size * 2);
      grown.set(nodes);
      nodes = grown;
    }
    const node = size++;
    const first = parent + 1;
    const sibling = node === first ? 0 : nextSibling(nodes, first);
    nodes[node] = packNode({ sibling, hasChildren: letter !== EDGE, letter, cost: NEVER });
    if (node !== first) nodes[first] = withSibling(nodes[first], node);
    return node;
  }

  function endFor(parent, entry) {
    for (let child = firstChild(nodes, parent); child; child = nextSibling(nodes, child)) {
      if (entries.get(child)?.word === entry.word) return child;
    }
    return addChild(parent, EDGE);
  }

  function update(entry, change) {
    totalCount += change;
    const keys = keysOf(entry.word);
    if (!keys || size + keys.length >= MAX_NODES) return;
    const path = [ROOT];
    for (let at = 0; at < keys.length; at++) {
      const parent = path[at];
      const isNewborn = parent === size - 1;
      const child = isNewborn ? 0 : childWith(nodes, parent, letterAt(keys, at));
      path.push(child || addChild(parent, letterAt(keys, at)));
    }
    const end = endFor(path[keys.length], entry);
    entries.set(end, entry);

    // Costs above a word only fall. One left too low by a forgotten word costs a little search, and nothing else.
    const cost = Math.min(NEVER, ZERO_COST_LOG - Math.log(vocabulary.weigh(entry)));
    nodes[end] = withCost(nodes[end], cost);
    for (const node of path) if (cost < bestCostBelow(nodes, node)) nodes[node] = withCost(nodes[node], cost);
    index.version += 1;
  }

  const probabilityPerWeight = () => SHARE / (Math.min(totalCount, MOST_WEIGHT) + NEWCOMER);

  const index = {
    version: 0,
    nodes: () => nodes,
    isEmpty: () => totalCount === 0,

    /** The entry at an EDGE node, unless it has been removed. */
    entryAt(node) {
      const entry = entries.get(node);
      return entry && entry.count > 0 ? entry : null;
    },

    probabilityOf: (entry) => Math.min(MOST_PROBABILITY, vocabulary.weigh(entry) * probabilityPerWeight()),

    /** Added to a node's cost, this gives the cost of the weightiest word below it. */
    costOffset: () => -Math.log(probabilityPerWeight()) - ZERO_COST_LOG,
  };
  vocabulary.watch(update);
  return index;
}

export function personalWordsOf(vocabulary) {
  if (!indexes.has(vocabulary)) indexes.set(vocabulary, createIndex(vocabulary));
  return indexes.get(vocabulary);
}
