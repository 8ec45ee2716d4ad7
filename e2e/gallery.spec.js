import { listBuiltIn } from '../src/skins/catalogue';
import { backgroundOf, expectBackground, skinScreens } from './skinScreens';
import { expect, test } from './support';

const liveKeyboard = (page) => page.locator('#keyboard').getByTestId('keyboard');

test('a free picture is tried, applied at once, and keeps its keys after a restart', async ({
  app,
  page,
  previewKeys,
}) => {
  const ui = skinScreens(page);
  const skin = listBuiltIn().find(({ genre, premium }) => genre === 'sea' && !premium);
  const otherKeys = skin.keyStyle === 'clear' ? 'Frosted' : 'Clear';
  await app.open();
  await app.focus();
  const standard = await backgroundOf(liveKeyboard(page));

  await ui.radio('Sea').click();
  await ui.card(skin.name).click();
  await previewKeys.type('Hello');
  await expect(ui.previewText).toHaveText('Hello');
  await ui.radio(otherKeys).click();
  const previewed = await backgroundOf(ui.preview);
  expect(previewed).not.toEqual(standard);
  await ui.button('Apply').click();
  await expect(ui.card(skin.name)).toHaveAccessibleName(`${skin.name}, in use`);
  await app.focus();
  await expectBackground(liveKeyboard(page), previewed);

  await app.reload();
  await ui.radio('Sea').click();
  await ui.card(skin.name).click();
  await expect(ui.radio(otherKeys)).toBeChecked();
  await expect(ui.button('In use')).toBeVisible();
});

test('a locked skin can be tried, and Apply leads to Premium and then works', async ({
  app,
  page,
  previewKeys,
}) => {
  const ui = skinScreens(page);
  const { name } = listBuiltIn().find(({ keyStyle, premium }) => keyStyle === 'rgb' && premium);
  await app.open();
  await ui.radio('RGB').click();
  await expect(ui.card(name)).toHaveAccessibleName(`${name}, needs Premium`);
  await ui.card(name).click();
  await previewKeys.type('Ok');
  await expect(ui.previewText).toHaveText('Ok');
  await ui.button('Apply').click();
  await app.expectScreen('Premium');
  expect(await page.evaluate(() => localStorage.getItem('settings.activeSkinId'))).toBeNull();

  await ui.button('Buy Premium').click();
  await expect(page.getByText('Premium is active')).toBeVisible();
  await ui.button('Back').click();
  await ui.button('Apply').click();
  await expect(ui.card(name)).toHaveAccessibleName(`${name}, in use`);
});

test('every skin can be scrolled to, while only a few screens of cards exist', async ({ app, page }) => {
  const ui = skinScreens(page);
  await app.open();
  const seen = new Set();
  await expect(async () => {
    const names = await ui.cards.evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(', ')[0]));
    names.forEach((name) => seen.add(name));
    expect(names.length).toBeLessThan(60);
    await ui.cards.last().evaluate((card) => card.scrollIntoView({ block: 'end' }));
    expect(seen.size).toBe(listBuiltIn().length + 1);
  }).toPass({ intervals: [50], timeout: 120000 });
});
