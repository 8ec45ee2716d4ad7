import { useRef } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { WIDEST_STAMP, stampPixels, stampTypeSize } from '../../../pads/stamps';

const frameOf = ({ edge }, fontSize) => ({
  margin: fontSize * 0.2,
  paddingHorizontal: fontSize * 0.4,
  paddingVertical: fontSize * 0.3,
  borderRadius: fontSize * 0.3,
  borderWidth: fontSize * 0.06,
  borderColor: edge,
});

/** A text in one of the stamps' looks. It fills its corners, which apps that convert to JPEG would blacken. */
export function Stamp({ text, look, fontSize, style, ...props }) {
  return (
    <View style={[{ backgroundColor: look.ground }, style]} {...props}>
      <View style={[styles.frame, frameOf(look, fontSize)]}>
        <Text allowFontScaling={false} style={[styles.text, look.font, { fontSize }]}>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Lays a stamp out unseen, pixel for pixel as it will be sent, then calls `onReady(view, sizeInPixels)`. */
export function FullSizeStamp({ text, look, onReady }) {
  const view = useRef(null);
  const ratio = PixelRatio.get();
  return (
    <View aria-hidden style={[styles.unseen, { width: WIDEST_STAMP / ratio }]}>
      <Stamp
        ref={view}
        collapsable={false}
        text={text}
        look={look}
        fontSize={stampTypeSize(text) / ratio}
        style={styles.fullSize}
        onLayout={({ nativeEvent }) => onReady(view.current, stampPixels(nativeEvent.layout, ratio))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  // Android cuts off the part of a slanted letter that leans out of its text's box.
  text: { paddingHorizontal: 4, textAlign: 'center' },
  unseen: { position: 'absolute', alignItems: 'flex-start', opacity: 0, pointerEvents: 'none' },
  fullSize: { maxWidth: '100%' },
});
