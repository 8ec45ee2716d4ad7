import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InputType } from '../modules/keyboard-host/constants';
import { PANELS } from '../src/keyboard/panels/registry';
import { bootOnAndroid } from './bootOnAndroid';
import { touchesOn } from './keyTouches';

jest.mock('../App', () => {
  throw new Error('The keyboard loaded the companion.');
});

const { phone, mount } = bootOnAndroid();
const { keyboard } = require('../src/keyboard/liveKeyboard');
const { services } = require('../src/services');

const callsTo = (name) => phone.calls.filter(([called]) => called === name).map((call) => call.slice(1));
const notices = jest.fn();
services.notices.subscribe(notices);

const { finger, touch, type } = touchesOn(keyboard);
const press = (element) => act(async () => fireEvent.press(element));

async function open(traits) {
  await services.ready;
  await mount('Keyboard');
  await act(async () => phone.focus(traits));
}

beforeEach(() => notices.mockClear());
afterEach(() => expect(notices).not.toHaveBeenCalled());

test('the keyboard starts without the companion, reports its height, and types with a tick a key', async () => {
  await open();
  await type('hello, world.');

  const { height, headroom } = keyboard.view.getState().geometry;
  expect(phone.text()).toBe('Hello, world.');
  expect(callsTo('ready')).toHaveLength(1);
  expect(callsTo('setHeight').at(-1)).toEqual([height, headroom]);
  expect(callsTo('tick')).toHaveLength('hello, world.'.length);
  await waitFor(() => expect(global.SkiaViewApi.setJsiProperty).toHaveBeenCalled());
});

test('overlapping fingers type in the order that they came down', async () => {
  await open({ inputType: InputType.CLASS_TEXT });
  await touch('touchStart', finger(0, 'o'));
  await touch('touchStart', finger(1, 'k'));
  await touch('touchEnd', finger(1, 'k'));
  await touch('touchEnd', finger(0, 'o'));
  expect(phone.text()).toBe('ok');
});

test('a suggestion completes the word', async () => {
  await open();
  await type('keyboa');
  await press(await screen.findByText('Keyboard'));
  expect(phone.text()).toBe('Keyboard ');
});

test('under TalkBack the keys are labelled and can be activated', async () => {
  await open();
  await act(async () => phone.setEnvironment({ touchExploration: true }));
  const activate = { nativeEvent: { actionName: 'activate' } };
  await act(async () => fireEvent(screen.getByLabelText('Q'), 'accessibilityAction', activate));
  await act(async () => phone.setEnvironment({ touchExploration: false }));
  expect(phone.text()).toBe('Q');
});

test.each(Object.values(PANELS))('the $title panel opens', async ({ title }) => {
  await open();
  const showTools = screen.queryByRole('button', { name: 'Show tools' });
  if (showTools) await press(showTools);
  await press(screen.getByRole('button', { name: title }));
  expect(screen.getByTestId('panel')).toBeOnTheScreen();
});

test('a copy made while the keyboard is hidden can be pasted from the toolbar', async () => {
  await open();
  await act(async () => phone.setEnvironment({ shown: false }));
  await act(async () => phone.emit('copy', { text: 'see you at 8', sensitive: false }));
  await act(async () => phone.focus());
  await press(await screen.findByText('see you at 8'));
  expect(phone.text()).toBe('see you at 8');
});
