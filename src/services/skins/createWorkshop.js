import { MEGABYTE, hasOwnMedia, inMegabytes, withMedia } from '../../skins/files/format';
import { inspectMedia } from '../../skins/files/inspectMedia';
import { packSkinFile } from '../../skins/files/packSkinFile';
import { readSkinFile } from '../../skins/files/readSkinFile';
import { Refusal } from '../../skins/files/Refusal';
import { describeFailure } from '../database/failures';
import { createMediaStore } from '../media/createMediaStore';
import { createDraft } from './createDraft';
import { createLibrary } from './createLibrary';
import { BLANK_SKIN, skinFrom } from './newSkin';
import { locateMedia } from './shownSkin';

const MAX_VIDEO_BYTES = 200 * MEGABYTE;

/**
 * Making, keeping and exchanging custom skins, for the companion. No action rejects: a failure is posted
 * as a notice and resolves to undefined, as does a cancelled picker.
 */
export function createWorkshop(storage, platform) {
  const { clock, notices, premium } = storage;
  const { skins, mediaFolder, newId, pickMedia, pickSkinFile, shareSkinFile } = platform;
  const draft = createDraft(storage);
  const library = createLibrary(storage, platform);
  const media = createMediaStore(platform);
  let queue = draft.ready;

  async function reporting(what, task) {
    try {
      return await task();
    } catch (error) {
      notices.post(error instanceof Refusal ? error.message : describeFailure(what, error));
      return undefined;
    }
  }

  async function settle() {
    const isSaved = await library.load();
    await skins.refresh();
    await media.keepOnly((name) => isSaved(name) || draft.mayUse(name));
  }

  // One change at a time, so that media is never swept between being copied in and being named by a skin.
  // A failed read shows in the library's status, and what a failed sweep leaves goes with the next one.
  function inTurn(task) {
    const result = queue.then(task).finally(() => settle().catch(() => {}));
    queue = result.catch(() => {});
    return result;
  }

  const action =
    (what, task) =>
    (...args) =>
      reporting(what, () => inTurn(() => task(...args)));

  const withPicked = (what, pick, task) =>
    reporting(what, async () => {
      const picked = await pick();
      return picked ? inTurn(() => task(picked)).finally(picked.release) : undefined;
    });

  const copyOf = (skin) => skinFrom(skin, { id: newId(), now: clock.now(), takenNames: library.names() });

  async function save() {
    const { skin } = draft.current();
    if (!premium.allowsSkin(skin)) {
      // Wanting to save makes even an untouched draft worth keeping.
      draft.change({});
      await draft.flush();
      return 'locked';
    }
    const isNew = !(await library.find(skin.id));
    await library.put(skin);
    if (isNew) await skins.apply(skin);
    await draft.end();
    return 'saved';
  }

  async function remove(id) {
    await library.remove(id);
    if (draft.current()?.skin.id === id) await draft.end();
    return 'removed';
  }

  async function adoptMedia(type, { source, color }) {
    if (source.size > MAX_VIDEO_BYTES) {
      throw new Refusal(
        `That ${type} is ${inMegabytes(source.size)}. Choose one of ${inMegabytes(MAX_VIDEO_BYTES)} or less.`,
      );
    }
    const localUri = await media.add(await inspectMedia(source, type));
    draft.change({ background: { type, value: color, localUri } });
    await draft.flush();
    return 'chosen';
  }

  /** The outcome is 'saved', 'known' for a skin that is saved already, or 'drafted' without Premium. */
  async function importFile({ source }) {
    const file = await readSkinFile(source);
    const localUri = file.media && (await media.add(file.media));
    const { skin, isSaved } = await library.placeImported(withMedia(file.skin, localUri));
    if (isSaved) return { skin, outcome: 'known' };
    if (premium.allowsSkin(skin)) {
      await library.put(skin);
      return { skin, outcome: 'saved' };
    }
    await draft.start(skin, { edited: true });
    return { skin, outcome: 'drafted' };
  }

  async function exportFile(skin) {
    const { background } = skin;
    const source =
      (await locateMedia(background, mediaFolder)) && (await mediaFolder.open(background.localUri));
    if (hasOwnMedia(background) && !source) {
      throw new Refusal(`The skin’s ${background.type} is missing. Choose another, then export it.`);
    }
    await shareSkinFile(packSkinFile(skin, source));
    return 'exported';
  }

  return {
    library: library.store,
    draft: draft.store,
    load: () => inTurn(() => {}),
    locate: (background) => reporting('find the media', () => locateMedia(background, mediaFolder)),

    open: action('start a skin', () => draft.current() ?? draft.start(copyOf(BLANK_SKIN))),
    leave: action('keep the skin', () => (draft.current()?.edited ? draft.flush() : draft.end())),
    startFrom: action('start a skin', (skin = BLANK_SKIN) => draft.start(copyOf(skin))),
    edit: action('open the skin', (skin) => draft.start(skin)),
    change: draft.change,
    discard: action('discard the skin', draft.end),
    save: action('save the skin', save),
    remove: action('delete the skin', remove),

    chooseMedia: (type) =>
      withPicked(
        `use that ${type}`,
        () => pickMedia(type),
        (picked) => adoptMedia(type, picked),
      ),
    importSkin: () => withPicked('import the skin', pickSkinFile, importFile),
    exportSkin: (skin) => reporting('export the skin', () => exportFile(skin)),
  };
}
