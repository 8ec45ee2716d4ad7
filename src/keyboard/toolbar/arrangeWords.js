/** The strip's left, middle and right: the best word in the middle, and the word as typed on its left. */
export function arrangeWords(suggestions) {
  const shown = suggestions.slice(0, 3);
  const middle = shown.find(({ role }) => role === 'correction') ?? shown[0];
  const others = shown.filter((suggestion) => suggestion !== middle);
  const left = others.find(({ role }) => role === 'typed') ?? others[0];
  return [left, middle, others.find((suggestion) => suggestion !== left)];
}
