import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { useKeyboard } from '../contexts';
import { KeyboardText } from '../parts/KeyboardText';
import { PanelKey } from '../parts/PanelKey';

/** Asks in the strip's place, because the keyboard cannot open a dialog. */
export function ForgetPrompt({ word, onDone }) {
  const keyboard = useKeyboard();
  function forget() {
    keyboard.forget(word);
    onDone();
  }

  return (
    <View style={styles.prompt}>
      <KeyboardText
        tone="toolbarLabel"
        role="alert"
        aria-live="polite"
        style={styles.question}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        Forget “{word}”?
      </KeyboardText>
      <PanelKey label="Keep" style={styles.answer} hitSlop={6} onPress={onDone} />
      <PanelKey accent label="Forget" style={styles.answer} hitSlop={6} onPress={forget} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  question: { flex: 1, paddingLeft: SPACE.xs, fontSize: 15 },
  answer: { minHeight: 34, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
});
