import { createContext, useContext } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../constants/layout';

export const DragContext = createContext(null);

/** Follows the finger when it is the held row, and steps aside when the held row passes it. */
export function ShiftingCell({ index, onLayout, children }) {
  const { held, rowHeight } = useContext(DragContext);
  const motion = useAnimatedStyle(() => {
    const drag = held.get();
    if (!drag) return { zIndex: 0, opacity: 1, transform: [{ translateY: 0 }] };
    if (drag.from === index) return { zIndex: 1, opacity: 0.92, transform: [{ translateY: drag.shift }] };

    const passedDownwards = drag.from < index && index <= drag.to;
    const passedUpwards = drag.to <= index && index < drag.from;
    const step = (Number(passedUpwards) - Number(passedDownwards)) * rowHeight;
    return {
      zIndex: 0,
      opacity: 1,
      transform: [{ translateY: withTiming(step, { duration: MOTION.quick }) }],
    };
  });

  return (
    <Animated.View style={[{ height: rowHeight }, motion]} onLayout={onLayout}>
      {children}
    </Animated.View>
  );
}
