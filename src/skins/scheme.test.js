import * as fc from 'fast-check';

import { luminanceOf, ratio } from '../../test/measureLettering';
import { customSkin } from '../../test/skinArbitraries';
import { parseGradient, parsePattern } from './background';
import { STANDARD } from './catalogue';
import { blend } from './contrast';
import { paletteFor } from './palette';
import { GLASS_RANGE, schemeFor } from './scheme';

const RUNS = { seed: 11, numRuns: 800 };
const share = fc.noBias(fc.nat(1000)).map((thousandths) => thousandths / 1000);
const anyColor = fc.noBias(fc.nat(0xffffff)).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

const expectLegible = (ink, behind) =>
  expect(ratio(luminanceOf(ink), luminanceOf(behind))).toBeGreaterThanOrEqual(4.5);

/** The colour somewhere in a background: `at` of the way through it, or `pixel` for a picture. */
function colorIn({ type, value }, at, pixel) {
  if (type === 'color') return value;
  if (type === 'pattern') return blend(parsePattern(value).ground, parsePattern(value).ink, at);
  if (type !== 'gradient') return pixel;
  const { colors } = parseGradient(value);
  const along = Math.min(at, 0.9999) * (colors.length - 1);
  return blend(colors[Math.floor(along)], colors[Math.floor(along) + 1], along % 1);
}

const glassAt = ({ light }, at) => blend(...GLASS_RANGE[light ? 'light' : 'dark'], at);

test('every key face has lettering that reads on its outline, or on whatever may show through it', () => {
  fc.assert(
    fc.property(customSkin, share, anyColor, (skin, at, pixel) => {
      const { faces, glass } = schemeFor(skin);
      const under = skin.keyStyle === 'frosted' ? glassAt(glass, at) : colorIn(skin.background, at, pixel);
      for (const { fill, alpha, ink, mutedInk, outline } of Object.values(faces)) {
        expectLegible(ink, outline ?? blend(under, fill, alpha));
        expectLegible(mutedInk, outline ?? blend(under, fill, alpha));
      }
    }),
    RUNS,
  );
});

test("the palette's text reads on the toolbar, the panels and its own fills", () => {
  fc.assert(
    fc.property(customSkin, share, anyColor, (skin, at, pixel) => {
      const { sheet, glass } = schemeFor(skin);
      const palette = paletteFor(skin, false);
      const under = sheet.glazed ? glassAt(glass, at) : colorIn(skin.background, at, pixel);
      for (const behind of [under, palette.ground, palette.key, palette.pressed]) {
        for (const name of ['label', 'toolbarLabel', 'mutedLabel', 'keyLabel'])
          expectLegible(palette[name], behind);
      }
      expectLegible(palette.onAccent, palette.accent);
    }),
    RUNS,
  );
});

test('Clear keys are always outlined, and opaque keys never', () => {
  fc.assert(
    fc.property(customSkin, (skin) => {
      expect(schemeFor({ ...skin, keyStyle: 'clear' }).faces.letter.outline).not.toBeNull();
      expect(schemeFor({ ...skin, keyStyle: 'solid', opacity: 100 }).faces.letter.outline).toBeNull();
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test('Standard follows the night, and a copy of it does not', () => {
  expect(luminanceOf(paletteFor(STANDARD, false).ground)).toBeGreaterThan(0.7);
  expect(luminanceOf(paletteFor(STANDARD, true).ground)).toBeLessThan(0.02);
  expect(paletteFor({ ...STANDARD, id: 'mine' }, true)).toEqual(paletteFor(STANDARD, false));
});
