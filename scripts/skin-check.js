// npm run -s skin:check -- FILE
// Prints the skin that the app would import from FILE, or the reason for refusing it and exits 1.
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { withMedia } from '../src/skins/files/format';
import { mediaName } from '../src/skins/files/mediaName';
import { readSkinFile } from '../src/skins/files/readSkinFile';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

async function check(names) {
  if (names.length !== 1) throw new Error('Usage: npm run -s skin:check -- FILE');
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called.
  const file = await open(path.resolve(process.env.INIT_CWD ?? '', names[0]));
  try {
    const { skin, media } = await readSkinFile({
      size: (await file.stat()).size,
      async read(start, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, start);
        return buffer.subarray(0, bytesRead);
      },
    });
    return media ? withMedia(skin, await mediaName(media, sha256)) : skin;
  } finally {
    await file.close();
  }
}

check(process.argv.slice(2)).then(
  (skin) => console.log(JSON.stringify(skin, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
