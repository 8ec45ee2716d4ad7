// Runs Metro's Android release bundle in Node. All of its JavaScript is real, React Native's and the libraries'
// too, and nothing is mocked by name. What is native is a stand-in, so this shows nothing about native code.
import { setImmediate as turn } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { createFakeNativeHost } from '../fakeNativeHost';
import { createFabric } from './fabric';
import { inert } from './inert';
import { createExpo, createTurboModules } from './nativeModules';
import { createSkiaGlobals } from './skia';
import { createUiRuntime } from './uiRuntime';

const TIMERS = ['setTimeout', 'clearTimeout', 'requestAnimationFrame', 'cancelAnimationFrame'];

/** Metro's `define`, wrapped so that each module's text is noted when it is evaluated. */
function watchModules(globals) {
  const evaluated = [];
  let define;
  Object.defineProperty(globals, '__d', {
    set: (metroDefine) => (define = metroDefine),
    get: () => (factory, id, dependencies) => {
      const noted = (...args) => {
        evaluated.push(String(factory));
        factory(...args);
      };
      define(noted, id, dependencies);
    },
  });
  return evaluated;
}

/**
 * Starts the bundle as the input method does, and runs it until the keys have been drawn. No timer fires, no file
 * loads and the database does not open. `stored` is the content of the key-value store.
 */
export async function startKeyboard(bundle, stored = {}) {
  const { name, native, phone } = createFakeNativeHost();
  const { environment } = native.getState();
  const fabric = createFabric(environment.screenWidth);
  const ui = createUiRuntime();
  const skia = await createSkiaGlobals();
  const [errors, tasks] = [[], []];

  const globals = {
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$registerCallableModule() {},
    RN$handleException: (error) => errors.push(error),
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    nativeLoggingHook: (message, level) => level > 2 && errors.push(message),
    nativeFabricUIManager: fabric.manager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: createTurboModules(environment, {
      WorkletsModule: inert({ installTurboModule: () => (globals.__workletsModuleProxy = ui.proxy) }),
      ReanimatedModule: inert({
        installTurboModule: () =>
          (globals.__reanimatedModuleProxy = inert({ getStaticFeatureFlag: () => false })),
      }),
      RNCAsyncStorage: {
        multiGet: (keys, answer) =>
          answer(
            null,
            keys.map((key) => [key, JSON.stringify(stored[key]) ?? null]),
          ),
      },
      RNSkiaModule: { install: () => Boolean(Object.assign(globals, skia.globals)) },
    }),
    expo: createExpo({ [name]: native }),
    nativeRuntimeScheduler: {
      unstable_now: () => performance.now(),
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_scheduleCallback: (priority, task) => tasks.push(task),
      unstable_cancelCallback() {},
    },
    TextEncoder,
    ...Object.fromEntries(TIMERS.map((timer) => [timer, () => 0])),
  };
  const evaluated = watchModules(globals);
  runInContext(bundle, createContext(globals), { filename: 'index.android.bundle' });
  if (errors.length > 0) throw errors[0];

  /** Runs React and the UI thread, a task at a time, until `done()` or until nothing is left to do. */
  async function run(done = () => false) {
    do {
      tasks.shift()?.();
      await turn();
      fabric.layOut();
      ui.frame();
      await turn();
    } while (tasks.length > 0 && !done());
  }

  phone.focus();
  const show = (root, rootTag) =>
    globals.RN$AppRegistry.runApplication(root, { rootTag, initialProps: {}, fabric: true });
  show('Keyboard', 1);
  await run(() => skia.pictures.length > 0);

  /** Taps the keyboard at that share of its width and height. */
  async function tap(across, down) {
    const [, height, headroom] = phone.calls.findLast(([call]) => call === 'setHeight');
    const [board] = fabric.views().filter(({ props }) => props?.testID === 'keyboard');
    fabric.tap(board, across * environment.screenWidth, headroom + down * height);
    await run();
  }

  return {
    phone,
    errors,
    evaluated,
    pictures: skia.pictures,
    resources: skia.resources,
    views: fabric.views,
    show,
    run,
    tap,
  };
}
