import { Skia } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { sampleGeometry } from '../../typing/layouts/sampleGeometry';
import { STANDARD } from '../catalogue';
import { showPicture } from './PictureView';
import { SkinCanvas } from './SkinCanvas';

// Each view is known by its top: the press layer alone reaches into the headroom.
jest.mock('./PictureView', () => ({
  showPicture: jest.fn((nativeId, picture) => picture.dispose()),
  sendPicture: (...args) => require('./PictureView').showPicture(...args),
  PictureView: ({ ref, top }) => {
    require('react').useImperativeHandle(ref, () => ({ nativeId: top ? 'keys' : 'presses' }));
    return null;
  },
}));

const geometry = sampleGeometry(360);
const PRESS = { id: 1, key: geometry.keys[4], popup: 't', choices: null };
const RIPPLING = { ...STANDARD, tapEffect: 'ripple' };

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The layers that were given a picture while `action` ran and for `ms` after it. */
async function drawnBy(action, ms = 2000) {
  showPicture.mockClear();
  action();
  await pass(ms);
  return showPicture.mock.calls.map(([nativeId]) => nativeId);
}

async function mount(props) {
  const presses = createStore(() => ({ presses: [] }));
  const onRender = jest.fn();
  const tree = (changes) => (
    <ErrorBoundary fallback={<Text>Failed</Text>}>
      <Profiler id="skin" onRender={onRender}>
        <SkinCanvas skin={STANDARD} geometry={geometry} presses={presses} {...props} {...changes} />
      </Profiler>
    </ErrorBoundary>
  );
  render(tree());
  await pass(100);
  onRender.mockClear();
  function tap(press = PRESS) {
    presses.setState({ presses: [press] });
    presses.setState({ presses: [] });
  }
  return { tap, onRender, update: (changes) => screen.rerender(tree(changes)) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Skia.Data, 'fromURI').mockRejectedValue(new Error('No such file'));
});
afterEach(() => jest.restoreAllMocks());

test('a tap shows its popup and clears it, and neither renders a component nor repaints the keys', async () => {
  const { tap, onRender } = await mount();
  expect(await drawnBy(tap)).toEqual(['presses', 'presses']);
  expect(onRender).not.toHaveBeenCalled();
});

test('nothing is drawn before the keystroke that caused it has returned', async () => {
  const { tap } = await mount();
  const recorders = jest.spyOn(Skia, 'PictureRecorder');
  tap();
  expect(recorders).not.toHaveBeenCalled();
  await pass(500);
  expect(recorders).toHaveBeenCalled();
});

test('a tap effect draws frames until it ends, and then asks for none', async () => {
  const { tap } = await mount({ skin: RIPPLING });
  expect((await drawnBy(tap)).length).toBeGreaterThan(10);
  expect(await drawnBy(() => {})).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a keyboard that is told not to animate plays no effect', async () => {
  const { tap } = await mount({ skin: RIPPLING, animate: false });
  expect(await drawnBy(tap)).toHaveLength(2);
});

test('shift and the night repaint the keys once, and a renamed skin not at all', async () => {
  const { update } = await mount();
  expect(await drawnBy(() => update({ shift: 'once' }))).toEqual(['keys']);
  expect(await drawnBy(() => update({ shift: 'once', skin: { ...STANDARD, name: 'Mine' } }))).toEqual([]);
  expect(await drawnBy(() => update({ shift: 'once', night: true }))).toEqual(['keys']);
});

test.each([
  ['photo', 'a.jpg'],
  ['video', 'a.gif'],
  ['video', 'a.mp4'],
])('an unreadable %s (%s) leaves a keyboard that still answers', async (type, localUri) => {
  jest.spyOn(Skia, 'Video').mockImplementation(() => {
    throw new Error('Failed to initialize extractor or decoder');
  });
  const background = { type, value: '#336699', localUri, uri: `file:///media/${localUri}` };
  const { tap } = await mount({ skin: { ...STANDARD, id: 'mine', keyStyle: 'frosted', background } });
  expect(await drawnBy(tap)).toHaveLength(2);
  expect(screen.queryByText('Failed')).toBeNull();
});

test('a failure while drawing a press reaches the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { tap } = await mount();
  expect(screen.queryByText('Failed')).toBeNull();
  await drawnBy(() => tap({ ...PRESS, key: { ...PRESS.key, icon: 'unheard-of' } }));
  expect(screen.getByText('Failed')).toBeTruthy();
});
