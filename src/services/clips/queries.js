const NEXT_SEQUENCE = '(SELECT coalesce(max(sequence), 0) + 1 FROM clips)';

const toEntry = (row) => ({
  id: row.id,
  preview: row.preview,
  pinned: row.pinned === 1,
  copiedAt: row.copied_at,
});

/** Adds a copy, or moves an equal one to the top. Order is by a counter, since the clock can be set back. */
export async function upsertClip(tx, { text, preview, copiedAt, capped }) {
  // As JSON, because the SQLite bindings cut a text at a NUL and replace half a surrogate pair.
  const json = JSON.stringify(text);
  const { changes } = await tx.run(
    `UPDATE clips SET sequence = ${NEXT_SEQUENCE}, copied_at = ?, capped = ?
     WHERE length = ? AND preview = ? AND text_json = ?`,
    [copiedAt, Number(capped), text.length, preview, json],
  );
  if (changes > 0) return;
  await tx.run(
    `INSERT INTO clips (sequence, copied_at, capped, length, preview, text_json)
     VALUES (${NEXT_SEQUENCE}, ?, ?, ?, ?, ?)`,
    [copiedAt, Number(capped), text.length, preview, json],
  );
}

/** Only `capped` clips count: those held when Premium ended stay until retention ends. */
export const dropBeyondCap = (tx, cap) =>
  tx.run(
    `DELETE FROM clips WHERE rowid IN (
       SELECT rowid FROM clips WHERE capped = 1 AND pinned = 0 ORDER BY sequence DESC LIMIT -1 OFFSET ?)`,
    [cap],
  );

export const liftCap = (tx) => tx.run('UPDATE clips SET capped = 0 WHERE capped = 1');

export const dropOlderThan = (tx, time) =>
  tx.run('DELETE FROM clips WHERE pinned = 0 AND copied_at < ?', [time]);

export async function hasOlderThan(tx, time) {
  const rows = await tx.all('SELECT 1 FROM clips WHERE pinned = 0 AND copied_at < ? LIMIT 1', [time]);
  return rows.length > 0;
}

export const dropUnpinned = (tx) => tx.run('DELETE FROM clips WHERE pinned = 0');

export const dropClip = (tx, id) => tx.run('DELETE FROM clips WHERE id = ?', [id]);

export const setPinned = (tx, id, pinned) =>
  tx.run('UPDATE clips SET pinned = ? WHERE id = ?', [Number(pinned), id]);

export async function countOtherPins(tx, id) {
  const [{ pins }] = await tx.all('SELECT count(*) AS pins FROM clips WHERE pinned = 1 AND id != ?', [id]);
  return pins;
}

export async function selectPage(tx, limit, offset) {
  const rows = await tx.all(
    'SELECT id, pinned, copied_at, preview FROM clips ORDER BY pinned DESC, sequence DESC LIMIT ? OFFSET ?',
    [limit, offset],
  );
  return rows.map(toEntry);
}

export async function selectText(tx, id) {
  const [row] = await tx.all('SELECT text_json FROM clips WHERE id = ?', [id]);
  return row ? JSON.parse(row.text_json) : null;
}

export async function selectLatest(tx) {
  const [row] = await tx.all(
    'SELECT id, pinned, copied_at, preview, text_json FROM clips ORDER BY sequence DESC LIMIT 1',
  );
  return row ? { ...toEntry(row), text: JSON.parse(row.text_json) } : null;
}
