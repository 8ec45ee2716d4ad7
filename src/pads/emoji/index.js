import PACKED from '../../../assets/emoji.json';

// Android 8, the oldest system that the app runs on, draws every emoji up to this version.
const ALWAYS_DRAWN = 5;
const REFERENCE = '😀';
const WIDTH_TOLERANCE = 0.1;

export const EMOJI_GROUPS = [
  { id: 'smileys-emotion', label: 'Smileys', icon: 'happy-outline' },
  { id: 'people-body', label: 'People', icon: 'hand-left-outline' },
  { id: 'animals-nature', label: 'Animals and nature', icon: 'paw-outline' },
  { id: 'food-drink', label: 'Food and drink', icon: 'pizza-outline' },
  { id: 'travel-places', label: 'Travel and places', icon: 'car-outline' },
  { id: 'activities', label: 'Activities', icon: 'football-outline' },
  { id: 'objects', label: 'Objects', icon: 'bulb-outline' },
  { id: 'symbols', label: 'Signs', icon: 'shapes-outline' },
  { id: 'flags', label: 'Flags', icon: 'flag-outline' },
];

const entries = Object.values(PACKED).flat();

// A font gains a whole version of Unicode's emoji at a time, so one emoji answers for its version.
const samples = new Map();
for (const [emoji, version] of entries) {
  if (version > ALWAYS_DRAWN && !samples.has(version)) samples.set(version, emoji);
}

/** The emoji whose drawn widths tell which versions a font has. */
export const EMOJI_TO_MEASURE = [REFERENCE, ...samples.values()];

/**
 * The emoji of a font, given the width that it draws each of EMOJI_TO_MEASURE at. Every emoji that a font
 * has is equally wide: a missing one is a narrow box, and a missing sequence falls apart into several.
 */
export function emojiOfFont(widths) {
  const isDrawn = (version) =>
    version <= ALWAYS_DRAWN ||
    Math.abs(widths[samples.get(version)] / widths[REFERENCE] - 1) < WIDTH_TOLERANCE;

  const families = new Map();
  for (const [emoji, version, tones, tonesVersion] of entries) {
    if (!tones || !isDrawn(version) || !isDrawn(tonesVersion)) continue;
    const family = [emoji, ...tones.split(' ')];
    family.forEach((member) => families.set(member, family));
  }

  return {
    inGroup: (id) => PACKED[id].filter(([, version]) => isDrawn(version)).map(([emoji]) => emoji),
    /** The emoji without a skin tone and in each of the five, or undefined if it takes none. */
    tonesOf: (emoji) => families.get(emoji),
  };
}
