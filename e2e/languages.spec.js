import { expect, test } from './support';

const languageSwitch = (page, name) => page.getByRole('switch', { name, exact: true });

async function openLanguages({ app, page }, ...names) {
  await app.open();
  await app.goTo('Languages');
  for (const name of names) {
    await languageSwitch(page, name).click();
    await expect(languageSwitch(page, name)).toBeChecked();
  }
}

const focusOtherField = async (app, attributes) =>
  app.focus(await app.addField({ autocapitalize: 'none', ...attributes }));

test('acceptance 11: the language key switches between English and Japanese, and cycles back', async ({
  app,
  page,
  keys,
}) => {
  await openLanguages({ app, page }, 'Japanese');
  const field = await focusOtherField(app);
  await keys.tap('q', 'Next language');
  await expect(keys.key('q')).toBeHidden();
  await keys.tap('か', 'Next language');
  await expect(keys.key('か')).toBeHidden();
  await keys.tap('w', 'Next language');
  await expect(keys.key('か')).toBeVisible();
  await expect(field).toHaveValue('qかw');
});

test('romaji converts from the strip, and the layout and language survive a reload', async ({
  app,
  page,
  keys,
}) => {
  await openLanguages({ app, page }, 'Japanese');
  await page.getByRole('group', { name: 'Japanese layout' }).getByRole('radio', { name: 'QWERTY' }).click();
  const field = await focusOtherField(app);
  await keys.tap('Next language');
  await keys.type('nihongo');
  await expect(field).toHaveValue('にほんご');
  await keys.suggestions.getByText('日本語', { exact: true }).tap();
  await expect(field).toHaveValue('日本語');

  await app.reload();
  await focusOtherField(app);
  await expect(keys.key('ー')).toBeVisible();
});

test('a Pinyin character is picked from the expanded candidates', async ({ app, page, keys }) => {
  await openLanguages({ app, page }, 'Chinese (Simplified)');
  const field = await focusOtherField(app);
  await keys.tap('Next language');
  await keys.type('shijie');
  await keys.button('More candidates').tap();
  await keys.root.getByTestId('panel').getByText('诗', { exact: true }).tap();
  await expect(field).toHaveValue('诗jie');
});

test('languages are found, ordered and turned off, but not the last one', async ({ app, page, keys }) => {
  await openLanguages({ app, page }, 'Russian');
  await page.getByRole('textbox', { name: 'Find a language' }).fill('zhuyin');
  await expect(page.getByRole('switch')).toHaveAccessibleName(/Chinese \(Traditional\)/);
  await page.getByRole('textbox', { name: 'Find a language' }).fill('francais');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await languageSwitch(page, 'French').click();
  await page.getByRole('textbox', { name: 'Find a language' }).fill('');

  await page.getByRole('button', { name: 'Reorder French' }).press('ArrowUp');
  await focusOtherField(app);
  await keys.tap('Next language');
  await expect(keys.key("'")).toBeVisible();
  await keys.tap('Next language');
  await expect(keys.key('й')).toBeVisible();

  await page.getByRole('button', { name: 'Turn off Russian' }).click();
  await page.getByRole('button', { name: 'Turn off French' }).click();
  await languageSwitch(page, 'English').click();
  await expect(app.toast('Keep at least one language on.')).toBeVisible();
  await expect(languageSwitch(page, 'English')).toBeChecked();
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the keyboard starts in Korean', async ({ app, keys }) => {
    await app.open();
    const field = await focusOtherField(app);
    await keys.type('ㅎㅏㄴㄱㅡㄹ');
    await expect(field).toHaveValue('한글');
  });
});
