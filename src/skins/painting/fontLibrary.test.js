import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { createHeadlessSkia } from '../../../test/headlessSkia';
import { createFontLibrary } from './fontLibrary';

async function createLibrary({ unreadable = /^$/ } = {}) {
  const { Skia } = await createHeadlessSkia();
  const read = [];
  async function loadData(file) {
    read.push(basename(file).split('_')[0]);
    return Skia.Data.fromBytes(
      unreadable.test(file) ? new Uint8Array(9) : new Uint8Array(readFileSync(file)),
    );
  }
  const fonts = createFontLibrary({ Skia, loadData, scriptFontsFor: () => [] });
  async function familiesFor(fontId, text) {
    while (fonts.faceFor(fontId, text) && fonts.isLoading()) await fonts.loaded();
    return fonts.faceFor(fontId, text).families;
  }
  return { fonts, read, familiesFor };
}

test("only the worn font is read, and the system's letters the keys meanwhile", async () => {
  const { fonts, read, familiesFor } = await createLibrary();
  expect(read).toEqual([]);
  expect(fonts.faceFor('script', 'a').families).toEqual(['sans-serif']);
  expect(await familiesFor('script', 'a')).toEqual(['script']);
  expect(read).toEqual(['Pacifico']);
  expect(fonts.store.getState().version).toBe(1);
});

test('a script that the font lacks is set in the plain font, all of it', async () => {
  const { familiesFor } = await createLibrary();
  expect(await familiesFor('script', 'λ')).toEqual(['modern', 'sans-serif']);
  expect(await familiesFor('script', 'π')).toEqual(['modern', 'sans-serif']);
});

test('a damaged font gives way to the plain one', async () => {
  const { familiesFor } = await createLibrary({ unreadable: /Pacifico/ });
  expect(await familiesFor('script', 'a')).toEqual(['modern', 'sans-serif']);
});
