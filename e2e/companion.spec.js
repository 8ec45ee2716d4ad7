import { expect, test } from './support';

test('the menu opens every screen', async ({ page, app }) => {
  await app.open();
  await page.getByRole('button', { name: 'Open the menu' }).click();
  await expect(page.getByRole('menu')).toBeVisible();
  const titles = await page
    .getByRole('menuitem')
    .evaluateAll((items) => items.map((item) => item.lastChild.textContent));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toBeHidden();

  for (const title of titles) {
    await app.goTo(title);
    await app.expectScreen(title);
    await expect(page.getByText('This screen stopped working')).toBeHidden();
  }
  expect(titles).toHaveLength(10);
});

test('tabs switch screens, and Back returns to where the user came from', async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Languages' }).click();
  await app.expectScreen('Languages');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.expectScreen('Settings');
});

test('the toolbar leads to the settings, and the keyboard goes down', async ({ app, keys }) => {
  await app.open({ path: 'setup' });
  await app.focus();
  await keys.openPanel('Settings');
  await app.expectScreen('Settings');
  await expect(keys.key('Space')).toBeHidden();
});

test('a licence opens to show its notice', async ({ page, app }) => {
  await app.open({ path: 'licenses' });
  await page.getByRole('button', { name: 'IPAdic' }).click();
  await expect(page.getByText('NO WARRANTY')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and works once the first is closed', async ({
  page,
  context,
  app,
}) => {
  await app.open({ path: 'clipboard' });
  await page.waitForFunction(
    async () => (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).length > 0,
  );
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: 'Coral Keyboard is open in another tab' })).toBeVisible({
    timeout: 60000,
  });

  await page.close();
  await second.getByRole('button', { name: 'Reload' }).click();
  await expect(second.getByTestId('screen-title')).toHaveText('Skins', { timeout: 60000 });
  await expect(second.getByTestId('storage-banner')).toBeHidden();
});

for (const [name, viewport] of Object.entries({
  'a small phone': { width: 360, height: 640 },
  landscape: { width: 892, height: 412 },
})) {
  test(`the focused field stays clear of the keyboard in ${name}`, async ({ page, app, keys }) => {
    await page.setViewportSize(viewport);
    await app.open({ path: 'setup' });
    for (const title of ['Setup guide', 'Settings']) {
      await app.goTo(title);
      const field = await (await app.focus()).boundingBox();
      const toolbar = await keys.root.getByTestId('toolbar').boundingBox();
      expect(field.y + field.height).toBeLessThanOrEqual(toolbar.y + 1);
      await expect(app.testField).toBeInViewport({ ratio: 0.95 });
    }
  });
}

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test('the app sits in a phone-sized frame, and a mouse types', async ({ page, app, keys }) => {
    await app.open({ path: 'settings' });
    expect((await page.locator('#phone').boundingBox()).width).toBe(412);
    await app.focus();
    for (const name of ['H', 'i']) await keys.key(name).click();
    await expect(app.testField).toHaveValue('Hi');
    await expect(app.testField).toBeFocused();
  });
});
