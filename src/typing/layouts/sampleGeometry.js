import { LANGUAGES } from '../languages';
import { buildGeometry } from './geometry';

export const SAMPLE_REQUEST = {
  layer: 'letters',
  variant: 'text',
  enter: { icon: 'enter', name: 'Enter' },
  languageName: 'English',
  hasLanguageKey: false,
  width: 412,
  environment: { screenWidth: 412, screenHeight: 860, insetLeft: 0, insetRight: 0, insetBottom: 0 },
  settings: {
    keyHeightPct: 100,
    keyWidthPortraitPct: 100,
    keyWidthLandscapePct: 100,
    bottomPadding: 0,
    oneHanded: 'off',
  },
};

/** English QWERTY on an upright phone, for thumbnails. */
export const sampleGeometry = (width) =>
  buildGeometry(LANGUAGES.en.layouts.qwerty.load(), { ...SAMPLE_REQUEST, width });
