/** Everything under the toolbar types, margins too, except the side that one-handed mode gives to its controls. */
export function acceptsTouch({ toolbarHeight, oneHanded, keyArea }, x, y) {
  if (y < toolbarHeight) return false;
  if (oneHanded === 'left') return x <= keyArea.x + keyArea.width;
  if (oneHanded === 'right') return x >= keyArea.x;
  return true;
}

/** A point of the page in the engine's terms. `box` is where the keyboard is drawn, which a preview scales. */
export function toKeySpace({ width, headroom }, box, pageX, pageY) {
  const scale = box.width / width;
  return [(pageX - box.left) / scale, (pageY - box.top) / scale - headroom];
}
