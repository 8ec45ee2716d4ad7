import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';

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
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
