import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { InputType, KeyCode } from '../../../modules/keyboard-host/constants';
import { bootOnAndroid } from '../../../test/bootOnAndroid';

const { phone, mount, layOut } = bootOnAndroid();
const { services } = require('../../services');
const { kaomojiFavorites } = require('../../services/kaomojiFavorites');
const { keyboard } = require('../liveKeyboard');

// Only view-shot's native module is replaced, so its own checks of the view and the options run.
const viewShot = Object.assign(NativeModules.RNViewShot, {
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
});

const CAPTURE = 'file:///cache/snapshot.png';
const UNSEEN = { includeHiddenElements: true };
const fire = (element, event, ...details) => act(async () => fireEvent(element, event, ...details));
const button = (name) => screen.getByRole('button', { name });
const press = (name) => fire(button(name), 'press');
const chooseTab = (name) => fire(screen.getByRole('tab', { name }), 'press');
const callsTo = (wanted) => phone.calls.filter(([name]) => name === wanted).map(([, ...args]) => args);
const posted = jest.spyOn(services.notices, 'post');

async function openPanel(name, { text = '', locked = false, ...traits } = {}) {
  await services.ready;
  phone.setEnvironment({ shown: false, locked });
  await mount('Keyboard');
  phone.calls.length = 0;
  await act(async () => phone.focus({ inputType: InputType.CLASS_TEXT, ...traits }));
  await act(async () => keyboard.insert(text));
  if (screen.queryByRole('button', { name: 'Show tools' })) await press('Show tools');
  await press(name);
}

/** Opens the emoji pad on a phone whose font stops short of the melting face. */
async function openEmoji(options) {
  await openPanel('Emoji', options);
  for (const sample of screen.queryAllByText(/./, UNSEEN).filter(({ props }) => props.onLayout)) {
    await fire(sample, 'layout', {
      nativeEvent: { layout: { width: sample.props.children === '🫠' ? 14 : 40 } },
    });
  }
}

async function sendStamp() {
  await chooseTab('Stamps');
  await press('Coral stamp');
  await layOut();
}

beforeEach(() => {
  posted.mockClear();
  viewShot.captureRef.mockReset().mockResolvedValue(CAPTURE);
  viewShot.releaseCapture.mockClear();
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 7);
});

afterEach(() => act(async () => phone.setEnvironment({ shown: false })));

test('an emoji that the font lacks is hidden', async () => {
  await openEmoji();
  expect(button('🙃')).toBeTruthy();
  expect(screen.queryByRole('button', { name: '🫠' })).toBeNull();
});

test('a locked phone shows neither recents nor favorites, and changes neither', async () => {
  await openEmoji();
  await press('😂');
  await act(() => kaomojiFavorites.add('my own face'));

  await openEmoji({ locked: true });
  await press('😀');
  await chooseTab('Recent');
  expect(screen.getByText('Your phone is locked')).toBeTruthy();
  await press('Kaomoji pad');
  await fire(button('(^_^)'), 'longPress');
  await chooseTab('Favorites');
  expect(screen.queryByText('my own face')).toBeNull();

  await act(async () => phone.setEnvironment({ locked: false }));
  expect(screen.getByText('my own face')).toBeTruthy();
  expect(kaomojiFavorites.store.getState().items).toEqual(['my own face']);
  expect(await services.storage.database.all('SELECT emoji FROM recent_emoji')).toEqual([{ emoji: '😂' }]);
});

test('a password is never read', async () => {
  const inputType = InputType.CLASS_TEXT | InputType.TEXT_VARIATION_PASSWORD;
  await openPanel('Fancy text', { text: 'secret', inputType, acceptsImages: true });
  expect(screen.getByText('Not available in this field')).toBeTruthy();
  expect(callsTo('read')).toEqual([]);
});

test('a second style tapped before the first has landed does not garble the line', async () => {
  await openPanel('Fancy text', { text: 'one\ntwo' });
  await act(async () => ['Bold', 'Wide'].forEach((name) => fireEvent.press(button(name))));
  expect(phone.text()).toBe('one\n𝘁𝘄𝗼');
});

test('a stamp is captured as a PNG, committed, and its file released', async () => {
  await openPanel('Fancy text', { text: 'Hello', acceptsImages: true });
  await sendStamp();
  const [[, options]] = viewShot.captureRef.mock.calls;
  expect(options).toMatchObject({ format: 'png', result: 'tmpfile' });
  expect(options.width).toBeLessThanOrEqual(1024);
  expect(callsTo('commitImage')).toEqual([[keyboard.view.getState().fieldId, CAPTURE]]);
  expect(viewShot.releaseCapture.mock.calls).toEqual([[CAPTURE]]);
  expect(phone.text()).toBe('Hello');
});

test('a stamp never reaches a field that took the focus while it was being made', async () => {
  await openPanel('Fancy text', { text: 'Private', acceptsImages: true });
  viewShot.captureRef.mockImplementation(async () => {
    phone.focus({ acceptsImages: true });
    return CAPTURE;
  });
  await sendStamp();
  expect(callsTo('commitImage')).toEqual([]);
  expect(viewShot.releaseCapture.mock.calls).toEqual([[CAPTURE]]);
});

test('a stamp that cannot be made says so, and can be tried again', async () => {
  await openPanel('Fancy text', { text: 'Hello', acceptsImages: true });
  viewShot.captureRef.mockRejectedValueOnce(new Error('No space left'));
  await sendStamp();
  expect(posted.mock.calls).toEqual([[expect.stringContaining('Could not make the stamp')]]);
  await sendStamp();
  expect(callsTo('commitImage')).toHaveLength(1);
});

test('arrows carry shift while selecting, and stop once the selection is used', async () => {
  await openPanel('Cursor', { text: 'one\ntwo' });
  for (const name of ['Select', 'Move up', 'Copy', 'Move down']) await press(name);
  expect(
    callsTo('edit')
      .flatMap(([, json]) => JSON.parse(json))
      .slice(-3),
  ).toEqual([
    { op: 'key', code: KeyCode.DPAD_UP, shift: true },
    { op: 'menu', item: 'copy' },
    { op: 'key', code: KeyCode.DPAD_DOWN, shift: false },
  ]);
});
