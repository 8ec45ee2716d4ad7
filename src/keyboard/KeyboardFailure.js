import { Pressable, StyleSheet, Text, View } from 'react-native';
import { host } from '../../modules/keyboard-host';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { THEMES } from '../constants/themes';
import { TYPE } from '../constants/typography';

/** The last resort, when even plain keys cannot be shown: nobody is left without a way to another keyboard. */
export function KeyboardFailure({ night, height, onRetry }) {
  const { colors } = night ? THEMES.dark : THEMES.light;
  const button = (title, onPress) => (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.pressed : colors.accentTint },
      ]}
    >
      <Text style={[TYPE.button, { color: colors.accentText }]}>{title}</Text>
    </Pressable>
  );

  return (
    <View style={[styles.failure, { height, backgroundColor: colors.background }]}>
      <Text role="alert" style={[TYPE.body, { color: colors.text }]}>
        The keyboard stopped working.
      </Text>
      <View style={styles.buttons}>
        {button('Try again', () => onRetry())}
        {button('Switch keyboard', () => host.showPicker())}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.xl },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: {
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
  },
});
