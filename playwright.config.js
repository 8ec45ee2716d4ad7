const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const PORT = 8123;
const E2E_URL = process.env.E2E_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180000,
  expect: { timeout: 20000 },
  // Skia draws in software here, and some tests depend on how long a finger stays down.
  workers: 1,
  // A shared CI machine can stall a held finger. A test that needed its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: E2E_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 412, height: 892 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: E2E_URL
    ? undefined
    : { command: `node e2e/support/serve.js ${PORT}`, url: `http://127.0.0.1:${PORT}` },
});
