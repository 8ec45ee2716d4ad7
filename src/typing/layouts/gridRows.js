import { commaKey, periodKey } from './bottomRow';
import {
  BACKSPACE_KEY,
  LANGUAGE_KEY,
  LAYER_KEYS,
  SHIFT_KEY,
  SMALL_SPACE_KEY,
  arrowKey,
  characterKey,
  enterKey,
  split,
  upperCase,
} from './keys';
import { columnRow } from './rows';

function gridKey(description, definition) {
  if (description === 'shift') return SHIFT_KEY;
  const { label, flicks = {} } = description;
  const cycle = split(description.cycle);
  const digit = cycle.find((text) => /^\d$/.test(text));
  // Only keys with a digit answer a long press: on the others a pause is the start of a flick.
  const choices = digit ? [digit, ...cycle.filter((text) => text !== digit)] : [];
  const shift = (text) => upperCase(text, definition);
  return characterKey(label, choices, {
    shiftedLabel: shift(label),
    shiftedChoices: choices.map(shift),
    hint: digit === label ? null : (digit ?? null),
    isLetter: shift(label) !== label,
    cycle,
    flicks,
  });
}

/** A 12-key layout between its two function columns. */
export function gridRows(definition, options) {
  const corner = options.hasLanguageKey ? LANGUAGE_KEY : periodKey(definition, options);
  // The arrows keep pointing outward when the columns change sides.
  const [startArrow, endArrow] = options.swapSides ? ['right', 'left'] : ['left', 'right'];
  const starts = [LAYER_KEYS.symbols, arrowKey(startArrow), commaKey(definition, options), corner];
  const ends = [BACKSPACE_KEY, arrowKey(endArrow), SMALL_SPACE_KEY, enterKey(options.enter)];
  return definition.grid.map((descriptions, row) => {
    const keys = descriptions.map((description) => gridKey(description, definition));
    return columnRow(starts[row], keys, ends[row], options);
  });
}
