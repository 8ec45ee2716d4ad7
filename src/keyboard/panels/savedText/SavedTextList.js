import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { describeFailure } from '../../../services/database/failures';
import { PanelEmpty } from '../../parts/PanelEmpty';

const ROWS_IN_VIEW = 6;

/** A paged list in a panel, with its failed and empty states. `name` is what it holds. */
export function SavedTextList({ list: { items, error, loadMore }, name, empty, renderItem }) {
  if (error) {
    return (
      <PanelEmpty
        icon="alert-circle-outline"
        title="Not available"
        message={describeFailure(`read ${name}`, error)}
      />
    );
  }
  if (items?.length === 0) return empty;
  return (
    <FlatList
      role="list"
      aria-label={name}
      data={items}
      renderItem={renderItem}
      onEndReached={loadMore}
      initialNumToRender={ROWS_IN_VIEW}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 6, padding: SPACE.sm, paddingTop: SPACE.xs } });
