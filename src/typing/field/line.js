// The line around the cursor, for fancy text, stamps and the direction of cursor keys.

// A longer line is refused rather than converted in part.
export const LONGEST_LINE = 5000;

export function lineAround({ before, after }) {
  return { before: before.slice(before.lastIndexOf('\n') + 1), after: after.split('\n', 1)[0] };
}

/** Reads the selection, or else the cursor's line. Null when it is too long to read whole. */
export async function readLine(field) {
  // A read that is already under way would answer with the usual, shorter reach.
  await field.read();
  await field.read(LONGEST_LINE + 1);
  const { before, after } = field.selected ? { before: '', after: '' } : lineAround(field);
  const text = before + field.selected + after;
  return text.length > LONGEST_LINE ? null : { text, before: before.length, after: after.length };
}
