import { Pressable, Text } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ReorderableList } from '../../../components/ReorderableList';
import { SIZE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { previewOf } from '../../../services/characters';
import { ListState } from '../../savedText/ListState';
import { ROW_HEIGHT, useStyles } from '../styles';

const nameOf = ({ title, body }) => title || previewOf(body);

function SnippetCard({ snippet, handle, onOpen }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, body, editable } = snippet;
  return (
    <Card role="listitem" style={styles.card}>
      <Pressable
        role="button"
        aria-label={`${editable ? 'Edit' : 'View'} ${nameOf(snippet)}`}
        style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
        onPress={() => onOpen(snippet)}
      >
        {title ? (
          <Text style={styles.title} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text style={title ? styles.detail : styles.text} numberOfLines={title ? 1 : 2}>
          {previewOf(body)}
        </Text>
      </Pressable>
      {!editable && <Icon name="lock-closed-outline" size={SIZE.smallIcon} color={colors.muted} />}
      {handle}
    </Card>
  );
}

export function SnippetList({ list, category, onOpen, onReorder }) {
  const styles = useStyles();
  return (
    <ReorderableList
      role="list"
      aria-label="Snippets"
      data={list.error ? [] : (list.items ?? [])}
      keyExtractor={({ id }) => id}
      labelFor={nameOf}
      rowHeight={ROW_HEIGHT}
      renderItem={({ item, handle }) => <SnippetCard snippet={item} handle={handle} onOpen={onOpen} />}
      onReorder={onReorder}
      onEndReached={list.loadMore}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <ListState
          list={list}
          name="your snippets"
          icon="chatbox-ellipses-outline"
          title={category ? 'Nothing in this category' : 'No snippets yet'}
          message="Tap + to save text that you type often, and insert it from the keyboard."
        />
      }
    />
  );
}
