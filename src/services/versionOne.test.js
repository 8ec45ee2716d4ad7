import { collectNotices, createTestServices, createTestStorage } from '../../test/createTestServices';
import { versionOneInstall } from '../../test/storageFixtures';
import { createSkins } from './skins/createSkins';

test('a version 1 database and its settings open whole', async () => {
  const install = await versionOneInstall();
  const { database, keyValue } = await createTestStorage(install);
  const services = await createTestServices({ database, keyValue });
  const { clips, languages, learnedWords, premium, settings, snippets } = services;

  const stored = Object.entries(install.items).filter(([key]) => key.startsWith('settings.'));
  expect(settings.store.getState()).toMatchObject(
    Object.fromEntries(stored.map(([key, json]) => [key.split('.')[1], JSON.parse(json)])),
  );
  expect(premium.store.getState().premium).toBe(true);
  expect(languages.store.getState().enabled).toEqual([
    { code: 'ja', layout: 'qwerty' },
    { code: 'en', layout: '12key' },
  ]);

  expect(await snippets.listCategories()).toMatchObject([{ name: 'Work' }, { name: 'Home' }]);
  expect(await snippets.list()).toMatchObject([
    { title: '', body: 'Today is {weekday}', categoryId: null },
    { title: 'Sign-off', body: 'Best,\nZoë', categoryId: 'c1' },
  ]);

  await clips.capture({ text: 'hi 👍!' }, { capture: true });
  expect(await clips.list()).toMatchObject([
    { id: 'k1', pinned: true },
    { id: 'k2', pinned: false },
  ]);
  expect(await clips.read('k1')).toBe('door\n4 left');

  const [english, japanese] = ['en', 'ja'].map((language) => learnedWords.open(language));
  await Promise.all([english.loaded, japanese.loaded]);
  expect(await learnedWords.list()).toEqual(['Zoë', '珊瑚']);
  expect(english.isForgotten('duck')).toBe(true);
  expect(japanese.withReading('さん')).toMatchObject([{ word: '珊瑚', count: 1 }]);

  const skins = createSkins(services.storage, { locate: async () => null });
  await skins.ready;
  expect(skins.store.getState().active).toMatchObject({ name: 'Evening', keyShape: 3, opacity: 70 });
  expect(skins.choices.getState().keyStyles).toEqual({ 'sea/whale-song': 'clear' });

  expect(await database.all('SELECT kaomoji FROM kaomoji_favorites')).toEqual([{ kaomoji: '(^_^)' }]);
  expect(await database.all('SELECT emoji FROM recent_emoji')).toEqual([{ emoji: '👍🏿' }]);
  expect(collectNotices(services)).toEqual([]);
});
