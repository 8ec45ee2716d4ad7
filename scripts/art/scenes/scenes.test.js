import sharp from 'sharp';
import { PICTURES } from '../../../src/skins/catalogue/pictures';
import { times } from '../core/geometry';
import { thumbnailFile } from '../files';
import { SUNSET } from '../kit/lights';
import { rasterise } from '../render';
import { GENRES, picturesOf, selectPictures } from '.';

const [COLUMNS, ROWS] = [64, 48];
const ALIKE = 0.7;

/** Where a picture has edges, whatever its colours, scaled so that two maps multiply to their correlation. */
async function edgeMap(image) {
  const grey = await sharp(image).resize(COLUMNS, ROWS).greyscale().raw().toBuffer();
  const edges = times(ROWS - 1, (row) =>
    times(COLUMNS - 1, (column) => {
      const here = row * COLUMNS + column;
      return Math.sqrt(Math.hypot(grey[here + 1] - grey[here], grey[here + COLUMNS] - grey[here]));
    }),
  ).flat();
  const mean = edges.reduce((sum, edge) => sum + edge) / edges.length;
  const centred = edges.map((edge) => edge - mean);
  const length = Math.hypot(...centred);
  return centred.map((edge) => edge / length);
}

const likeness = (one, other) => one.reduce((sum, edge, index) => sum + edge * other[index], 0);

test.each(GENRES)('%s has at least five kinds of scene', (genre) => {
  expect(new Set(picturesOf(genre).map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(5);
});

test.each(GENRES)("the app's list of %s matches the scenes", (genre) => {
  const described = ({ id, name, free, keyStyle }) => ({ id, name, free, keyStyle });
  expect(PICTURES[genre]().map(described)).toEqual(picturesOf(genre).map(described));
});

test('a scene in another light counts as alike', async () => {
  const [picture] = selectPictures(['landscapes/alpine-dawn']);
  const relit = await rasterise({ ...picture, light: SUNSET })
    .png()
    .toBuffer();
  expect(likeness(await edgeMap(relit), await edgeMap(thumbnailFile(picture)))).toBeGreaterThan(ALIKE);
});

test('no two pictures are alike in structure', async () => {
  const pictures = selectPictures(GENRES);
  const maps = await Promise.all(pictures.map((picture) => edgeMap(thumbnailFile(picture))));
  const alike = pictures.flatMap(({ id }, index) =>
    pictures
      .slice(0, index)
      .filter((_, other) => likeness(maps[index], maps[other]) > ALIKE)
      .map((twin) => [id, twin.id]),
  );
  expect(alike).toEqual([]);
});

test('an unknown name is refused with the list of genres', () => {
  expect(() => selectPictures(['sea/nothing'])).toThrow(/"sea\/nothing".*landscapes, sea/);
});
