// Words filed by reading in a trie. Nodes are numbered breadth first, so a node's children are
// consecutive and sorted by label, and so are its entries, cheapest first. Node 0 is the root.

/** A cost is -ln(probability) in tenths, so that it fits a byte. */
export const MAX_COST = 255;

/** Rising offsets are stored as one 32-bit base a block and a 16-bit remainder each. */
export const BLOCK_BITS = 5;
const offsets = (bases, remainders) => (index) => bases[index >> BLOCK_BITS] + remainders[index];

export function openLexicon(sections) {
  const { labels, costs, cheapest, text } = sections;
  const firstChild = offsets(sections.childBases, sections.childOffsets);
  const textStart = offsets(sections.textBases, sections.textOffsets);

  return {
    labels,
    costs,
    /** By node: the lowest cost of any entry at or below it. */
    cheapest,
    /** A node's children end where those of the next node begin, and likewise its entries. */
    firstChild,
    firstEntry: offsets(sections.entryBases, sections.entryOffsets),
    textOf: (entry) => String.fromCharCode.apply(null, text.subarray(textStart(entry), textStart(entry + 1))),

    /** The first child whose label is at least `label`, or the end of the children. */
    childFrom(node, label) {
      let low = firstChild(node);
      let high = firstChild(node + 1);
      while (low < high) {
        const middle = (low + high) >> 1;
        if (labels[middle] < label) low = middle + 1;
        else high = middle;
      }
      return low;
    },
  };
}
