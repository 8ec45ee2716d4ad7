import { DIGEST_BYTES } from '../../typing/suggestions/container';
import { DAMAGED } from '../../typing/suggestions/createDictionaryOpener';

const UNREADABLE = 'The dictionary could not be loaded. You can still type.';

/**
 * Loads each dictionary once, and tells the user once if that fails. A file that could not be read is tried again by
 * the next `load`. A damaged one is refused for good, since following its links might never end.
 */
export function createDictionaries({ read, sha256, notices }) {
  const loaded = new Map();
  const loading = new Map();
  const reported = new Set();

  function refuse(name, message) {
    if (!reported.has(name)) notices.post(message);
    reported.add(name);
    return null;
  }

  async function isIntact(bytes) {
    const stored = bytes.subarray(-DIGEST_BYTES);
    const computed = new Uint8Array(await sha256(bytes.subarray(0, -DIGEST_BYTES)));
    return computed.every((byte, index) => byte === stored[index]);
  }

  async function fetchBytes(name) {
    const bytes = await read(name);
    if (!(await isIntact(bytes))) return refuse(name, DAMAGED);
    loaded.set(name, bytes);
    return bytes;
  }

  return {
    get: (name) => loaded.get(name) ?? null,

    load(name) {
      if (!loading.has(name)) {
        const attempt = fetchBytes(name).catch(() => {
          loading.delete(name);
          return refuse(name, UNREADABLE);
        });
        loading.set(name, attempt);
      }
      return loading.get(name);
    },
  };
}
