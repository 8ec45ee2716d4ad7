import { FlatList, StyleSheet, View } from 'react-native';

import { usePanel } from '../../contexts';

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
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
