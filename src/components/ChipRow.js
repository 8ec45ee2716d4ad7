import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';

const RevealContext = createContext(null);

/** The `onLayout` by which a chip is scrolled into its row's view whenever it becomes the chosen one. */
export function useReveal(selected) {
  const reveal = useContext(RevealContext);
  const [place, setPlace] = useState(null);
  useEffect(() => {
    if (selected && place) reveal(place);
  }, [reveal, selected, place]);
  return reveal ? ({ nativeEvent }) => setPlace(nativeEvent.layout) : undefined;
}

function ScrollingRow({ label, style, children }) {
  const scroller = useRef(null);
  const [rowWidth, setRowWidth] = useState(0);
  const reveal = useCallback(
    ({ x, width }) =>
      rowWidth > 0 && scroller.current.scrollTo({ x: Math.max(0, x - (rowWidth - width) / 2) }),
    [rowWidth],
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, style]}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Chips on one line that scrolls from edge to edge, or with `wrap` on as many lines as they need. */
export function ChipRow({ wrap = false, label, style, children }) {
  if (wrap) {
    return (
      <View style={[styles.wrapped, style]} role="group" aria-label={label}>
        {children}
      </View>
    );
  }
  return (
    <ScrollingRow label={label} style={style}>
      {children}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
