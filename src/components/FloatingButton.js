import { Pressable } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * SPACE.lg;

export function FloatingButton({ icon = 'add', label, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      {...props}
    >
      <Icon name={icon} size={28} color={colors.onAccent} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
    boxShadow: shadow.raised,
  },
  pressed: { opacity: 0.85, transform: [{ scale: 0.94 }] },
}));
