import * as v from 'valibot';

import { RETENTIONS } from '../clips/retention';

/** Inclusive bounds of the numeric settings, for their sliders and their validation. */
export const RANGES = {
  vibration: { min: 0, max: 5 },
  sound: { min: 0, max: 5 },
  keyHeightPct: { min: 80, max: 140 },
  keyWidthPortraitPct: { min: 80, max: 120 },
  keyWidthLandscapePct: { min: 80, max: 120 },
  bottomPadding: { min: 0, max: 64 },
};

const field = (label, initial, schema) => ({ label, initial, schema });
const toggle = (label, initial) => field(label, initial, v.boolean());
const whole = (label, initial, { min, max }) =>
  field(label, initial, v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)));
const id = v.pipe(v.string(), v.nonEmpty());

const PREMIUM_FIELDS = {
  keyHeightPct: whole('the key height', 100, RANGES.keyHeightPct),
  keyWidthPortraitPct: whole('the portrait key width', 100, RANGES.keyWidthPortraitPct),
  keyWidthLandscapePct: whole('the landscape key width', 100, RANGES.keyWidthLandscapePct),
  bottomPadding: whole('the bottom padding', 0, RANGES.bottomPadding),
  oneHanded: field('the one-handed setting', 'off', v.picklist(['off', 'left', 'right'])),
  numberRow: toggle('the number row setting', false),
  arrowRow: toggle('the arrow row setting', false),
  swapSideColumns: toggle('the side column setting', false),
};

export const FIELDS = {
  activeSkinId: field('the chosen skin', 'standard', id),
  language: field('the active language', null, v.nullable(id)),
  autoCap: toggle('the auto-capitalization setting', true),
  autoCorrect: toggle('the autocorrect setting', true),
  doubleSpacePeriod: toggle('the double-space setting', true),
  suggestions: toggle('the suggestions setting', true),
  popup: toggle('the key popup setting', true),
  vibration: whole('the vibration level', 2, RANGES.vibration),
  sound: whole('the sound level', 0, RANGES.sound),
  clipRetention: field('how long clips are kept', '1d', v.picklist(Object.keys(RETENTIONS))),
  setupDone: toggle('the setup state', false),
  ...PREMIUM_FIELDS,
};

const defaultsOf = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, { initial }]) => [name, initial]));

export const DEFAULT_SETTINGS = defaultsOf(FIELDS);
export const FREE_LAYOUT = defaultsOf(PREMIUM_FIELDS);
