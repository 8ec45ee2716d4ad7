export const DAMAGED = 'The dictionary is damaged. You can still type; reinstall the app to repair it.';

/**
 * Returns `connect(context)`, which gives a composer `{ get, prepare }` for one dictionary.
 * `open(bytes)` runs once for the life of the bytes; if it throws, the user is told and `get` gives null.
 */
export function createDictionaryOpener(name, open) {
  const opened = new WeakMap();

  return function connect({ dictionaries, notices, refresh }) {
    function get() {
      const bytes = dictionaries.get(name);
      if (!bytes) return null;
      if (!opened.has(bytes)) {
        try {
          opened.set(bytes, open(bytes));
        } catch {
          opened.set(bytes, null);
          notices.post(DAMAGED);
        }
      }
      return opened.get(bytes);
    }

    function prepare() {
      if (!dictionaries.get(name)) dictionaries.load(name).then(() => refresh());
    }

    return { get, prepare };
  };
}
