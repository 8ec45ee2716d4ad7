import path from 'node:path';
import { buildSync } from 'esbuild';
import { KeyCode } from '../modules/keyboard-host/constants';
import { STATUS_KEY } from '../modules/keyboard-host/web/simulatedStatus';
import { expect, test } from './support';

// The host's browser side alone on a bare page, called as the engine calls it.
const script = buildSync({
  entryPoints: [path.join(__dirname, '../modules/keyboard-host/index.web.js')],
  bundle: true,
  write: false,
  globalName: 'side',
}).outputFiles[0].text;

async function openField(page, markup) {
  await page.route('**/bare', (route) =>
    route.fulfill({ contentType: 'text/html', body: `<div id="phone">${markup}</div>` }),
  );
  await page.goto('/bare');
  await page.evaluate((key) => localStorage.setItem(key, 'selected'), STATUS_KEY);
  await page.addScriptTag({ content: script });
  await page.evaluate(() => {
    window.host = window.side.host;
    window.copies = [];
    window.host.addListener('copy', (copy) => window.copies.push(copy));
  });
  const input = page.locator('input').first();
  await input.focus();
  const edit = (...edits) => page.evaluate((batch) => window.host.edit(1, batch), edits);
  return { input, edit };
}

const commit = (text) => ({ op: 'commit', text });
const menu = (item) => ({ op: 'menu', item });
const SELECT_LEFT = { op: 'key', code: KeyCode.DPAD_LEFT, shift: true };
const UNDO = { op: 'key', code: KeyCode.Z, ctrl: true };

test('selecting, cutting, pasting, undo and redo work on an input', async ({ page }) => {
  const { input, edit } = await openField(page, '<input>');
  await edit(commit('abcd'));
  await edit(SELECT_LEFT);
  await edit(SELECT_LEFT);
  await edit(menu('cut'));
  await edit({ op: 'key', code: KeyCode.MOVE_HOME }, menu('paste'));
  await expect(input).toHaveValue('cdab');
  expect(await page.evaluate(() => window.copies)).toEqual([{ text: 'cd', sensitive: false }]);

  await edit(UNDO);
  await edit(UNDO);
  await expect(input).toHaveValue('abcd');
  await edit({ ...UNDO, shift: true });
  await expect(input).toHaveValue('ab');
});

test('composing text is replaced until the page rewrites the input', async ({ page }) => {
  const { input, edit } = await openField(page, '<input>');
  await edit({ op: 'compose', text: 'k' });
  await edit({ op: 'compose', text: 'か' });
  await expect(input).toHaveValue('か');
  await input.evaluate((element) => (element.value = 'new'));
  await edit(commit('!'));
  await expect(input).toHaveValue('new!');
});

test('edits and reads for a field that has lost the focus do nothing', async ({ page }) => {
  const { edit } = await openField(page, '<input><input>');
  await page.locator('input').last().focus();
  await edit(commit('late'));
  expect(await page.evaluate(() => window.host.read(1, 10))).toBeNull();
  expect(await page.locator('input').evaluateAll((inputs) => inputs.map(({ value }) => value))).toEqual([
    '',
    '',
  ]);
});

test('a password cannot be copied, and a marked input’s copies are sensitive', async ({ page }) => {
  const { edit } = await openField(page, '<input type="password"><input data-sensitive value="1234">');
  await edit(commit('secret'), menu('selectAll'), menu('copy'));
  await page.locator('input').last().selectText();
  await page.keyboard.press('ControlOrMeta+c');
  await page.evaluate((edits) => window.host.edit(2, edits), [menu('copy')]);
  const copy = { text: '1234', sensitive: true };
  expect(await page.evaluate(() => window.copies)).toEqual([copy, copy]);
});

test('only an input that accepts images is given one', async ({ page }) => {
  await openField(page, '<input><input data-accepts-images>');
  await page.evaluate(() =>
    document.addEventListener('keyboardimage', ({ detail }) => (window.image = detail.uri)),
  );
  expect(await page.evaluate(() => window.host.commitImage(1, 'data:,first'))).toBe(false);
  await page.locator('input').last().focus();
  expect(await page.evaluate(() => window.host.commitImage(2, 'data:,second'))).toBe(true);
  expect(await page.evaluate(() => window.image)).toBe('data:,second');
});
