import { createHash, randomUUID } from 'node:crypto';
import { createSkins } from '../../src/services/skins/createSkins';
import { createWorkshop } from '../../src/services/skins/createWorkshop';
import { sourceOf } from '../../src/skins/files/source';
import { collectNotices, createTestServices, createTestStorage } from '../createTestServices';
import { bytesOf } from './samples';

function createMemoryFolder() {
  const files = new Map();
  return {
    files,
    locate: async (name) => (files.has(name) ? `memory:${name}` : null),
    open: async (name) => (files.has(name) ? sourceOf(files.get(name)) : null),
    write: async (name, writeTo) => void files.set(name, await bytesOf({ writeTo })),
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
  };
}

/** The skin services on real SQLite, with pickers that hand over given bytes. `restart()` keeps what is stored. */
export async function createTestWorkshop({ premium, device } = {}) {
  const { storage, mediaFolder } = device ?? {
    storage: await createTestStorage(),
    mediaFolder: createMemoryFolder(),
  };
  const services = await createTestServices({
    database: storage.database,
    keyValue: storage.keyValue,
    premium,
  });
  const notices = collectNotices(services);
  const skins = createSkins(services.storage, mediaFolder);
  let picked;
  let shared;
  const pick = async () => picked && { source: sourceOf(picked), color: '#b4466e', release() {} };
  const workshop = createWorkshop(services.storage, {
    skins,
    mediaFolder,
    newId: randomUUID,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
    pickMedia: pick,
    pickSkinFile: pick,
    shareSkinFile: async (file) => (shared = await bytesOf(file)),
  });
  await skins.ready;
  await workshop.load();

  const saved = () => workshop.library.getState().entries.map(({ skin }) => skin);
  function choose(type, bytes) {
    picked = bytes;
    return workshop.chooseMedia(type);
  }

  return {
    ...storage,
    services,
    notices,
    skins,
    workshop,
    mediaFolder,
    saved,
    choose,
    active: () => skins.store.getState().active,
    draft: () => workshop.draft.getState().draft,
    media: () => [...mediaFolder.files.keys()],
    restart: () => createTestWorkshop({ device: { storage, mediaFolder } }),
    exportSkin: async (skin) => (await workshop.exportSkin(skin)) && shared,
    importBytes(bytes) {
      picked = bytes;
      return workshop.importSkin();
    },
    async makeSkin(type, bytes) {
      await workshop.startFrom();
      if (type) await choose(type, bytes);
      await workshop.save();
      return saved()[0];
    },
  };
}
