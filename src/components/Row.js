import { Pressable, Text, View } from 'react-native';
import { SIZE, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

/** One line of a Group. `children` stand at its end and `below` under its words. */
export function Row({
  icon,
  title,
  detail,
  value,
  lines,
  danger = false,
  disabled = false,
  onPress,
  chevron = Boolean(onPress) && !danger,
  below,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      <View style={styles.line}>
        {icon ? <Icon name={icon} color={danger ? colors.danger : colors.accent} /> : null}
        <View style={styles.words}>
          <Text style={[styles.title, danger && styles.danger]} numberOfLines={lines}>
            {title}
          </Text>
          {detail ? (
            <Text style={styles.detail} numberOfLines={lines}>
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? <Text style={styles.value}>{value}</Text> : null}
        {children}
        {chevron && !children ? (
          <Icon name="chevron-forward" size={SIZE.smallIcon} color={colors.muted} />
        ) : null}
      </View>
      {below ? <View style={[styles.below, icon && styles.indented]}>{below}</View> : null}
    </>
  );

  if (!onPress) {
    return (
      <View style={[disabled && styles.disabled, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  words: { flex: 1, gap: 2, paddingVertical: SPACE.md },
  title: { ...TYPE.body, color: colors.text },
  danger: { color: colors.danger },
  detail: { ...TYPE.detail, color: colors.muted },
  value: { ...TYPE.body, maxWidth: '45%', color: colors.muted, fontVariant: ['tabular-nums'] },
  below: { marginTop: -SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  indented: { paddingLeft: SPACE.lg + SIZE.icon + SPACE.md },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
}));
