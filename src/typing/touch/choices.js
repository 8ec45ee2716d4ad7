import { centreOf } from '../layouts/hitTest';

const ITEM_WIDTH = 40;
const ITEM_HEIGHT = 46;
const GAP = 8;
const MOST_IN_ONE_ROW = 6;

/** Places long-press choices above their key, in two rows at most. The first is straight above the finger. */
export function placeChoices(texts, key, geometry) {
  const columns = texts.length > MOST_IN_ONE_ROW ? Math.ceil(texts.length / 2) : texts.length;
  const room = geometry.width - 2 * GAP;
  const width = Math.min(
    texts.some((text) => text.length > 2) ? ITEM_WIDTH * 1.4 : ITEM_WIDTH,
    room / columns,
  );
  const above = Math.min(Math.max(centreOf(key).x - width / 2, GAP), GAP + room - width);

  const fitOnLeft = Math.floor((above - GAP) / width);
  const fitOnRight = Math.floor((GAP + room - above) / width) - 1;
  const onLeft = Math.min(fitOnLeft, Math.max(Math.floor((columns - 1) / 2), columns - 1 - fitOnRight));
  const left = Math.min(above - onLeft * width, GAP + room - columns * width);
  const lefts = Array.from({ length: columns }, (_, column) => left + column * width).sort(
    (a, b) => Math.round(Math.abs(a - above) - Math.abs(b - above)) || b - a,
  );

  return texts.map((text, index) => ({
    text,
    x: lefts[index % columns],
    y: key.y - GAP - ITEM_HEIGHT * (1 + Math.floor(index / columns)),
    width,
    height: ITEM_HEIGHT,
  }));
}
