import Slider from '@react-native-community/slider';
import { act, render, screen } from '@testing-library/react-native';
import { SliderRow } from './SliderRow';

function mount() {
  const onCommit = jest.fn();
  render(<SliderRow title="Key height" value={100} min={80} max={140} step={5} onCommit={onCommit} />);
  const send = (event, value) => act(() => screen.UNSAFE_getByType(Slider).props[event](value));
  return { onCommit, send };
}

test('a slide shows its value at once, and commits a whole step when the finger lifts', () => {
  const { onCommit, send } = mount();
  send('onSlidingStart', 100);
  send('onValueChange', 114.99999);
  expect(screen.getByText('115')).toBeOnTheScreen();
  expect(onCommit).not.toHaveBeenCalled();
  send('onSlidingComplete', 114.99999);
  expect(onCommit.mock.calls).toEqual([[115]]);
});

test('a step made by TalkBack, which is no slide, is committed too', () => {
  const { onCommit, send } = mount();
  send('onValueChange', 105);
  expect(onCommit.mock.calls).toEqual([[105]]);
});

test('the native slider has a name and a value for TalkBack', () => {
  mount();
  expect(screen.UNSAFE_getByType(Slider).props).toMatchObject({
    accessibilityLabel: 'Key height',
    accessibilityValue: { text: '100' },
  });
});
