import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { createThemedStyles } from '../contexts/ThemeContext';

/** A card for GradientScreen. */
export function GlassCard({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
