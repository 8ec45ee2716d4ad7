import { expect, test } from './support';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

/** Drags a slider's thumb past one of its ends. */
async function slide(page, name, end) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(end === 'max' ? x + width + 8 : x - 8, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test('typing settings take effect at once, and are kept', async ({ page, app, keys }) => {
  await app.open({ path: 'settings' });
  await app.focus();
  await expect(keys.key('Q')).toBeVisible();

  await toggle(page, 'Auto-capitalization').click();
  await toggle(page, 'Double-space period').click();
  await expect(keys.key('q')).toBeVisible();
  await keys.type('hello');
  await keys.tapTwice('Space');
  await expect(app.testField).toHaveValue('hello  ');

  await keys.type('teh ');
  await expect(app.testField).toHaveValue('hello  the ');
  await toggle(page, 'Autocorrect').click();
  await keys.type('teh ');
  await expect(app.testField).toHaveValue('hello  the teh ');

  await expect(keys.suggestions).toHaveCount(3);
  await toggle(page, 'Suggestions').click();
  await expect(keys.suggestions).toHaveCount(0);
  await expect(toggle(page, 'Autocorrect')).toBeDisabled();

  await app.reload();
  await expect(toggle(page, 'Suggestions')).not.toBeChecked();
  await expect(toggle(page, 'Key popup')).toBeChecked();
});

test('keys vibrate until vibration is turned off', async ({ page, app, keys }) => {
  await page.addInitScript(() => {
    window.vibrations = 0;
    navigator.vibrate = () => (window.vibrations += 1);
  });
  const vibrationsOfATap = async () => {
    await page.evaluate(() => (window.vibrations = 0));
    await keys.tap('Space');
    return page.evaluate(() => window.vibrations);
  };
  await app.open({ path: 'settings' });
  await app.focus();
  expect(await vibrationsOfATap()).toBe(1);
  await slide(page, 'Vibration', 'min');
  expect(await vibrationsOfATap()).toBe(0);
});

test('learned words are forgotten after a question', async ({ page, app, keys }) => {
  const learned = keys.suggestions.filter({ hasText: 'Zorblat' });
  await app.open({ path: 'settings' });
  await app.focus();
  await keys.type('Hi Zorblat and Zorb');
  await expect(learned).toBeVisible();

  await page.getByRole('button', { name: 'Forget learned words' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Forget' }).click();
  await expect(app.toast('Learned words are forgotten.')).toBeVisible();

  await app.focus();
  await keys.type('l');
  await expect(keys.suggestions.first()).toBeVisible();
  await expect(learned).toBeHidden();
});

test('without Premium the layout settings are locked, not applied, and lead to Premium', async ({
  page,
  app,
  keys,
}) => {
  await app.open({ path: 'settings', settings: { numberRow: true } });
  await app.focus();
  await expect(keys.key('1')).toBeHidden();
  await expect(toggle(page, 'Number row')).toBeDisabled();
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await app.expectScreen('Premium');
});

test('Premium sizes the keys', async ({ page, app, keys }) => {
  const box = (name) => keys.key(name).boundingBox();
  await app.open({ path: 'settings', premium: true });
  await app.focus();
  const usual = await box('Q');
  const usualSpace = await keys.centreOf('Space');

  await slide(page, 'Bottom padding', 'max');
  await expect.poll(async () => Math.round(usualSpace.y - (await keys.centreOf('Space')).y)).toBe(64);
  await slide(page, 'Key height', 'max');
  await expect.poll(async () => (await box('Q')).height / usual.height).toBeGreaterThan(1.3);
  await slide(page, 'Key width in portrait', 'min');
  await expect.poll(async () => (await box('Q')).width / usual.width).toBeLessThan(0.85);

  await keys.type('Big keys');
  await expect(app.testField).toHaveValue('Big keys');
});

test('Premium adds rows, swaps the sides and moves the keys to one hand', async ({ page, app, keys }) => {
  const x = async (name) => (await keys.centreOf(name)).x;
  await app.open({ path: 'settings', premium: true });
  await app.focus();

  await toggle(page, 'Number row').click();
  await toggle(page, 'Arrow row').click();
  await keys.tap('1', '3', 'Cursor left', '2');
  await expect(app.testField).toHaveValue('123');

  await toggle(page, 'Swap side columns').click();
  await expect.poll(async () => (await x('Delete')) < (await x('Shift'))).toBe(true);

  const centred = await x('Space');
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect.poll(() => x('Space')).toBeLessThan(centred - 20);
  await keys.button('Move the keyboard to the right').tap();
  await expect.poll(() => x('Space')).toBeGreaterThan(centred + 20);
  await keys.button('Full-width keyboard').tap();
  await expect(page.getByRole('radio', { name: 'Off' })).toBeChecked();
  await expect(app.testField).toHaveValue('123');
});

test('a notice leaves the test field uncovered', async ({ app, page }) => {
  await app.open({ path: 'settings' });
  await page.getByRole('button', { name: 'Forget learned words' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Forget' }).click();
  const { y: top } = await app.testField.boundingBox();
  const gap = async () => {
    const { y, height } = await app.toast('forgotten').boundingBox();
    return top - (y + height);
  };
  await expect.poll(gap).toBeGreaterThan(24);
});
