import * as fc from 'fast-check';

import { STANDARD } from '../src/skins/catalogue';
import { FONTS, KEY_SHAPES, KEY_STYLES, PATTERNS, idsOf } from '../src/skins/options';

// Middle tones are the hard case, and fast-check's integers favour the extremes.
const channel = fc.oneof(fc.nat(255), fc.noBias(fc.integer({ min: 90, max: 150 })));
const color = fc.tuple(channel, channel, channel).map((bytes) => `#${Buffer.from(bytes).toString('hex')}`);

const background = (type, ...parts) =>
  fc.tuple(...parts).map((value) => ({ type, value: value.join(','), localUri: null }));

/** Any skin that the editor can make, apart from built-in artwork. */
export const customSkin = fc
  .record({
    keyStyle: fc.constantFrom(...idsOf(KEY_STYLES)),
    background: fc.oneof(
      background('color', color),
      background('gradient', fc.nat(360), color, color),
      background('gradient', fc.nat(360), color, color, color),
      background('pattern', fc.constantFrom(...idsOf(PATTERNS)), color, color),
      background('photo', color),
      background('video', color),
    ),
    keyShape: fc.nat(KEY_SHAPES.length - 1),
    font: fc.nat(FONTS.length - 1),
    keyColor: color,
    accentColor: color,
    opacity: fc.oneof(fc.constantFrom(0, 100), fc.noBias(fc.nat(100))),
  })
  .map((fields) => ({ ...STANDARD, id: 'custom', builtIn: false, ...fields }));
