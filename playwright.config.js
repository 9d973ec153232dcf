const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./tests/support/chromium');

const url = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

module.exports = defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: {
    command: `npx serve dist --single --no-clipboard --no-request-logging --listen ${url.replace('http', 'tcp')}`,
    cwd: __dirname,
    env: { NO_UPDATE_CHECK: '1' },
    url,
    reuseExistingServer: !process.env.CI,
  },
});
