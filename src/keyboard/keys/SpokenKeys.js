import { memo } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboard, useKeyboardView } from '../contexts';

const IN_BROWSER = Platform.OS === 'web';

// A screen reader would say nothing for Persian's zero-width non-joiner.
const speak = (text) => (text === '\u200c' ? 'Half space' : text);

function nameOf(key, shift) {
  if (key.kind === 'shift' && shift === 'locked') return 'Caps lock';
  return key.spoken || speak((shift !== 'off' && key.shiftedLabel) || key.label);
}

const SpokenKey = memo(function SpokenKey({ keyData: key, name, choices = [], selected, top }) {
  const keyboard = useKeyboard();
  const activation = IN_BROWSER
    ? {
        role: 'button',
        tabIndex: -1,
        // A click that counts no presses comes from a screen reader. A real one has typed already.
        onClick: (event) => event.detail === 0 && keyboard.activate(key),
      }
    : {
        accessibilityRole: 'keyboardkey',
        accessibilityActions: [
          { name: 'activate' },
          ...choices.map((choice, index) => ({ name: String(index), label: speak(choice) })),
        ],
        onAccessibilityAction: ({ nativeEvent }) => keyboard.activate(key, choices[nativeEvent.actionName]),
      };

  return (
    <View
      testID="key"
      accessible
      aria-label={name}
      aria-selected={selected}
      style={{ position: 'absolute', left: key.x, top: key.y - top, width: key.width, height: key.height }}
      {...activation}
    />
  );
});

/**
 * A canvas says nothing to a screen reader, so each key gets an empty labelled view, with its long-press choices
 * as actions. Android has them only under TalkBack; a browser does not tell whether a screen reader is on.
 */
export function SpokenKeys({ geometry, shift }) {
  const exploring = useKeyboardView((view) => view.environment.touchExploration);
  if (!exploring && !IN_BROWSER) return null;

  return geometry.keys.map((key) => (
    <SpokenKey
      key={key.id}
      keyData={key}
      name={nameOf(key, shift)}
      choices={shift === 'off' ? key.choices : key.shiftedChoices}
      selected={key.kind === 'shift' ? shift !== 'off' : undefined}
      top={geometry.toolbarHeight}
    />
  ));
}
