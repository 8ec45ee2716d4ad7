import { inert } from './inert';

// Libraries look for these, and behave differently if they are there.
const NOT_IN_THE_APP = [
  'ExpoGo',
  'ExpoUpdates',
  'EXDevLauncher',
  'ExponentKernel',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];
const withConstants = (constants) => inert({ getConstants: () => constants });

/** React Native's own modules. Any that is not named here or in `installs` never answers. */
export function createTurboModules({ screenWidth, screenHeight }, installs) {
  const screen = { width: screenWidth * 2, height: screenHeight * 2, scale: 2, fontScale: 1 };
  const known = {
    PlatformConstants: withConstants({ Version: 35, reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    DeviceInfo: withConstants({ Dimensions: { windowPhysicalPixels: screen, screenPhysicalPixels: screen } }),
    ...Object.fromEntries(NOT_IN_THE_APP.map((name) => [name, null])),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: inert({
      now: () => performance.now(),
      timeOrigin: () => 0,
      getSupportedPerformanceEntryTypes: () => [],
    }),
    // Every flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    ...installs,
  };
  return new Proxy(known, { get: (target, name) => (name in target ? target[name] : withConstants({})) });
}

/** The `expo` global, with the modules in `known`. */
export function createExpo(known) {
  class Base {
    addListener = () => ({ remove() {} });
  }
  const modules = {
    ...Object.fromEntries(NOT_IN_THE_APP.map((name) => [name, null])),
    ExponentConstants: {},
    ExpoLocalization: inert({ getLocales: () => [{ languageTag: 'en-US' }] }),
    ExpoFontLoader: inert({ getLoadedFonts: () => [] }),
    ...known,
  };
  return {
    EventEmitter: Base,
    NativeModule: Base,
    SharedObject: Base,
    SharedRef: Base,
    modules: new Proxy(modules, { get: (target, name) => (name in target ? target[name] : classes(Base)) }),
  };
}

const classes = (Base) =>
  new Proxy(inert(), {
    get: (target, name) => (/^[A-Z]/.test(String(name)) ? class extends Base {} : target[name]),
  });
