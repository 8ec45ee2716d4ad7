/** Loads each dictionary once. After a failure the user is told, and the next `load` tries again. */
export function createDictionaries({ read, notices }) {
  const loaded = new Map();
  const loading = new Map();
  const reported = new Set();

  async function fetchBytes(name) {
    try {
      loaded.set(name, await read(name));
      return loaded.get(name);
    } catch {
      if (!reported.has(name)) notices.post('The dictionary could not be loaded. You can still type.');
      reported.add(name);
      return null;
    }
  }

  return {
    get: (name) => loaded.get(name) ?? null,
    load(name) {
      if (!loading.has(name)) {
        const attempt = fetchBytes(name).then((bytes) => {
          if (!bytes) loading.delete(name);
          return bytes;
        });
        loading.set(name, attempt);
      }
      return loading.get(name);
    },
  };
}
