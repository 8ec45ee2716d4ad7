import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import { useKeyboardView, usePalette } from '../contexts';
import { arrangeWords } from './arrangeWords';
import { fitWord } from './fitWord';
import { Suggestion } from './Suggestion';

const PADDING = 2;

// The strip lies between two tool buttons.
const roomIn = ({ keyArea }) => (keyArea.width - 2 * SIZE.target - 2) / 3 - 2 * PADDING;
const quoted = ({ text, role }) => (role === 'typed' ? `“${text}”` : text);

/** Three words, each in a place that does not move as they change. */
export function WordStrip({ onLongPress }) {
  const palette = usePalette();
  const suggestions = useKeyboardView((view) => view.suggestions);
  const room = useKeyboardView((view) => roomIn(view.geometry));
  return arrangeWords(suggestions).map((suggestion, place) => (
    <Fragment key={place}>
      {place > 0 && <View style={[styles.divider, { backgroundColor: palette.toolbarLabel }]} />}
      {suggestion ? (
        <Suggestion
          suggestion={suggestion}
          {...fitWord(quoted(suggestion), room)}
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
  place: { flex: 1, paddingHorizontal: PADDING },
  divider: { width: 1, height: 20, opacity: 0.2 },
});
