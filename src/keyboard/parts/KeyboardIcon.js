import { useDeferredValue } from 'react';

/** An Ionicons glyph. The icon set is evaluated after the keys' first frame, not before it. */
export function KeyboardIcon({ size = 22, ...props }) {
  const keysAreUp = useDeferredValue(true, false);
  if (!keysAreUp) return null;
  const { Icon } = require('../../components/Icon');
  return <Icon size={size} allowFontScaling={false} {...props} />;
}
