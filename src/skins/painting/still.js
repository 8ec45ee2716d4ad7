import { createBackdrop, paintBoard, paintLegends } from './board';
import { paintRainbow } from './caps';
import { boxOf } from './pen';
import { BlendMode } from './skiaEnums';

/** A whole keyboard at rest on one empty canvas, from the painters that draw the live one's layers. */
export function paintStill(
  pen,
  outfit,
  geometry,
  { image, shift = 'off', showKeys = true, legends = showKeys } = {},
) {
  paintBoard(
    pen,
    outfit,
    pen.keep(createBackdrop(pen.Skia, outfit, geometry, { image })),
    geometry,
    showKeys,
  );
  if (outfit.keyStyle === 'rgb') paintRainbow(pen, boxOf(geometry), BlendMode.DstOver);
  if (legends) paintLegends(pen, outfit, geometry, shift);
}

const THUMBNAIL_MARGIN = 12;

/** The geometry for a thumbnail: a margin round the keys, no hints, and bare background for a toolbar. */
export function keysOnly({ keys, width }) {
  const bottom = Math.max(...keys.map((key) => key.y + key.height)) + THUMBNAIL_MARGIN;
  const left = THUMBNAIL_MARGIN - Math.min(...keys.map((key) => key.x));
  return {
    width: width + 2 * left,
    height: bottom,
    toolbarHeight: 0,
    keys: keys.map((key) => ({ ...key, x: key.x + left, hint: null })),
  };
}
