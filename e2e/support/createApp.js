import { expect } from '@playwright/test';
import { STATUS_KEY } from '../../modules/keyboard-host/web/simulatedStatus';

const LOAD_TIMEOUT = 120000;

function seed(items) {
  if (localStorage.length > 0) return; // A reload keeps what the test has changed since.
  for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
}

/** Drives the companion. */
export function createApp(page) {
  const menuButton = page.getByRole('button', { name: 'Open the menu' });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  const testField = page.getByRole('textbox', { name: 'Try the keyboard' });
  const loaded = () => expect(menuButton).toBeVisible({ timeout: LOAD_TIMEOUT });

  return {
    testField,

    /** Opens the app at `path`, with the keyboard enabled and selected unless `setup` is false. */
    async open({ path = '', setup = true, premium = false, settings = {} } = {}) {
      await page.addInitScript(seed, {
        ...(setup && { [STATUS_KEY]: 'selected', 'settings.setupDone': 'true' }),
        ...(premium && { 'entitlement.premium': 'true', 'simulatedStore.owned': 'true' }),
        ...Object.fromEntries(
          Object.entries(settings).map(([name, value]) => [`settings.${name}`, JSON.stringify(value)]),
        ),
      });
      await page.goto(`/${path}`, { timeout: LOAD_TIMEOUT });
      await loaded();
    },

    async reload() {
      await page.reload({ timeout: LOAD_TIMEOUT });
      await loaded();
    },

    /** Goes to a screen by its title in the menu. */
    async goTo(title) {
      while (await backButton.isVisible()) await backButton.click();
      await menuButton.click();
      await page.getByRole('menuitem', { name: title }).click();
      await expect(page.getByRole('menu')).toBeHidden();
    },

    expectScreen: (title) => expect(page.getByTestId('screen-title')).toHaveText(title),

    toast: (text) => page.getByRole('alert').filter({ hasText: text }),

    /** Focuses a field and waits until the keyboard has slid into place. */
    async focus(field = testField) {
      await field.click();
      await page.locator('#keyboard').getByTestId('toolbar').click({ trial: true });
      return field;
    },

    /** Adds a plain input over the header, as another app's field. */
    async addField(attributes = {}, tag = 'input') {
      await page.evaluate(
        ([name, values]) => {
          document.getElementById('other-field')?.remove();
          const field = Object.assign(document.createElement(name), { id: 'other-field' });
          for (const [key, value] of Object.entries(values)) field.setAttribute(key, value);
          field.style.cssText = 'position: absolute; top: 8px; right: 8px; width: 50%; height: 36px';
          document.getElementById('phone').append(field);
        },
        [tag, attributes],
      );
      return page.locator('#other-field');
    },
  };
}
