import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const loaded = new Map();

function get(name) {
  if (!loaded.has(name)) {
    loaded.set(name, new Uint8Array(readFileSync(join(__dirname, '../assets/dictionaries', `${name}.bin`))));
  }
  return loaded.get(name);
}

/** The dictionaries service for Node. Each shipped file is read once a process, when first asked for. */
export const createFileDictionaries = () => ({ get, load: async (name) => get(name) });
