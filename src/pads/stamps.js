import { countCharacters } from '../services/characters';

export const WIDEST_STAMP = 1024;
const LARGEST_TYPE = 150;
const SMALLEST_TYPE = 28;
// About the pixels that a text covers, whatever its length, until its type is at the smallest.
const TEXT_AREA = 480000;

/** Each look is opaque, so that it reads on any chat's background. Its fonts are the system's. */
export const STAMP_LOOKS = [
  { name: 'Coral', ground: '#c7331f', edge: '#ffffff', font: { color: '#ffffff', fontWeight: '800' } },
  { name: 'Sunny', ground: '#ffd43b', edge: '#1f2933', font: { color: '#1f2933', fontWeight: '900' } },
  {
    name: 'Letter',
    ground: '#fbf5e6',
    edge: '#c9b48a',
    font: { color: '#43341c', fontFamily: 'serif', fontStyle: 'italic' },
  },
  {
    name: 'Candy',
    ground: '#ffe3f1',
    edge: '#f783ac',
    font: { color: '#a61e4d', fontFamily: 'cursive', fontWeight: '700' },
  },
  { name: 'Night', ground: '#1b1740', edge: '#9775fa', font: { color: '#e5dbff', fontWeight: '300' } },
  {
    name: 'Code',
    ground: '#0b130d',
    edge: '#2b8a3e',
    font: { color: '#69f08a', fontFamily: 'monospace' },
  },
];

/** The type size in pixels: large for a word, and smaller as the line has to wrap. */
export function stampTypeSize(text) {
  const size = Math.sqrt(TEXT_AREA / countCharacters(text));
  return Math.round(Math.min(LARGEST_TYPE, Math.max(SMALLEST_TYPE, size)));
}

/** The PNG's size for a stamp laid out in dp. Rounding in the layout never takes it past the limit. */
export function stampPixels({ width, height }, pixelRatio) {
  const scale = Math.min(pixelRatio, WIDEST_STAMP / width);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
