import { createElement, useDeferredValue } from 'react';

let Icon = null;
const loadIcon = () => (Icon ??= require('../../components/Icon').Icon);

/** An Ionicons glyph. The icon set is evaluated after the keys' first frame, not before it. */
export function KeyboardIcon({ size = 22, ...props }) {
  // Only the first icons wait: later ones would blink whenever the toolbar changes.
  const keysAreUp = useDeferredValue(true, Icon !== null);
  if (!keysAreUp) return null;
  return createElement(loadIcon(), { size, allowFontScaling: false, ...props });
}
