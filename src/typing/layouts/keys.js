// Descriptions of keys, before they have a place on the screen.

const BLANK = {
  label: '',
  shiftedLabel: '',
  hint: null,
  icon: null,
  spoken: null,
  choices: [],
  shiftedChoices: [],
};

export const split = (list) => (list ? list.split(' ') : []);
export const distinct = (items) => [...new Set(items)];

/** Upper case by the keyboard's language. A capital that would be longer than its letter is not used. */
export function upperCase(text, definition) {
  const capital = definition.upper?.[text] ?? text.toUpperCase();
  return capital.length > text.length && !definition.upper?.[text] ? text : capital;
}

export function characterKey(label, choices = [], traits) {
  const key = { ...BLANK, kind: 'character', role: 'letter', label, shiftedLabel: label };
  return { ...key, choices, shiftedChoices: choices, ...traits };
}

export const punctuationKey = (label, choices) => characterKey(label, choices, { role: 'function' });

function functionKey(kind, spoken, traits) {
  const label = traits.label ?? '';
  return { ...BLANK, kind, role: 'function', spoken, shiftedLabel: label, ...traits };
}

export const SHIFT_KEY = functionKey('shift', 'Shift', { icon: 'shift' });
export const BACKSPACE_KEY = functionKey('backspace', 'Delete', { icon: 'backspace' });
export const LANGUAGE_KEY = functionKey('language', 'Next language', { icon: 'language' });
export const SMALL_SPACE_KEY = functionKey('space', 'Space', { icon: 'space' });

export const spaceBar = (label) => functionKey('space', 'Space', { label, role: 'letter' });
export const arrowKey = (direction) =>
  functionKey('arrow', `Cursor ${direction}`, { icon: direction, direction });

export const enterKey = ({ icon, name }) => functionKey('enter', name, { icon, role: 'action' });

export const LAYER_KEYS = {
  letters: functionKey('layer', 'Letters', { label: 'ABC', layer: 'letters' }),
  symbols: functionKey('layer', 'Symbols', { label: '?123', layer: 'symbols' }),
  moreSymbols: functionKey('layer', 'More symbols', { label: '=\\<', layer: 'moreSymbols' }),
};
