import { BOTTOM, LEFT, RIGHT, TOP } from './canvas';
import { halo } from './colour';

/*
 * A drawing is a shape, a list of drawings, or a function from a random source to a drawing.
 * Beside SVG's attributes, a style takes `clip` (shapes), `blend` and the filters of effects.js.
 */

export const element = (tag, style, children) => ({ tag, style, children });

export const group = (style, ...children) => element('g', style, children);
export const path = (d, fill, style) => element('path', { d, fill, ...style });
export const circle = (cx, cy, r, fill, style) => element('circle', { cx, cy, r, fill, ...style });
export const ellipse = (cx, cy, rx, ry, fill, style) =>
  element('ellipse', { cx, cy, rx, ry, fill, ...style });
export const rect = (x, y, width, height, fill, style) =>
  element('rect', { x, y, width, height, fill, ...style });

export const outline = (stroke, width) => ({
  stroke,
  'stroke-width': width,
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
});
export const line = (d, colour, width, style) => path(d, 'none', { ...outline(colour, width), ...style });
export const ring = (x, y, rx, ry, colour, width, style) =>
  ellipse(x, y, rx, ry, 'none', { ...outline(colour, width), ...style });

/** Fills the picture's whole width between two heights. */
export const band = (fill, top = TOP, bottom = BOTTOM, style = {}) =>
  rect(LEFT, top, RIGHT - LEFT, bottom - top, fill, style);

export const glow = (x, y, radius, colour = 'glow', strength = 0.7, squash = 1) =>
  ellipse(x, y, radius, radius * squash, halo(colour, strength));

/** Places a motif. Motifs are 100 units in size, and stand on the origin or are centred on it. */
export const at = (x, y, size, motif, { turn = 0, flip = false, squash = 1, ...style } = {}) => {
  const scale = size / 100;
  const transform = `translate(${x} ${y}) rotate(${turn}) scale(${flip ? -scale : scale} ${scale * squash})`;
  return group({ transform, ...style }, motif);
};

export const turned = (turn, ...motif) => at(0, 0, 100, motif, { turn });

/** A drawing and its mirror image about x = 0. */
export const symmetric = (...half) => [half, at(0, 0, 100, half, { flip: true })];

/** Drawn once, however often it is placed, so that chance gives every copy the same shape. */
export const shared = (...drawing) => ({ shared: drawing });

/** Markup from elsewhere, kept as it is. */
export const markup = (text) => ({ markup: text });
