import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useKeyboard, usePalette } from '../contexts';
import { KeyboardIcon } from '../parts/KeyboardIcon';
import { KeyboardText } from '../parts/KeyboardText';

/** Offers the latest copy. */
export function ClipChip({ clip }) {
  const keyboard = useKeyboard();
  const palette = usePalette();
  return (
    <View style={styles.place}>
      <Pressable
        role="button"
        aria-label={`Paste ${clip.preview}`}
        style={styles.target}
        onPressIn={() => keyboard.feedback()}
        onPress={() => keyboard.insert(clip.text)}
      >
        {({ pressed }) => (
          <View style={[styles.chip, { backgroundColor: pressed ? palette.pressed : palette.key }]}>
            <KeyboardIcon name="clipboard-outline" size={16} color={palette.keyLabel} />
            <KeyboardText tone="keyLabel" style={styles.text} numberOfLines={1}>
              {clip.preview}
            </KeyboardText>
          </View>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, height: '100%', alignItems: 'center', paddingHorizontal: SPACE.xs },
  target: { flex: 1, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1, fontSize: 14 },
});
