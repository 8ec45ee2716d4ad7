// A row is { weight, cells }: its share of the height, and keys with `left` and `width` as fractions of the row.

const WIDEST_SIDE_KEY = 0.16;

/** Keys side by side, each as wide as its share. */
export function sharedRow(keys, shares = keys.map(() => 1), weight = 1) {
  const total = shares.reduce((sum, share) => sum + share, 0);
  let left = 0;
  const cells = keys.map((key, index) => {
    const cell = { key, left, width: shares[index] / total };
    left += cell.width;
    return cell;
  });
  return { weight, cells };
}

/** Character keys on a grid of `columns`, centred between optional side keys. */
function flankedRow(keys, { columns, stretch, start, end }) {
  const sides = (start ? 1 : 0) + (end ? 1 : 0);
  const keyWidth = Math.min(stretch / columns, (1 - sides / columns) / keys.length);
  const spare = 1 - keyWidth * keys.length;
  const sideWidth = sides && Math.min(spare / sides, WIDEST_SIDE_KEY);
  const first = (start ? sideWidth : 0) + (spare - sides * sideWidth) / 2;
  const cells = keys.map((key, index) => ({ key, left: first + index * keyWidth, width: keyWidth }));
  if (start) cells.unshift({ key: start, left: 0, width: sideWidth });
  if (end) cells.push({ key: end, left: 1 - sideWidth, width: sideWidth });
  return { weight: 1, cells };
}

/** Rows of character keys, with a modifier and backspace flanking the last. */
export function typewriterRows(keyRows, modifier, backspace, { stretch, swapSides }) {
  const last = keyRows.length - 1;
  const columns = Math.max(...keyRows.map((keys) => keys.length));
  const flanks = swapSides ? { start: backspace, end: modifier } : { start: modifier, end: backspace };
  return keyRows.map((keys, index) => flankedRow(keys, { columns, stretch, ...(index === last && flanks) }));
}

/** Three large keys between two function columns, as on 12-key layouts and number pads. */
export function columnRow(start, keys, end, { stretch, swapSides }) {
  const large = 0.22 * stretch;
  const side = (1 - 3 * large) / 2;
  const ordered = swapSides ? [end, ...keys, start] : [start, ...keys, end];
  return sharedRow(ordered, [side, large, large, large, side]);
}
