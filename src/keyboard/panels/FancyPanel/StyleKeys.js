import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../constants/layout';
import { convert, createConverter } from '../../../pads/fancy/convert';
import { FANCY_STYLES, PLAIN_STYLE } from '../../../pads/fancy/styles';
import { useKeyboard } from '../../contexts';
import { PanelKey } from '../../parts/PanelKey';
import { KeyGrid } from './KeyGrid';
import { useLineAction } from './useLineAction';

const CHOICES = [PLAIN_STYLE, ...FANCY_STYLES].map((style) => ({
  style,
  sample: convert(style.name, style),
}));

/** Each style's name, written in it. The panel stays open, so the field itself is the preview. */
export function StyleKeys() {
  const keyboard = useKeyboard();
  const withLine = useLineAction();
  const [restyle] = useState(createConverter);

  return (
    <KeyGrid
      items={CHOICES}
      renderKey={({ style, sample }, size) => (
        <PanelKey
          key={style.name}
          label={sample}
          spoken={style.name}
          style={[styles.key, size]}
          labelStyle={styles.sample}
          onPress={() => withLine(() => keyboard.transformLine((line) => restyle(line, style)))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: SPACE.xs },
  sample: { fontSize: 15, lineHeight: 24, fontWeight: '400' },
});
