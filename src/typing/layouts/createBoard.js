import { LANGUAGES } from '../languages';
import { buildGeometry } from './geometry';

const MOST_CACHED = 24;
const LAYOUT_SETTINGS = [
  'keyHeightPct',
  'keyWidthPortraitPct',
  'keyWidthLandscapePct',
  'bottomPadding',
  'oneHanded',
  'numberRow',
  'arrowRow',
  'swapSideColumns',
];
const SCREEN_MEASURES = ['screenWidth', 'screenHeight', 'insetLeft', 'insetRight', 'insetBottom'];

// The same layout must give the same object: drawing and decoding keep their own work by it.
const geometries = new Map();

function cachedGeometry({ code, layout }, definition, request) {
  const { environment, settings, enter, ...rest } = request;
  const name = JSON.stringify([
    [code, layout, enter.icon, enter.name, rest],
    LAYOUT_SETTINGS.map((setting) => settings[setting]),
    SCREEN_MEASURES.map((measure) => environment[measure]),
  ]);
  const geometry = geometries.get(name) ?? buildGeometry(definition, request);
  geometries.delete(name);
  geometries.set(name, geometry);
  if (geometries.size > MOST_CACHED) geometries.delete(geometries.keys().next().value);
  return geometry;
}

/** Which keys are showing: the language, its layer and their geometry. */
export function createBoard(session) {
  let layer = 'letters';
  let layerBeforeHold = null;
  let usedWhileHeld = false;
  let byLayer = {};
  let language;
  let definition;

  function geometryOf(name) {
    if (!session.width) return null;
    byLayer[name] ??= cachedGeometry(language, definition, {
      layer: name,
      width: session.width,
      environment: session.environment,
      settings: session.settings,
      variant: session.traits.variant,
      enter: session.traits.enter,
      languageName: LANGUAGES[language.code].nativeName,
      hasLanguageKey: session.languages.length > 1 && !session.traits.secret,
    });
    return byLayer[name];
  }

  return {
    /** Takes up a change of field, size, settings or languages. */
    update() {
      const { languages, settings, traits } = session;
      const enabled = (code) => languages.find((one) => one.code === code);
      language = traits.secret
        ? (enabled('en') ?? { code: 'en', layout: 'qwerty' })
        : (enabled(settings.language) ?? languages[0]);
      definition = LANGUAGES[language.code].layouts[language.layout].load();
      byLayer = {};
    },

    language: () => language.code,
    definition: () => definition,
    geometry: () => geometryOf(layer),
    letterGeometry: () => geometryOf('letters'),

    nextLanguage() {
      const { languages } = session;
      return languages[(languages.indexOf(language) + 1) % languages.length].code;
    },

    showLetters() {
      layer = 'letters';
      layerBeforeHold = null;
    },

    pressLayer(next) {
      layerBeforeHold = layer;
      usedWhileHeld = false;
      layer = next;
    },

    noteKeystroke() {
      usedWhileHeld = true;
    },

    /** A layer that was only held for a symbol or two goes away with the finger. */
    releaseLayer({ cancelled }) {
      if (layerBeforeHold && (cancelled || usedWhileHeld)) layer = layerBeforeHold;
      layerBeforeHold = null;
    },
  };
}
