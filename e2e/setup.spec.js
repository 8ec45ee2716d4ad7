import { expect, test } from './support';

const step = (page, number) => page.getByTestId(`setup-step-${number}`);

async function enable(page) {
  await page.getByRole('button', { name: 'Open input settings' }).click();
  const settings = page.getByRole('dialog', { name: 'On-screen keyboards' });
  await settings.getByRole('switch', { name: 'Coral Keyboard' }).click();
  await settings.getByRole('button', { name: 'Done' }).click();
}

async function select(page) {
  await page.getByRole('button', { name: 'Choose input method' }).click();
  await page.getByRole('radio', { name: 'Coral Keyboard' }).click();
}

test('acceptance 1: the two setup steps lead to the skins, with the keyboard up', async ({
  page,
  app,
  keys,
}) => {
  await app.open({ setup: false });
  await expect(step(page, 1)).toContainText('Pending');
  await expect(step(page, 2)).toContainText('Pending');
  await expect(page.getByText('Leave the system keyboard enabled')).toBeVisible();

  await enable(page);
  await expect(step(page, 1)).toContainText('Done');
  await expect(step(page, 2)).toContainText('Pending');

  await select(page);
  await app.expectScreen('Skins');
  await expect(app.testField).toBeFocused();
  await keys.type('Hello, world.');
  await expect(app.testField).toHaveValue('Hello, world.');

  await app.reload();
  await app.expectScreen('Skins');
});

test('the guide comes back when another keyboard is selected', async ({ page, app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  const otherKeyboard = page.getByRole('radio', { name: 'System keyboard' });
  await keys.holdUntil(keys.key('Space'), otherKeyboard);
  await otherKeyboard.click();

  await app.expectScreen('Setup guide');
  await expect(step(page, 1)).toContainText('Done');
  await expect(step(page, 2)).toContainText('Pending');
  await expect(keys.key('Space')).toBeHidden();
});

test('a link to another screen still opens the guide while a step is pending', async ({ app }) => {
  await app.open({ setup: false, path: 'snippets' });
  await app.expectScreen('Setup guide');
});
