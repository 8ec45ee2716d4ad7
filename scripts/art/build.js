import { parseArgs } from 'node:util';
import { writeContactSheet } from './contactSheet';
import { times } from './core/geometry';
import { OVERVIEW_FILE, removeStrays } from './files';
import { renderPicture } from './render';
import { GENRES, picturesOf, selectPictures } from './scenes';
import { writeGenreList, writeIndex } from './writeList';

const AT_ONCE = 3;

const inRowsOf = (length, items) =>
  times(Math.ceil(items.length / length), (row) => items.slice(row * length, (row + 1) * length));

async function build() {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const pictures = selectPictures(positionals.length ? positionals : GENRES);

  const waiting = [...pictures];
  await Promise.all(
    times(AT_ONCE, async () => {
      while (waiting.length) await renderPicture(waiting.shift());
    }),
  );

  for (const genre of new Set(pictures.map((picture) => picture.genre))) {
    await writeGenreList(genre, picturesOf(genre));
    await removeStrays(picturesOf(genre));
  }
  await writeIndex(GENRES);
  if (!positionals.length) await writeContactSheet(OVERVIEW_FILE, GENRES.map(picturesOf), 80);
  if (values.sheet) await writeContactSheet(values.sheet, inRowsOf(5, pictures), 360);
  console.log(`Pictures drawn: ${pictures.length}`);
}

build().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
