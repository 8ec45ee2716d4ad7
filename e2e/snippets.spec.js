import { copyTexts } from './storedData';
import { expect, test } from './support';

const button = (page, name) => page.locator('#root').getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rows = (page) => page.getByRole('list', { name: 'Snippets', exact: true }).getByRole('listitem');
const chip = (page, name) => page.getByRole('radio', { name, exact: true });

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function addSnippet(page, body, title) {
  await button(page, 'Add a snippet').click();
  if (title) await field(page, 'Title').fill(title);
  await field(page, 'Text').fill(body);
  await save(page);
}

test('acceptance 2: an eleventh free snippet brings the Premium prompt and is not added', async ({
  app,
  page,
}) => {
  await app.open({ path: 'snippets' });
  for (let count = 1; count <= 10; count += 1) await addSnippet(page, `Snippet ${count}`);

  await button(page, 'Add a snippet').click();
  await expect(page.getByRole('alertdialog', { name: 'Go Premium' })).toContainText('10 snippets');
  await button(page, 'See Premium').click();
  await app.expectScreen('Premium');

  await app.reload();
  await app.goTo('Snippets');
  await expect(rows(page)).toHaveCount(10);
});

test('acceptance 6: a snippet with {weekday} gives "Today is Monday" on a Monday', async ({
  app,
  keys,
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 4, 9, 5) });
  await app.open({ path: 'snippets' });
  await button(page, 'Add a snippet').click();
  await app.focus(field(page, 'Text'));
  await keys.type('Today is ');
  await button(page, '{weekday}').click();
  await expect(field(page, 'Text')).toHaveValue('Today is {weekday}');
  await save(page);

  const target = await app.focus(await app.addField());
  const panel = await keys.openPanel('Snippets');
  await panel.getByRole('button', { name: 'Insert Today is {weekday}' }).tap();
  await expect(target).toHaveValue('Today is Monday');
});

test('a placeholder goes in at the cursor, and typing goes on after it', async ({ app, keys, page }) => {
  await app.open({ path: 'snippets' });
  await button(page, 'Add a snippet').click();
  const text = await app.focus(field(page, 'Text'));
  await keys.type('At sharp');
  for (let step = 0; step < 'sharp'.length; step += 1) await text.press('ArrowLeft');
  await button(page, '{time}').click();
  await keys.type(' or');
  await expect(text).toHaveValue('At {time} orsharp');
});

test('the editor names what is wrong and never loses text without asking', async ({ app, page }) => {
  await app.open({ path: 'snippets' });
  await button(page, 'Add a snippet').click();
  await field(page, 'Title').fill('t'.repeat(41));
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([/40 characters/, /Enter the text/]);

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Title').fill('Address');
  await field(page, 'Text').fill('1 Reef Road');
  await save(page);

  await button(page, 'Edit Address').click();
  await button(page, 'Delete snippet').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No snippets yet')).toBeVisible();
});

test('snippets are dragged into order and sorted into categories, in the keyboard too', async ({
  app,
  keys,
  page,
}) => {
  await app.open({ path: 'snippets' });
  await addSnippet(page, 'one');
  await addSnippet(page, 'two');
  await button(page, 'Add a category').click();
  await field(page, 'Name').fill('Work');
  await save(page);
  await addSnippet(page, 'three');
  await expect(rows(page)).toHaveText([/three/]);

  await chip(page, 'All').click();
  await button(page, 'Reorder three').hover();
  const { x, y } = await button(page, 'Reorder one').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(rows(page)).toHaveText([/two/, /one/, /three/]);

  const target = await app.focus(await app.addField());
  const panel = await keys.openPanel('Snippets');
  await expect(panel.getByRole('listitem')).toHaveText(['two', 'one', 'three']);
  await panel.getByRole('tab', { name: 'Work' }).tap();
  await expect(panel.getByRole('listitem')).toHaveText(['three']);
  await panel.getByRole('tab', { name: 'Quick phrases' }).tap();
  await panel.getByRole('button', { name: 'Insert On my way!' }).tap();
  await expect(target).toHaveValue('On my way!');

  await target.blur();
  await chip(page, 'Work').click();
  await button(page, 'Delete category').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(chip(page, 'Work')).toBeHidden();
  await expect(rows(page)).toHaveCount(3);
});

test('after a refund, snippets beyond the limit stay but cannot be edited', async ({ app, page }) => {
  await app.open({ path: 'clipboard', premium: true });
  for (let count = 1; count <= 11; count += 1) {
    await copyTexts(page.locator('body'), [`Text ${count}`]);
    await button(page, `Save as snippet: Text ${count}`).dispatchEvent('click');
  }
  await app.goTo('Premium');
  await button(page, 'Simulate a refund').click();
  await expect(page.getByText('You have the free version')).toBeVisible();
  await expect(page.getByText('$4.99')).toBeVisible();

  await app.goTo('Snippets');
  await expect(rows(page)).toHaveCount(11);
  await button(page, 'View Text 11').click();
  await expect(field(page, 'Text')).not.toBeEditable();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(button(page, 'Delete snippet')).toBeVisible();
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`the text and Save stay in view over the keyboard at ${viewport.width}×${viewport.height}`, async ({
    app,
    keys,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.open({ path: 'snippets' });
    await button(page, 'Add a snippet').click();
    await app.focus(field(page, 'Text'));
    await keys.type('Hi');
    for (const control of [field(page, 'Text'), button(page, 'Save'), button(page, 'Close')]) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
    await save(page);
    await expect(rows(page)).toHaveText([/Hi/]);
  });
}

test('the editor hides the tabs, and a tap on the dimmed header asks before it closes', async ({
  app,
  page,
}) => {
  await app.open({ path: 'snippets' });
  await button(page, 'Add a snippet').click();
  await expect(page.getByRole('tab', { name: 'Skins' })).toBeHidden();
  await field(page, 'Text').fill('Unsaved');
  await page.mouse.click(28, 28);
  await button(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Skins' })).toBeVisible();
});

test('a new category is scrolled into view', async ({ app, page }) => {
  await app.open({ path: 'snippets' });
  for (const name of ['Addresses and phones', 'Replies to customers']) {
    await button(page, 'Add a category').click();
    await field(page, 'Name').fill(name);
    await save(page);
    await expect(chip(page, name)).toBeInViewport({ ratio: 0.99 });
  }
});

test('a snippet is carried down a list that is several screens long', async ({ app, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await app.open({ path: 'snippets', premium: true });
  for (let count = 1; count <= 14; count += 1) await addSnippet(page, `Snippet ${count}`);

  await button(page, 'Reorder Snippet 14').hover();
  const { x } = await button(page, 'Reorder Snippet 14').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, 295, { steps: 24 });
  await expect(button(page, 'Reorder Snippet 1')).toBeInViewport();
  const list = page.getByRole('list', { name: 'Snippets', exact: true });
  await expect
    .poll(() => list.evaluate((all) => all.scrollHeight - all.clientHeight - all.scrollTop))
    .toBeLessThan(2);
  await page.mouse.up();
  await expect(rows(page).last()).toHaveText(/Snippet 14/);
});
