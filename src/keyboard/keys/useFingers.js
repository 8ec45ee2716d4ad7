import { useEffect, useMemo } from 'react';

/** Passes the engine only fingers that came down on the keys, each ended once, and cancels any left at unmount. */
export function useFingers(keyboard) {
  const fingers = useMemo(() => {
    const down = new Set();
    const cancel = (id) => down.delete(id) && keyboard.touchCancel(id);
    return {
      down(id, x, y) {
        down.add(id);
        keyboard.touchDown(id, x, y);
      },
      move: (id, x, y) => down.has(id) && keyboard.touchMove(id, x, y),
      up: (id, x, y) => down.delete(id) && keyboard.touchUp(id, x, y),
      cancel,
      cancelAll: () => down.forEach(cancel),
    };
  }, [keyboard]);

  useEffect(() => fingers.cancelAll, [fingers]);
  return fingers;
}
