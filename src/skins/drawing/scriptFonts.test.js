import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';
import { ALL_LAYOUTS, geometryOf } from '../../../test/languages';
import { FONT_FILES, PLAIN_FONT } from '../painting/fontFiles';
import { visibleForm } from '../painting/lettering';
import { scriptFontsFor } from './scriptFonts.web';

const typefaces = new Map();
let CanvasKit;

beforeAll(async () => {
  CanvasKit = await loadCanvasKit();
});

function hasGlyph(file, character) {
  if (!typefaces.has(file)) {
    typefaces.set(
      file,
      CanvasKit.Typeface.MakeFreeTypeFaceFromData(new Uint8Array(readFileSync(file)).buffer),
    );
  }
  return typefaces.get(file).getGlyphIDs(character)[0] !== 0;
}

function isDrawable(text) {
  const files = [FONT_FILES[PLAIN_FONT].source(), ...scriptFontsFor(text).map(({ source }) => source)];
  // Skia takes a letter and its marks from one font.
  const hasAll = (file, cluster) => [...cluster].every((character) => hasGlyph(file, character));
  return text.match(/\P{M}\p{M}*/gu).every((cluster) => files.some((file) => hasAll(file, cluster)));
}

const textsOn = ({ label, shiftedLabel, hint, choices, shiftedChoices, cycle = [], flicks = {} }) =>
  [label, shiftedLabel, hint, ...choices, ...shiftedChoices, ...cycle, ...Object.values(flicks)].filter(
    Boolean,
  );

test.each(ALL_LAYOUTS)('the browser has a glyph for everything on %s %s', (code, layout) => {
  const keys = ['letters', 'symbols', 'moreSymbols'].flatMap(
    (layer) => geometryOf(code, layout, { layer }).keys,
  );
  expect(
    keys
      .flatMap(textsOn)
      .map(visibleForm)
      .filter((text) => !isDrawable(text)),
  ).toEqual([]);
});

test('Latin, Greek and Cyrillic letters fetch no further font', () => {
  expect(scriptFontsFor('qwerty é ß λ ж ệ € ?')).toEqual([]);
});
