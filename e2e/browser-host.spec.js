import { expect, test } from './support';

test('the keyboard stays down until the simulated dialogs enable and select it, which a reload remembers', async ({
  page,
  app,
  keys,
}) => {
  await app.open({ setup: false });
  await app.testField.click();
  await expect(app.testField).not.toHaveAttribute('inputmode', 'none');

  await page.getByRole('button', { name: /settings/i }).click();
  const settings = page.getByRole('dialog', { name: 'On-screen keyboards' });
  await expect(settings).toContainText('Simulated');
  await settings.getByRole('switch', { name: 'Coral Keyboard' }).check();
  await settings.getByRole('button', { name: 'Done' }).click();

  await app.reload();
  await page.getByRole('button', { name: /choose|select/i }).click();
  const picker = page.getByRole('dialog', { name: 'Choose input method' });
  await expect(picker).toContainText('Simulated');
  await picker.getByRole('radio', { name: 'Coral Keyboard' }).click();

  await app.expectScreen('Skins');
  await app.reload();
  const field = await app.focus(await app.addField());
  await keys.type('Hi');
  await expect(field).toHaveValue('Hi');
});

test('an input’s attributes choose the keys, the capitals and the action', async ({ app, keys }) => {
  await app.open();
  await app.focus(await app.addField({ inputmode: 'numeric' }));
  await expect(keys.key('7')).toBeVisible();
  await expect(keys.key('q')).toBeHidden();

  await app.focus(await app.addField({ autocapitalize: 'none', enterkeyhint: 'send' }));
  await expect(keys.key('q')).toBeVisible();
  await expect(keys.key('Send')).toBeVisible();

  const email = await app.focus(await app.addField({ type: 'email' }));
  await keys.type('a@b');
  await expect(email).toHaveValue('a@b');
});

test('edits respect the cursor, the length limit and newlines', async ({ app, keys }) => {
  await app.open();
  const field = await app.focus(await app.addField({ autocapitalize: 'none', maxlength: '4' }, 'textarea'));
  await keys.type('a');
  await keys.tap('Enter');
  await keys.type('c');
  await field.evaluate((input) => input.setSelectionRange(1, 1));
  await keys.type('bzz');
  await expect(field).toHaveValue('ab\nc');
});

test('the keyboard follows its input: the device’s own is held down, and ours leaves with it', async ({
  app,
  keys,
}) => {
  await app.open();
  const field = await app.focus(await app.addField({ inputmode: 'url' }));
  await expect(field).toHaveAttribute('inputmode', 'none');
  await field.blur();
  await expect(field).toHaveAttribute('inputmode', 'url');

  await app.focus(field);
  await field.evaluate((input) => input.remove());
  await expect(keys.key('Delete')).not.toBeInViewport();

  const ignored = await app.addField({ 'data-keyboard-ignore': '' });
  await ignored.click();
  await expect(ignored).not.toHaveAttribute('inputmode');
  await expect(keys.key('Delete')).not.toBeInViewport();
});

test('a key plays its sound through Web Audio', async ({ page, app, keys }) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.playedSeconds = [];
    AudioBufferSourceNode.prototype.start = function countedStart() {
      window.playedSeconds.push(this.buffer.duration);
      start.call(this);
    };
  });
  await app.open({ settings: { sound: 3 } });
  await app.focus(await app.addField());
  await keys.type('Hi');
  await expect.poll(() => page.evaluate(() => window.playedSeconds.filter(Boolean).length)).toBe(2);
});
