import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { usePanel } from '../../contexts';

const GAP = SPACE.xs;
const NARROWEST_KEY = 116;

/** Keys in even columns. `renderKey(item, size)` draws one, with `size` among its styles. */
export function KeyGrid({ items, renderKey }) {
  const room = usePanel().width - GAP;
  const columns = Math.max(2, Math.floor(room / NARROWEST_KEY));
  const size = { width: Math.floor(room / columns - GAP) };
  return (
    <ScrollView contentContainerStyle={styles.grid} keyboardShouldPersistTaps="always">
      {items.map((item) => renderKey(item, size))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingLeft: GAP, paddingBottom: GAP },
});
