import { mkdir, writeFile } from 'node:fs/promises';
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
