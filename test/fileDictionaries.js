import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDictionaries } from '../src/services/dictionaries/createDictionaries';

const loaded = new Map();

function get(name) {
  if (!loaded.has(name)) {
    loaded.set(name, new Uint8Array(readFileSync(join(__dirname, '../assets/dictionaries', `${name}.bin`))));
  }
  return loaded.get(name);
}

/** The dictionaries service for Node. Each shipped file is read once a process, when first asked for. */
export const createFileDictionaries = () => ({ get, load: async (name) => get(name) });

/** The app's own loader over any `read(name)`, with the `messages` that it has posted. */
export function createLoadingDictionaries(read) {
  const messages = [];
  const sha256 = async (bytes) => createHash('sha256').update(bytes).digest();
  const notices = { post: (message) => messages.push(message) };
  return { ...createDictionaries({ read, sha256, notices }), messages };
}
