export const SECTIONS = [
  { id: 'background', name: 'Background', icon: 'image' },
  { id: 'keys', name: 'Keys', icon: 'keypad' },
  { id: 'colors', name: 'Colors', icon: 'color-palette' },
  { id: 'effects', name: 'Effects', icon: 'sparkles' },
  { id: 'details', name: 'Details', icon: 'document-text' },
];

/** The most of an upright screen that the preview takes. */
export const PREVIEW_SHARE = 0.46;
export const MIN_OPTIONS_HEIGHT = 190;

export const TILE_SIZE = 46;

export const SWATCHES = {
  White: '#ffffff',
  Cream: '#fff3e0',
  Blush: '#ffc9d4',
  Coral: '#e74c3c',
  Orange: '#ff9436',
  Yellow: '#ffd43b',
  Mint: '#9be7c4',
  Green: '#2f9e5f',
  Teal: '#12a5b0',
  Sky: '#a5d8ff',
  Blue: '#2f6fed',
  Lilac: '#cdb4ff',
  Violet: '#7048e8',
  Pink: '#e64998',
  Navy: '#14213d',
  Slate: '#39414d',
  Black: '#0b0c0f',
};

export const GRADIENTS = {
  Peach: '135,#ffb199,#b98cf2',
  Sunset: '160,#ff9a4d,#e8467c,#5b2a86',
  Lagoon: '135,#7ee8c7,#2f8fe0',
  Candy: '110,#ffd1e8,#d6ccff,#bfe9ff',
  Aurora: '150,#0b1d3a,#136a6f,#5fd39b',
  Ember: '20,#1a0b0b,#8a1f11,#f2711c',
};

/** What each type of background is when it is first tried. A photo or video has to be picked. */
export const FIRST_VALUES = {
  color: SWATCHES.Sky,
  gradient: GRADIENTS.Peach,
  pattern: 'dots,#ffe3e8,#f58ea3',
};

export const SOUND_SAMPLE = { vibration: 0, sound: 3 };
