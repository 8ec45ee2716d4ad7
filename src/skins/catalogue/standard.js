import { builtInSkin } from './builtInSkin';

const standard = (ground, keyColor, accentColor) =>
  builtInSkin({
    id: 'standard',
    name: 'Standard',
    free: true,
    background: ['color', ground],
    keyColor,
    accentColor,
    style: 'rounded modern card none click',
  });

export const STANDARD = standard('#e6e9ef', '#ffffff', '#d63f2c');
const STANDARD_AT_NIGHT = standard('#121418', '#333842', '#ff7a6b');

/** The skin as it is worn now. Only Standard follows the system's light and dark. */
export const skinAt = (skin, night) => (night && skin.id === STANDARD.id ? STANDARD_AT_NIGHT : skin);
