const { randomBytes } = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const backend = require('../../dev/backend');
const { startMailSink } = require('../../dev/mailSink');
const { findFreePort } = require('../../dev/ports');
const { startPythonProcess } = require('./pythonProcess');

/** A new database name on the server of DATABASE_URL, whose own database is left alone. */
function createTemporaryDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/snipfold_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

/**
 * Starts the API and the mail sink on free ports, with a temporary database and storage directory.
 *
 * @param {{ corsOrigins?: string[], settings?: Record<string, string> }} [options] `settings` are
 *   further environment variables for the server.
 * @returns {Promise<{ apiUrl: string, mailDirectory: string, environment: object, stop: Function }>}
 */
async function startServices({ corsOrigins = [], settings = {} } = {}) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  try {
    const stateDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'snipfold-services-'));
    cleanups.push(() => fs.rm(stateDirectory, { recursive: true }));

    const databaseUrl = createTemporaryDatabaseUrl();
    await backend.createDatabase(databaseUrl);
    cleanups.push(() => backend.dropDatabase(databaseUrl));
    await backend.migrateDatabase(databaseUrl);

    const mailDirectory = path.join(stateDirectory, 'mail');
    const mailSink = await startMailSink(mailDirectory);
    cleanups.push(mailSink.stop);

    const apiPort = await findFreePort();
    const apiUrl = `http://127.0.0.1:${apiPort}`;
    const environment = {
      ...mailSink.environment,
      CORS_ORIGINS: JSON.stringify(corsOrigins),
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      STORAGE_DIRECTORY: path.join(stateDirectory, 'storage'),
      UVICORN_PORT: String(apiPort),
      ...settings,
    };
    const api = await startPythonProcess(backend.API_ARGUMENTS, {
      environment,
      readyMessage: 'Uvicorn running on',
    });
    cleanups.push(api.stop);

    return { apiUrl, mailDirectory, environment, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Starts the Celery worker for the result of `startServices`. Stop it before the services. */
async function startRemovalWorker({ environment }) {
  await backend.prepareModel();
  return startPythonProcess(backend.WORKER_ARGUMENTS, {
    environment,
    readyMessage: 'Background removal worker is ready',
  });
}

module.exports = { startRemovalWorker, startServices };
