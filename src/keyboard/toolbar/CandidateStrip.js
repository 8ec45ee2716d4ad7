import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useKeyboardView } from '../contexts';
import { Suggestion } from './Suggestion';
import { ToolButton } from './ToolButton';

// The strip is redrawn at every key, so it holds the likely candidates and the expanded panel holds them all.
const IN_STRIP = 16;

export function CandidateStrip({ expanded, onExpand, onLongPress }) {
  const suggestions = useKeyboardView((view) => view.suggestions);
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current.scrollTo({ x: 0, animated: false });
  }, [suggestions]);

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.strip}
      >
        {suggestions.slice(0, IN_STRIP).map((suggestion, place) => (
          <Suggestion
            key={place}
            suggestion={suggestion}
            fontSize={19}
            style={styles.candidate}
            onLongPress={onLongPress}
          />
        ))}
      </ScrollView>
      <ToolButton
        icon={expanded ? 'chevron-up' : 'chevron-down'}
        label={expanded ? 'Fewer candidates' : 'More candidates'}
        onPress={onExpand}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: '100%' },
  candidate: { paddingHorizontal: SPACE.md },
});
