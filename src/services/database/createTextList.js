import { createStore } from 'zustand/vanilla';

/**
 * A short table of distinct texts, held whole in `store` as `{ items, error }`, newest first.
 * `items` is null until it has been read. Changes reject on failure, and leave the store as it was.
 */
export function createTextList({ database, clock }, { table, column, timeColumn, limit }) {
  const store = createStore(() => ({ items: null, error: null }));
  // A replaced row gets the highest rowid, so the order holds even when the phone's clock is set back.
  const newestFirst = `FROM ${table} ORDER BY rowid DESC`;

  async function reload() {
    try {
      const rows = await database.all(`SELECT ${column} AS text ${newestFirst}`, []);
      store.setState({ items: rows.map(({ text }) => text), error: null });
    } catch (error) {
      store.setState({ error });
    }
  }

  async function put(text) {
    await database.transaction(async (tx) => {
      await tx.run(`INSERT OR REPLACE INTO ${table} (${column}, ${timeColumn}) VALUES (?, ?)`, [
        text,
        clock.now(),
      ]);
      if (limit)
        await tx.run(`DELETE FROM ${table} WHERE rowid NOT IN (SELECT rowid ${newestFirst} LIMIT ?)`, [
          limit,
        ]);
    });
    await reload();
  }

  async function remove(text) {
    await database.run(`DELETE FROM ${table} WHERE ${column} = ?`, [text]);
    await reload();
  }

  return { store, ready: reload(), reload, put, remove };
}
