import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, View } from 'react-native';
import { createFakeNativeHost } from './fakeNativeHost';

/**
 * Runs the app's entry file as a phone would, under jest-expo's Android preset. Only what lies below the
 * libraries is replaced: our Kotlin module, SQLite's file, the key-value store and the bundled dictionaries.
 */
export function bootOnAndroid() {
  const { name, native, phone } = createFakeNativeHost();
  const expo = jest.requireActual('expo');
  jest.doMock('expo', () => ({
    ...expo,
    requireNativeModule: (wanted) => (wanted === name ? native : expo.requireNativeModule(wanted)),
  }));
  jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: () => require('./sqlJsConnection').openSqlJs() }));
  jest.doMock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  );
  jest.doMock('../src/services/dictionaries', () => ({
    createAppDictionaries: require('./fileDictionaries').createFileDictionaries,
  }));

  // React logs whatever an error boundary catches, so a logged error fails the test.
  // Animations tick between the test's steps, which React reports too, but only under test.
  const faults = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!String(parts[0]).includes('not wrapped in act')) faults.push(parts);
  });
  afterEach(() => expect(faults.splice(0)).toEqual([]));

  const roots = {};
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((root, provide) => (roots[root] = provide));
  require('../index');

  /** Mounts a root, and lays out every view that asks, across the phone's width. */
  async function mount(root) {
    const Root = roots[root]();
    render(<Root />);
    await layOut();
  }

  async function layOut() {
    const layout = { x: 0, y: 0, width: native.getState().environment.screenWidth, height: 600 };
    await act(async () => {});
    for (const view of screen.UNSAFE_queryAllByType(View).filter(({ props }) => props.onLayout)) {
      await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout } }));
    }
  }

  return { phone, mount, layOut };
}
