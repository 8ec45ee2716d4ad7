import initSqlJs from 'sql.js';

let engine;

/** Real SQLite in memory, behind the three expo-sqlite calls that the database uses. */
export async function openSqlJs(bytes) {
  engine ??= initSqlJs();
  const sqlite = new (await engine).Database(bytes && Uint8Array.from(bytes));
  // Replay makes tens of thousands of fresh installs on one connection, so statements are prepared once.
  const prepared = new Map();

  function query(sql, params) {
    if (!prepared.has(sql)) prepared.set(sql, sqlite.prepare(sql));
    const statement = prepared.get(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    execAsync: async (sql) => void sqlite.run(sql),
    getAllAsync: async (sql, params) => query(sql, params),
    async runAsync(sql, params) {
      query(sql, params);
      return { changes: sqlite.getRowsModified() };
    },

    /** Ends the connection and gives the database file. As after a crash, what was not committed is undone. */
    kill() {
      // The savepoint opens a transaction if there is none, so that there is always one to roll back.
      sqlite.run('SAVEPOINT dying; ROLLBACK');
      const file = Buffer.from(sqlite.export());
      sqlite.close();
      prepared.clear();
      return file;
    },
  };
}
