import { openSqlJs } from '../test/sqlJsConnection';
import { copyTexts, readStoredFiles } from './storedData';
import { expect, test } from './support';

const button = (page, name) => page.locator('#root').getByRole('button', { name, exact: true });
const rows = (page) =>
  page.getByRole('list', { name: 'Clipboard history', exact: true }).getByRole('listitem');
const numbered = (count) => Array.from({ length: count }, (_, index) => `Text ${index + 1}`);
const filesHolding = (files, text) => Object.keys(files).filter((name) => files[name].includes(text));

test('acceptance 3: after 25 copies the free clipboard panel shows the newest 20', async ({ app, keys }) => {
  await app.open();
  const target = await app.focus(await app.addField());
  await copyTexts(target, numbered(25));
  await expect(keys.button('Paste Text 25')).toBeVisible();

  const panel = await keys.openPanel('Clipboard');
  await expect(panel.getByRole('button', { name: /^Paste / })).toHaveText(numbered(25).slice(5).reverse());
  await panel.getByRole('button', { name: 'Paste Text 24' }).tap();
  await expect(target).toHaveValue('Text 24');
});

test('acceptance 4: a fourth free pin is refused with a message', async ({ app, page }) => {
  await app.open({ path: 'clipboard' });
  await copyTexts(page.locator('body'), numbered(4));
  for (const text of numbered(3)) {
    await button(page, `Pin ${text}`).click();
    await expect(button(page, `Unpin ${text}`)).toBeVisible();
  }
  await button(page, 'Pin Text 4').click();

  await expect(app.toast('holds 3 pins')).toBeVisible();
  await expect(rows(page)).toHaveText([/Text 3Pinned/, /Text 2Pinned/, /Text 1Pinned/, /Text 4(?!Pinned)/]);
});

test('an older entry can be put back on the system clipboard', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open({ path: 'clipboard' });
  await copyTexts(page.locator('body'), numbered(2));
  await button(page, 'Copy Text 1').click();

  await expect(app.toast('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Text 1');
});

test.describe('on a Russian phone', () => {
  test.use({ locale: 'ru-RU' });

  test('acceptance 5: a password field keeps no clip, learns no word and shows English', async ({
    app,
    keys,
    page,
  }) => {
    await app.open();
    await app.focus(await app.addField());
    await expect(keys.key('й').or(keys.key('Й'))).toBeVisible();

    const password = await app.focus(await app.addField({ type: 'password' }));
    await expect(keys.key('q')).toBeVisible();
    await copyTexts(password, ['hunter2']);
    await keys.type('secret ');
    await expect(password).toHaveValue('secret ');

    // The same in an ordinary field is stored, which shows that the check below can see it.
    const ordinary = await app.focus(await app.addField({ autocapitalize: 'none' }));
    await keys.tap('Next language');
    await keys.type('coral ');
    await ordinary.blur();
    await copyTexts(page.locator('body'), ['ordinary copy']);
    await app.goTo('Clipboard');
    await expect(rows(page)).toHaveText([/ordinary copy/]);

    const files = await readStoredFiles(page);
    const database = await openSqlJs(files['keyboard.db']);
    expect(await database.getAllAsync('SELECT word FROM learned_words', [])).toEqual([{ word: 'coral' }]);
    expect([...filesHolding(files, 'secret'), ...filesHolding(files, 'hunter2')]).toEqual([]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/secret|hunter2/);
  });
});

test('private, deleted and expired copies are in neither the database nor its journal', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open({ path: 'clipboard' });
  await copyTexts(await app.focus(await app.addField({ 'data-sensitive': '' })), ['GONE sensitive']);
  await copyTexts(await app.focus(await app.addField({ 'data-incognito': '' })), ['GONE incognito']);
  const ordinary = await app.focus(await app.addField());
  await copyTexts(ordinary, ['GONE expired', 'KEPT pinned']);
  await ordinary.blur();
  await button(page, 'Pin KEPT pinned').click();
  await expect(rows(page)).toHaveText([/KEPT pinned/, /GONE expired/]);

  await page.clock.fastForward('02:00:00');
  await copyTexts(page.locator('body'), ['GONE deleted', 'GONE cleared']);
  await page.getByRole('radio', { name: '1 hour' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await button(page, 'Delete GONE deleted').click();
  await expect(rows(page)).toHaveText([/KEPT pinned/, /GONE cleared/]);
  await button(page, 'Clear unpinned').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(rows(page)).toHaveText([/KEPT pinned/]);

  const files = await readStoredFiles(page);
  expect(files).toHaveProperty(['keyboard.db-journal']);
  expect(filesHolding(files, 'KEPT')).toEqual(['keyboard.db']);
  expect(filesHolding(files, 'GONE')).toEqual([]);
});

test('a long history loads as it is scrolled, and a long copy is pasted whole', async ({ app, keys }) => {
  await app.open({ premium: true });
  const target = await app.focus(await app.addField({}, 'textarea'));
  const long = `Long\n${'word '.repeat(500)}end`;
  await copyTexts(target, [long, ...numbered(70)]);
  await expect(keys.button('Paste Text 70')).toBeVisible();

  const panel = await keys.openPanel('Clipboard');
  const oldest = panel.getByRole('button', { name: /^Paste Long/ });
  await expect(async () => {
    await panel.getByRole('list').evaluate((list) => list.scrollBy(0, 2000));
    await expect(oldest).toBeVisible({ timeout: 500 });
  }).toPass();
  await oldest.tap();
  await expect(target).toHaveValue(long);
});
