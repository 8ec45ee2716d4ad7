import { createHeadlessSkia } from '../../../test/headlessSkia';
import { sampleGeometry } from '../../typing/layouts/sampleGeometry';
import { STANDARD } from '../catalogue';
import { KEY_SHAPES, KEY_STYLES, PATTERNS, POPUP_SHAPES, TAP_EFFECTS } from '../options';
import { drawBurst, prepareEffect } from './effects';
import { paintGround } from './ground';
import { rasterize } from './pen';
import { paintAbovePress } from './press';
import { paintStill } from './still';

const GEOMETRY = sampleGeometry(360);
const KEY = GEOMETRY.keys.find(({ label }) => label === 'g');
const pattern = (name) => ({ type: 'pattern', value: `${name},#203050,#c0d0ff` });
const SKIN = { ...STANDARD, background: { type: 'color', value: '#203050' } };

let skia;
beforeAll(async () => {
  skia = await createHeadlessSkia();
});

const pixelAt = ({ data, width }, x, y) => [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];

function differingPixels({ data: one }, { data: other }) {
  let count = 0;
  for (let at = 0; at < one.length; at += 4) {
    if (Math.abs(one[at] - other[at]) + Math.abs(one[at + 3] - other[at + 3]) > 24) count++;
  }
  return count;
}

const still = (pen, outfit) => paintStill(pen, outfit, GEOMETRY);
const popup = (pen, outfit) => paintAbovePress(pen, outfit, GEOMETRY, { key: KEY, popup: 'g' });

function burst(pen, outfit) {
  const effect = prepareEffect(skia.Skia, outfit);
  if (effect) drawBurst(pen.canvas, effect, { x: 180, y: 140, seed: 3 }, 0.3);
}

test.each([
  [
    'key styles',
    KEY_STYLES.map(({ id }) => ({ keyStyle: id, opacity: 60, background: pattern('stripes') })),
    still,
    5000,
  ],
  ['key shapes', KEY_SHAPES.map((_, keyShape) => ({ keyShape })), still, 1000],
  ['patterns', PATTERNS.map(({ id }) => ({ background: pattern(id) })), still, 2000],
  ['opacities', [0, 25, 50, 75, 100].map((opacity) => ({ opacity })), still, 20000],
  ['popup shapes', POPUP_SHAPES.map((_, popupShape) => ({ popupShape })), popup, 300],
  ['tap effects', TAP_EFFECTS.map(({ id }) => ({ tapEffect: id })), burst, 150],
])('any two %s differ in many pixels', async (_, variants, paint, least) => {
  const pictures = [];
  for (const fields of variants) {
    const picture = await skia.pixels(GEOMETRY, 1, (pen) => paint(pen, skia.outfit({ ...SKIN, ...fields })));
    for (const earlier of pictures) expect(differingPixels(picture, earlier)).toBeGreaterThan(least);
    pictures.push(picture);
  }
});

test.each([
  [400, 120],
  [120, 400],
  [200, 150],
])('a picture covers %i by %i without stretching', async (width, height) => {
  const image = rasterize(skia.Skia, 400, 300, (pen) => {
    pen.fill({ x: 0, y: 0, width: 400, height: 300 }, { color: '#0000ff' });
    pen.canvas.drawCircle(200, 150, 40, pen.paint({ color: '#ff0000' }));
  });
  const ground = { background: { type: 'photo' }, color: '#00ff00', image };
  const picture = await skia.pixels({ width, height }, 1, (pen) =>
    paintGround(pen, { width, height }, ground),
  );

  const redAlong = (length, at) =>
    Array.from({ length }, (_, step) => at(step)).filter(([red]) => red > 127).length;
  const across = redAlong(width, (x) => pixelAt(picture, x, height / 2));
  const down = redAlong(height, (y) => pixelAt(picture, width / 2, y));
  expect(Math.abs(across - down)).toBeLessThanOrEqual(1);
  expect(across).toBeGreaterThan(35);
  expect([pixelAt(picture, 0, 0), pixelAt(picture, width - 1, height - 1)]).toEqual(
    Array(2).fill([0, 0, 255, 255]),
  );
});

test('Frosted keys blur what Clear keys show sharp', async () => {
  const space = GEOMETRY.keys.find(({ kind }) => kind === 'space');
  async function sharpestStep(keyStyle) {
    const outfit = skia.outfit({ ...SKIN, keyStyle, opacity: 0, background: pattern('stripes') });
    const picture = await skia.pixels(GEOMETRY, 1, (pen) =>
      paintStill(pen, outfit, GEOMETRY, { legends: false }),
    );
    const red = (step) => pixelAt(picture, Math.round(space.x) + 10 + step, Math.round(space.y) + 20)[0];
    return Math.max(...Array.from({ length: 100 }, (_, step) => Math.abs(red(step) - red(step + 1))));
  }
  expect(await sharpestStep('clear')).toBeGreaterThan(60);
  expect(await sharpestStep('frosted')).toBeLessThan(6);
});

test('every popup stays on the surface, from the corner keys too', async () => {
  const surface = { width: GEOMETRY.width + 40, height: 200 };
  for (const [popupShape] of POPUP_SHAPES.entries()) {
    const outfit = skia.outfit({ ...SKIN, popupShape });
    const picture = await skia.pixels(surface, 1, (pen) => {
      pen.canvas.translate(20, 20 + GEOMETRY.headroom);
      for (const index of [0, 9])
        paintAbovePress(pen, outfit, GEOMETRY, { key: GEOMETRY.keys[index], popup: 'W' });
    });
    const solidIn = (x) =>
      Array.from({ length: 200 }, (_, y) => pixelAt(picture, x, y)[3]).some((alpha) => alpha > 127);
    expect([19, 45, GEOMETRY.width - 5, GEOMETRY.width + 20].map(solidIn)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  }
});
