import { MAX_COST } from '../../src/typing/composers/common/lexicon';
import { wordsPerRow } from '../../src/typing/composers/japanese/connections';
import { toCostByte } from '../dictionaries/packLexicon';

function commonest(costs) {
  const counts = new Array(MAX_COST + 1).fill(0);
  costs.forEach((cost) => (counts[cost] += 1));
  return counts.indexOf(Math.max(...counts));
}

/** Packs `connect(right, left)` for `size` classes into the sections that `openConnections` reads. */
export function packConnections(size, connect) {
  const width = wordsPerRow(size);
  const usualCosts = new Uint8Array(size);
  const exceptionRows = new Uint32Array(size);
  const exceptionBits = new Int32Array(size * width);
  const exceptionOffsets = new Uint16Array(size * width);
  const exceptions = [];

  for (let right = 0; right < size; right += 1) {
    const costs = Array.from({ length: size }, (_, left) => toCostByte(connect(right, left)));
    usualCosts[right] = commonest(costs);
    exceptionRows[right] = exceptions.length;
    costs.forEach((cost, left) => {
      const word = right * width + (left >> 5);
      if (left % 32 === 0) exceptionOffsets[word] = exceptions.length - exceptionRows[right];
      if (cost === usualCosts[right]) return;
      exceptionBits[word] |= 1 << left;
      exceptions.push(cost);
    });
  }
  return {
    usualCosts,
    exceptionRows,
    exceptionBits,
    exceptionOffsets,
    exceptionCosts: Uint8Array.from(exceptions),
  };
}
