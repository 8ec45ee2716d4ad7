// A trie node is one number: next sibling (19 bits, 0 for none), has children (1), letter (5), and the cost of the
// likeliest word below it (7, in quarters). A node's first child is the node after it.
export const SIBLING_SHIFT = 13;
export const HAS_CHILDREN = 1 << 12;
export const LETTER_SHIFT = 7;
export const LETTER_MASK = 31;
export const NODE_COST_MASK = 127;
export const NODE_COST_STEP = 1 / 4;
export const MAX_NODES = 1 << 19;

export const ROOT = 0;

/** Node 0 is the root, which is nobody's child or sibling, so these give 0 for "none". */
export const firstChild = (nodes, node) => (nodes[node] & HAS_CHILDREN ? node + 1 : 0);
export const nextSibling = (nodes, node) => nodes[node] >>> SIBLING_SHIFT;

export const letterOf = (nodes, node) => (nodes[node] >> LETTER_SHIFT) & LETTER_MASK;
export const bestCostBelow = (nodes, node) => (nodes[node] & NODE_COST_MASK) * NODE_COST_STEP;

export function childWith(nodes, node, letter) {
  let child = nodes[node] & HAS_CHILDREN ? node + 1 : 0;
  while (child !== 0) {
    const packed = nodes[child];
    if (((packed >> LETTER_SHIFT) & LETTER_MASK) === letter) return child;
    child = packed >>> SIBLING_SHIFT;
  }
  return 0;
}

export const withSibling = (packed, sibling) =>
  (packed & ((1 << SIBLING_SHIFT) - 1)) | (sibling << SIBLING_SHIFT);

export const withCost = (packed, cost) =>
  (packed & ~NODE_COST_MASK) | Math.max(0, Math.min(NODE_COST_MASK, Math.floor(cost / NODE_COST_STEP)));

export const packNode = ({ sibling, hasChildren, letter, cost }) =>
  withCost(withSibling((hasChildren ? HAS_CHILDREN : 0) | (letter << LETTER_SHIFT), sibling), cost);
