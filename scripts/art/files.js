import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

export const CATALOGUE_FOLDER = path.join(ROOT, 'src/skins/catalogue');
export const OVERVIEW_FILE = path.join(ROOT, 'docs/images/pictures.webp');
export const pictureFile = ({ id }) => path.join(ROOT, 'assets/skins', `${id}.webp`);
export const thumbnailFile = ({ id }) => path.join(ROOT, 'assets/thumbnails', `${id}.webp`);

export async function save(file, content) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

/** Deletes the pictures and thumbnails of a genre whose scenes were renamed or removed. */
export async function removeStrays(pictures) {
  for (const wanted of [pictures.map(pictureFile), pictures.map(thumbnailFile)]) {
    const folder = path.dirname(wanted[0]);
    const present = (await readdir(folder)).map((name) => path.join(folder, name));
    await Promise.all(present.filter((file) => !wanted.includes(file)).map((file) => rm(file)));
  }
}
