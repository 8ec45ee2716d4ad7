import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { usePanel } from '../../contexts';

export const LIST_PADDING = SPACE.xs;

/** Rows of texts, of which only those near the view are mounted. `renderKey(text)` draws one. */
export function PadList({ label, rows, rowHeight, rowStyle, renderKey }) {
  const { height } = usePanel();
  return (
    <FlatList
      role="list"
      aria-label={label}
      data={rows}
      keyExtractor={(row) => row[0]}
      renderItem={({ item: row }) => (
        <View role="listitem" style={[styles.row, { height: rowHeight }, rowStyle]}>
          {row.map(renderKey)}
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(height / rowHeight)}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
  row: { flexDirection: 'row' },
});
