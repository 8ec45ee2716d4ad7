/** A picture's description: its name, its kind of scene, its light, and its layers from back to front. */
export const scene = (name, kind, light, layers, { free = false, keyStyle = 'clear' } = {}) => ({
  name,
  kind,
  light,
  layers,
  free,
  keyStyle,
});

export const FREE = { free: true };
/** For busy pictures, which read better behind glass. */
export const FROSTED = { keyStyle: 'frosted' };
