import { useDeferredValue } from 'react';
import { SPACE } from '../constants/layout';

/** Toasts over the bottom row. Their library is evaluated after the keys' first frame. */
export function KeyboardNotices({ night, insetBottom }) {
  const keysAreUp = useDeferredValue(true, false);
  if (!keysAreUp) return null;
  const { NoticeToasts } = require('../components/NoticeToasts');
  return <NoticeToasts night={night} bottom={insetBottom + SPACE.md} />;
}
