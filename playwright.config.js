const { defineConfig } = require('@playwright/test');

const { getLaunchOptions, PHONE_CONTEXT_OPTIONS } = require('./e2e/support/chromium');

// Playwright empties its output directory, so concurrent runs need one each. Test processes load
// this file again and inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid);

const VIEWER_SPECS = 'e2e/viewer*.spec.js';

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'preview-export', testMatch: 'e2e/support/preview.setup.js', timeout: 900_000 },
    { name: 'viewer', testMatch: VIEWER_SPECS },
    {
      name: 'app',
      testMatch: 'e2e/*.spec.js',
      testIgnore: VIEWER_SPECS,
      dependencies: ['preview-export'],
    },
    {
      name: 'conformance',
      testMatch: 'e2e/conformance/*.spec.js',
      dependencies: ['preview-export'],
    },
  ],
});
