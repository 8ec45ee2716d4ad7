import { BLEED, HEIGHT, WIDTH } from './canvas';
import { resolveColour } from './colour';
import { EFFECTS } from './effects';
import { createRandom } from './random';
import { element, group, markup } from './shapes';

const PAINTED = new Set(['fill', 'stroke', 'stop-color', 'flood-color']);
const EVERYWHERE = { x: -3000, y: -3000, width: 7000, height: 7000 };

/** Writes a scene's layers as an SVG document. Each layer has its own random source, seeded by its place. */
export function toSvg({ layers, light }, seed) {
  const definitions = new Map();
  const sharedIds = new Map();
  let random;

  function define(tag, style, children) {
    const text = write(element(tag, style, children));
    if (!definitions.has(text)) definitions.set(text, `d${definitions.size}`);
    return `#${definitions.get(text)}`;
  }
  const url = (...definition) => `url(${define(...definition)})`;

  function paint(value) {
    if (value === 'none') return value;
    if (typeof value !== 'object') return resolveColour(value, light);
    const { tag = 'linearGradient', shape = { x2: 0, y2: 1 }, stops = value } = value;
    const stop = (colour, index) =>
      element('stop', { offset: index / (stops.length - 1), 'stop-color': colour });
    return url(tag, shape, stops.map(stop));
  }

  function attribute([name, value]) {
    if (PAINTED.has(name)) return ` ${name}="${paint(value)}"`;
    if (name === 'clip') return ` clip-path="${url('clipPath', {}, value)}"`;
    if (name === 'blend') return ` style="mix-blend-mode:${value}"`;
    if (String(value).includes('NaN')) throw new Error(`${seed} has a ${name} that is not a number`);
    return ` ${name}="${typeof value === 'number' ? +value.toFixed(3) : value}"`;
  }

  function writeElement({ tag, style, children }) {
    const effect = Object.keys(EFFECTS).findLast((name) => style[name]);
    if (effect) {
      const { [effect]: setting, blend, opacity, ...rest } = style;
      const region = { filterUnits: 'userSpaceOnUse', 'color-interpolation-filters': 'sRGB', ...EVERYWHERE };
      const filter = url('filter', region, EFFECTS[effect](setting));
      return write(group({ filter, blend, opacity }, element(tag, rest, children)));
    }
    const attributes = Object.entries(style).filter(([name, value]) => value !== undefined && !EFFECTS[name]);
    return `<${tag}${attributes.map(attribute).join('')}>${write(children)}</${tag}>`;
  }

  function write(drawing) {
    if (!drawing) return '';
    if (Array.isArray(drawing)) return drawing.map(write).join('');
    if (typeof drawing === 'function') return write(drawing(random, light));
    if (drawing.markup) return drawing.markup;
    if (!drawing.shared) return writeElement(drawing);
    if (!sharedIds.has(drawing)) sharedIds.set(drawing, define('g', {}, drawing.shared));
    return `<use href="${sharedIds.get(drawing)}"/>`;
  }

  const body = layers.map((layer, index) => {
    random = createRandom(`${seed}/${index}`);
    return write(layer);
  });
  const defined = [...definitions].map(([text, id]) => text.replace(/^<\w+/, `$& id="${id}"`));
  const [width, height] = [WIDTH + 2 * BLEED, HEIGHT + 2 * BLEED];
  const viewBox = `${-BLEED} ${-BLEED} ${width} ${height}`;
  const content = markup(`<defs>${defined.join('')}</defs>${body.join('')}`);
  return write(element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox }, content));
}
