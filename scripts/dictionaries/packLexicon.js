import { BLOCK_BITS, MAX_COST } from '../../src/typing/composers/common/lexicon';

function packOffsets(name, values) {
  const bases = Uint32Array.from(
    { length: ((values.length - 1) >> BLOCK_BITS) + 1 },
    (_, block) => values[block << BLOCK_BITS],
  );
  const remainders = Uint16Array.from(values, (value, index) => {
    const remainder = value - bases[index >> BLOCK_BITS];
    if (remainder > 0xffff) throw new Error(`A block of ${name} offsets does not fit 16 bits.`);
    return remainder;
  });
  return { [`${name}Bases`]: bases, [`${name}Offsets`]: remainders };
}

function runningTotals(items, sizeOf, start = 0) {
  const totals = [start];
  items.forEach((item, index) => totals.push(totals[index] + sizeOf(item)));
  return totals;
}

const newNode = (label) => ({ label, children: new Map(), entries: [], cheapest: MAX_COST });
export const toCostByte = (cost) => Math.max(0, Math.min(MAX_COST, Math.round(cost)));

/**
 * Packs words `{ labels, text, cost, searchCost? }` into the sections that `openLexicon` reads.
 * A reading's entries are ordered by `searchCost`, which is `cost` unless given. `entries` has them in the file's order.
 */
export function packLexicon(words, LabelArray) {
  const rank = (word) => word.searchCost ?? word.cost;
  const root = newNode(0);
  for (const word of words) {
    let node = root;
    for (const label of word.labels) {
      if (!node.children.has(label)) node.children.set(label, newNode(label));
      node = node.children.get(label);
      node.cheapest = Math.min(node.cheapest, toCostByte(rank(word)));
    }
    node.entries.push(word);
  }

  const nodes = [root];
  for (const node of nodes) nodes.push(...[...node.children.values()].sort((a, b) => a.label - b.label));
  const entries = nodes.flatMap((node) => node.entries.sort((a, b) => rank(a) - rank(b)));
  const text = entries.map((entry) => entry.text).join('');

  return {
    entries,
    sections: {
      labels: LabelArray.from(nodes, (node) => node.label),
      cheapest: Uint8Array.from(nodes, (node) => node.cheapest),
      costs: Uint8Array.from(entries, (entry) => toCostByte(entry.cost)),
      text: toCodeUnits(text),
      ...packOffsets(
        'child',
        runningTotals(nodes, (node) => node.children.size, 1),
      ),
      ...packOffsets(
        'entry',
        runningTotals(nodes, (node) => node.entries.length),
      ),
      ...packOffsets(
        'text',
        runningTotals(entries, (entry) => entry.text.length),
      ),
    },
  };
}

export const toCodeUnits = (text) =>
  Uint16Array.from({ length: text.length }, (_, index) => text.charCodeAt(index));
