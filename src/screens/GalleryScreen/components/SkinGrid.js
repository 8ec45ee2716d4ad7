import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { gridFor } from '../shelves';
import { useStyles } from '../styles';
import { SkinCard } from './SkinCard';

/** Only the cards within a screen of the view exist, so memory does not grow with the catalogue. */
export function SkinGrid({ width, skins, activeId, premium, onOpen, ...props }) {
  const styles = useStyles();
  const { columns, cardWidth } = gridFor(width);
  const renderItem = useCallback(
    ({ item }) => (
      <SkinCard
        skin={item}
        width={cardWidth}
        worn={item.id === activeId}
        locked={item.premium && !premium}
        onOpen={onOpen}
      />
    ),
    [cardWidth, activeId, premium, onOpen],
  );

  return (
    <FlatList
      key={columns}
      testID="skin-grid"
      data={skins}
      renderItem={renderItem}
      numColumns={columns}
      columnWrapperStyle={styles.gridRow}
      contentContainerStyle={styles.grid}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={3}
      // Detaching a Skia view drops its surface.
      removeClippedSubviews={false}
      {...props}
    />
  );
}
