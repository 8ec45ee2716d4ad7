import { useCallback, useState } from 'react';

const SIDE_BY_SIDE_WIDTH = 560;

/** A view's size, `{ width, height, wide }` or null before its first layout, and the `onLayout` that feeds it. */
export function useBox() {
  const [box, setBox] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width > 0) setBox({ width, height, wide: width >= SIDE_BY_SIDE_WIDTH && width > height });
  }, []);
  return [box, onLayout];
}
