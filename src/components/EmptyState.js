import { Text, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

/** Says why there is nothing to show and what to do next. `children` are its buttons. */
export function EmptyState({ icon, title, message, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.empty, style]}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color={colors.accent} />
      </View>
      <Text style={styles.title} role="heading">
        {title}
      </Text>
      {message ? <Text style={styles.message}>{message}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  title: { ...TYPE.title, textAlign: 'center', color: colors.text },
  message: { ...TYPE.body, maxWidth: 320, lineHeight: 22, textAlign: 'center', color: colors.muted },
  actions: { marginTop: SPACE.lg, gap: SPACE.sm },
}));
