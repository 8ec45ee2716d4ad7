import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { KeyboardRoot } from '../keyboard/KeyboardRoot';
import { keyboard } from '../keyboard/liveKeyboard';

/** The browser's stand-in for the input method's window: it takes room from the app and slides the keyboard in. */
export function BrowserDock() {
  const shown = useStore(keyboard.view, (view) => view.environment.shown);
  const height = useStore(keyboard.view, (view) => view.geometry?.height ?? 0);

  useEffect(() => {
    if (shown) document.activeElement.scrollIntoView({ block: 'nearest' });
  }, [shown, height]);

  return (
    <View style={{ height: shown ? height : 0 }}>
      <View style={[styles.sheet, shown ? styles.up : styles.down]}>
        <KeyboardRoot />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
    transitionProperty: 'transform, visibility',
    transitionDuration: 'var(--slide)',
    transitionTimingFunction: 'ease-out',
  },
  up: { transform: 'none' },
  down: { transform: 'translateY(100%)', visibility: 'hidden' },
});
