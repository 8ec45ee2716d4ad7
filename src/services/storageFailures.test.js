import { startPhone } from '../../scripts/replay/phone';
import { parseScenario, parseStep } from '../../scripts/replay/scenarioSchema';
import { createStepRunner } from '../../scripts/replay/steps';
import {
  collectNotices,
  createMemoryKeyValue,
  createTestServices,
  createTestStorage,
} from '../../test/createTestServices';
import { createFileDictionaries } from '../../test/fileDictionaries';
import { HOUR, clipPreviews, copy, createMondayClock, numbered } from '../../test/savedText';
import { openSqlJs } from '../../test/sqlJsConnection';
import { versionOneInstall } from '../../test/storageFixtures';
import { createPreviewKeyboard } from '../typing/simulation/createPreviewKeyboard';
import { createServices } from './createServices';
import { createDatabase } from './database/createDatabase';

/** Types, copies and inserts a snippet with the real engine on this storage, and expects all of it to arrive. */
async function typeAndCopy(storage) {
  const phone = await startPhone(parseScenario({ steps: [] }), storage);
  const notices = collectNotices(phone.services);
  const run = createStepRunner(phone);
  const steps = [{ type: 'hello there ' }, { copy: 'x'.repeat(9000) }, { snippet: '{weekday}' }];
  for (const step of steps) await run(parseStep(step));
  expect(phone.simulation.state().text).toBe('hello there Monday');
  await phone.stop();
  return { notices, services: phone.services };
}

describe('a database that cannot be used', () => {
  const scribbled = ({ file }, start, end) => ({ file: Buffer.from(file).fill('garbage', start, end) });

  test.each([
    ['from a newer release', 'newer', /newer release/, () => versionOneInstall('PRAGMA user_version = 99')],
    [
      'without its header',
      'failed',
      /could not be opened/,
      async () => scribbled(await versionOneInstall(), 0, 100),
    ],
    [
      'cut short',
      'failed',
      /could not be opened/,
      async () => ({ file: (await versionOneInstall()).file.subarray(0, 1500) }),
    ],
  ])('%s is left untouched and named, and the keyboard types', async (_, status, message, make) => {
    const { file } = await make();
    const connection = await openSqlJs(file);
    const spies = ['execAsync', 'runAsync', 'getAllAsync'].map((name) => jest.spyOn(connection, name));
    const database = createDatabase(async () => connection);
    const { notices, services } = await typeAndCopy({ database, keyValue: createMemoryKeyValue() });

    expect(services.storageState.getState().status).toBe(status);
    expect(notices.filter((notice) => message.test(notice))).toHaveLength(1);
    expect(await services.snippets.save({ title: '', body: 'new' })).toMatchObject({
      reason: 'storage',
      message: expect.stringMatching(message),
    });
    expect(spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql))).toEqual(['PRAGMA user_version']);
  });

  test('one that is slow to open holds up no key', async () => {
    const database = createDatabase(() => new Promise(() => {}));
    const services = createServices({
      database,
      keyValue: createMemoryKeyValue(),
      clock: createMondayClock(),
      dictionaries: createFileDictionaries(),
    });
    const { keyboard, text, dispose } = createPreviewKeyboard({ services });
    keyboard.resize(400);
    keyboard.activate(keyboard.view.getState().geometry.keys.find(({ label }) => label === 'k'));
    expect(text.getState().text).toBe('K');
    dispose();
  });

  test('damage in one table costs only that table', async () => {
    const install = await versionOneInstall();
    const reader = await openSqlJs(install.file);
    const [{ rootpage }] = await reader.getAllAsync(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'clips'",
      [],
    );
    const storage = await createTestStorage(scribbled(install, (rootpage - 1) * 1024, rootpage * 1024));
    const { notices, services } = await typeAndCopy(storage);

    expect(notices).toContain('Could not keep that copy. The saved data is damaged.');
    expect(await services.snippets.save({ title: '', body: 'new' })).toMatchObject({ ok: true });
    expect(await services.snippets.list()).toHaveLength(3);
  });
});

describe('a full disk', () => {
  test('each failed write is reported and changes nothing, and writes resume when there is room', async () => {
    const storage = await createTestStorage({ file: (await versionOneInstall()).file });
    await storage.database.all('PRAGMA max_page_count = 1');
    const { notices, services } = await typeAndCopy(storage);
    const long = { id: 's1', title: 'Long', body: '語'.repeat(2000) };

    expect(notices).toContainEqual(expect.stringMatching(/keep that copy. Storage is full/));
    expect((await services.snippets.save(long)).message).toMatch(/save the snippet. Storage is full/);
    expect(await clipPreviews(services)).toEqual(['door 4 left', 'hi 👍!']);
    expect(await services.snippets.list()).toMatchObject([{ id: 's2' }, { id: 's1', title: 'Sign-off' }]);

    await storage.database.all('PRAGMA max_page_count = 10000');
    expect(await services.snippets.save(long)).toMatchObject({ ok: true });
  });

  test('a setting that cannot be stored still applies, and the stored one stays', async () => {
    const keyValue = createMemoryKeyValue({ 'settings.sound': '1' });
    keyValue.setItem = () => Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    const services = await createTestServices({ keyValue });

    expect(await services.settings.update({ sound: 4 })).toBe(false);
    expect(services.settings.store.getState().sound).toBe(4);
    expect(keyValue.items.get('settings.sound')).toBe('1');
    expect(collectNotices(services)).toEqual([expect.stringMatching(/the sound level. Storage is full/)]);
  });
});

describe('settings that cannot be read', () => {
  const damage = {
    'damaged values': (keyValue) => keyValue.items.forEach((_, key) => keyValue.items.set(key, '\0?')),
    'a store that fails': (keyValue) => (keyValue.multiGet = () => Promise.reject(new Error('I/O error'))),
  };

  test.each(Object.keys(damage))('%s never let a default retention or limit delete clips', async (name) => {
    const { database, keyValue } = await createTestStorage();
    const clock = { now: () => createMondayClock().now() - 1000 * HOUR };
    const settings = { clipRetention: 'forever' };
    await copy(
      await createTestServices({ database, keyValue, clock, premium: true, settings }),
      ...numbered('n', 40),
    );
    damage[name](keyValue);
    const before = new Map(keyValue.items);

    const phone = await startPhone(
      { ...parseScenario({ steps: [] }), premium: undefined },
      { database, keyValue },
    );
    await createStepRunner(phone)(parseStep({ type: 'hello' }));
    await copy(phone.services, 'new');

    expect(phone.simulation.state().text).toBe('hello');
    expect(await clipPreviews(phone.services)).toHaveLength(41);
    expect(collectNotices(phone.services)).toContainEqual(expect.stringContaining('Could not read'));
    expect(keyValue.items).toEqual(before);
    await phone.stop();
  });
});
