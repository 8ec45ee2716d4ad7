import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

/** Dims what lies behind a sheet. Screen readers skip it, and use the sheet's own close button. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      tabIndex={-1}
      aria-hidden
      onPress={onPress}
    />
  );
}
