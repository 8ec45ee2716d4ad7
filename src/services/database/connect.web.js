import { openDatabaseAsync } from 'expo-sqlite';

import { unavailable } from './failures';

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 1500;

/** Only one tab can hold the database's files, so the first keeps a lock for as long as it lives. */
function claim(name) {
  return new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch((cause) => reject(unavailable('otherTab', cause)));
  });
}

export async function connect(name) {
  await claim(name);
  return openDatabaseAsync(name);
}
