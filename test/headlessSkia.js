// Skia on CanvasKit in plain Node, for the tests and scripts that draw skins.
import { readFile } from 'node:fs/promises';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { findPicture } from '../src/skins/catalogue';
import { createFontLibrary } from '../src/skins/painting/fontLibrary';
import { outfitOf } from '../src/skins/painting/outfit';
import { rasterize, record } from '../src/skins/painting/pen';

/** Asset modules must evaluate to their files' paths: see assetTransformer.js and requireAssets.js. */
export async function createHeadlessSkia({ scriptFontsFor = () => [] } = {}) {
  const CanvasKit = await loadCanvasKit();
  const Skia = JsiSkApi(CanvasKit);
  const loadData = async (file) => Skia.Data.fromBytes(new Uint8Array(await readFile(file)));
  const fonts = createFontLibrary({ Skia, loadData, scriptFontsFor });

  /** RGBA pixels of what `draw(pen)` draws, once the fonts that it asks for have loaded. */
  async function pixels({ width, height }, scale, draw) {
    let picture = record(Skia, draw);
    while (fonts.isLoading()) {
      await fonts.loaded();
      picture.dispose();
      picture = record(Skia, draw);
    }
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const image = rasterize(Skia, size.width, size.height, ({ canvas }) => {
      canvas.scale(scale, scale);
      canvas.drawPicture(picture);
    });
    const data = image.readPixels();
    image.dispose();
    picture.dispose();
    return { ...size, data };
  }

  /** A built-in skin's picture, for the caller to release, or null. */
  async function imageOf({ background }, which = 'source') {
    if (background.type !== 'artwork') return null;
    return Skia.Image.MakeImageFromEncoded(await loadData(findPicture(background.value)[which]()));
  }

  return { CanvasKit, Skia, fonts, pixels, imageOf, outfit: (skin) => outfitOf(skin, fonts) };
}
