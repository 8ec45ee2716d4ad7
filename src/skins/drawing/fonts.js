import { useStore } from 'zustand';

import { createFontLibrary } from '../painting/fontLibrary';
import { scriptFontsFor } from './scriptFonts';
import { Skia, loadData } from './skia';

export const fonts = createFontLibrary({
  Skia,
  loadData: (source) => loadData(source, (data) => data),
  scriptFontsFor,
});

/** Changes when fonts have arrived, so that whatever was drawn without them is drawn again. */
export const useFontsVersion = () => useStore(fonts.store, (state) => state.version);
