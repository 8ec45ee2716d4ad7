import { colord } from 'colord';
import { clamp, lerp } from './geometry';

/*
 * A colour is a hex string; the name of a colour in the scene's light ('glow', 'haze', 'sky'); a depth from
 * 0 (at the horizon) to 1 (nearest) in the light's land colours; or a function of the light.
 */

function blend(from, to, t) {
  const [a, b] = [colord(from).toRgb(), colord(to).toRgb()];
  return colord({
    r: lerp(a.r, b.r, t),
    g: lerp(a.g, b.g, t),
    b: lerp(a.b, b.b, t),
    a: lerp(a.a, b.a, t),
  }).toHex();
}

export function resolveColour(colour, light) {
  if (typeof colour === 'function') return colour(light);
  if (typeof colour === 'number') return ramp(light.land, colour)(light);
  if (/^#[\da-f]{3,8}$/.test(colour)) return colour;
  const named = { glow: light.glow, haze: light.sky.at(-1), sky: light.sky[0] }[colour];
  if (!named) throw new Error(`"${colour}" is not a colour`);
  return named;
}

export const mix = (from, to, t) => (light) => blend(resolveColour(from, light), resolveColour(to, light), t);

/** The colour that lies `t` of the way along a list of colours. */
export function ramp(colours, t) {
  const position = clamp(t) * (colours.length - 1);
  return mix(colours[Math.floor(position)], colours[Math.ceil(position)], position % 1);
}

export const fade = (colour, alpha) => (light) => colord(resolveColour(colour, light)).alpha(alpha).toHex();
export const lit = (colour, amount = 0.3) => mix(colour, 'glow', amount);
export const shaded = (colour, amount = 0.3) => mix(colour, 1, amount);
export const pale = (colour, amount = 0.3) => mix(colour, '#fff', amount);
export const deep =
  (colour, amount = 0.12) =>
  (light) =>
    colord(resolveColour(colour, light)).darken(amount).toHex();

/* A paint is a colour, a list of colours from top to bottom, or one of these gradients. */

export const sideways = (...stops) => ({ stops, tag: 'linearGradient', shape: { x2: 1, y2: 0 } });
export const radial = (stops, shape = {}) => ({ stops, tag: 'radialGradient', shape });
/** A gradient between two heights of the drawing, whatever the bounds of the shape. */
export const between = (y1, y2, stops) => ({
  stops,
  tag: 'linearGradient',
  shape: { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1, y2 },
});
/** Lit from the upper left, like a ball. */
export const domed = (...stops) => radial(stops, { cx: 0.38, cy: 0.3, r: 0.8 });
export const halo = (colour, strength = 1) =>
  radial([1, 0.56, 0.26, 0.09, 0.02, 0].map((alpha) => fade(colour, alpha * strength)));
