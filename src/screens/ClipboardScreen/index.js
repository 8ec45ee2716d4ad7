import { FlatList, Text } from 'react-native';

import { Screen } from '../../components/Screen';
import { FREE_LIMITS, LIMIT_MESSAGES } from '../../services/premium/limits';
import { ListState } from '../savedText/ListState';
import { ClipboardHeader } from './components/ClipboardHeader';
import { ClipCard } from './components/ClipCard';
import { useStyles } from './styles';
import { useClipboard } from './useClipboard';

export default function ClipboardScreen() {
  const styles = useStyles();
  const { onAction, premium, ...history } = useClipboard();
  const { list } = history;
  const items = list.error ? [] : (list.items ?? []);
  const full = !premium && items.filter(({ pinned }) => !pinned).length >= FREE_LIMITS.clips;

  return (
    <Screen scroll={false}>
      <FlatList
        role="list"
        aria-label="Clipboard history"
        data={items}
        renderItem={({ item }) => <ClipCard {...item} onAction={onAction} />}
        windowSize={5}
        onEndReached={list.loadMore}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ClipboardHeader {...history} />}
        ListFooterComponent={full ? <Text style={styles.limit}>{LIMIT_MESSAGES.clips}</Text> : null}
        ListEmptyComponent={
          <ListState
            list={list}
            name="your clipboard history"
            icon="clipboard-outline"
            title="Nothing copied yet"
            message="Text that you copy while this keyboard is selected shows up here. Passwords never do."
          />
        }
      />
    </Screen>
  );
}
