import { createStore } from 'zustand/vanilla';

import { unavailable } from './failures';
import { MIGRATIONS } from './migrations';

// Deleted text must leave the disk: freed space is zeroed, and the journal is emptied by every commit.
// A write-ahead log would keep old pages. Small pages keep the padding of clips small.
const PRAGMAS = `
  PRAGMA page_size = 1024;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA foreign_keys = ON;
`;

const ignore = () => {};

async function inTransaction(connection, work) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. expo-sqlite's own wrapper then reports only the
    // failure of its second rollback, and the cause is lost.
    await connection.execAsync('ROLLBACK').catch(ignore);
    throw error;
  }
}

async function migrate(connection, migrations) {
  const [{ user_version: stored }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (stored > migrations.length) throw unavailable('newer');

  await connection.execAsync(PRAGMAS);
  for (let version = stored; version < migrations.length; version += 1) {
    const script = `${migrations[version]}; PRAGMA user_version = ${version + 1};`;
    await inTransaction(connection, () => connection.execAsync(script));
  }
}

/**
 * The one database. Calls run one at a time, in order, after the migrations, and reject on failure.
 * Inside `transaction`, use only the `tx` that it hands over: a call on the database would wait for ever.
 *
 * @param connect resolves to an object with expo-sqlite's `execAsync`, `getAllAsync` and `runAsync`
 */
export function createDatabase(connect, migrations = MIGRATIONS) {
  const state = createStore(() => ({ status: 'opening', problem: null }));

  async function open() {
    try {
      const connection = await connect();
      await migrate(connection, migrations);
      state.setState({ status: 'open' });
      return connection;
    } catch (cause) {
      const error = cause.status ? cause : unavailable('failed', cause);
      state.setState({ status: error.status, problem: error.message });
      throw error;
    }
  }

  const opening = open();
  const ready = opening.then(ignore, ignore);
  let queue = ready;

  function enqueue(job) {
    const result = queue.then(() => opening).then(job);
    queue = result.then(ignore, ignore);
    return result;
  }

  const statementsOn = (connection) => ({
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    run: (sql, params = []) => connection.runAsync(sql, params),
  });

  return {
    state,
    ready,
    all: (sql, params) => enqueue((connection) => statementsOn(connection).all(sql, params)),
    run: (sql, params) => enqueue((connection) => statementsOn(connection).run(sql, params)),
    transaction: (work) =>
      enqueue((connection) => inTransaction(connection, () => work(statementsOn(connection)))),
  };
}
