import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Failure } from '../components/Failure';
import { ROUTES } from './routes';
import { StorageBanner } from './StorageBanner';

/** What every screen gets: its own error boundary, room for the system bars, and no keyboard left behind. */
export function Scene({ name, children }) {
  const { tab, gradient } = ROUTES[name];
  const focused = useIsFocused();
  const { left, right, bottom } = useSafeAreaInsets();

  useLayoutEffect(() => {
    if (!focused) Keyboard.dismiss();
  }, [focused]);

  const clearOfBars = { paddingLeft: left, paddingRight: right, paddingBottom: tab ? 0 : bottom };
  return (
    <View style={[styles.scene, !gradient && clearOfBars, !focused && styles.behind]}>
      {focused && !gradient && <StorageBanner />}
      <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser keeps visited screens in the page, where the Tab key would still reach them.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
