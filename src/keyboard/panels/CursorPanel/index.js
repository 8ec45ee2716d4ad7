import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { useKeyboard, usePanel } from '../../contexts';
import { KeyboardText } from '../../parts/KeyboardText';
import { PanelKey } from '../../parts/PanelKey';

// Below this height a key has no room for its label under its icon.
const STACKED_HEIGHT = 170;

export default function CursorPanel() {
  const keyboard = useKeyboard();
  const { height, width } = usePanel();
  const [selecting, setSelecting] = useState(false);
  const stacked = height >= STACKED_HEIGHT || width < 3 * height;

  const move = (name) => () => keyboard.command(name, { select: selecting });
  const arrow = (name, icon) => ({ spoken: `Move ${name}`, icon, repeat: true, onPress: move(name) });

  // An edit uses the selection up, so the arrows go back to moving.
  const thenStopSelecting = (action) => () => {
    action();
    setSelecting(false);
  };
  const edit = (label, icon, name) => ({
    label,
    icon,
    onPress: thenStopSelecting(() => keyboard.command(name)),
  });

  const moves = [
    [
      { label: 'Line start', icon: 'play-skip-back-outline', onPress: move('lineStart') },
      arrow('up', 'chevron-up'),
      { label: 'Line end', icon: 'play-skip-forward-outline', onPress: move('lineEnd') },
    ],
    [
      arrow('left', 'chevron-back'),
      { label: 'Select', icon: 'scan-outline', active: selecting, onPress: () => setSelecting(!selecting) },
      arrow('right', 'chevron-forward'),
    ],
    [
      edit('Undo', 'arrow-undo-outline', 'undo'),
      arrow('down', 'chevron-down'),
      edit('Redo', 'arrow-redo-outline', 'redo'),
    ],
  ];
  const edits = [
    [edit('Select all', 'expand-outline', 'selectAll'), edit('Cut', 'cut-outline', 'cut')],
    [edit('Copy', 'copy-outline', 'copy'), edit('Paste', 'clipboard-outline', 'paste')],
    [
      {
        spoken: 'Delete',
        icon: 'backspace-outline',
        repeat: true,
        onPress: thenStopSelecting(() => keyboard.press('backspace')),
      },
    ],
  ];

  return (
    <View style={styles.panel}>
      <KeyBlock rows={moves} stacked={stacked} />
      <KeyBlock rows={edits} stacked={stacked} />
    </View>
  );
}

function KeyBlock({ rows, stacked }) {
  return (
    <View style={[styles.block, { flex: rows[0].length }]}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ label, ...key }) => (
            <PanelKey key={key.icon} spoken={label} {...key} style={[styles.key, stacked && styles.stacked]}>
              {label && (
                <KeyboardText
                  tone={key.active ? 'onAccent' : 'keyLabel'}
                  numberOfLines={2}
                  style={styles.label}
                >
                  {label}
                </KeyboardText>
              )}
            </PanelKey>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', gap: SPACE.md, padding: SPACE.xs },
  block: { gap: SPACE.xs },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  key: { flex: 1, minWidth: 0, minHeight: 0, paddingHorizontal: 0 },
  stacked: { flexDirection: 'column', gap: 2 },
  label: { fontSize: 12, fontWeight: '500', textAlign: 'center' },
});
