import { createStore } from 'zustand/vanilla';
import { STANDARD, findBuiltIn } from '../../skins/catalogue';
import { unusedName } from './newSkin';
import { locateMedia, shownSkin } from './shownSkin';
import { createSkinTable, serialize } from './skinTable';

const PLAIN_ID = /^[\w-]+$/;

/** The user's saved skins, newest first. Each entry is `{ skin, shown }`: as stored, and as drawn. */
export function createLibrary(storage, { skins, mediaFolder, newId }) {
  const { notices, settings } = storage;
  const table = createSkinTable(storage);
  const store = createStore(() => ({ status: 'loading', entries: [], unreadable: 0 }));

  const names = () => store.getState().entries.map(({ skin }) => skin.name);

  // An unchanged entry stays the same object, so its thumbnail is not drawn again.
  async function entryOf({ skin }) {
    const entry = { skin, shown: shownSkin(skin, await locateMedia(skin.background, mediaFolder)) };
    const known = store.getState().entries.find((each) => each.skin.id === skin.id);
    return JSON.stringify(known) === JSON.stringify(entry) ? known : entry;
  }

  /** Resolves to a test of whether a saved skin, even an unreadable one, names a media file. */
  async function load() {
    try {
      const rows = await table.list();
      const entries = await Promise.all(rows.filter((row) => row.skin).map(entryOf));
      const unreadable = rows.length - entries.length;
      if (unreadable > store.getState().unreadable)
        notices.post(`${unreadable} of your skins could not be read.`);
      store.setState({ status: 'ready', entries, unreadable });
      return (name) => rows.some(({ fields }) => fields.includes(name));
    } catch (error) {
      store.setState({ status: 'failed' });
      throw error;
    }
  }

  async function remove(id) {
    await table.remove(id);
    if (settings.store.getState().activeSkinId === id) await skins.apply(STANDARD);
  }

  /** An imported skin keeps its id and name unless a different skin has that id. */
  async function placeImported(skin) {
    const holder = await table.find(skin.id);
    if (holder?.fields === serialize(skin)) return { skin, isSaved: true };
    if (!holder && !findBuiltIn(skin.id) && PLAIN_ID.test(skin.id)) return { skin, isSaved: false };
    return { skin: { ...skin, id: newId(), name: unusedName(skin.name, names()) }, isSaved: false };
  }

  return { store, names, load, remove, placeImported, put: table.put, find: table.find };
}
