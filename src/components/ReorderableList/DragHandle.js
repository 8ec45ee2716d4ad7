import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';

const ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const STEPS = { moveUp: -1, moveDown: 1, ArrowUp: -1, ArrowDown: 1 };

/** Dragged by a finger, and moved a step at a time by TalkBack's actions or the arrow keys. */
export function DragHandle({ drag, index, count, label, onReorder }) {
  const { colors } = useTheme();
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(1)
        .onStart(() => drag.start(index))
        .onUpdate(({ translationY }) => drag.move(index, translationY))
        .onEnd((_, dropped) => drag.end(index, dropped)),
    [drag, index],
  );

  function step(command) {
    const to = index + STEPS[command];
    if (to >= 0 && to < count) onReorder(index, to);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        tabIndex={0}
        collapsable={false}
        role="button"
        aria-label={`Reorder ${label}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" color={colors.muted} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
});
