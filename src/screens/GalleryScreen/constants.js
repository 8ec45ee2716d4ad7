import { SPACE } from '../../constants/layout';
import { GENRES } from '../../skins/options';

export const MY_SKINS = 'mine';

const isPlain = (skin) => !skin.genre && skin.keyStyle !== 'rgb';

/** `holds` picks a shelf's skins from the catalogue. */
export const SHELVES = [
  { id: 'all', name: 'All', holds: () => true },
  { id: 'free', name: 'Free', holds: (skin) => !skin.premium },
  { id: MY_SKINS, name: 'My skins' },
  ...GENRES.map(({ id, name }) => ({ id, name, holds: (skin) => skin.genre === id })),
  { id: 'rgb', name: 'RGB', holds: (skin) => skin.keyStyle === 'rgb' },
  { id: 'colors', name: 'Colors', holds: (skin) => isPlain(skin) && skin.background.type !== 'pattern' },
  { id: 'patterns', name: 'Patterns', holds: (skin) => isPlain(skin) && skin.background.type === 'pattern' },
];

export const GRID = { margin: SPACE.lg, gap: SPACE.md, minCardWidth: 160 };
