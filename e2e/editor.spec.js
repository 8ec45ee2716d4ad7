import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { samplePath } from '../test/skins/samples';
import { expectBackground, skinScreens } from './skinScreens';
import { expect, test } from './support';

const GREEN = [20, 160, 70];

async function greenPhoto({ width = 640, height = 480, orientation = 1 } = {}) {
  const [r, g, b] = GREEN;
  const picture = sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture.withMetadata({ orientation }).jpeg().toBuffer(),
  };
}

/** An exported file's fields and media, read without the app's own importer. */
function contentOf({ name, buffer }) {
  if (name.endsWith('.zip')) {
    const entries = unzipSync(buffer);
    return { skin: JSON.parse(strFromU8(entries['skin.json'])), media: entries['background.mp4'] };
  }
  const { media, ...skin } = JSON.parse(buffer);
  return { skin, media: Buffer.from(media.base64, 'base64') };
}

async function openEditor(app, page, options) {
  const ui = skinScreens(page);
  await app.open(options);
  await ui.button('New skin').click();
  return ui;
}

test('acceptance 9: a free user picks a photo, Save opens Premium, and the preview still works', async ({
  app,
  page,
  previewKeys,
}) => {
  const ui = await openEditor(app, page);
  await ui.chooseMedia('Photo', await greenPhoto());
  await expectBackground(ui.preview, GREEN);
  await ui.button('Save').click();
  await app.expectScreen('Premium');

  await ui.button('Back').click();
  await expectBackground(ui.preview, GREEN);
  await previewKeys.type('Mine');
  await expect(ui.previewText).toHaveText('Mine');
  await ui.button('Back').click();
  await ui.radio('My skins').click();
  await expect(page.getByText('No skins of your own yet')).toBeVisible();
});

for (const [kind, type, file] of [
  ['photo', 'Photo', 'photo.jpg'],
  ['video', 'Video or GIF', 'clip.mp4'],
]) {
  test(`acceptance 10: a ${kind} skin that is exported, deleted and imported is identical`, async ({
    app,
    page,
  }) => {
    const ui = await openEditor(app, page, { premium: true });
    await ui.chooseMedia(type, samplePath(file));
    const choices = {
      Keys: ['Frosted', 'Leaf', 'Serif'],
      Colors: ['Mint'],
      Effects: ['Heart', 'Petals', 'Chime'],
    };
    for (const [section, names] of Object.entries(choices)) {
      await ui.tab(section).click();
      for (const name of names) await ui.radio(name).click();
    }
    await ui.tab('Details').click();
    await ui.textbox('Name').fill('Été 夏');
    await ui.button('Save').click();

    await ui.card('Été 夏').click();
    const exported = await ui.download(ui.button('Export'));
    const media = await ui.storedMedia();
    await page.getByTestId('preview-controls').getByRole('button', { name: 'Delete' }).click();
    await ui.answer('Delete');
    await expect(ui.cards).toHaveCount(0);
    await expect.poll(ui.storedMedia).toEqual([]);

    await ui.importFile(exported);
    await expect(app.toast('“Été 夏” was added')).toBeVisible();
    await app.reload();
    await ui.radio('My skins').click();
    await ui.card('Été 夏').click();
    const restored = contentOf(await ui.download(ui.button('Export')));
    expect(restored).toEqual(contentOf(exported));
    expect(restored.skin).toMatchObject({
      keyStyle: 'frosted',
      keyShape: 6,
      font: 2,
      keyColor: '#9be7c4',
      popupShape: 2,
      tapEffect: 'petals',
      sound: 'chime',
      background: { type: kind },
    });
    expect(await ui.storedMedia()).toEqual(media);
  });
}

test('a photo is stored upright, scaled down and without its metadata', async ({ app, page }) => {
  const ui = await openEditor(app, page);
  await ui.chooseMedia('Photo', await greenPhoto({ width: 3000, height: 2000, orientation: 6 }));
  await ui.tab('Details').click();
  const { media } = contentOf(await ui.download(ui.button('Export as a skin file')));
  const { width, height, exif } = await sharp(media).metadata();
  expect({ width, height, exif }).toEqual({ width: 1280, height: 1920, exif: undefined });
});

test('a skin whose photo is gone shows a solid colour and says so', async ({ app, keys, page }) => {
  const ui = await openEditor(app, page, { premium: true });
  await ui.chooseMedia('Photo', await greenPhoto());
  await ui.button('Save').click();
  await expect(ui.card('My skin')).toHaveAccessibleName('My skin, in use');

  await ui.loseMedia();
  await app.reload();
  await expect(app.toast('The photo of “My skin” is missing')).toBeVisible();
  await app.focus();
  await expectBackground(keys.root.getByTestId('keyboard'), GREEN);
  await keys.type('Hi');
  await expect(app.testField).toHaveValue('Hi');
  await ui.radio('My skins').click();
  await expect(ui.card('My skin')).toHaveAccessibleName('My skin, in use, photo missing');
});

test('a draft outlasts a restart, goes only after a question, and leaves no media', async ({ app, page }) => {
  const ui = await openEditor(app, page);
  await ui.chooseMedia('Photo', await greenPhoto());
  await ui.button('Back').click();
  await app.reload();
  await ui.button('New skin').click();
  await ui.answer('Keep it');
  await page.getByRole('button', { name: 'Continue your unsaved skin' }).click();
  await expectBackground(ui.preview, GREEN);

  await ui.tab('Details').click();
  await ui.button('Discard changes').click();
  await ui.answer('Discard');
  await app.expectScreen('Skins');
  await expect.poll(ui.storedMedia).toEqual([]);
});

test('colours come from swatches, the wheel and hex', async ({ app, page }) => {
  const ui = await openEditor(app, page);
  await ui.radio('Color').click();
  await ui.radio('Yellow').click();
  await expectBackground(ui.preview, [255, 212, 59]);

  await page.getByTestId('color-wheel').tap({ position: { x: 1, y: 72 } });
  await expectBackground(ui.preview, [0, 255, 255]);

  await ui.textbox('Hex').fill('14A046');
  await expectBackground(ui.preview, GREEN);
  await ui.textbox('Hex').fill('#14z');
  await expect(page.getByText('Use six digits')).toBeVisible();
  await expectBackground(ui.preview, GREEN);
});

test('a copy needs a name, and leaves its original alone', async ({ app, page }) => {
  const ui = await openEditor(app, page, { premium: true });
  await ui.button('Save').click();
  await ui.card('My skin').click();
  await ui.button('Copy').click();
  await ui.tab('Details').click();
  await expect(ui.textbox('Name')).toHaveValue('My skin 2');
  await ui.textbox('Name').fill('  ');
  await ui.button('Save').click();
  await expect(page.getByText('The name must not be empty.')).toBeVisible();
  await ui.textbox('Name').fill('Second');
  await ui.button('Save').click();
  await expect(ui.cards).toContainText(['Second', 'My skin']);
});

test('a free user’s bad file is refused by name, and a good one opens to be tried', async ({ app, page }) => {
  const ui = skinScreens(page);
  await app.open();
  await ui.radio('My skins').click();
  await ui.importFile({ name: 'new.json', mimeType: '', buffer: Buffer.from('{"formatVersion":2}') });
  await expect(app.toast('format version 2')).toBeVisible();

  await ui.importFile(samplePath('version-1-video.skin.zip'));
  await app.expectScreen('Skin editor');
  await expect(ui.radio('Video or GIF')).toBeChecked();
  await ui.button('Save').click();
  await app.expectScreen('Premium');
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 740, height: 360 },
]) {
  test(`at ${viewport.width} × ${viewport.height} the preview stays in view while options scroll and are typed`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const ui = await openEditor(app, page);
    await page.getByRole('switch', { name: 'Middle color' }).click();
    await expect(ui.preview).toBeInViewport({ ratio: 0.99 });
    await expect(await app.focus(ui.textbox('Hex'))).toBeInViewport({ ratio: 0.99 });
    await expect(ui.preview).toBeInViewport({ ratio: 0.99 });
  });
}
