import * as fc from 'fast-check';

import { createHeadlessSkia } from '../../../test/headlessSkia';
import { findMarks, weakestMark, weakestOver } from '../../../test/measureLettering';
import { customSkin } from '../../../test/skinArbitraries';
import { sampleGeometry } from '../../typing/layouts/sampleGeometry';
import { isPicture } from '../background';
import { STANDARD, listBuiltIn, skinAt } from '../catalogue';
import { GENRES } from '../options';
import { paletteFor } from '../palette';
import { createBackdrop, paintBoard, paintLegends } from './board';
import { boxOf, rasterize } from './pen';
import { ClipOp } from './skiaEnums';
import { paintStill } from './still';

const GEOMETRY = sampleGeometry(360);
const SCALE = 2;
// The line of the toolbar's text. The rest of its ground is measured with the panel's.
const TOOLBAR = { x: 8 * SCALE, y: 20 * SCALE, width: (GEOMETRY.width - 16) * SCALE, height: 4 * SCALE };

let skia;
beforeAll(async () => {
  skia = await createHeadlessSkia();
});

const marksByLook = new Map();

/** Where the ink is. That depends on the font and the key shape alone. */
async function marksOf(outfit) {
  const look = `${outfit.type.fontId} ${outfit.shapeId}`;
  if (!marksByLook.has(look)) {
    const plain = { ink: '#ffffff', mutedInk: '#ffffff', outline: null };
    const stencil = { ...outfit, scheme: { faces: { letter: plain, function: plain, action: plain } } };
    const marks = findMarks(
      await skia.pixels(GEOMETRY, SCALE, (pen) => paintLegends(pen, stencil, GEOMETRY, 'off')),
    );
    expect(marks.length).toBeGreaterThan(GEOMETRY.keys.length);
    marksByLook.set(look, marks);
  }
  return marksByLook.get(look);
}

/** Filling pixels is most of the time, so only those that are measured are filled. */
function drawOnlyIn(pen, boxes) {
  const outline = ({ x, y, width, height }) =>
    `M${x / SCALE} ${y / SCALE}h${width / SCALE}v${height / SCALE}h${-width / SCALE}Z`;
  pen.canvas.clipPath(pen.path(boxes.map(outline).join('')), ClipOp.Intersect, false);
}

/** Every label, hint and icon, and the toolbar's and a panel's text, that falls under 4.5:1. */
async function faultsOf(skin, image, { panel = true } = {}) {
  const outfit = skia.outfit(skin);
  const { toolbarLabel, mutedLabel } = paletteFor(skin, false);
  const marks = await marksOf(outfit);
  const keyboard = await skia.pixels(GEOMETRY, SCALE, (pen) => {
    drawOnlyIn(pen, [TOOLBAR, ...marks.map(({ box }) => box)]);
    paintStill(pen, outfit, GEOMETRY, { image });
  });
  const found = {
    keys: weakestMark(keyboard, marks),
    toolbar: { contrast: weakestOver(keyboard, toolbarLabel, TOOLBAR) },
  };
  if (panel) {
    const ground = await skia.pixels(GEOMETRY, 0.25, (pen) =>
      paintStill(pen, outfit, GEOMETRY, { image, showKeys: false }),
    );
    found.panel = {
      contrast: weakestOver(ground, mutedLabel, { ...boxOf(ground), height: ground.height - 1 }),
    };
  }
  return Object.entries(found)
    .filter(([, { contrast }]) => contrast < 4.5)
    .map(([part, where]) => ({ skin: skin.id, keyStyle: skin.keyStyle, part, ...where }));
}

test('Standard and the skins without a picture are legible', async () => {
  const faults = [];
  for (const skin of [STANDARD, skinAt(STANDARD, true), ...listBuiltIn().filter(({ genre }) => !genre)]) {
    faults.push(...(await faultsOf(skin, null)));
  }
  expect(faults).toEqual([]);
});

test.each(GENRES)('every picture in $name is legible as Clear and as Frosted', async ({ id }) => {
  const faults = [];
  for (const skin of listBuiltIn().filter(({ genre }) => genre === id)) {
    const image = await skia.imageOf(skin);
    faults.push(...(await faultsOf({ ...skin, keyStyle: 'clear' }, image, { panel: false })));
    faults.push(...(await faultsOf({ ...skin, keyStyle: 'frosted' }, image)));
    image.dispose();
  }
  expect(faults).toEqual([]);
});

/** The worst of photos: black, white and pure colours in blocks that are too large to blur away. */
const harshPhoto = () =>
  rasterize(skia.Skia, 360, 270, (pen) => {
    const colors = ['#000000', '#ffffff', '#ff0000', '#ffff00', '#0000ff', '#00ff00', '#777777'];
    for (let block = 0; block < 30; block++) {
      const box = { x: (block % 6) * 60, y: Math.floor(block / 6) * 54, width: 60, height: 54 };
      pen.fill(box, { color: colors[block % colors.length] });
    }
  });

test('a custom skin is legible in any colours, over any photo', async () => {
  const photo = harshPhoto();
  await fc.assert(
    fc.asyncProperty(customSkin, async (skin) => {
      expect(await faultsOf(skin, isPicture(skin.background) ? photo : null)).toEqual([]);
    }),
    { seed: 5, numRuns: 60, endOnFailure: true },
  );
});

test('the veil over a video keeps Frosted keys legible on any frame', async () => {
  const frame = harshPhoto();
  for (const keyColor of ['#000000', '#ffffff', '#808080', '#ffff00', '#0000ff']) {
    const background = { type: 'video', value: '#808080' };
    const outfit = skia.outfit({ ...STANDARD, keyStyle: 'frosted', opacity: 20, keyColor, background });
    const keyboard = await skia.pixels(GEOMETRY, SCALE, (pen) => {
      pen.canvas.drawImage(frame, 0, 0);
      paintBoard(
        pen,
        outfit,
        pen.keep(createBackdrop(skia.Skia, outfit, GEOMETRY, { moving: true })),
        GEOMETRY,
      );
      paintLegends(pen, outfit, GEOMETRY, 'off');
    });
    expect(weakestMark(keyboard, await marksOf(outfit)).contrast).toBeGreaterThanOrEqual(4.5);
  }
});

test('the measurement catches lettering that is too faint', async () => {
  const outfit = skia.outfit(STANDARD);
  outfit.scheme.faces.letter.ink = '#999999';
  const keyboard = await skia.pixels(GEOMETRY, SCALE, (pen) => paintStill(pen, outfit, GEOMETRY));
  expect(weakestMark(keyboard, await marksOf(outfit)).contrast).toBeCloseTo(2.85, 1);
});
