import { createContext, runInContext } from 'node:vm';
import { inert } from './inert';

const PRIMITIVES = ['String', 'Number', 'Boolean', 'Null', 'Undefined', 'HostObject'];

/**
 * The native half of react-native-worklets. Worklets are rebuilt from their compiled text in a runtime of
 * their own, so they can reach only what they captured, and objects cross as copies.
 */
export function createUiRuntime() {
  const ui = createContext({ performance, __RUNTIME_KIND: 2, _WORKLET: true });
  runInContext('globalThis.global = globalThis', ui);
  ui._createSerializableUndefined = () => undefined;
  const jobs = [];
  let onFrame = null;
  ui.__nativeRequestAnimationFrame = (callback) => (onFrame = callback);

  const ref = (open) => ({ __serializableRef: true, open });
  const retained = (open) => {
    let value;
    return ref(() => (value ??= open()));
  };
  const openAll = (refs) =>
    Object.fromEntries(Object.entries(refs).map(([name, each]) => [name, each.open()]));

  const proxy = inert({
    ...Object.fromEntries(
      PRIMITIVES.map((kind) => [`createSerializable${kind}`, (value) => ref(() => value)]),
    ),
    createSerializableNull: () => ref(() => null),
    createSerializableArray: (refs) => ref(() => refs.map((each) => each.open())),
    createSerializableObject: (refs) => ref(() => openAll(refs)),
    createSerializableMap: (keys, values) =>
      ref(() => new Map(keys.map((key, index) => [key.open(), values[index].open()]))),
    createSerializableSet: (refs) => ref(() => new Set(refs.map((each) => each.open()))),
    createSerializableRegExp: (pattern, flags) => ref(() => new RegExp(pattern, flags)),
    createSerializableWorklet: (refs) => retained(() => ui.__valueUnpacker(openAll(refs))),
    createSerializableInitializer: (refs) => retained(() => ui.__valueUnpacker(openAll(refs))),
    createSerializableNonWorkletFunction: (plain) =>
      ref(() => () => {
        throw new Error(`The UI thread called ${plain.name}, which is no worklet.`);
      }),
    createSynchronizable: () => ref(() => inert()),
    createShareable: (runtime, initial, atOnce, decorate) =>
      retained(() => ui.__shareableHostUnpacker(initial.open(), decorate.open())),
    getStaticFeatureFlag: () => false,
    // Each unpacker comes as its code, its location and its source map.
    loadUnpackers: (...parts) => parts.forEach((code, at) => at % 3 === 0 && runInContext(`(${code})()`, ui)),
    runOnUISync: (worklet) => worklet.open()(),
    scheduleOnUI: (worklets) => jobs.push(...worklets.open()),
  });
  ui.__workletsModuleProxy = proxy;

  function frame() {
    jobs.splice(0).forEach((job) => job());
    onFrame?.(performance.now());
  }

  return { proxy, frame };
}
