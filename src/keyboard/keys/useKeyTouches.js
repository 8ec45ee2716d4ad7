import { useRef } from 'react';
import { toKeySpace } from './touchArea';
import { useFingers } from './useFingers';

/** Keeps a scroll view around a preview from taking a finger that slides on the keys. */
export const KEY_PAD_PROPS = {
  collapsable: false,
  onStartShouldSetResponder: () => true,
  onResponderGrant: () => true,
  onResponderTerminationRequest: () => false,
};

/**
 * React drops touches whose view has unmounted, as a toolbar button does when the strip changes. The lift of a
 * finger that came through that button would never arrive, and a held backspace would go on deleting.
 */
function liftWhenGone(fingers, target) {
  if (!fingers.any()) return;
  if (target.isConnected) requestAnimationFrame(() => liftWhenGone(fingers, target));
  else fingers.liftAll();
}

/**
 * Props for the view that holds the whole keyboard.
 * Android sends every finger to the first finger's view, which may be a toolbar button. So touches are read here,
 * where all of them bubble, and by page position, since `locationX` is relative to that first view.
 */
export function useKeyTouches({ keyboard, geometry, accepts }) {
  const fingers = useFingers(keyboard);
  const view = useRef(null);
  const box = useRef({ left: 0, top: 0, width: geometry.width });

  function eachFinger({ nativeEvent }, handle) {
    for (const { identifier, pageX, pageY, timestamp } of nativeEvent.changedTouches) {
      handle(identifier, ...toKeySpace(geometry, box.current, pageX, pageY), timestamp);
    }
  }

  return {
    ref: view,
    collapsable: false,
    onTouchStart(event) {
      // Fabric measures synchronously.
      view.current.measure((_x, _y, width, _height, left, top) => (box.current = { left, top, width }));
      eachFinger(event, (id, x, y, time) => accepts(x, y) && fingers.down(id, x, y, time));
      if (event.nativeEvent.touches.length > 1) liftWhenGone(fingers, event.target);
    },
    onTouchMove: (event) => eachFinger(event, fingers.move),
    onTouchEnd: (event) => eachFinger(event, fingers.up),
    onTouchCancel: (event) => eachFinger(event, fingers.cancel),
  };
}
