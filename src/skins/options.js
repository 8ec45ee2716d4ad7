// Stored skins hold an index into KEY_SHAPES, FONTS and POPUP_SHAPES, so their order never changes.
const named = (names) => Object.entries(names).map(([id, name]) => ({ id, name }));

export const KEY_STYLES = named({ solid: 'Solid', clear: 'Clear', frosted: 'Frosted', rgb: 'RGB' });

export const BACKGROUND_TYPES = named({
  color: 'Color',
  gradient: 'Gradient',
  pattern: 'Pattern',
  artwork: 'Artwork',
  photo: 'Photo',
  video: 'Video or GIF',
});

export const KEY_SHAPES = named({
  rounded: 'Rounded',
  square: 'Square',
  pill: 'Pill',
  circle: 'Circle',
  keycap: 'Keycap',
  hexagon: 'Hexagon',
  leaf: 'Leaf',
  arch: 'Arch',
  notched: 'Notched',
});

export const FONTS = named({
  modern: 'Modern',
  soft: 'Soft',
  serif: 'Serif',
  mono: 'Mono',
  narrow: 'Narrow',
  hand: 'Hand',
  script: 'Script',
  pixel: 'Pixel',
});

export const POPUP_SHAPES = named({
  card: 'Card',
  circle: 'Circle',
  heart: 'Heart',
  drop: 'Drop',
  star: 'Star',
  cloud: 'Cloud',
});

export const TAP_EFFECTS = named({
  none: 'None',
  ripple: 'Ripple',
  glow: 'Glow',
  sparkle: 'Sparkle',
  hearts: 'Hearts',
  bubbles: 'Bubbles',
  confetti: 'Confetti',
  petals: 'Petals',
});

export const PATTERNS = named({
  dots: 'Dots',
  stripes: 'Stripes',
  gingham: 'Gingham',
  grid: 'Grid',
  waves: 'Waves',
  honeycomb: 'Honeycomb',
  chevron: 'Chevron',
  stars: 'Stars',
  hearts: 'Hearts',
  terrazzo: 'Terrazzo',
  contours: 'Contours',
  diamonds: 'Diamonds',
});

export const GENRES = named({
  landscapes: 'Landscapes',
  sea: 'Sea',
  'sky-and-space': 'Sky and space',
  'sci-fi': 'Sci-fi',
  fantasy: 'Fantasy',
  'cute-animals': 'Cute animals',
  wildlife: 'Wildlife',
  flowers: 'Flowers',
  city: 'City',
  japanese: 'Japanese style',
  art: 'Art',
  seasons: 'Seasons',
});

export const idsOf = (options) => options.map((option) => option.id);
