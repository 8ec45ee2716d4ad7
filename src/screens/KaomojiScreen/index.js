import { FlatList } from 'react-native';

import { Screen } from '../../components/Screen';
import { ListState } from '../savedText/ListState';
import { AddFavorite } from './components/AddFavorite';
import { FavoriteRow } from './components/FavoriteRow';
import { useStyles } from './styles';
import { useFavorites } from './useFavorites';

export default function KaomojiScreen() {
  const styles = useStyles();
  const { list, form, remove } = useFavorites();
  const items = list.error ? [] : (list.items ?? []);

  return (
    <Screen scroll={false}>
      <FlatList
        role="list"
        aria-label="Kaomoji favorites"
        data={items}
        keyExtractor={(kaomoji) => kaomoji}
        renderItem={({ item, index }) => (
          <FavoriteRow
            kaomoji={item}
            first={index === 0}
            last={index === items.length - 1}
            onRemove={remove}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<AddFavorite {...form} />}
        ListEmptyComponent={
          <ListState
            list={list}
            name="your favorites"
            icon="heart-outline"
            title="No favorites yet"
            message="Hold a kaomoji in the keyboard’s emoji panel to keep it, or add one of your own above."
          />
        }
      />
    </Screen>
  );
}
