import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { useKeyboard, usePalette } from '../contexts';
import { KeyboardIcon } from '../parts/KeyboardIcon';

export function ToolButton({ icon, label, active, onPress, style }) {
  const keyboard = useKeyboard();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={active}
      style={[styles.target, style]}
      onPressIn={() => keyboard.feedback()}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.disc,
            pressed && { backgroundColor: palette.pressed },
            active && { backgroundColor: palette.accent },
          ]}
        >
          <KeyboardIcon name={icon} color={active ? palette.onAccent : palette.toolbarLabel} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.target, height: '100%', alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
