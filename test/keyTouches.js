import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fingers on the mounted keyboard, in the shape that React Native's Android touch dispatcher gives them. */
export function touchesOn(keyboard) {
  function finger(identifier, label) {
    const { keys, headroom } = keyboard.view.getState().geometry;
    const { x, y, width, height } = keys.find((key) =>
      label === ' ' ? key.kind === 'space' : key.label === label,
    );
    const touches = [{ identifier, pageX: x + width / 2, pageY: headroom + y + height / 2 }];
    return { nativeEvent: { changedTouches: touches, touches } };
  }

  const touch = (type, event, target = screen.getByTestId('keyboard')) =>
    act(async () => fireEvent(target, type, event));

  async function type(text) {
    for (const label of text) {
      await touch('touchStart', finger(0, label));
      await touch('touchEnd', finger(0, label));
    }
  }

  return { finger, touch, type };
}
