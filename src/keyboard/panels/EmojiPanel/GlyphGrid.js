import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../../../constants/layout';
import { packRows } from '../../../pads/rows';
import { usePalette } from '../../contexts';
import { KeyboardText } from '../../parts/KeyboardText';
import { PanelKey } from '../../parts/PanelKey';
import { PadList } from './PadList';

/** One emoji or symbol. A dot in its corner says that holding it offers more. */
export function GlyphKey({ glyph, fontSize, style, onPress, onLongPress }) {
  const palette = usePalette();
  return (
    <PanelKey
      flat
      spoken={glyph}
      accessibilityHint={onLongPress && 'Hold for skin tones'}
      style={[styles.key, style]}
      onPress={() => onPress(glyph)}
      onLongPress={onLongPress}
    >
      <KeyboardText allowFontScaling={false} style={{ fontSize }}>
        {glyph}
      </KeyboardText>
      {onLongPress && <View style={[styles.dot, { backgroundColor: palette.mutedLabel }]} />}
    </PanelKey>
  );
}

/** Glyphs in even columns. `longPressFor(glyph)` gives what holding that glyph does, if anything. */
export function GlyphGrid({ label, glyphs, width, longPressFor, ...keyProps }) {
  const columns = Math.floor(width / SIZE.target);
  const cell = { width: width / columns };
  return (
    <PadList
      key={label}
      label={label}
      rows={packRows(glyphs, columns, () => 1)}
      rowHeight={SIZE.target}
      renderKey={(glyph) => (
        <GlyphKey key={glyph} glyph={glyph} style={cell} onLongPress={longPressFor?.(glyph)} {...keyProps} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: 0 },
  dot: {
    position: 'absolute',
    right: 2,
    bottom: 4,
    width: 3,
    height: 3,
    borderRadius: RADIUS.pill,
    opacity: 0.7,
  },
});
