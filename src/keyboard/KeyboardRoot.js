import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { host } from '../../modules/keyboard-host';
import { skins } from '../services/skins';
import { KeyboardFailure } from './KeyboardFailure';
import { KeyboardNotices } from './KeyboardNotices';
import { keyboard } from './liveKeyboard';
import { SkinnedKeyboard } from './SkinnedKeyboard';

/** The root that the input method shows. */
export function KeyboardRoot() {
  const skin = useStore(skins.store, (state) => state.active);
  const { shown, night, insetBottom } = useStore(keyboard.view, (view) => view.environment);
  const fieldId = useStore(keyboard.view, (view) => view.fieldId);
  const height = useStore(keyboard.view, (view) => view.geometry?.height);
  const headroom = useStore(keyboard.view, (view) => view.geometry?.headroom);

  useEffect(() => {
    if (height) host.setHeight(height, headroom);
  }, [height, headroom]);

  return (
    <View style={styles.root}>
      <ErrorBoundary
        resetKeys={[fieldId]}
        fallbackRender={({ resetErrorBoundary }) => (
          <KeyboardFailure night={night} height={height} onRetry={resetErrorBoundary} />
        )}
      >
        <SkinnedKeyboard keyboard={keyboard} skin={skin} night={night} shown={shown} />
        {shown && <KeyboardNotices night={night} insetBottom={insetBottom} />}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
