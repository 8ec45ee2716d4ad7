import * as v from 'valibot';

import { SOUNDS } from '../services/feedback/soundNames';
import { FONTS, GENRES, KEY_SHAPES, KEY_STYLES, PATTERNS, POPUP_SHAPES, TAP_EFFECTS, idsOf } from './options';

export { BACKGROUND_TYPES, FONTS, GENRES, KEY_SHAPES, KEY_STYLES } from './options';
export { PATTERNS, POPUP_SHAPES, TAP_EFFECTS } from './options';

export const MAX_NAME_LENGTH = 40;

const HEX = '#[0-9a-f]{6}';
const ANGLE = '(?:360|3[0-5]\\d|[12]?\\d?\\d)';

const matching = (pattern, message) =>
  v.pipe(v.string(message), v.toLowerCase(), v.regex(new RegExp(`^${pattern}$`), message));

const wholeNumber = (max) => {
  const message = `must be a whole number from 0 to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(0, message), v.maxValue(max, message));
};

const oneOf = (ids) => v.picklist(ids, `must be one of ${ids.join(', ')}`);

const ColorSchema = matching(HEX, 'must be a color such as #1a2b3c');

export const SkinNameSchema = v.pipe(
  v.string('must be text'),
  v.trim(),
  v.nonEmpty('must not be empty'),
  v.maxLength(MAX_NAME_LENGTH, `must be at most ${MAX_NAME_LENGTH} characters`),
);

const background = (type, value) =>
  v.object({ type: v.literal(type), value, localUri: v.nullish(v.string('must be text or null'), null) });

export const BackgroundSchema = v.variant(
  'type',
  [
    background('color', ColorSchema),
    background('gradient', matching(`${ANGLE}(?:,${HEX}){2,3}`, 'must be an angle and two or three colors')),
    background(
      'pattern',
      matching(`(?:${idsOf(PATTERNS).join('|')})(?:,${HEX}){2}`, 'must be a pattern and two colors'),
    ),
    background('artwork', matching(`(?:${idsOf(GENRES).join('|')})/[a-z0-9-]{1,60}`, 'must name a picture')),
    background('photo', ColorSchema),
    background('video', ColorSchema),
  ],
  'must be a color, gradient, pattern, artwork, photo or video',
);

/** Messages continue a field's name: "opacity must be a whole number from 0 to 100". */
export const SkinSchema = v.object(
  {
    id: v.pipe(v.string('must be text'), v.nonEmpty('must not be empty'), v.maxLength(100, 'is too long')),
    name: SkinNameSchema,
    builtIn: v.boolean('must be true or false'),
    genre: v.nullable(oneOf(idsOf(GENRES))),
    premium: v.boolean('must be true or false'),
    keyStyle: oneOf(idsOf(KEY_STYLES)),
    background: BackgroundSchema,
    keyShape: wholeNumber(KEY_SHAPES.length - 1),
    font: wholeNumber(FONTS.length - 1),
    keyColor: ColorSchema,
    accentColor: ColorSchema,
    opacity: wholeNumber(100),
    popupShape: wholeNumber(POPUP_SHAPES.length - 1),
    tapEffect: oneOf(idsOf(TAP_EFFECTS)),
    sound: oneOf(SOUNDS),
    createdAt: v.pipe(v.string('must be a date and time'), v.isoTimestamp('must be a date and time')),
  },
  'is missing',
);
