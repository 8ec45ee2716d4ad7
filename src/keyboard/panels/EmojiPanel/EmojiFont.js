import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { EMOJI_TO_MEASURE, emojiOfFont } from '../../../pads/emoji';

const measured = createStore(() => ({ font: null }));

/** The emoji that this device draws; null until an EmojiRuler has been laid out once. */
export const useEmojiFont = () => useStore(measured, (state) => state.font);

/** Measures a few emoji, unseen, with the same text engine and fonts that will draw the pad. */
export function EmojiRuler() {
  const widths = useRef({});

  function note(emoji, width) {
    widths.current[emoji] = width;
    if (EMOJI_TO_MEASURE.every((sample) => sample in widths.current)) {
      measured.setState({ font: emojiOfFont(widths.current) });
    }
  }

  return (
    <View aria-hidden style={styles.ruler}>
      {EMOJI_TO_MEASURE.map((emoji) => (
        <Text
          key={emoji}
          allowFontScaling={false}
          style={styles.sample}
          onLayout={({ nativeEvent }) => note(emoji, nativeEvent.layout.width)}
        >
          {emoji}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', alignItems: 'flex-start', opacity: 0, pointerEvents: 'none' },
  sample: { fontSize: 32 },
});
