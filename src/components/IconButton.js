import { Pressable } from 'react-native';
import { RADIUS, SIZE } from '../constants/layout';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

export function IconButton({ icon, label, color, size, active = false, disabled = false, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? (active ? colors.accent : colors.muted)} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
