import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Refusal } from '../../skins/files/Refusal';
import { discardTemporary, openTemporary } from './deviceFiles';

const PHOTO_SIDE = 1920;
// A photo is decoded whole, at four bytes a pixel, before it can be scaled down.
const MAX_MEGAPIXELS = 110;
const SAMPLE = { width: 16, height: 16 };
const BEHIND_VIDEO = '#20242b';

async function pickAsset(mediaTypes) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes });
  return canceled ? null : assets[0];
}

/** Decoding turns a picture upright, and saving drops its location and other metadata. */
async function resized(uri, size, options) {
  const context = ImageManipulator.manipulate(uri).resize(size);
  try {
    const image = await context.renderAsync();
    return await image.saveAsync(options).finally(() => image.release());
  } finally {
    context.release();
  }
}

async function averageColor(uri) {
  const sample = await resized(uri, SAMPLE, { format: SaveFormat.PNG, base64: true });
  discardTemporary(sample.uri);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(sample.base64));
  const pixels = image.readPixels(0, 0, {
    ...SAMPLE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const mean = (channel) =>
    pixels.reduce((sum, value, at) => (at % 4 === channel ? sum + value : sum), 0) / (pixels.length / 4);
  return colord({ r: mean(0), g: mean(1), b: mean(2) }).toHex();
}

async function scaledDown({ uri, width, height }) {
  if (!(width > 0 && height > 0)) throw new Refusal('That photo cannot be read. Choose another.');
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(`That photo is too large to open. Choose one of ${MAX_MEGAPIXELS} megapixels or less.`);
  }
  const scale = Math.min(1, PHOTO_SIDE / Math.max(width, height));
  const size = { width: Math.max(1, Math.round(width * scale)) };
  return resized(uri, size, { format: SaveFormat.JPEG, compress: 0.88 });
}

async function pickPhoto() {
  const asset = await pickAsset(['images']);
  if (!asset) return null;
  const { uri } = await scaledDown(asset).finally(() => discardTemporary(asset.uri));
  return { color: await averageColor(uri), ...(await openTemporary(uri)) };
}

// The system's picker files GIFs under images.
async function pickVideo() {
  const asset = await pickAsset(['videos', 'images']);
  return asset && { color: BEHIND_VIDEO, ...(await openTemporary(asset.uri)) };
}

/** Gives `{ source, color, release() }`, where the colour stands in for the media, or null on cancel. */
export const pickMedia = (type) => (type === 'photo' ? pickPhoto() : pickVideo());
