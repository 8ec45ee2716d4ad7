import { builtInSkin } from './builtInSkin';
import { COLOR_DESIGNS, GRADIENT_DESIGNS, PATTERN_DESIGNS, RGB_DESIGNS } from './plainDesigns';

const slug = (name) => name.toLowerCase().replace(/ /g, '-');

function plainSkin([name, background, keyColor, accentColor, style, rest], keyStyle) {
  const [type, value] = background.split(' ');
  const design = { name, background: [type, value], keyColor, accentColor, style, keyStyle, ...rest };
  return builtInSkin({ id: slug(name), ...design });
}

export const PLAIN_SKINS = [
  ...[...COLOR_DESIGNS, ...GRADIENT_DESIGNS, ...PATTERN_DESIGNS].map((design) => plainSkin(design, 'solid')),
  ...RGB_DESIGNS.map((design) => plainSkin(design, 'rgb')),
];
