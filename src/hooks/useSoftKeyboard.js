import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Whether any keyboard is up, and how much of the window it covers: an edge-to-edge window is not resized. */
export function useSoftKeyboard() {
  // Keyboard.metrics() outlives the Activity, so it may describe a keyboard that has long gone.
  const [metrics, setMetrics] = useState(undefined);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setMetrics(event.endCoordinates)),
      Keyboard.addListener('keyboardDidHide', () => setMetrics(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // React Native reports the height above the navigation bar.
  return { open: Boolean(metrics), overlap: metrics ? metrics.height + bottom : 0 };
}
