import { useMemo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { DragHandle } from './DragHandle';
import { ShiftingCell, DragContext } from './ShiftingCell';
import { useDrag } from './useDrag';

/**
 * Rows of one height that are reordered by a handle. `renderItem({ item, index, handle })` places the handle,
 * and `onReorder(from, to)` is given indexes. It is a FlatList; `scroll={false}` lays a short list out in place.
 */
export function ReorderableList({
  data,
  keyExtractor,
  labelFor,
  renderItem,
  onReorder,
  rowHeight,
  scroll = true,
  ...props
}) {
  const height = Math.round(rowHeight * Math.max(1, useWindowDimensions().fontScale));
  const { drag, listProps } = useDrag({ count: data.length, rowHeight: height, onReorder });
  const layout = useMemo(() => (_, index) => ({ length: height, offset: height * index, index }), [height]);

  const renderRow = ({ item, index }) =>
    renderItem({
      item,
      index,
      handle: (
        <DragHandle
          drag={drag}
          index={index}
          count={data.length}
          label={labelFor(item)}
          onReorder={onReorder}
        />
      ),
    });

  return (
    <DragContext value={drag}>
      {scroll ? (
        <FlatList
          data={data}
          keyExtractor={keyExtractor}
          renderItem={renderRow}
          getItemLayout={layout}
          CellRendererComponent={ShiftingCell}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          {...listProps}
          {...props}
        />
      ) : (
        <View style={props.style}>
          {data.map((item, index) => (
            <ShiftingCell key={keyExtractor(item, index)} index={index}>
              {renderRow({ item, index })}
            </ShiftingCell>
          ))}
        </View>
      )}
    </DragContext>
  );
}
