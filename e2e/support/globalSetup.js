const { startPreviewServer } = require('./preview');
const { startServices } = require('./services');

/** Test processes inherit the environment variables that are set here. */
module.exports = async function startTestRun() {
  const preview = await startPreviewServer();
  const services = await startServices({ corsOrigins: [preview.url] });
  process.env.E2E_PREVIEW = JSON.stringify(preview);
  process.env.E2E_SERVICES = JSON.stringify(services);

  return async function stopTestRun() {
    await services.stop();
    await preview.stop();
  };
};
