import EMOJI from 'emojibase-data/en/data.json';
import { groups as GROUP_NAMES } from 'emojibase-data/meta/groups.json';

// Emojibase ends some emoji with a variation selector that Unicode's own sequences lack.
const sequenceOf = ({ hexcode, type, emoji }) =>
  type === 1 && !hexcode.includes('-') ? String.fromCodePoint(parseInt(hexcode, 16)) : emoji;

function entryOf(emoji) {
  // Pairs of people in two different tones have a list as their tone, and are left out.
  const tones = (emoji.skins ?? []).filter(({ tone }) => Number.isInteger(tone));
  const entry = [sequenceOf(emoji), emoji.version];
  if (tones.length === 0) return entry;
  return [...entry, tones.map(sequenceOf).join(' '), Math.max(...tones.map(({ version }) => version))];
}

/** `{ [group]: [[emoji, version, tones?, the tones' version?]] }` in Unicode's order, without names or tags. */
export function packEmoji() {
  const ordered = [...EMOJI].sort((a, b) => (a.order ?? 0) - (b.order ?? 0));
  return Object.fromEntries(
    Object.entries(GROUP_NAMES)
      .filter(([, name]) => name !== 'component')
      .map(([id, name]) => [name, ordered.filter(({ group }) => group === Number(id)).map(entryOf)]),
  );
}
