import { createHeadlessSkia } from '../../../test/headlessSkia';
import { LANGUAGES } from '../../typing/languages';
import { buildGeometry } from '../../typing/layouts/geometry';
import { SAMPLE_REQUEST } from '../../typing/layouts/sampleGeometry';
import { STANDARD } from '../catalogue';
import { scriptFontsFor } from '../drawing/scriptFonts.web';
import { FONTS, KEY_SHAPES } from '../options';
import { paintLegend } from './legends';
import { paintText, visibleForm } from './lettering';
import { capsFor } from './outfit';
import { BlendMode } from './skiaEnums';

const INK = { ink: '#000000', mutedInk: '#000000', outline: null };
// RGB edges and rims reach this far into a cap.
const EDGE = 1.3;
const LANDSCAPE = {
  width: 780,
  environment: { ...SAMPLE_REQUEST.environment, screenWidth: 780, screenHeight: 360 },
};
const SMALL = { environment: { ...SAMPLE_REQUEST.environment, screenWidth: 360, screenHeight: 640 } };

let skia;
beforeAll(async () => {
  skia = await createHeadlessSkia({ scriptFontsFor });
});

function geometryOf(code, layoutId, request) {
  const { layouts, nativeName } = LANGUAGES[code];
  const definition = (layouts[layoutId] ?? Object.values(layouts)[0]).load();
  const usual = { ...SAMPLE_REQUEST, width: 360, languageName: nativeName, hasLanguageKey: true };
  return buildGeometry(definition, { ...usual, ...request });
}

/** The labels of the keys whose lettering reaches their edge. */
async function overflowing(skin, geometry, shift) {
  const outfit = skia.outfit(skin);
  const { data, width } = await skia.pixels(geometry, 1, (pen) =>
    capsFor(outfit, geometry.keys).forEach((capped) =>
      pen.at(capped.key, () => {
        const { outline, top = outline, face } = capped.cap;
        paintLegend(pen, outfit.type, capped, shift, INK);
        const scale = [1 - (2 * EDGE) / face.width, 1 - (2 * EDGE) / face.height];
        pen.canvas.translate(face.x + EDGE, face.y + EDGE);
        pen.canvas.scale(...scale);
        pen.at({ x: -face.x, y: -face.y }, () => pen.draw(top, { blend: BlendMode.DstOut }));
      }),
    ),
  );
  const labels = new Set();
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    if (data[pixel * 4 + 3] < 80) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    const key = geometry.keys.find(({ cell }) => x < cell.x + cell.width && y < cell.y + cell.height);
    labels.add(key.icon ?? key.label);
  }
  return [...labels];
}

async function misfits(geometry, fonts, shifts) {
  const found = [];
  for (const [keyShape, shape] of KEY_SHAPES.entries()) {
    for (const font of fonts) {
      for (const shift of shifts) {
        const labels = await overflowing({ ...STANDARD, keyShape, font }, geometry, shift);
        if (labels.length > 0) found.push(`${shape.id} ${FONTS[font].id} ${shift}: ${labels.join(' ')}`);
      }
    }
  }
  return found;
}

test.each([
  ['QWERTY', 'en', 'qwerty', {}, ['off', 'once']],
  ['QWERTY on a small phone', 'en', 'qwerty', SMALL, ['off']],
  ['QWERTY in landscape', 'en', 'qwerty', LANDSCAPE, ['off']],
  ['12 keys', 'en', '12key', {}, ['once']],
  ['the symbols', 'en', 'qwerty', { layer: 'symbols' }, ['off']],
  ['Russian', 'ru', null, {}, ['once']],
])('lettering fits its keys in every shape and font: %s', async (_, code, layout, request, shifts) => {
  expect(await misfits(geometryOf(code, layout, request), [...FONTS.keys()], shifts)).toEqual([]);
});

test.each(['ar', 'he', 'hi', 'th', 'ko', 'ja', 'zh-Hant', 'id'])(
  '%s fits its keys in every shape',
  async (code) => {
    expect(await misfits(geometryOf(code), [0], ['off', 'once'])).toEqual([]);
  },
);

test('the eight fonts all draw a word, each differently, and fall back alike for a script that they lack', async () => {
  const pictureOf = async (fontId, text) => {
    const place = { x: 40, y: 20, size: 22, width: 76 };
    const draw = (pen) => paintText(pen, { fonts: skia.fonts, fontId }, text, place, INK);
    const { data } = await skia.pixels({ width: 80, height: 40 }, 1, draw);
    expect(data.some(Boolean)).toBe(true);
    return Buffer.from(data).toString('base64');
  };
  const picturesOf = async (text) => new Set(await Promise.all(FONTS.map(({ id }) => pictureOf(id, text))));
  expect((await picturesOf('Keys')).size).toBe(FONTS.length);
  expect((await picturesOf('あ')).size).toBe(1);
});

test('a lone mark is shown on a dotted circle', () => {
  expect(['ा', 'ั', 'का', 'a'].map(visibleForm)).toEqual(['◌ा', '◌ั', 'का', 'a']);
});
