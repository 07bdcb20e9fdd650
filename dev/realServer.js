/** The Python server's development defaults, and the steps that precede its start. */
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const backend = require('./backend');
const { startMailSink } = require('./mailSink');
const { BACKEND_DIRECTORY, PYTHON_PATH, STATE_DIRECTORY } = require('./paths');

const DEFAULT_DATABASE_URL = 'postgresql:///snipfold_dev';
const INSTALL_COMMAND =
  'python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.txt';

async function assertPackagesAreInstalled() {
  try {
    await backend.runPython(['-c', 'import alembic, celery, fastapi, psycopg, uvicorn']);
  } catch (error) {
    throw new Error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`, {
      cause: error,
    });
  }
}

/** The key is random because the API listens on the LAN, and stored so that sessions persist. */
function loadSecretKey() {
  const keyPath = path.join(STATE_DIRECTORY, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.mkdirSync(STATE_DIRECTORY, { recursive: true });
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** Returns whether the model is ready. Without it, only background removal is unavailable. */
async function tryPrepareModel() {
  try {
    await backend.prepareModel();
    return true;
  } catch (error) {
    console.warn(`Background removal is disabled. ${error.message}`);
    return false;
  }
}

function buildPythonCommand(name, pythonArguments, environment) {
  const command = [path.relative(BACKEND_DIRECTORY, PYTHON_PATH), ...pythonArguments].join(' ');
  return { name, command, cwd: BACKEND_DIRECTORY, env: environment };
}

/** Prepares the database and the model, starts the mail sink, and returns the commands to run. */
async function prepareRealServer({ port, publicUrl, corsOrigins, onSignInCode }) {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  await assertPackagesAreInstalled();
  await backend.createDatabase(databaseUrl);
  console.log('Migrating the database and preparing the background removal model...');
  await backend.migrateDatabase(databaseUrl);
  const hasModel = await tryPrepareModel();

  const mailSink = await startMailSink(path.join(STATE_DIRECTORY, 'mail'), onSignInCode);
  const environment = {
    ...mailSink.environment,
    CORS_ORIGINS: JSON.stringify(corsOrigins),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SECRET_KEY: loadSecretKey(),
    STORAGE_DIRECTORY: path.join(STATE_DIRECTORY, 'storage'),
    UVICORN_HOST: '0.0.0.0',
    UVICORN_PORT: String(port),
  };
  const apiArguments = [...backend.API_ARGUMENTS, '--reload', '--reload-dir', 'app'];
  const commands = [buildPythonCommand('api', apiArguments, environment)];
  if (hasModel) commands.push(buildPythonCommand('worker', backend.WORKER_ARGUMENTS, environment));
  return { commands, stop: mailSink.stop };
}

module.exports = { prepareRealServer };
