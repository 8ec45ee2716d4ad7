import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../contexts';
import { KeyboardText } from '../parts/KeyboardText';

// Characters of the system's fonts, so that these keys need nothing to load.
const SIGNS = {
  shift: '⇧',
  backspace: '⌫',
  language: '🌐',
  enter: '↵',
  go: '→',
  search: '→',
  send: '→',
  next: '⇥',
  previous: '⇤',
  done: '✓',
  left: '←',
  right: '→',
  up: '↑',
  down: '↓',
  space: '␣',
};

function Cap({ box, text, marked, pressed }) {
  const palette = usePalette();
  const ground = marked ? palette.accent : pressed ? palette.pressed : palette.key;
  return (
    <View
      testID="plain-key"
      style={[
        styles.cap,
        { left: box.x, top: box.y, width: box.width, height: box.height, backgroundColor: ground },
      ]}
    >
      <KeyboardText
        tone={marked ? 'onAccent' : 'keyLabel'}
        style={text.length > 2 ? styles.word : styles.letter}
        numberOfLines={1}
      >
        {text}
      </KeyboardText>
    </View>
  );
}

const PlainKey = memo(function PlainKey({ keyData: key, shifted, presses }) {
  const pressed = useStore(presses, (state) => state.presses.some((press) => press.key.id === key.id));
  const text = SIGNS[key.icon] ?? ((shifted && key.shiftedLabel) || key.label || '');
  const marked = !pressed && (key.role === 'action' || (key.kind === 'shift' && shifted));
  return <Cap box={key} text={text} marked={marked} pressed={pressed} />;
});

function Choices({ presses }) {
  const choices = useStore(presses, (state) => state.presses.find((press) => press.choices)?.choices);
  return choices?.items.map((item, index) => (
    <Cap key={item.text} box={item} text={item.text} marked={index === choices.selected} pressed />
  ));
}

/** Stands in for SkinCanvas when Skia cannot draw. */
export function PlainKeys({ geometry, shift, presses, showKeys, children }) {
  const palette = usePalette();
  const layer = [styles.layer, { top: geometry.headroom }];
  return (
    <>
      <View style={[layer, { backgroundColor: palette.ground }]} aria-hidden>
        {showKeys &&
          geometry.keys.map((key) => (
            <PlainKey key={key.id} keyData={key} shifted={shift !== 'off'} presses={presses} />
          ))}
      </View>
      {children}
      <View style={layer} aria-hidden>
        <Choices presses={presses} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  cap: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  letter: { fontSize: 21 },
  word: { fontSize: 14 },
});
