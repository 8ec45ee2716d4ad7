import sharp from 'sharp';
import { expect, test } from './support';

/** Opens a panel over another app's field, which holds `text`. */
async function openOver({ app, keys }, panelName, { text = '', attributes, tag } = {}) {
  const field = await app.addField(attributes, tag);
  await field.evaluate((element, value) => (element.value = value), text);
  await app.focus(field);
  await field.evaluate((element) => element.setSelectionRange(element.value.length, element.value.length));
  const panel = await keys.openPanel(panelName);
  const tap = async (...names) => {
    for (const name of names) await panel.getByRole('button', { name, exact: true }).tap();
  };
  const chooseTab = (name) => panel.getByRole('tab', { name, exact: true }).tap();
  return { field, panel, tap, chooseTab, listed: panel.getByRole('list').getByRole('button') };
}

test.beforeEach(({ app }) => app.open({ path: 'kaomoji' }));

test('emoji and skin tones are typed, deleted whole, and remembered', async ({ app, keys }) => {
  const { field, panel, tap, chooseTab, listed } = await openOver({ app, keys }, 'Emoji');
  await chooseTab('Recent');
  await expect(panel.getByText('No recent emoji')).toBeVisible();
  await chooseTab('Smileys');
  await tap('😂');
  await chooseTab('People');
  await keys.holdUntil(keys.button('👋'), keys.button('👋🏽'));
  await tap('👋🏽');
  await expect(field).toHaveValue('😂👋🏽');
  await tap('Delete');
  await expect(field).toHaveValue('😂');
  await chooseTab('Recent');
  await expect(listed).toHaveText(['👋🏽', '😂']);

  await app.reload();
  await openOver({ app, keys }, 'Emoji');
  await tap('😂', '😂');
  await expect(field).toHaveValue('😂😂');
  await expect(listed).toHaveText(['👋🏽', '😂']);
});

test('emoji from password and incognito fields are not remembered', async ({ app, keys }) => {
  for (const [emoji, attributes] of [
    ['😀', { type: 'password' }],
    ['😃', { 'data-incognito': '' }],
    ['😄', {}],
  ]) {
    const { field, tap } = await openOver({ app, keys }, 'Emoji', { attributes });
    await tap(emoji);
    await expect(field).toHaveValue(emoji);
  }
  await keys.root.getByRole('tab', { name: 'Recent' }).tap();
  await expect(keys.root.getByRole('list').getByRole('button')).toHaveText(['😄']);
});

test('a long group mounts only the rows near the view, and scrolls to its end', async ({ app, keys }) => {
  const { panel, chooseTab, listed } = await openOver({ app, keys }, 'Emoji');
  await chooseTab('People');
  await expect(keys.button('👋')).toBeVisible();
  await expect(async () => {
    await panel.getByRole('list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(keys.button('👣')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect.poll(() => listed.count()).toBeLessThan(200);
});

test('symbols are typed from their groups', async ({ app, keys }) => {
  const { field, tap, chooseTab } = await openOver({ app, keys }, 'Emoji');
  await tap('Symbol pad', '★');
  await chooseTab('Arrows');
  await tap('→');
  await expect(field).toHaveValue('★→');
});

test('a held kaomoji becomes a favorite, and favorites are managed in the app', async ({
  app,
  keys,
  page,
}) => {
  const companion = page.locator('#root');
  const rows = companion.getByRole('listitem');
  await expect(companion.getByText('No favorites yet')).toBeVisible();
  const { field, tap, chooseTab, listed } = await openOver({ app, keys }, 'Emoji');
  await tap('Kaomoji pad');
  await keys.holdUntil(keys.button('(^_^)'), app.toast('Added to favorites'));
  await expect(field).toHaveValue('');
  await expect(rows).toContainText(['(^_^)']);

  await companion.getByRole('button', { name: 'Add' }).click();
  await expect(companion.getByText('Type or paste a kaomoji.')).toBeVisible();
  await companion.getByRole('textbox', { name: 'New favorite' }).fill('\\(o_o)/');
  await companion.getByRole('button', { name: 'Add' }).click();
  await expect(companion.getByRole('textbox')).toHaveValue('');
  await companion.getByRole('button', { name: 'Remove (^_^)' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(rows).toHaveCount(1);

  await app.reload();
  await openOver({ app, keys }, 'Emoji');
  await tap('Kaomoji pad', '\\(o_o)/');
  await expect(listed).toHaveCount(1);
  await chooseTab('Sad');
  await tap('orz');
  await expect(field).toHaveValue('\\(o_o)/orz');
});

test('fancy text restyles the current line, again and again', async ({ app, keys }) => {
  const { field, tap } = await openOver({ app, keys }, 'Fancy text', {
    text: 'Keep\nCafé h8!',
    tag: 'textarea',
  });
  for (const [style, line] of [
    ['Italic', '𝐶𝑎𝑓é ℎ8!'],
    ['Dots', '🅒🅐🅕é 🅗❽!'],
    ['Outline', 'ℂ𝕒𝕗é 𝕙𝟠!'],
    ['Plain', 'Café h8!'],
  ]) {
    await tap(style);
    await expect(field).toHaveValue(`Keep\n${line}`);
  }
});

test('fancy text says what it needs on an empty line and in a password field', async ({ app, keys }) => {
  const { panel, tap } = await openOver({ app, keys }, 'Fancy text');
  await tap('Bold');
  await expect(app.toast('Type a line first')).toBeVisible();
  await openOver({ app, keys }, 'Fancy text', { text: 'secret', attributes: { type: 'password' } });
  await expect(panel.getByText('Not available in this field')).toBeVisible();
});

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('a stamp is a PNG at most 1024 px wide, however long its line', async ({ app, keys, page }) => {
    const attributes = { 'data-accepts-images': '' };
    for (const text of ['Hi', 'A line that has to wrap. '.repeat(12), 'W'.repeat(2000)]) {
      const { field, tap, chooseTab } = await openOver({ app, keys }, 'Fancy text', { text, attributes });
      await field.evaluate((input) =>
        input.addEventListener('keyboardimage', (event) => (input.image = event.detail.uri)),
      );
      await chooseTab('Stamps');
      await tap('Sunny stamp');
      await expect(page.getByTestId('panel')).toBeHidden();

      const png = sharp(Buffer.from((await field.evaluate(({ image }) => image)).split(',')[1], 'base64'));
      const { format, width, height } = await png.metadata();
      expect(format).toBe('png');
      expect(width).toBeLessThanOrEqual(1024);
      expect(height).toBeGreaterThan(text.length / 2); // A long line wraps, and is not cut.
      expect((await png.stats()).channels[0].stdev).toBeGreaterThan(40);
      await expect(field).toHaveValue(text);
    }
  });
});

test('a field that takes no images gets a message and no stamp', async ({ app, keys }) => {
  const { field, tap, chooseTab } = await openOver({ app, keys }, 'Fancy text', { text: 'Hello' });
  await chooseTab('Stamps');
  await tap('Coral stamp');
  await expect(app.toast("this app doesn't accept images")).toBeVisible();
  await expect(field).toHaveValue('Hello');
});

test('the cursor pad moves, selects, cuts, copies, pastes, undoes and redoes', async ({ app, keys }) => {
  const { field, tap } = await openOver({ app, keys }, 'Cursor', { text: 'ab\ncdef', tag: 'textarea' });
  for (const [names, value] of [
    [['Select', 'Move left', 'Move left', 'Cut'], 'ab\ncd'],
    [['Move up', 'Line start', 'Move right', 'Paste'], 'aefb\ncd'],
    [['Undo'], 'ab\ncd'],
    [['Redo'], 'aefb\ncd'],
    [['Line start', 'Select', 'Line end', 'Copy', 'Move down', 'Line end', 'Paste'], 'aefb\ncdaefb'],
    [['Select all', 'Delete'], ''],
  ]) {
    await tap(...names);
    await expect(field).toHaveValue(value);
  }
});

test('a held arrow repeats, and so does the emoji pad’s backspace', async ({ app, keys }) => {
  for (const [panel, key, property, value] of [
    ['Cursor', 'Move left', 'selectionStart', 0],
    ['Emoji', 'Delete', 'value', ''],
  ]) {
    const { field } = await openOver({ app, keys }, panel, { text: 'twelve chars' });
    await keys.button(key).tap({ trial: true });
    const { x, y } = await keys.button(key).boundingBox();
    await keys.touch('touchStart', [{ x: x + 20, y: y + 20 }]);
    await expect(field).toHaveJSProperty(property, value);
    await keys.touch('touchEnd', []);
  }
});

for (const [name, viewport] of Object.entries({
  'a small phone': { width: 360, height: 640 },
  landscape: { width: 892, height: 412 },
})) {
  test.describe(name, () => {
    test.use({ viewport, isMobile: true });

    test('every pad keeps the keyboard’s height, with its keys in view', async ({ app, keys }) => {
      await app.focus(await app.addField());
      const heightNow = async () => (await keys.root.getByTestId('keyboard').boundingBox()).height;
      const height = await heightNow();
      for (const [panel, key] of [
        ['Emoji', 'Delete'],
        ['Fancy text', 'Bold italic'],
        ['Cursor', 'Redo'],
      ]) {
        await keys.openPanel(panel);
        await expect(keys.button(key)).toBeInViewport({ ratio: 0.99 });
        expect(await heightNow()).toBe(height);
      }
    });
  });
}
