import { Pressable, Text, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useReveal } from './ChipRow';
import { Icon } from './Icon';

/** A pill. With `selected` it is one choice of several; without, a small action. */
export function Chip({
  label,
  icon,
  selected,
  dense = false,
  disabled = false,
  labelStyle,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const onLayout = useReveal(selected);
  const color = selected ? colors.onAccent : colors.text;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
      onLayout={onLayout}
      {...props}
    >
      <View style={[styles.pill, dense && styles.dense, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text style={[styles.label, { color }, labelStyle]} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZE.target, maxWidth: 260, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  dense: { paddingHorizontal: SPACE.sm + 1 },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
  label: { ...TYPE.chip, flexShrink: 1 },
}));
