import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../../constants/layout';
import { useKeyboard, usePanel } from '../../contexts';
import { PanelKey } from '../../parts/PanelKey';
import { EmojiPad } from './EmojiPad';
import { KaomojiPad } from './KaomojiPad';
import { SymbolPad } from './SymbolPad';

const PADS = [
  { Pad: EmojiPad, spoken: 'Emoji pad', icon: 'happy-outline' },
  { Pad: SymbolPad, spoken: 'Symbol pad', label: '☆Ω' },
  { Pad: KaomojiPad, spoken: 'Kaomoji pad', label: '^_^' },
];
const RAIL_SHARE = 0.1;
const RAIL_GAP = 2;
const NARROWEST_RAIL = SIZE.target + RAIL_GAP;

/** A pad, beside a column of keys as tall as the keyboard's own: a bar below would cost a row in landscape. */
export default function EmojiPanel() {
  const keyboard = useKeyboard();
  const { width } = usePanel();
  const [{ Pad: OpenPad }, setOpen] = useState(PADS[0]);
  const railWidth = Math.max(NARROWEST_RAIL, width * RAIL_SHARE);

  return (
    <View style={styles.panel}>
      <View style={styles.pad}>
        <OpenPad width={width - railWidth} />
      </View>
      <View style={[styles.rail, { width: railWidth }]}>
        {PADS.map(({ Pad, ...face }) => (
          <PanelKey
            key={face.spoken}
            {...face}
            active={Pad === OpenPad}
            style={styles.key}
            onPress={() => setOpen({ Pad })}
          />
        ))}
        <PanelKey
          repeat
          icon="backspace-outline"
          spoken="Delete"
          style={styles.key}
          onPress={() => keyboard.press('backspace')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row' },
  pad: { flex: 1 },
  rail: { gap: SPACE.xs, paddingVertical: SPACE.xs, paddingLeft: RAIL_GAP },
  key: { flex: 1, minHeight: 0, paddingHorizontal: 0 },
});
