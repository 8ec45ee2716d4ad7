// In marked text, ‸ is the cursor and «…» a selection.

export function parseMarked(marked) {
  const cursor = marked.indexOf('‸');
  if (cursor >= 0) return { text: marked.replace('‸', ''), start: cursor, end: cursor };
  const [, before, selected, after] = /^([^«]*)«([^»]*)»(.*)$/s.exec(marked) ?? [];
  if (before === undefined) throw new Error('The text needs a ‸ for the cursor or «…» for a selection.');
  return { text: before + selected + after, start: before.length, end: before.length + selected.length };
}

export function mark({ text, start, end }) {
  return text.slice(0, start) + (start === end ? '‸' : `«${text.slice(start, end)}»`) + text.slice(end);
}
