/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
const { expect, test: baseTest } = require('@playwright/test');

const { configurePreviewContext } = require('./preview');
const { startRemovalWorker } = require('./services');

const WORKER_STARTUP_TIMEOUT_MS = 300_000;

const test = baseTest.extend({
  /** `{ apiUrl, mailDirectory, environment }` of the API that all tests of this run share. */
  services: [({}, use) => use(JSON.parse(process.env.E2E_SERVICES)), { scope: 'worker' }],

  /** Starts the Celery worker for the first test that lists this fixture. */
  removalWorker: [
    async ({ services }, use) => {
      const worker = await startRemovalWorker(services);
      await use(worker);
      await worker.stop();
    },
    { scope: 'worker', timeout: WORKER_STARTUP_TIMEOUT_MS },
  ],

  baseURL: ({}, use) => use(JSON.parse(process.env.E2E_PREVIEW).url),

  context: async ({ context, services }, use) => {
    await configurePreviewContext(context, services);
    await use(context);
  },
});

module.exports = { expect, test };
