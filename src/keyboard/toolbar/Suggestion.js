import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useKeyboard, useKeyboardView, usePalette } from '../contexts';
import { KeyboardText } from '../parts/KeyboardText';

const LONG_PRESS_MS = 450;
const HINTS = { typed: 'Keeps the word as typed', correction: 'Replaces the word at the next space' };

/** Freezes the strip while a finger is on it, so that the word picked is the word that was touched. */
function useHold() {
  const keyboard = useKeyboard();
  const holding = useRef(false);
  useEffect(() => () => holding.current && keyboard.holdStrip(false), [keyboard]);
  return (held) => {
    holding.current = held;
    keyboard.holdStrip(held);
  };
}

export function Suggestion({ suggestion: { text, role }, label = text, fontSize, onLongPress, style }) {
  const keyboard = useKeyboard();
  const palette = usePalette();
  const canForget = useKeyboardView((view) => view.canForget);
  const hold = useHold();

  return (
    <Pressable
      role="button"
      testID="suggestion"
      aria-label={text}
      accessibilityHint={HINTS[role]}
      delayPressIn={0}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [styles.target, style, pressed && { backgroundColor: palette.pressed }]}
      onPressIn={() => {
        hold(true);
        keyboard.feedback();
      }}
      onPressOut={() => hold(false)}
      onPress={() => {
        keyboard.pick(text);
        hold(false);
      }}
      onLongPress={canForget ? () => onLongPress(text) : undefined}
    >
      <KeyboardText
        tone="toolbarLabel"
        style={[{ fontSize }, role === 'correction' && styles.correction]}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {label}
      </KeyboardText>
      {role === 'correction' && (
        <View testID="correction-mark" style={[styles.mark, { backgroundColor: palette.accent }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZE.target,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  correction: { fontWeight: '700' },
  mark: { position: 'absolute', bottom: 5, width: 20, height: 3, borderRadius: 2 },
});
