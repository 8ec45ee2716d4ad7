import { toKeySpace } from './touchArea';
import { useFingers } from './useFingers';

/** A long press opens the key's choices, not the browser's menu. */
export const KEY_PAD_PROPS = { onContextMenu: (event) => event.preventDefault() };

/** Pointer events carry both the mouse and any number of fingers. */
export function useKeyTouches({ keyboard, geometry, accepts }) {
  const fingers = useFingers(keyboard);

  function locate({ currentTarget, pointerId, clientX, clientY, timeStamp }) {
    return [
      pointerId,
      ...toKeySpace(geometry, currentTarget.getBoundingClientRect(), clientX, clientY),
      timeStamp,
    ];
  }

  return {
    onPointerDown(event) {
      const [id, x, y, time] = locate(event);
      if (event.button !== 0 || !accepts(x, y)) return;
      event.currentTarget.setPointerCapture(id);
      fingers.down(id, x, y, time);
    },
    onPointerMove: (event) => fingers.move(...locate(event)),
    onPointerUp: (event) => fingers.up(...locate(event)),
    onPointerCancel: (event) => fingers.cancel(event.pointerId),
  };
}
