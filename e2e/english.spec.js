import { expect, test } from './support';

const LOWER_CASE = { settings: { autoCap: false } };

test('acceptance 8: a learned word that is long-pressed and confirmed no longer appears', async ({
  app,
  keys,
}) => {
  const learned = keys.suggestions.filter({ hasText: /^zorblax$/ });
  await app.open(LOWER_CASE);
  const field = await app.focus();
  await keys.type('zorblax zor');
  await expect(learned).toBeVisible();

  await keys.holdUntil(learned, keys.button('Forget'));
  await keys.button('Forget').tap();
  await expect(keys.suggestions.first()).toBeVisible();
  await expect(learned).toHaveCount(0);
  await expect(field).toHaveValue('zorblax zor');

  await keys.type('blax ');
  await expect(field).toHaveValue('zorblax zorblax ');

  await app.reload();
  await app.focus();
  await keys.type('zor');
  await expect(keys.suggestions.first()).toBeVisible();
  await expect(learned).toHaveCount(0);
});

test('the strip marks a correction beside the typed word, and backspace undoes it', async ({ app, keys }) => {
  await app.open(LOWER_CASE);
  const field = await app.focus();
  await keys.type('in teh');
  const marked = keys.suggestions.filter({ has: keys.root.page().getByTestId('correction-mark') });
  await expect(marked).toHaveText('the');
  await expect(keys.button('teh')).toBeVisible();

  await keys.type(' ');
  await expect(field).toHaveValue('in the ');
  await keys.tap('Delete');
  await expect(field).toHaveValue('in teh');
});

test('a tapped suggestion completes the word, and punctuation closes up to it', async ({ app, keys }) => {
  await app.open(LOWER_CASE);
  const field = await app.focus();
  await keys.type('see you tomo');
  await keys.button('tomorrow').tap();
  await expect(field).toHaveValue('see you tomorrow ');
  await keys.type('.');
  await expect(field).toHaveValue('see you tomorrow.');
});
