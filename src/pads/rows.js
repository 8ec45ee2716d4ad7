const COMBINING = /[\u0300-\u036f]/;
const NARROW = /[ !'(),./:;[\]`|\\´·˘˙ˊˋ°ijl\uff61-\uff9f]/;
// From arrows upwards nearly every character comes from a font of full squares.
const FIRST_WIDE = '\u2190';

function emsOf(character) {
  if (COMBINING.test(character)) return 0;
  if (NARROW.test(character)) return 0.45;
  return character >= FIRST_WIDE ? 1 : 0.75;
}

/** A generous guess at a text's width, in ems. Laying out hundreds of faces to know would be too slow. */
export const guessEms = (text) => [...text].reduce((sum, character) => sum + emsOf(character), 0);

/** Fills rows in order, each with as many items as fit in `room` and with one at least. */
export function packRows(items, room, sizeOf) {
  const rows = [];
  let used = Infinity;
  for (const item of items) {
    const size = sizeOf(item);
    if (used + size > room) {
      rows.push([]);
      used = 0;
    }
    rows[rows.length - 1].push(item);
    used += size;
  }
  return rows;
}
