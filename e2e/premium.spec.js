import { expect, test } from './support';

const button = (page, name) => page.locator('#root').getByRole('button', { name, exact: true });
const answer = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('acceptance 12: in airplane mode Buy says that the store is unavailable, and typing works', async ({
  app,
  context,
  keys,
  page,
}) => {
  // On a phone these files are inside the app. A browser has to fetch them before it goes offline.
  await app.open();
  await app.focus();
  await keys.type('Th');
  await expect(keys.suggestions.first()).toBeVisible();
  await app.goTo('Premium');
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await button(page, 'Buy Premium').click();
  await expect(page.getByText('Store unavailable, try later')).toBeVisible();
  await expect(page.getByText('You have the free version')).toBeVisible();

  const field = await app.focus(await app.addField());
  await keys.type('Still typing');
  await expect(field).toHaveValue('Still typing');
});

test('a purchase is cancelled, left pending, paid, and kept while the store is away', async ({
  app,
  page,
}) => {
  await app.open({ path: 'premium' });
  await expect(page.getByText('Simulated store')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('No purchase was found')).toBeVisible();

  await answer(page, 'Canceled');
  await button(page, 'Buy Premium').click();
  await expect(page.getByText('Purchase canceled')).toBeVisible();

  await answer(page, 'Pending');
  await button(page, 'Buy Premium').click();
  await expect(page.getByText('Payment pending')).toBeVisible();

  await answer(page, 'Purchased');
  await button(page, 'Restore').click();
  await expect(page.getByText('Premium is active')).toBeVisible();

  await answer(page, 'Unavailable');
  await app.reload();
  await button(page, 'Restore').click();
  await expect(page.getByText('Store unavailable, try later')).toBeVisible();
  await expect(page.getByText('Premium is active')).toBeVisible();
});
