import { mediaName } from '../../skins/files/mediaName';
import { eachChunk } from '../../skins/files/source';

export function createMediaStore({ mediaFolder, sha256 }) {
  /** Copies checked media into the folder, unless it is there already, and gives its name. */
  async function add(media) {
    const name = await mediaName(media, sha256);
    const stored = await mediaFolder.open(name);
    if (stored?.size !== media.source.size) {
      await mediaFolder.write(name, (write) => eachChunk(media.source, write));
    }
    return name;
  }

  async function keepOnly(isUsed) {
    for (const name of await mediaFolder.list()) {
      if (!isUsed(name)) await mediaFolder.remove(name);
    }
  }

  return { add, keepOnly };
}
