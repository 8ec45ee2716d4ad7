import { createServices } from '../src/services/createServices';
import { createDatabase } from '../src/services/database/createDatabase';
import { systemClock } from '../src/typing/clock';
import { createFileDictionaries } from './fileDictionaries';
import { openSqlJs } from './sqlJsConnection';

/** The part of async-storage that the app uses, over a Map that tests can read as `items`. */
export function createMemoryKeyValue(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  };
}

/**
 * Storage on real SQLite: fresh, or from a database `file` and stored `items`.
 * `reset()` makes it a fresh install again, far faster than opening another.
 */
export async function createTestStorage({ file, items } = {}) {
  const connection = await openSqlJs(file);
  const database = createDatabase(async () => connection);
  const keyValue = createMemoryKeyValue(items);
  await database.ready;

  async function reset() {
    await database.transaction(async (tx) => {
      const tables = await tx.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
      for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
    });
    keyValue.items.clear();
  }

  return { database, keyValue, connection, reset };
}

let dictionaries;

/**
 * Loaded services. Takes any argument of createServices (pass the same `database` and `keyValue` again to
 * restart), and also `premium` and `settings`, which are applied as the user would.
 */
export async function createTestServices({ premium, settings, ...overrides } = {}) {
  dictionaries ??= createFileDictionaries();
  const services = createServices({
    ...(overrides.database ? { keyValue: createMemoryKeyValue() } : await createTestStorage()),
    clock: systemClock,
    locale: 'en-US',
    deviceLanguages: ['en-US'],
    dictionaries,
    ...overrides,
  });
  await services.ready;
  if (premium !== undefined) await services.premium.setPremium(premium);
  if (settings) await services.settings.update(settings);
  return services;
}

/** Every notice posted so far and from now on, as a growing list. */
export function collectNotices({ notices }) {
  const messages = [];
  notices.subscribe((message) => messages.push(message));
  return messages;
}
