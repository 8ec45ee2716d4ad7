// Skia sets itself up as it is imported. If that fails, the error is held back for a boundary to catch:
// thrown here, it would stop the entry file, and there would be no keyboard at all.
function load() {
  try {
    return require('../../skins/drawing/SkinCanvas').SkinCanvas;
  } catch (error) {
    return function SkiaMissing() {
      throw error;
    };
  }
}

export const SkinnedKeys = load();
