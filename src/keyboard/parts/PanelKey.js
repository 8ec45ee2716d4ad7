import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useKeyboard, usePalette } from '../contexts';
import { KeyboardIcon } from './KeyboardIcon';
import { KeyboardText } from './KeyboardText';

/** Acts on touch-down and then repeats while held. A screen reader's click comes with no touch-down. */
function useRepeat(action) {
  const keyboard = useKeyboard();
  const stop = useRef(null);
  const touched = useRef(false);
  useEffect(() => () => stop.current?.(), []);
  return {
    onPressIn() {
      stop.current?.(); // React Native skips the press-out between two quick taps.
      touched.current = true;
      keyboard.feedback();
      action();
      stop.current = keyboard.startRepeat(action);
    },
    onPressOut: () => stop.current?.(),
    onPress() {
      if (!touched.current) action();
      touched.current = false;
    },
  };
}

/** A key of a panel, with a `label`, an `icon` or both. `flat` has no cap until it is pressed. */
export function PanelKey({
  label,
  icon,
  spoken = label,
  onPress,
  repeat,
  active,
  accent,
  flat,
  disabled,
  style,
  labelStyle,
  children,
  ...props
}) {
  const keyboard = useKeyboard();
  const palette = usePalette();
  const repeating = useRepeat(onPress);
  const filled = accent || active;
  const cap = flat ? { ground: 'transparent', tone: 'label' } : { ground: palette.key, tone: 'keyLabel' };
  const { ground, tone } = filled ? { ground: palette.accent, tone: 'onAccent' } : cap;

  function tap() {
    keyboard.feedback();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-selected={active}
      disabled={disabled}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: pressed && !filled ? palette.pressed : ground },
        pressed && filled && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...(repeat ? repeating : { onPress: tap })}
      {...props}
    >
      {icon ? <KeyboardIcon name={icon} color={palette[tone]} /> : null}
      {label ? (
        <KeyboardText tone={tone} style={[styles.label, labelStyle]} numberOfLines={1}>
          {label}
        </KeyboardText>
      ) : null}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
});
