import { openSqlJs } from '../../../test/sqlJsConnection';
import { createDatabase } from './createDatabase';

const FIRST = 'CREATE TABLE notes (text TEXT NOT NULL)';
const SECOND = "ALTER TABLE notes ADD COLUMN colour TEXT DEFAULT 'red'";

async function open(migrations, file) {
  const connection = await openSqlJs(file);
  return { connection, database: createDatabase(async () => connection, migrations) };
}

async function fileAtVersionOne() {
  const { database, connection } = await open([FIRST]);
  await database.run('INSERT INTO notes VALUES (?)', ['kept']);
  return connection.kill();
}

test('only the migrations that a file lacks are run', async () => {
  const { database } = await open([FIRST, SECOND], await fileAtVersionOne());
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept', colour: 'red' }]);
  expect(await database.all('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  expect(database.state.getState()).toEqual({ status: 'open', problem: null });
});

test('a migration that fails halfway leaves the file as it was', async () => {
  const file = await fileAtVersionOne();
  const { database, connection } = await open([FIRST, 'DELETE FROM notes; DROP TABLE missing'], file);
  await expect(database.all('SELECT * FROM notes')).rejects.toMatchObject({ status: 'failed' });
  expect(connection.kill().equals(file)).toBe(true);
});

test('a call made during a transaction waits, and is not rolled back with it', async () => {
  const { database } = await open([FIRST]);
  const failing = database.transaction(async (tx) => {
    await tx.run("INSERT INTO notes VALUES ('undone')");
    await new Promise(setImmediate);
    await tx.run('INSERT INTO notes VALUES (NULL)');
  });
  const writing = database.run("INSERT INTO notes VALUES ('kept')");
  await expect(failing).rejects.toThrow('NOT NULL');
  await writing;
  expect(await database.all('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
