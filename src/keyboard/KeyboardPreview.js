import { useEffect, useEffectEvent, useState } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { services } from '../services';
import { createPreviewKeyboard } from '../typing/simulation/createPreviewKeyboard';
import { playKeyFeedback } from './keyFeedback';
import { SkinnedKeyboard } from './SkinnedKeyboard';

const SHOWN_CHARACTERS = 36;

// A browser can only cut a line at its end, which is where the typing is.
function tailOf(line) {
  const characters = [...line];
  return characters.length > SHOWN_CHARACTERS ? `…${characters.slice(-SHOWN_CHARACTERS).join('')}` : line;
}

/** Lies in the headroom, where the popups of the top row rise over it. */
function TypedLine({ keyboard, text }) {
  const styles = useStyles();
  const line = useStore(text, (state) => state.text.split('\n').pop());
  const headroom = useStore(keyboard.view, (view) => view.geometry?.headroom ?? 0);
  return (
    <View style={[styles.headroom, { height: headroom }]}>
      <View style={styles.field}>
        <Text
          testID="preview-text"
          style={line ? styles.text : styles.hint}
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {tailOf(line) || 'Tap the keys to try this skin'}
        </Text>
      </View>
    </View>
  );
}

/** Shrinks the keyboard to `maxHeight`, and lays it out wider so that it still fills the width. */
function Fitted({ keyboard, maxHeight, children }) {
  const height = useStore(keyboard.view, ({ geometry }) =>
    geometry ? geometry.height + geometry.headroom : 0,
  );
  const scale = Math.min(1, maxHeight / height);
  const fit = { width: `${100 / scale}%`, height, transform: [{ scale }], transformOrigin: 'left top' };
  return (
    <View testID="keyboard-preview" style={{ height: height * scale }}>
      <View style={[{ position: 'absolute' }, fit]}>{children}</View>
    </View>
  );
}

/** A working keyboard in `skin`, typing into a line of its own. Pass `active={false}` while it is out of sight. */
export function KeyboardPreview({ skin, active = true, maxHeight }) {
  const { dark } = useTheme();
  const [preview, setPreview] = useState(null);
  const feedback = useEffectEvent(() => playKeyFeedback(skin));

  useEffect(() => {
    const created = createPreviewKeyboard({ services, feedback: () => feedback() });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- An engine subscribes to stores, so no render may make one.
    setPreview(created);
    return created.dispose;
  }, []);

  if (!preview) return null;
  return (
    <Fitted keyboard={preview.keyboard} maxHeight={maxHeight || Infinity}>
      <TypedLine keyboard={preview.keyboard} text={preview.text} />
      <SkinnedKeyboard keyboard={preview.keyboard} skin={skin} night={dark} shown={active} preview />
    </Fitted>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headroom: {
    position: 'absolute',
    right: 0,
    left: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  field: {
    height: 40,
    maxHeight: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  text: { ...TYPE.body, color: colors.text },
  hint: { ...TYPE.body, color: colors.muted },
}));
