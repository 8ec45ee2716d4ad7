import { ActivityIndicator, Pressable, Text } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

const INK = { primary: 'onAccent', secondary: 'accentText', danger: 'onAccent', plain: 'accentText' };

export function Button({
  title,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = useTheme().colors[INK[variant]];
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && (variant === 'plain' ? styles.secondary : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator color={color} />}
      {!busy && icon ? <Icon name={icon} size={20} color={color} /> : null}
      <Text style={[styles.title, { color }]}>{title}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: colors.accentText },
  secondary: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.danger },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
  title: { ...TYPE.button, flexShrink: 1, textAlign: 'center' },
}));
