import sharp from 'sharp';
import { BLEED, HEIGHT, WIDTH } from './core/canvas';
import { toSvg } from './core/toSvg';
import { pictureFile, save, thumbnailFile } from './files';

const THUMBNAIL_WIDTH = 360;
const QUALITY = { free: 90, premium: 78, thumbnail: 72 };

/** A scene as a sharp image. The id is its seed. */
export const rasterise = (picture) =>
  sharp(Buffer.from(toSvg(picture, picture.id))).extract({
    left: BLEED,
    top: BLEED,
    width: WIDTH,
    height: HEIGHT,
  });

/** Draws a picture and saves it with its thumbnail. */
export async function renderPicture(picture) {
  const { data, info } = await rasterise(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const encode = (width, quality) =>
    sharp(data, { raw: info }).resize(width).webp({ quality, smartSubsample: true }).toBuffer();

  await save(pictureFile(picture), await encode(WIDTH, picture.free ? QUALITY.free : QUALITY.premium));
  await save(thumbnailFile(picture), await encode(THUMBNAIL_WIDTH, QUALITY.thumbnail));
}
