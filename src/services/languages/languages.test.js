import { createLanguageSettings } from '.';
import { createTestStorage } from '../../../test/createTestServices';

let database;
let messages;

beforeEach(async () => {
  ({ database } = await createTestStorage());
  messages = [];
});

async function start(deviceLanguages = ['en-US'], over = database) {
  const notices = { post: (message) => messages.push(message) };
  const languages = createLanguageSettings({ database: over, notices }, { deviceLanguages });
  await languages.ready;
  return languages;
}

const listed = ({ store }) => store.getState().enabled.map(({ code, layout }) => `${code} ${layout}`);

test.each([
  [['de-AT', 'fr-FR'], ['de qwertz']],
  [['yo-NG', 'fr-FR'], ['fr azerty']],
  [['yo-NG'], ['en qwerty']],
  [[], ['en qwerty']],
  [['no-NO'], ['nb qwerty']],
  [['cs-CZ'], ['cs qwertz']],
  [['sr-Latn-RS'], ['sr latin']],
  [['iw-IL'], ['he standard', 'en qwerty']],
  [['ja-JP'], ['ja 12key', 'en qwerty']],
  [['zh-TW'], ['zh-Hant zhuyin', 'en qwerty']],
  [['zh-Hans-HK'], ['zh-Hans pinyin', 'en qwerty']],
])('a device in %j starts with %j', async (tags, expected) => {
  expect(listed(await start(tags))).toEqual(expected);
});

test('languages, order and layouts survive a restart, whatever the device language becomes', async () => {
  const languages = await start();
  await Promise.all([
    languages.setEnabled('ja', true),
    languages.setEnabled('de', true),
    languages.setEnabled('de', true),
    languages.setLayout('ja', 'qwerty'),
    languages.move('de', 0),
    languages.setEnabled('en', false),
  ]);
  expect(listed(await start(['fr-FR']))).toEqual(['de qwertz', 'ja qwerty']);
});

test('a language that is turned on again has its layout back', async () => {
  const languages = await start();
  await languages.replaceAll([{ code: 'en' }, { code: 'fr', layout: 'qwerty' }]);
  await languages.setEnabled('fr', false);
  const restarted = await start();
  await restarted.setEnabled('fr', true);
  expect(listed(restarted)).toEqual(['en qwerty', 'fr qwerty']);
});

test('the last language stays on, even when two are turned off at once', async () => {
  const languages = await start(['ru-RU']);
  const results = await Promise.all([languages.setEnabled('ru', false), languages.setEnabled('en', false)]);
  expect([results, listed(languages), messages]).toEqual([
    [true, false],
    ['en qwerty'],
    ['Keep at least one language on.'],
  ]);
});

test('an unknown language or layout is refused by name', async () => {
  const languages = await start();
  await expect(languages.setEnabled('tlh', true)).rejects.toThrow('There is no language "tlh".');
  await expect(languages.setLayout('en', 'azerty')).rejects.toThrow('English has no layout "azerty".');
});

test('stored rows that this version does not know are passed over', async () => {
  await database.run(
    "INSERT INTO language_settings (code, enabled, layout, position) VALUES ('tlh', 1, 'qwerty', 0), ('de', 1, 'neo', 1)",
    [],
  );
  expect(listed(await start())).toEqual(['de qwertz']);
});

test('a failed save is undone and reported', async () => {
  const languages = await start(['en-US'], {
    ...database,
    transaction: () => Promise.reject(new Error('disk full')),
  });
  expect(await languages.setEnabled('de', true)).toBe(false);
  expect([listed(languages), messages]).toEqual([
    ['en qwerty'],
    [expect.stringContaining('could not be saved')],
  ]);
});

test('unreadable storage leaves the device language on', async () => {
  const languages = await start(['de-DE'], { all: () => Promise.reject(new Error('corrupt')) });
  expect([listed(languages), messages]).toEqual([
    ['de qwertz'],
    [expect.stringContaining('could not be loaded')],
  ]);
});
