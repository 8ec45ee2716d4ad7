const EXISTING_CATEGORY = '(SELECT id FROM categories WHERE id = ?)';

export function selectPage(tx, { categoryId, limit, offset }) {
  const filter = categoryId === null ? [] : [categoryId];
  return tx.all(
    `SELECT id, title, body, category_id AS categoryId, position,
            created_at AS createdAt, updated_at AS updatedAt
     FROM snippets ${categoryId === null ? '' : 'WHERE category_id = ?'}
     ORDER BY position LIMIT ? OFFSET ?`,
    [...filter, limit, offset],
  );
}

export async function selectOldestIds(tx, count) {
  const rows = await tx.all('SELECT id FROM snippets ORDER BY created_at, rowid LIMIT ?', [count]);
  return rows.map((row) => row.id);
}

/** A new snippet goes first, where it can be seen however long the list is. */
export async function insertSnippet(tx, { title, body, categoryId }, now) {
  const [{ id }] = await tx.all(
    `INSERT INTO snippets (title, body, category_id, position, created_at, updated_at)
     VALUES (?, ?, ${EXISTING_CATEGORY}, (SELECT coalesce(min(position), 1) - 1 FROM snippets), ?, ?)
     RETURNING id`,
    [title, body, categoryId, now, now],
  );
  return id;
}

export const updateSnippet = (tx, id, { title, body, categoryId }, now) =>
  tx.run(
    `UPDATE snippets SET title = ?, body = ?, category_id = ${EXISTING_CATEGORY}, updated_at = ? WHERE id = ?`,
    [title, body, categoryId, now, id],
  );

export const deleteSnippet = (tx, id) => tx.run('DELETE FROM snippets WHERE id = ?', [id]);

/** Puts a snippet in another's place and shifts those between, so it also works within one category. */
export async function moveSnippet(tx, id, targetId) {
  const [places] = await tx.all(
    `SELECT moved.position AS origin, target.position AS destination
     FROM snippets moved, snippets target WHERE moved.id = ? AND target.id = ?`,
    [id, targetId],
  );
  if (!places) return;
  const { origin, destination } = places;
  await tx.run(
    `UPDATE snippets SET position = CASE id WHEN ? THEN ? ELSE position + ? END
     WHERE position BETWEEN ? AND ?`,
    [
      id,
      destination,
      Math.sign(origin - destination),
      Math.min(origin, destination),
      Math.max(origin, destination),
    ],
  );
}

export const selectCategories = (tx) => tx.all('SELECT id, name, position FROM categories ORDER BY position');

export async function insertCategory(tx, name) {
  const [{ id }] = await tx.all(
    `INSERT INTO categories (name, position)
     VALUES (?, (SELECT coalesce(max(position), -1) + 1 FROM categories)) RETURNING id`,
    [name],
  );
  return id;
}

export const renameCategory = (tx, id, name) =>
  tx.run('UPDATE categories SET name = ? WHERE id = ?', [name, id]);

/** Its snippets stay: the foreign key clears their category. */
export const deleteCategory = (tx, id) => tx.run('DELETE FROM categories WHERE id = ?', [id]);
