import { act, fireEvent, screen } from '@testing-library/react-native';
import { InputType } from '../../modules/keyboard-host/constants';
import { bootOnAndroid } from '../../test/bootOnAndroid';
import { touchesOn } from '../../test/keyTouches';

// The real canvas, except that it counts its renders and can be made to fail.
const mockCanvas = { renders: 0, failsFor: () => false };
jest.mock('../skins/drawing/SkinCanvas', () => {
  const { SkinCanvas } = jest.requireActual('../skins/drawing/SkinCanvas');
  return {
    SkinCanvas(props) {
      mockCanvas.renders += 1;
      if (mockCanvas.failsFor(props.skin)) throw new Error('Cannot draw');
      return <SkinCanvas {...props} />;
    },
  };
});

const { phone, mount, layOut } = bootOnAndroid();
const { services } = require('../services');
const { skins } = require('../services/skins');
const { STANDARD } = require('../skins/catalogue');
const { keyboard } = require('./liveKeyboard');

const { finger, touch, type } = touchesOn(keyboard);
const LOWER_CASE = { inputType: InputType.CLASS_TEXT };
const button = (name) => screen.getByRole('button', { name });
const fire = (element, event, ...details) => act(async () => fireEvent(element, event, ...details));
const strip = () => screen.queryAllByTestId('suggestion').map(({ props }) => props.accessibilityLabel);

async function open(traits = LOWER_CASE, environment = {}) {
  await services.ready;
  phone.setEnvironment({ shown: false, locked: false, touchExploration: false, ...environment });
  await mount('Keyboard');
  await act(async () => phone.focus(traits));
}

/** How many of the views with this test id were rendered again while `action` ran. */
async function rendersOf(testID, action) {
  const propsNow = () =>
    screen.getAllByTestId(testID, { includeHiddenElements: true }).map(({ props }) => props);
  const before = propsNow();
  await action();
  return propsNow().filter((props, index) => props.style !== before[index].style).length;
}

beforeEach(() => {
  mockCanvas.failsFor = () => false;
  skins.store.setState({ active: STANDARD });
});

afterEach(() => act(async () => phone.setEnvironment({ shown: false })));

test('key presses render neither the canvas nor any labelled key again', async () => {
  await open(LOWER_CASE, { touchExploration: true });
  mockCanvas.renders = 0;
  expect(await rendersOf('key', () => type('hello there'))).toBe(0);
  expect(mockCanvas.renders).toBe(0);
  expect(phone.text()).toBe('hello there');
});

test('a finger that lands while another is on the toolbar still types', async () => {
  await open();
  await type('he');
  await touch('touchStart', finger(1, 'y'), button('Show tools'));
  await touch('touchEnd', finger(1, 'y'), button('Show tools'));
  expect(phone.text()).toBe('hey');
});

test('a finger whose toolbar button unmounts under the other finger is lifted, not held for ever', async () => {
  await open();
  await type('he');
  const nextFrame = () => act(() => new Promise(requestAnimationFrame));
  const { nativeEvent } = finger(1, 'y');
  const target = { isConnected: true };
  const touches = [{ identifier: 0 }, ...nativeEvent.touches];
  await touch('touchStart', { target, nativeEvent: { ...nativeEvent, touches } }, button('Show tools'));
  await nextFrame();
  expect(phone.text()).toBe('he');

  target.isConnected = false;
  await nextFrame();
  expect(phone.text()).toBe('hey');
  expect(keyboard.presses.getState().presses).toEqual([]);
});

test('TalkBack offers a key’s long-press choices as actions', async () => {
  await open(LOWER_CASE, { touchExploration: true });
  const key = screen.getByLabelText('e');
  const { name } = key.props.accessibilityActions.find(({ label }) => label === 'é');
  await fire(key, 'accessibilityAction', { nativeEvent: { actionName: name } });
  expect(phone.text()).toBe('é');
});

describe('the toolbar', () => {
  test('marks the correction, beside the word as typed', async () => {
    await open();
    await type('teh');
    expect(strip().slice(0, 2)).toEqual(['teh', 'the']);
    expect(button('the')).toContainElement(screen.getByTestId('correction-mark'));
  });

  test('does not change under a finger', async () => {
    await open();
    await type('th');
    const shown = strip();
    await fire(button(shown[1]), 'pressIn');
    await type('ous');
    expect(strip()).toEqual(shown);
    await fire(button(shown[1]), 'pressOut');
    expect(strip()).toContain('thousand');
  });

  test('asks before it forgets a word', async () => {
    await open();
    await type('giraff');
    await fire(button('giraffe'), 'longPress');
    await fire(button('Keep'), 'press');
    await fire(button('giraffe'), 'longPress');
    await fire(button('Forget'), 'press');
    expect(strip()).not.toContain('giraffe');
    expect(phone.text()).toBe('giraff');
  });

  test('reaches the panels while it suggests, and a panel takes the keys’ touches until it closes', async () => {
    await open();
    await type('th');
    await fire(button('Show tools'), 'press');
    await fire(button('Snippets'), 'press');
    await type('x');
    await fire(button('Back to the keys'), 'press');
    await type('e');
    expect(phone.text()).toBe('the');
  });

  test('closes its panel for a new field', async () => {
    await open();
    await type('th');
    await fire(button('Show tools'), 'press');
    await fire(button('Clipboard'), 'press');
    await act(async () => phone.focus());
    expect(screen.queryByTestId('panel')).toBeNull();
  });

  test('offers the latest copy until a key is typed, and never on a locked phone', async () => {
    await open();
    await act(async () => phone.emit('copy', { text: 'gate code', sensitive: false }));
    expect(await screen.findByText('gate code')).toBeOnTheScreen();
    await type('a');
    expect(screen.queryByText('gate code')).toBeNull();

    await act(async () => phone.setEnvironment({ locked: true }));
    await act(async () => phone.focus());
    expect(screen.queryByText('gate code')).toBeNull();
  });
});

describe('when drawing fails', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('Standard stands in for the skin, and the user is told', async () => {
    mockCanvas.failsFor = (skin) => skin.id === 'broken';
    await open();
    await act(async () => skins.store.setState({ active: { ...STANDARD, id: 'broken' } }));
    expect(screen.getByText(/couldn’t be drawn/)).toBeOnTheScreen();
    await type('ok');
    expect(phone.text()).toBe('ok');
    expect(screen.queryAllByTestId('plain-key', { includeHiddenElements: true })).toEqual([]);
  });

  test('plain keys stand in for Skia, and a press renders that key alone', async () => {
    mockCanvas.failsFor = () => true;
    await open();
    expect(screen.getByText(/couldn’t be drawn/)).toBeOnTheScreen();
    await layOut();
    expect(await rendersOf('plain-key', () => touch('touchStart', finger(0, 'g')))).toBe(1);
    await touch('touchEnd', finger(0, 'g'));
    expect(phone.text()).toBe('g');
  });
});
