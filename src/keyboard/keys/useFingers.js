import { useEffect, useMemo } from 'react';

/**
 * Passes the engine only fingers that came down on the keys, each ended once, and cancels any left at unmount.
 * `time` is when the screen felt the touch, which can be long before a busy JavaScript thread hears of it.
 */
export function useFingers(keyboard) {
  const fingers = useMemo(() => {
    const down = new Set();
    const cancel = (id) => down.delete(id) && keyboard.touchCancel(id);
    return {
      down(id, x, y, time) {
        down.add(id);
        keyboard.touchDown(id, x, y, time);
      },
      move: (id, x, y) => down.has(id) && keyboard.touchMove(id, x, y),
      up: (id, x, y, time) => down.delete(id) && keyboard.touchUp(id, x, y, time),
      cancel,
      any: () => down.size > 0,
      liftAll: () => down.forEach((id) => down.delete(id) && keyboard.touchUp(id)),
      cancelAll: () => down.forEach(cancel),
    };
  }, [keyboard]);

  useEffect(() => fingers.cancelAll, [fingers]);
  return fingers;
}
