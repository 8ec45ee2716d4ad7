import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

// Screenfuls of rows that exist. A change renders them all, but a held row must outlast a long scroll.
const WINDOW = { usual: 3, carrying: 21 };
const EDGE = 48;
const SCROLL_STEP = 8;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** Tracks the row under the finger, and scrolls the list while that row is near an edge. */
export function useDrag({ count, rowHeight, onReorder }) {
  const held = useSharedValue(null);
  const [carrying, setCarrying] = useState(false);
  const list = useRef(null);
  const viewport = useRef({ offset: 0, height: 0, content: 0 });
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { count, onReorder };
  });

  const drag = useMemo(() => {
    let finger = null;

    function follow() {
      const { from, travel, startOffset } = finger;
      const room = (latest.current.count - 1 - from) * rowHeight;
      const shift = clamp(travel + viewport.current.offset - startOffset, -from * rowHeight, room);
      finger.to = from + Math.round(shift / rowHeight);
      held.set({ from, to: finger.to, shift });
    }

    function scrollNearEdges() {
      const { offset, height, content } = viewport.current;
      const top = finger.from * rowHeight + finger.travel - finger.startOffset;
      const direction = top < EDGE ? -1 : Number(top + rowHeight > height - EDGE);
      const next = clamp(offset + direction * SCROLL_STEP, 0, Math.max(0, content - height));
      if (next !== offset && direction * finger.travel > 0) {
        setCarrying(true);
        viewport.current.offset = next;
        list.current?.scrollToOffset({ offset: next, animated: false });
        follow();
      }
      finger.frame = requestAnimationFrame(scrollNearEdges);
    }

    return {
      held,
      rowHeight,
      start(from) {
        if (finger) return;
        finger = { from, to: from, travel: 0, startOffset: viewport.current.offset };
        follow();
        scrollNearEdges();
      },
      move(index, travel) {
        if (finger?.from !== index) return;
        finger.travel = travel;
        follow();
      },
      async end(index, dropped) {
        if (finger?.from !== index) return;
        const { from, to, frame } = finger;
        cancelAnimationFrame(frame);
        finger = null;
        // The rows stay where they were dropped until the new order has been stored.
        held.set({ from, to, shift: (to - from) * rowHeight });
        try {
          if (dropped && to !== from) await latest.current.onReorder(from, to);
        } finally {
          held.set(null);
          setCarrying(false);
        }
      },
    };
  }, [held, rowHeight]);

  const listProps = {
    ref: list,
    windowSize: carrying ? WINDOW.carrying : WINDOW.usual,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
    onContentSizeChange: (_, height) => (viewport.current.content = height),
  };
  return { drag, listProps };
}
