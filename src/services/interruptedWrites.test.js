import { createTestServices, createTestStorage } from '../../test/createTestServices';
import { addSnippets, copy, createMondayClock, numbered } from '../../test/savedText';
import { openSqlJs } from '../../test/sqlJsConnection';
import { versionOneInstall } from '../../test/storageFixtures';
import { createDatabase } from './database/createDatabase';

async function contentsOf(file) {
  const connection = await openSqlJs(file);
  const all = (sql) => connection.getAllAsync(sql, []);
  const contents = { check: await all('PRAGMA integrity_check'), version: await all('PRAGMA user_version') };
  for (const { name } of await all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    // New rows get random ids.
    contents[name] = (await all(`SELECT * FROM ${name}`)).map(({ id, padding, ...row }) => row);
  }
  connection.kill();
  return contents;
}

/** Runs `work` on a connection that stops for good after `allowed` statements, and gives what is on disk. */
async function dieAfter(allowed, file, work) {
  const connection = await openSqlJs(file);
  let left = allowed;
  let die;
  const died = new Promise((resolve) => (die = () => resolve(false)));
  const mortal = (name) => (sql, params) => (left-- > 0 ? connection[name](sql, params) : new Promise(die));
  const [execAsync, getAllAsync, runAsync] = ['execAsync', 'getAllAsync', 'runAsync'].map(mortal);
  const database = createDatabase(async () => ({ execAsync, getAllAsync, runAsync }));
  const living = createTestServices({ database, clock: createMondayClock() }).then(work);
  const finished = await Promise.race([died, living.then(() => true)]);
  return { finished, file: connection.kill() };
}

async function fullFreeInstall() {
  const { database, keyValue, connection } = await createTestStorage({
    file: (await versionOneInstall()).file,
  });
  const services = await createTestServices({ database, keyValue, clock: createMondayClock() });
  await copy(services, ...numbered('n', 20));
  await addSnippets(services, numbered('s', 4), 'c1');
  return connection.kill();
}

test.each([
  ['the first start', async () => undefined, () => {}],
  ['a copy that pushes out the oldest', fullFreeInstall, (services) => copy(services, 'newest')],
  ['a new snippet', fullFreeInstall, (services) => addSnippets(services, ['new'])],
  ['a move', fullFreeInstall, ({ snippets }) => snippets.move('s1', 's2')],
  ['deleting a category', fullFreeInstall, ({ snippets }) => snippets.removeCategory('c1')],
  ['a change of languages', fullFreeInstall, ({ languages }) => languages.setEnabled('fr', true)],
])('when the process dies during %s, it happens whole or not at all', async (_, prepare, work) => {
  const file = await prepare();
  const before = await contentsOf(file);
  const after = await contentsOf((await dieAfter(Infinity, file, work)).file);
  expect(after).not.toEqual(before);

  for (let allowed = 0, finished = false; !finished; allowed += 1) {
    const outcome = await dieAfter(allowed, file, work);
    expect([before, after]).toContainEqual(await contentsOf(outcome.file));
    expect((await createTestStorage(outcome)).database.state.getState().status).toBe('open');
    finished = outcome.finished;
  }
});
