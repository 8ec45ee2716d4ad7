import { createTestServices } from '../../../test/createTestServices';
import { createKaomojiFavorites } from './createKaomojiFavorites';

async function open(storage) {
  storage ??= (await createTestServices()).storage;
  const favorites = createKaomojiFavorites(storage);
  await favorites.ready;
  return { storage, favorites, items: () => favorites.store.getState().items };
}

test('favorites are stored as typed, newest first, and a repeat moves to the top', async () => {
  const { storage, favorites } = await open();
  const faces = ["(ง'̀-'́)ง", '¯\\_(ツ)_/¯', "'); DROP TABLE kaomoji_favorites;--", '007'];
  for (const face of [...faces, ` ${faces[1]} `]) expect(await favorites.add(face)).toEqual({ ok: true });
  await favorites.remove(faces[0]);
  expect((await open(storage)).items()).toEqual([faces[1], faces[3], faces[2]]);
});

test.each([
  ['  ', 'Type or paste'],
  ['(^_^)\n(T_T)', 'one line'],
  ['(^\0^)', 'one line'],
  ['w'.repeat(41), '40 characters'],
])('%j is refused with a reason', async (text, reason) => {
  const { favorites, items } = await open();
  expect(await favorites.add(text)).toEqual({ ok: false, message: expect.stringContaining(reason) });
  expect(items()).toEqual([]);
});

test('a change that cannot be stored says so, and leaves the list as it was', async () => {
  const { storage, favorites, items } = await open();
  await favorites.add('(^_^)');
  await storage.database.run('PRAGMA query_only = ON');
  expect(await favorites.add('(T_T)')).toEqual({
    ok: false,
    message: 'Could not save the favorite. Try again.',
  });
  expect((await favorites.remove('(^_^)')).ok).toBe(false);
  expect(items()).toEqual(['(^_^)']);
});

test('a failed read can be tried again', async () => {
  const { storage } = await createTestServices();
  jest.spyOn(storage.database, 'all').mockRejectedValueOnce(new Error('busy'));
  const { favorites } = await open(storage);
  expect(favorites.store.getState()).toEqual({ items: null, error: expect.any(Error) });
  await favorites.reload();
  expect(favorites.store.getState()).toEqual({ items: [], error: null });
});
