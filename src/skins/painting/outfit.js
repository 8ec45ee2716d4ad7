import { FONTS, KEY_SHAPES, POPUP_SHAPES } from '../options';
import { schemeFor } from '../scheme';
import { capOf } from './keyShapes';

/** What the painters need to know of a skin. Plain data, apart from the font library. */
export const outfitOf = (skin, fonts) => ({
  background: skin.background,
  keyStyle: skin.keyStyle,
  tapEffect: skin.tapEffect,
  shapeId: KEY_SHAPES[skin.keyShape].id,
  popupId: POPUP_SHAPES[skin.popupShape].id,
  type: { fonts, fontId: FONTS[skin.font].id },
  scheme: schemeFor(skin),
});

function letterWidth(keys) {
  const widths = keys.filter((key) => key.kind === 'character').map((key) => key.width);
  return Math.min(...(widths.length > 0 ? widths : keys.map((key) => key.width)));
}

/** Each key with its cap. Keys of one size share a cap, and so its paths. */
export function capsFor({ shapeId }, keys, allKeys = keys) {
  const unit = letterWidth(allKeys);
  const caps = new Map();
  return keys.map((key) => {
    const size = `${key.width.toFixed(2)} ${key.height.toFixed(2)}`;
    if (!caps.has(size)) caps.set(size, capOf(shapeId, key, unit));
    return { key, cap: caps.get(size) };
  });
}
