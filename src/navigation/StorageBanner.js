import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../components/Icon';
import { SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { services } from '../services';

/** Stays up for as long as the database cannot be used. */
export function StorageBanner() {
  const styles = useStyles();
  const { colors } = useTheme();
  const problem = useStore(services.storageState, (state) => state.problem);
  if (!problem) return null;
  return (
    <View testID="storage-banner" style={styles.banner}>
      <Icon name="warning-outline" size={20} color={colors.danger} />
      <Text style={styles.text}>{problem}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.accentTint,
  },
  text: { ...TYPE.detail, flex: 1, color: colors.text },
}));
