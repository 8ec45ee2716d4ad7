import { test as base, expect } from '@playwright/test';
import { createApp } from './createApp';
import { createKeys } from './createKeys';

export { expect };

export const test = base.extend({
  /** Patterns of the errors that a test causes on purpose. */
  expectedErrors: [[], { option: true }],

  // Every test also checks that no page logs an error or reaches beyond its own origin.
  async context({ context, baseURL, expectedErrors }, run) {
    const faults = [];
    const report = (text) => expectedErrors.some((pattern) => pattern.test(text)) || faults.push(text);
    context.on('console', (message) => message.type() === 'error' && report(message.text()));
    context.on('weberror', (event) => report(event.error().stack ?? event.error().message));
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== new URL(baseURL).origin)
        faults.push(`Request to ${request.url()}`);
    });
    // A development server would reload the page whenever a file is saved.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});

    await run(context);
    expect(faults).toEqual([]);
  },

  app: ({ page }, run) => run(createApp(page)),
  keys: ({ page }, run) => run(createKeys(page, page.locator('#keyboard'))),
  previewKeys: ({ page }, run) =>
    run(createKeys(page, page.getByTestId('keyboard-preview').filter({ visible: true }))),
});
