import * as SkiaTypes from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { createHeadlessSkia } from '../../../test/headlessSkia';
import { sampleGeometry } from '../../typing/layouts/sampleGeometry';
import { STANDARD, findBuiltIn, listBuiltIn } from '../catalogue';
import { FONTS } from '../options';
import { drawBurst, prepareEffect } from './effects';
import { createKeyboardPictures } from './keyboardPictures';
import { record } from './pen';
import { paintAbovePress, paintPressedKey } from './press';
import * as enums from './skiaEnums';

const GEOMETRY = sampleGeometry(360);
const REST = {
  image: null,
  moving: false,
  geometry: GEOMETRY,
  shift: 'off',
  showKeys: true,
  fontsVersion: 0,
};

let skia;
beforeAll(async () => {
  skia = await createHeadlessSkia();
  FONTS.forEach(({ id }) => skia.fonts.faceFor(id, 'a'));
  await skia.fonts.loaded();
});
afterEach(() => jest.restoreAllMocks());

test("our copies of Skia's enums have Skia's values", () => {
  for (const [name, values] of Object.entries(enums)) expect(SkiaTypes[name]).toMatchObject(values);
});

test('shift swaps lettering that was recorded once, and a new layout keeps the blurred glass', () => {
  const pictures = createKeyboardPictures(skia.Skia);
  const outfit = skia.outfit(findBuiltIn('afterglow'));
  const show = (changes) => pictures.compose({ ...REST, outfit, ...changes }).dispose();
  show({ shift: 'off' });
  show({ shift: 'once' });
  const paints = jest.spyOn(skia.Skia, 'Paint');
  const blurs = jest.spyOn(skia.Skia.ImageFilter, 'MakeBlur');

  show({ shift: 'off' });
  show({ shift: 'once' });
  expect(paints).not.toHaveBeenCalled();

  show({ geometry: sampleGeometry(360) });
  expect(paints).toHaveBeenCalled();
  expect(blurs).not.toHaveBeenCalled();

  show({ geometry: sampleGeometry(800) });
  expect(blurs).toHaveBeenCalledTimes(1);
});

/** Bytes free in the first 100 MB of CanvasKit's heap, found by taking them all. */
function freeBytes({ _malloc, _free }) {
  const [block, taken] = [512, []];
  do taken.push(_malloc(block));
  while (taken.at(-1) < 100e6);
  taken.forEach((pointer) => _free(pointer));
  return taken.length * block;
}

test('memory stays flat over many skins, layouts and presses', async () => {
  const { Skia, CanvasKit } = skia;
  const pictures = createKeyboardPictures(Skia);
  const skins = [STANDARD, ...listBuiltIn().filter(({ genre, premium }) => !genre || !premium)];

  async function wearEverySkin() {
    for (const skin of skins) {
      const [outfit, image] = [skia.outfit(skin), await skia.imageOf(skin, 'thumbnail')];
      const key = GEOMETRY.keys[3];
      const effect = prepareEffect(Skia, outfit);
      pictures.compose({ ...REST, outfit, image }).dispose();
      pictures.compose({ ...REST, outfit, image, geometry: sampleGeometry(360), shift: 'once' }).dispose();
      record(Skia, (pen) => {
        paintPressedKey(pen, outfit, GEOMETRY, key, 'off');
        paintAbovePress(pen, outfit, GEOMETRY, { key, popup: 'r' });
        if (effect) drawBurst(pen.canvas, effect, { x: 0, y: 0, seed: 1 }, 0.5);
      }).dispose();
      effect?.owned.forEach((object) => object.dispose());
      image?.dispose();
    }
    pictures.release();
  }

  await wearEverySkin();
  const before = freeBytes(CanvasKit);
  await wearEverySkin();
  await wearEverySkin();
  // Skia's own caches shift a little.
  expect(before - freeBytes(CanvasKit)).toBeLessThan(200e3);
});
