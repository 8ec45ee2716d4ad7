import { StyleSheet, View } from 'react-native';

import { services } from '../../../services';
import { useClipList } from '../../../services/hooks/useLists';
import { useKeyboardView } from '../../contexts';
import { PanelEmpty } from '../../parts/PanelEmpty';
import { PanelKey } from '../../parts/PanelKey';
import { LockedNotice } from '../savedText/LockedNotice';
import { SavedTextKey } from '../savedText/SavedTextKey';
import { SavedTextList } from '../savedText/SavedTextList';
import { useInsertText } from '../savedText/useInsertText';

const NAME = 'your clipboard history';
const { clips } = services;

export default function ClipboardPanel() {
  const locked = useKeyboardView((view) => view.environment.locked);
  const list = useClipList({ locked });
  const insert = useInsertText();
  if (locked) return <LockedNotice name={NAME} />;

  const renderItem = ({ item: { id, preview, pinned } }) => (
    <View role="listitem" style={styles.row}>
      <SavedTextKey preview={preview} spoken={`Paste ${preview}`} onPress={() => insert(clips.read(id))} />
      <PanelKey
        icon={pinned ? 'pin' : 'pin-outline'}
        spoken={`${pinned ? 'Unpin' : 'Pin'} ${preview}`}
        accent={pinned}
        onPress={() => (pinned ? clips.unpin(id) : clips.pin(id))}
      />
    </View>
  );

  return (
    <SavedTextList
      list={list}
      name={NAME}
      renderItem={renderItem}
      empty={
        <PanelEmpty
          icon="clipboard-outline"
          title="Nothing copied yet"
          message="Text that you copy shows up here, ready to paste. Passwords never do."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } });
