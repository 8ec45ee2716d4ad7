// The cost of one word class after another. Seven in eight pairs have their row's usual cost, so a row is that
// cost, a bit for each exception, and the exceptions' costs.

export const wordsPerRow = (classCount) => Math.ceil(classCount / 32);

function countBits(bits) {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** Returns `connect(right, left)`, for the right class of one word and the left class of the next. */
export function openConnections({
  usualCosts,
  exceptionBits,
  exceptionRows,
  exceptionOffsets,
  exceptionCosts,
}) {
  const width = wordsPerRow(usualCosts.length);
  return function connect(right, left) {
    const word = right * width + (left >> 5);
    const bits = exceptionBits[word];
    if ((bits & (1 << left)) === 0) return usualCosts[right];
    return exceptionCosts[exceptionRows[right] + exceptionOffsets[word] + countBits(bits & ~(-1 << left))];
  };
}
