import { EDGE, Flag } from '../../src/typing/suggestions/english/format';
import { FIRST_WORD_SHIFT, WORD_COUNT_MASK } from '../../src/typing/suggestions/english/lexicon';
import { letterAt } from '../../src/typing/suggestions/english/text';
import { packNode } from '../../src/typing/suggestions/english/trie';

function growTrie(words, costs) {
  const createNode = (letter) => ({ letter, cost: Infinity, ids: [], children: [] });
  const root = createNode(EDGE);
  words.forEach(({ keys }, id) => {
    let node = root;
    for (let at = 0; at < keys.length; at++) {
      const letter = letterAt(keys, at);
      if (!node.children.some((child) => child.letter === letter)) node.children.push(createNode(letter));
      node = node.children.find((child) => child.letter === letter);
      node.cost = Math.min(node.cost, costs[id]);
    }
    node.ids.push(id);
  });
  return root;
}

/** Lays the trie out depth first, likeliest child first. `order` lists the words' old ids by their new ones. */
export function packLexicon(words, costs) {
  const nodes = [];
  const nodeWords = [];
  const order = [];
  (function place({ letter, cost, ids, children }, isLast) {
    const at = nodes.push(0) - 1;
    const first = order.length;
    order.push(...ids);
    children.sort((a, b) => a.cost - b.cost).forEach((child) => place(child, child === children.at(-1)));
    nodes[at] = packNode({
      sibling: isLast ? 0 : nodes.length,
      hasChildren: children.length > 0,
      letter,
      cost,
    });
    nodeWords[at] = (first << FIRST_WORD_SHIFT) | ((order.length - first) & WORD_COUNT_MASK);
  })(growTrie(words, costs), true);

  const irregularIds = [...order.keys()].filter((id) => words[order[id]].flags & Flag.IRREGULAR);
  const spellings = irregularIds.map((id) => words[order[id]].text);
  let end = 0;
  return {
    order,
    sections: {
      nodes: Uint32Array.from(nodes),
      nodeWords: Uint32Array.from(nodeWords),
      wordFlags: Uint8Array.from(order, (id) => words[id].flags),
      irregularIds: Uint32Array.from(irregularIds),
      irregularEnds: Uint32Array.from(spellings, (text) => (end += text.length)),
      irregularText: Uint16Array.from(spellings.join(''), (character) => character.charCodeAt(0)),
    },
  };
}
