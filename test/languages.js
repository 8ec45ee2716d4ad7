import { LANGUAGES } from '../src/typing/languages';
import { buildGeometry } from '../src/typing/layouts/geometry';
import { SAMPLE_REQUEST } from '../src/typing/layouts/sampleGeometry';

/** [code, layoutId] for every layout of every language. */
export const ALL_LAYOUTS = Object.keys(LANGUAGES).flatMap((code) =>
  Object.keys(LANGUAGES[code].layouts).map((layout) => [code, layout]),
);

export const geometryOf = (code, layout, request) =>
  buildGeometry(LANGUAGES[code].layouts[layout].load(), {
    ...SAMPLE_REQUEST,
    languageName: LANGUAGES[code].nativeName,
    hasLanguageKey: true,
    ...request,
  });

/** A scenario in one language, where a string step types that string. */
export const scenarioIn = (code, layout) => (steps, more) => ({
  languages: [code],
  layouts: layout ? { [code]: layout } : {},
  steps: steps.map((step) => (typeof step === 'string' ? { type: step } : step)),
  ...more,
});

export const BACKSPACE = { key: 'backspace' };
export const ENTER = { key: 'enter' };
