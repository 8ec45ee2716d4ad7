import { Pressable, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { createThemedStyles } from '../contexts/ThemeContext';

export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  pressed: { opacity: 0.75 },
}));
