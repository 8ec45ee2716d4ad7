import { createHeadlessSkia } from '../headlessSkia';

const isData = (value) =>
  typeof value !== 'object' || !value || Array.isArray(value) || ArrayBuffer.isView(value);
// CanvasKit takes only this realm's arrays.
const toThisRealm = (value) => (Array.isArray(value) ? [...value] : value);

/** Worklets pass a native object by reference, and know one by its claiming to have every property. */
function asNative(object) {
  if (isData(object) || object instanceof Promise) return object;
  return new Proxy(object, {
    has: () => true,
    get(target, name) {
      const member = target[name];
      if (name === 'ref') return member;
      if (typeof member !== 'function') return asNative(member);
      return (...args) => asNative(member.apply(target, args.map(toThisRealm)));
    },
  });
}

/** Skia's two globals, on CanvasKit. `pictures` lists the view that each picture was given to. */
export async function createSkiaGlobals() {
  const { Skia } = await createHeadlessSkia();
  const [pictures, resources] = [[], []];
  Skia.Data.fromURI = (uri) => new Promise(() => resources.push(uri));
  const views = { setJsiProperty: (nativeId) => pictures.push(nativeId), requestRedraw() {} };
  return { globals: { SkiaApi: asNative(Skia), SkiaViewApi: asNative(views) }, pictures, resources };
}
