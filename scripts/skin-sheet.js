// Draws docs/images/free-skins.webp: Standard by day and by night, and the 18 free skins.
import '../test/requireAssets';

import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { STANDARD, listBuiltIn, skinAt } from '../src/skins/catalogue';
import { PLAIN_FONT } from '../src/skins/painting/fontFiles';
import { paintText } from '../src/skins/painting/lettering';
import { roundedBox } from '../src/skins/painting/outlines';
import { boxOf } from '../src/skins/painting/pen';
import { ClipOp } from '../src/skins/painting/skiaEnums';
import { paintStill } from '../src/skins/painting/still';
import { paletteFor } from '../src/skins/palette';
import { sampleGeometry } from '../src/typing/layouts/sampleGeometry';
import { createHeadlessSkia } from '../test/headlessSkia';

const OUTPUT = join(__dirname, '../docs/images/free-skins.webp');
const GEOMETRY = sampleGeometry(392);
const [COLUMNS, GAP, CAPTION, SCALE] = [4, 24, 34, 1.15];
const CELL = { width: GEOMETRY.width + GAP, height: GEOMETRY.height + CAPTION + GAP / 2 };
const SUGGESTIONS = ['Hello', 'Thanks', 'Good'];

function paintCell(pen, skia, { skin, image }) {
  const type = { fonts: skia.fonts, fontId: PLAIN_FONT };
  const { width, height, toolbarHeight } = GEOMETRY;
  const write = (text, x, y, ink) => paintText(pen, type, text, { x, y, size: 16, width }, { ink });
  write(skin.name, width / 2, height + CAPTION / 2, '#1f2933');

  pen.canvas.clipPath(pen.path(roundedBox(GEOMETRY, 14)), ClipOp.Intersect, true);
  pen.canvas.saveLayer();
  paintStill(pen, skia.outfit(skin), GEOMETRY, { image });
  pen.canvas.restore();
  const { toolbarLabel } = paletteFor(skin, false);
  SUGGESTIONS.forEach((word, index) =>
    write(word, (width * (index + 0.5)) / 3, toolbarHeight / 2 + 1, toolbarLabel),
  );
}

async function main() {
  const skia = await createHeadlessSkia();
  const skins = [
    { ...STANDARD, name: 'Standard, by day' },
    { ...skinAt(STANDARD, true), name: 'Standard, by night' },
    ...listBuiltIn().filter(({ premium }) => !premium),
  ];
  const cells = await Promise.all(skins.map(async (skin) => ({ skin, image: await skia.imageOf(skin) })));
  const size = {
    width: GAP + COLUMNS * CELL.width,
    height: GAP + Math.ceil(cells.length / COLUMNS) * CELL.height,
  };

  const { data, width, height } = await skia.pixels(size, SCALE, (pen) => {
    pen.fill(boxOf(size), { color: '#ffffff' });
    cells.forEach((cell, index) => {
      const place = {
        x: GAP + (index % COLUMNS) * CELL.width,
        y: GAP + Math.floor(index / COLUMNS) * CELL.height,
      };
      pen.at(place, () => paintCell(pen, skia, cell));
    });
  });
  mkdirSync(dirname(OUTPUT), { recursive: true });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: 86, smartSubsample: true })
    .toFile(OUTPUT);
  console.log(`Wrote ${OUTPUT}`);
}

main();
