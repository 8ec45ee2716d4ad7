import { bottomRow, commaKey, periodKey } from './bottomRow';
import { BACKSPACE_KEY, LAYER_KEYS, SHIFT_KEY, characterKey, distinct, split, upperCase } from './keys';
import { typewriterRows } from './rows';

export const DIGITS = split('1 2 3 4 5 6 7 8 9 0');

function letterKey(definition, label, ownShifted, digits) {
  const shift = (text) => (definition.caseless || definition.shifted ? text : upperCase(text, definition));
  const shiftedLabel = ownShifted ?? shift(label);
  const more = split(definition.more?.[label]);
  const shiftedMore = shiftedLabel === label ? [] : split(definition.more?.[shiftedLabel]);
  return characterKey(label, distinct([...digits, ...more]), {
    shiftedLabel,
    shiftedChoices: distinct([...digits, ...shiftedMore, ...more.map(shift)]),
    hint: digits[0] ?? null,
    isLetter: true,
  });
}

export function letterRows(definition, options) {
  const ownDigits = split(definition.digits);
  const digitsAt = (row, column) =>
    row === 0 && !options.numberRow ? [ownDigits[column], DIGITS[column]].filter(Boolean) : [];
  const keyRows = definition.rows.map((labels, row) => {
    const shifted = split(definition.shifted?.[row]);
    return split(labels).map((label, column) =>
      letterKey(definition, label, shifted[column], digitsAt(row, column)),
    );
  });
  return [
    ...typewriterRows(keyRows, definition.caseless ? null : SHIFT_KEY, BACKSPACE_KEY, options),
    bottomRow(LAYER_KEYS.symbols, commaKey(definition, options), periodKey(definition, options), options),
  ];
}
