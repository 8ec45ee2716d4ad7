import { createStore } from 'zustand/vanilla';

import { FONT_FILES, PLAIN_FONT } from './fontFiles';

// On Android this is the system's own face, with its fallback for every script behind it.
const SYSTEM_FAMILY = 'sans-serif';
const UPRIGHT = { scale: 1, lift: 0, lean: 0 };
const GREEK = /[\u0370-\u03ff]/;

/**
 * Loads a font the first time that some text needs it. `store` changes when the last one asked for has
 * arrived, which is the cue to draw again.
 */
export function createFontLibrary({ Skia, loadData, scriptFontsFor }) {
  const provider = Skia.TypefaceFontProvider.Make();
  const store = createStore(() => ({ version: 0 }));
  const typefaces = new Map();
  const loading = new Map();

  async function load(family, source) {
    const data = await loadData(source);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    data.dispose();
    provider.registerFont(typeface, family);
    return typeface;
  }

  /** The typeface; null if it could not be loaded; undefined while it is on its way. */
  function request(family, source) {
    if (!typefaces.has(family) && !loading.has(family)) {
      const settle = (typeface) => {
        typefaces.set(family, typeface);
        loading.delete(family);
        if (loading.size === 0) store.setState(({ version }) => ({ version: version + 1 }));
      };
      loading.set(
        family,
        load(family, source).then(settle, () => settle(null)),
      );
    }
    return typefaces.get(family);
  }

  const requestFont = (id) => request(id, FONT_FILES[id].source());
  // Many Latin fonts have π and μ, for mathematics, and no other Greek.
  const sampleOf = (text) => (GREEK.test(text) ? `${text}λ` : text);
  const covers = (typeface, text) => Boolean(typeface) && !typeface.getGlyphIDs(sampleOf(text)).includes(0);

  /** How to set the text: wholly in the skin's font, or else in the plain one. Null while its script's font loads. */
  function faceFor(fontId, text) {
    const typeface = requestFont(fontId);
    if (covers(typeface, text)) return { ...UPRIGHT, ...FONT_FILES[fontId], families: [fontId] };

    const scripts = scriptFontsFor(text);
    if (scripts.map(({ family, source }) => request(family, source)).includes(undefined)) return null;
    // Android letters the keys in its own font until ours has loaded, and for good if it never does.
    const plain = typeface !== undefined && requestFont(PLAIN_FONT) ? [PLAIN_FONT] : [];
    return { ...UPRIGHT, families: [...plain, ...scripts.map(({ family }) => family), SYSTEM_FAMILY] };
  }

  return {
    store,
    faceFor,
    // One builder serves every label: CanvasKit leaks a font collection for each one made.
    builder: Skia.ParagraphBuilder.Make({ maxLines: 1 }, provider),
    isLoading: () => loading.size > 0,
    loaded: () => Promise.all(loading.values()),
  };
}
