import sharp from 'sharp';
import { HEIGHT, WIDTH } from './core/canvas';
import { pictureFile, save } from './files';

/** Saves rows of pictures side by side, each `width` pixels wide. */
export async function writeContactSheet(file, rows, width) {
  const height = Math.round((width * HEIGHT) / WIDTH);
  const gap = Math.ceil(width / 60);
  const tiles = rows.flatMap((pictures, row) =>
    pictures.map(async (picture, column) => ({
      input: await sharp(pictureFile(picture)).resize(width, height).png().toBuffer(),
      left: gap + column * (width + gap),
      top: gap + row * (height + gap),
    })),
  );
  const create = {
    width: gap + Math.max(...rows.map((row) => row.length)) * (width + gap),
    height: gap + rows.length * (height + gap),
    channels: 3,
    background: '#111316',
  };
  const sheet = sharp({ create }).composite(await Promise.all(tiles));
  await save(file, await sheet.webp({ quality: 82 }).toBuffer());
}
