import { GENRES, idsOf } from '../options';
import { pictureSkin } from './pictureSkin';
import { PICTURES } from './pictures';
import { STANDARD } from './standard';

export { STANDARD, skinAt } from './standard';

const genreOf = (id) => idsOf(GENRES).find((genre) => id.startsWith(`${genre}/`));
const plainSkins = () => require('./plainSkins').PLAIN_SKINS;

/** A picture's entry in the generated list, by '<genre>/<name>'. Reads that genre's list only. */
export function findPicture(id) {
  const genre = genreOf(id);
  return (genre && PICTURES[genre]().find((picture) => picture.id === id)) ?? null;
}

// The same id always gives the same object, so that what is drawn from a skin can be memoised on it.
const pictureSkins = new Map();

function skinOfPicture(picture) {
  if (!pictureSkins.has(picture.id)) pictureSkins.set(picture.id, pictureSkin(picture, genreOf(picture.id)));
  return pictureSkins.get(picture.id);
}

export function findBuiltIn(id) {
  if (id === STANDARD.id) return STANDARD;
  if (!genreOf(id)) return plainSkins().find((skin) => skin.id === id) ?? null;
  const picture = findPicture(id);
  return picture && skinOfPicture(picture);
}

/** Every skin but Standard: the pictures by genre, then the rest. */
export const listBuiltIn = () => [
  ...idsOf(GENRES).flatMap((genre) => PICTURES[genre]().map(skinOfPicture)),
  ...plainSkins(),
];
