import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoticeToasts } from '../components/NoticeToasts';
import { SIZE, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useForeground } from '../hooks/useForeground';
import { useSoftKeyboard } from '../hooks/useSoftKeyboard';

const KeyboardOpenContext = createContext(false);

export const useKeyboardOpen = () => useContext(KeyboardOpenContext);

/** The part of the window above the keyboard. Screens simply get shorter, so none of them has to avoid it. */
export function AppWindow({ children }) {
  const { dark, colors } = useTheme();
  const { open, overlap } = useSoftKeyboard();
  const foreground = useForeground();
  const bars = useSafeAreaInsets();
  const insets = useMemo(() => (open ? { ...bars, bottom: 0 } : bars), [open, bars]);

  return (
    <View style={[styles.fill, { paddingBottom: overlap, backgroundColor: colors.background }]}>
      <View style={styles.fill}>
        <KeyboardOpenContext value={open}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </KeyboardOpenContext>
        {foreground && <NoticeToasts night={dark} bottom={insets.bottom + SIZE.row + SPACE.lg} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
