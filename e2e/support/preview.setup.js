const { test: setup } = require('@playwright/test');

const { exportPreview } = require('./preview');

setup('export the browser preview', async () => {
  const { outputDirectory } = JSON.parse(process.env.E2E_PREVIEW);
  setup.skip(!outputDirectory, 'PREVIEW_URL names a running Metro server');

  await exportPreview(outputDirectory);
});
