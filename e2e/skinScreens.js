import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

async function storedMediaNames() {
  const folder = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('skin-media', { create: true });
  return Array.fromAsync(folder.keys());
}

/** Drives the gallery and the editor. */
export function skinScreens(page) {
  const root = page.locator('#root');
  const named = (role) => (name) => root.getByRole(role, { name, exact: true });
  const [button, radio, tab, textbox] = ['button', 'radio', 'tab', 'textbox'].map(named);
  const cards = root.getByTestId('skin-card');

  /** Answers the picker that `control` opens with a path or `{ name, mimeType, buffer }`. */
  async function pick(control, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(file);
  }

  return {
    button,
    radio,
    tab,
    textbox,
    cards,
    card: (name) => cards.filter({ has: page.getByText(name, { exact: true }) }),
    answer: (name) => page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
    preview: page.getByTestId('keyboard-preview').filter({ visible: true }),
    previewText: page.getByTestId('preview-text').filter({ visible: true }),
    importFile: (file) => pick(button('Import a skin file'), file),

    async chooseMedia(type, file) {
      await radio(type).click();
      await pick(root.getByRole('button', { name: /^Choose / }), file);
      await expect(root.getByRole('button', { name: /^Choose another/ })).toBeEnabled();
    },

    async download(control) {
      const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
      return {
        name: download.suggestedFilename(),
        mimeType: '',
        buffer: await readFile(await download.path()),
      };
    },

    storedMedia: () => page.evaluate(storedMediaNames),
    loseMedia: () =>
      page.evaluate(async () =>
        (await navigator.storage.getDirectory()).removeEntry('skin-media', { recursive: true }),
      ),
  };
}

/** The colour in the margin left of the keys, where only the background shows, as [r, g, b]. */
export async function backgroundOf(keyboard) {
  const { x, y, height } = await keyboard.boundingBox();
  const clip = { x: x + 1, y: Math.round(y + height * 0.62), width: 1, height: 1 };
  return [
    ...(await sharp(await keyboard.page().screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
}

export function expectBackground(keyboard, rgb) {
  const distance = async () =>
    Math.max(...(await backgroundOf(keyboard)).map((value, at) => Math.abs(value - rgb[at])));
  return expect.poll(distance).toBeLessThan(24);
}
