import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const BLACK = '#000000';
export const WHITE = '#ffffff';

// A little over WCAG's 4.5. On any one colour, black or white reaches this.
const ENOUGH = 4.55;
// Where colours mix, this also covers rounding, dithering and the colours between two samples.
const ENOUGH_ON_MIXES = 4.75;
// A tinted or faded ink must clear the bar with room to spare, or the plain one is used.
const COMFORTABLE = 5.4;

/** `over` painted on `under` at that alpha, as a canvas composites them. (colord mixes in Lab.) */
export function blend(under, over, alpha) {
  const [from, to] = [colord(under).toRgb(), colord(over).toRgb()];
  const channel = (name) => from[name] + (to[name] - from[name]) * alpha;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

export const ramp = (from, to, steps = 8) =>
  Array.from({ length: steps + 1 }, (_, step) => blend(from, to, step / steps));

/** The least alpha, in twentieths, at which `over` painted on `under` gives a colour that `suffices`. */
export function leastBlend(under, over, suffices) {
  const steps = Array.from({ length: 20 }, (_, step) => step / 20);
  return steps.find((alpha) => suffices(blend(under, over, alpha))) ?? 1;
}

export const withAlpha = (color, alpha) => colord(color).alpha(alpha).toHex();

export const contrast = (one, other) => colord(one).contrast(other);

/** Whether dark ink reads better on the colour than white does. */
export const isLight = (color) => contrast(color, WHITE) < ENOUGH;

function shade(color, lightness, saturation) {
  const { h, s } = colord(color).toHsl();
  return colord({ h, s: Math.min(s, saturation), l: lightness }).toHex();
}

/** Near black and near white, with a trace of the colour's hue. */
export const deep = (color) => shade(color, 12, 55);
export const pale = (color) => shade(color, 97, 70);

export const darker = (color, amount) => colord(color).darken(amount).toHex();
export const lighter = (color, amount) => colord(color).lighten(amount).toHex();

const worstContrast = (ink, behind) => Math.min(...behind.map((color) => contrast(ink, color)));

/** An ink that reads on every colour that may lie behind it, tinted after `hue`; null if there is none. */
export function inkOn(behind, hue = behind[0]) {
  const enough = behind.length === 1 ? ENOUGH : ENOUGH_ON_MIXES;
  const plain = [WHITE, BLACK].find((ink) => worstContrast(ink, behind) >= enough);
  if (!plain) return null;
  const tinted = plain === WHITE ? pale(hue) : deep(hue);
  return worstContrast(tinted, behind) >= COMFORTABLE ? tinted : plain;
}

/** The ink faded towards what lies behind it, as far as it stays legible. */
export function mutedInk(ink, behind) {
  const middle = behind[behind.length >> 1];
  const faded = [0.36, 0.26, 0.14].map((amount) => blend(ink, middle, amount));
  return faded.find((color) => worstContrast(color, behind) >= COMFORTABLE) ?? ink;
}
