import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BUTTON_CLEARANCE } from '../components/FloatingButton';
import { NoticeToasts } from '../components/NoticeToasts';
import { SIZE, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';
import { useForeground } from '../hooks/useForeground';
import { useSoftKeyboard } from '../hooks/useSoftKeyboard';

// Above the tabs and whatever rests on them: a round button, a test field or a sheet's main action.
const TOAST_BOTTOM = SIZE.row + FLOATING_BUTTON_CLEARANCE;
const TOAST_OVER_KEYBOARD = SIZE.row + SPACE.lg;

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
        {foreground && (
          <NoticeToasts night={dark} bottom={insets.bottom + (open ? TOAST_OVER_KEYBOARD : TOAST_BOTTOM)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
