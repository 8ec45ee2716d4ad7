import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/layout';
import { useKeyboard, useKeyboardView, usePanel } from '../../contexts';
import { PanelKey } from '../../parts/PanelKey';

/** Every candidate at once. Picking one brings the keys back. */
export default function CandidatesPanel() {
  const keyboard = useKeyboard();
  const { close } = usePanel();
  const suggestions = useKeyboardView((view) => view.suggestions);

  useEffect(() => {
    if (suggestions.length === 0) close();
  }, [suggestions, close]);

  function pick(text) {
    keyboard.pick(text);
    close();
  }

  return (
    <ScrollView contentContainerStyle={styles.grid} keyboardShouldPersistTaps="always">
      {suggestions.map(({ text }) => (
        <PanelKey
          key={text}
          label={text}
          style={styles.candidate}
          labelStyle={styles.text}
          onPress={() => pick(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, padding: 6 },
  candidate: { flexGrow: 1, minWidth: 60, maxWidth: '100%', paddingHorizontal: SPACE.md },
  text: { fontSize: 19, fontWeight: '400' },
});
