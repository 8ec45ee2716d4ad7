import sharp from 'sharp';
import { expect, test } from './support';

const QUIET_MS = 700;
// Long enough for a tap effect and the keyboard's slide to end.
const SETTLE_MS = 1500;

/** Counts each WebGL canvas's frames in its `frames` property: every frame starts by clearing the canvas. */
function countFrames() {
  const { clear } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.clear = function count(mask) {
    this.canvas.frames = (this.canvas.frames ?? 0) + 1;
    return clear.call(this, mask);
  };
}

const framesOf = (root) => root.locator('canvas').evaluateAll((all) => all.map(({ frames }) => frames ?? 0));

/** Which of the canvases under `root`, bottom first, draw while `action` runs. */
async function canvasesDrawnBy(root, action) {
  const before = await framesOf(root);
  await action();
  return (await framesOf(root)).map((frames, index) => frames > before[index]);
}

async function isMoving(root) {
  const first = await root.screenshot();
  for (let look = 0; look < 4; look++) {
    await root.page().waitForTimeout(130);
    if (!first.equals(await root.screenshot())) return true;
  }
  return false;
}

async function wear(app, page, activeSkinId) {
  await page.addInitScript(countFrames);
  await app.open({ path: 'settings', settings: { activeSkinId } });
  await app.focus();
  await page.waitForTimeout(SETTLE_MS);
  return page.locator('#keyboard').getByTestId('keyboard');
}

test('a still skin draws nothing at rest, and a press repaints only the canvas above the keys', async ({
  app,
  keys,
  page,
}) => {
  const keyboard = await wear(app, page, 'porcelain');
  await keys.type('ab');
  await page.waitForTimeout(SETTLE_MS);

  expect(await canvasesDrawnBy(keyboard, () => page.waitForTimeout(QUIET_MS))).toEqual([false, false]);
  const typing = () => keys.type('cd').then(() => page.waitForTimeout(QUIET_MS));
  expect(await canvasesDrawnBy(keyboard, typing)).toEqual([false, true]);
});

test('RGB edges move without a canvas drawing, and stop when the keyboard hides', async ({
  app,
  keys,
  page,
}) => {
  const keyboard = await wear(app, page, 'spectrum');
  const watching = async () => expect(await isMoving(keys.key('Space'))).toBe(true);
  expect(await canvasesDrawnBy(keyboard, watching)).toEqual([false, false, false]);

  await app.testField.blur();
  await expect(keyboard.getByTestId('rainbow')).toHaveCSS('animation-play-state', 'paused');
});

test('under reduced motion RGB edges hold still', async ({ app, keys, page }) => {
  await wear(app, page, 'spectrum');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => isMoving(keys.key('Space'))).toBe(false);
});

test('Standard turns dark with the system while it is showing', async ({ app, keys, page }) => {
  await wear(app, page, 'standard');
  const brightness = async () => {
    const { channels } = await sharp(await keys.key('Space').screenshot()).stats();
    return channels[1].mean;
  };
  expect(await brightness()).toBeGreaterThan(200);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(brightness).toBeLessThan(80);
});

for (const file of ['clip.gif', 'clip.webm']) {
  test(`${file} loops behind the keys, which are not drawn again, until motion is reduced`, async ({
    app,
    previewKeys,
    page,
  }) => {
    await page.addInitScript(countFrames);
    await app.open({ path: 'skin-editor' });
    await page.getByRole('radio', { name: 'Video or GIF' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a video or GIF' }).click();
    await (await chooser).setFiles(`test/skins/${file}`);
    await expect(previewKeys.root.locator('canvas')).toHaveCount(3);

    // Both clips are shorter than this, so whatever moves afterwards has looped.
    await page.waitForTimeout(SETTLE_MS);
    const watching = async () => expect(await isMoving(previewKeys.root)).toBe(true);
    expect(await canvasesDrawnBy(previewKeys.root, watching)).toEqual([true, false, false]);
    await previewKeys.type('hi');
    await expect(page.getByTestId('preview-text')).toContainText('hi');

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.waitForTimeout(SETTLE_MS);
    expect(await canvasesDrawnBy(previewKeys.root, () => page.waitForTimeout(QUIET_MS))).not.toContain(true);
  });
}

test('the whole catalogue scrolls by with every thumbnail drawn and with flat memory', async ({
  app,
  page,
}) => {
  await app.open({ path: 'skins' });
  const grid = page.getByTestId('skin-grid');
  const seen = new Set();
  const heapSize = () => page.evaluate(() => globalThis.CanvasKit.HEAPU8.length);
  const cards = () =>
    grid.getByTestId('skin-card').evaluateAll((all) =>
      // The list can drop a card between its being found and this look.
      all
        .filter((card) => card.isConnected)
        .map((card) => {
          const pixels = card.querySelector('canvas').getContext('2d').getImageData(20, 20, 1, 1);
          return { name: card.ariaLabel, drawn: pixels.data[3] === 255 };
        }),
    );

  async function lookAndScroll() {
    await expect
      .poll(async () => (await cards()).every(({ drawn }) => drawn), { intervals: [50] })
      .toBe(true);
    (await cards()).forEach(({ name, drawn }) => drawn && seen.add(name));
    await grid.evaluate((list) => (list.scrollTop += list.clientHeight));
    await page.waitForTimeout(150);
  }

  await lookAndScroll();
  const before = await heapSize();
  for (let screen = 0; screen < 200 && seen.size < 276; screen++) await lookAndScroll();
  expect(seen.size).toBe(276);
  expect(await heapSize()).toBe(before);
});
