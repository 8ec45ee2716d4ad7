import { art } from './art';
import { city } from './city';
import { cuteAnimals } from './cuteAnimals';
import { fantasy } from './fantasy';
import { flowers } from './flowers';
import { japanese } from './japanese';
import { landscapes } from './landscapes';
import { sciFi } from './sciFi';
import { sea } from './sea';
import { seasons } from './seasons';
import { skyAndSpace } from './skyAndSpace';
import { wildlife } from './wildlife';

const SCENES = {
  landscapes,
  sea,
  'sky-and-space': skyAndSpace,
  'sci-fi': sciFi,
  fantasy,
  'cute-animals': cuteAnimals,
  wildlife,
  flowers,
  city,
  japanese,
  art,
  seasons,
};

export const GENRES = Object.keys(SCENES);

const slug = (name) => name.toLowerCase().replaceAll(' ', '-');

/** A genre's pictures: the free one, then the rest by name. */
export const picturesOf = (genre) =>
  SCENES[genre]
    .map((scene) => ({ ...scene, genre, id: `${genre}/${slug(scene.name)}` }))
    .sort((one, other) => other.free - one.free || one.name.localeCompare(other.name, 'en'));

/** The pictures that a list of genres and picture ids names. */
export const selectPictures = (names) =>
  names.flatMap((name) => {
    const found = GENRES.flatMap(picturesOf).filter(({ genre, id }) => name === genre || name === id);
    if (!found.length)
      throw new Error(`No genre or picture is called "${name}". Genres: ${GENRES.join(', ')}`);
    return found;
  });
