import { expect } from '@playwright/test';

// In a browser, expo-sqlite keeps each of its files in the origin's private file system, behind a header.
const HEADER_BYTES = 4096;

/** Reports a copy as the system would. Its target decides whether it counts as sensitive. */
export const copyTexts = (target, texts) =>
  target.evaluate((element, all) => {
    for (const text of all) {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', text);
      element.dispatchEvent(new ClipboardEvent('copy', { clipboardData, bubbles: true }));
    }
  }, texts);

/** Closes the app, which holds the files open, and stays on its origin. */
async function leaveApp(page) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
}

async function visitFiles({ headerBytes, replacement }) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = {};
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    const [path] = (await file.slice(0, headerBytes).text()).split('\0');
    const name = path.split('/').pop() || handle.name;
    if (replacement && name === 'keyboard.db') {
      const header = await file.slice(0, headerBytes).arrayBuffer();
      const writable = await handle.createWritable();
      await writable.write(new Blob([header, Uint8Array.fromBase64(replacement)]));
      await writable.close();
    } else {
      files[name] = (await file.slice(headerBytes).bytes()).toBase64();
    }
  }
  return files;
}

async function withFiles(page, replacement) {
  await leaveApp(page);
  let files;
  // The closed page's worker lets go of the files a moment later.
  await expect(async () => {
    files = await page.evaluate(visitFiles, { headerBytes: HEADER_BYTES, replacement });
  }).toPass({ timeout: 30000 });
  return files;
}

/** Closes the app and gives its database, the journal and the spare files, by name. */
export async function readStoredFiles(page) {
  const files = Object.entries(await withFiles(page));
  return Object.fromEntries(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}

/** Closes the app, which must have opened its database once, and puts `file` in the database's place. */
export const replaceDatabase = (page, file) => withFiles(page, file.toString('base64'));
