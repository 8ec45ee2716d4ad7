import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { KeyboardText } from '../../parts/KeyboardText';
import { PanelKey } from '../../parts/PanelKey';

/** A wide key that shows two lines of a text, or its title over one. */
export function SavedTextKey({ title, preview, spoken, onPress }) {
  return (
    <PanelKey spoken={spoken} onPress={onPress} style={styles.key}>
      <View style={styles.words}>
        {title ? (
          <KeyboardText tone="keyLabel" style={styles.title} numberOfLines={1}>
            {title}
          </KeyboardText>
        ) : null}
        <KeyboardText
          tone="keyLabel"
          style={title ? styles.detail : styles.text}
          numberOfLines={title ? 1 : 2}
        >
          {preview}
        </KeyboardText>
      </View>
    </PanelKey>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md, paddingVertical: 6 },
  words: { flex: 1 },
  title: { fontSize: 15, fontWeight: '600' },
  text: { fontSize: 15 },
  detail: { fontSize: 13 },
});
