/** The first index from `start` to `end` at which the sorted array holds at least `value`; else `end`. */
export function lowerBound(array, start, end, value) {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (array[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
