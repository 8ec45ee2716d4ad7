import { STANDARD, listBuiltIn } from '../../skins/catalogue';
import { GRID, SHELVES } from './constants';

/** A shelf's built-in skins, the free ones first. */
export function builtInOn(shelfId) {
  const skins = [STANDARD, ...listBuiltIn()].filter(SHELVES.find(({ id }) => id === shelfId).holds);
  return [...skins.filter((skin) => !skin.premium), ...skins.filter((skin) => skin.premium)];
}

export function describeSkin(skin) {
  if (skin.missing) return `Its ${skin.missing} is missing. Edit it to choose another.`;
  if (!skin.builtIn) return 'Your own skin';
  if (skin.id === STANDARD.id) return 'Follows your light or dark setting';
  const shelf = SHELVES.findLast(({ holds }) => holds?.(skin));
  return `${shelf.name} · ${skin.premium ? 'Premium' : 'Free'}`;
}

export function gridFor(width) {
  const room = width - 2 * GRID.margin + GRID.gap;
  const columns = Math.max(2, Math.floor(room / (GRID.minCardWidth + GRID.gap)));
  return { columns, cardWidth: Math.floor(room / columns - GRID.gap) };
}
