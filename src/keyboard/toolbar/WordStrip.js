import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardView, usePalette } from '../contexts';
import { arrangeWords } from './arrangeWords';
import { Suggestion } from './Suggestion';

// Long words shrink before they are cut.
const sizeFor = ({ text }) => Math.min(17, Math.max(13, Math.round(170 / text.length)));

/** Three words, each in a place that does not move as they change. */
export function WordStrip({ onLongPress }) {
  const palette = usePalette();
  const suggestions = useKeyboardView((view) => view.suggestions);
  return arrangeWords(suggestions).map((suggestion, place) => (
    <Fragment key={place}>
      {place > 0 && <View style={[styles.divider, { backgroundColor: palette.toolbarLabel }]} />}
      {suggestion ? (
        <Suggestion
          suggestion={suggestion}
          fontSize={sizeFor(suggestion)}
          style={styles.place}
          onLongPress={onLongPress}
        />
      ) : (
        <View style={styles.place} />
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  place: { flex: 1, paddingHorizontal: 2 },
  divider: { width: 1, height: 20, opacity: 0.2 },
});
