import { paintIcon } from './icons';
import { paintText } from './lettering';

const LETTER_SIZE = 22;
const GROUP_SIZE = 19;
const WORD_SIZE = 14.5;
const SPACE_SIZE = 13;
const HINT_SIZE = 9;
const WIDE_HINT_SIZE = 10.5;
const ICON_SIZE = 23;
const MARGIN = 4;
// Hindi and Thai vowel signs reach far above or below the circle that they are drawn on.
const VOWEL_SIGN = /^\p{M}/u;

export const labelOf = (key, shift) => (shift === 'off' ? key.label : (key.shiftedLabel ?? key.label));

// Combining marks ride on their base, so two units still count as one letter.
const isGroup = (label) => label.length > 2;

function labelSize(key, label, face) {
  if (key.kind === 'space') return SPACE_SIZE;
  if (key.kind !== 'character') return WORD_SIZE;
  return Math.min(isGroup(label) ? GROUP_SIZE : LETTER_SIZE, face.height * 0.55, face.width * 0.78);
}

/** A hint sits in the top right corner, or above the label where the shape has no corner to offer. */
function hintPlace({ face, corner }, label) {
  const size = Math.min(face.width < 56 ? HINT_SIZE : WIDE_HINT_SIZE, Math.max(face.height * 0.235, 8));
  const stacked = corner > 12 && face.width < (isGroup(label) ? 100 : 56);
  const y = face.y + size * 0.5 + (stacked ? 2.6 : corner <= 12 ? 3.4 : 6);
  if (stacked) return { x: face.x + face.width / 2, y, size, width: face.width * 0.45, stacked };
  const width = isGroup(label) ? face.width * 0.22 : size;
  return { x: face.x + face.width - width / 2 - 2 - corner * (corner > 12 ? 0.42 : 0.16), y, size, width };
}

/** Where a key's label or icon and its hint go, measured from the key's top left. */
function legendPlaces(key, cap, shift) {
  const { face } = cap;
  const label = labelOf(key, shift) ?? '';
  const centre = { x: face.x + face.width / 2, y: face.y + face.height / 2 };
  if (key.icon)
    return { icon: { ...centre, size: Math.min(ICON_SIZE, face.height * 0.66, face.width * 0.66) } };

  const hint = key.hint ? hintPlace(cap, label) : null;
  const size = labelSize(key, label, face);
  const width = face.width - 2 * MARGIN - (key.kind === 'character' ? 0 : cap.corner * 0.3);
  if (!hint) return { label: { ...centre, size, width } };
  // The label gives way just enough for a capital to clear a hint that is over it.
  const overhead = hint.stacked || face.width < 44;
  if (!overhead) return { hint, label: { ...centre, size, width } };
  const gap = hint.stacked ? (face.height < 40 ? 1.6 : 3) : -1;
  const under = hint.y + hint.size * 0.4 + gap;
  if (!VOWEL_SIGN.test(label)) {
    return { hint, label: { x: centre.x, y: Math.max(centre.y, under + size * 0.42), size, width } };
  }
  const fitted = Math.min(size, (face.y + face.height - under) / 1.55);
  return { hint, label: { x: centre.x, y: Math.max(centre.y, under + fitted * 0.78), size: fitted, width } };
}

/** Draws a key's lettering with the key's top left at the origin. */
export function paintLegend(pen, type, { key, cap }, shift, face) {
  const places = legendPlaces(key, cap, shift);
  const muted = { ...face, ink: face.mutedInk };
  if (places.icon) return paintIcon(pen, key.icon, shift, places.icon, face);
  if (places.hint) paintText(pen, type, key.hint, places.hint, muted);
  const label = labelOf(key, shift);
  if (label) paintText(pen, type, label, places.label, key.kind === 'space' ? muted : face);
}
