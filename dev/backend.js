/** How `npm run dev`, the end-to-end tests and the benchmarks run the server. */
const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const { BACKEND_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY } = require('./paths');

const DATABASE_SCRIPT_PATH = path.join(__dirname, 'database.py');
const MODEL_PACKAGE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@imgly/background-removal-data',
);

/** Arguments for the Python interpreter. uvicorn reads its address from the environment. */
const API_ARGUMENTS = '-m uvicorn --factory app.main:create_app --ws-max-size 4096'.split(' ');
const WORKER_ARGUMENTS = '-m celery -q --app app.jobs.worker worker --loglevel WARNING'.split(' ');

/** Resolves with the standard output, or rejects with the standard error as the message. */
async function runPython(pythonArguments, environment = {}) {
  try {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, pythonArguments, {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    return stdout;
  } catch (error) {
    throw new Error(error.stderr?.trim() || error.message, { cause: error });
  }
}

/** Does nothing when the database exists. */
async function createDatabase(databaseUrl) {
  await runPython([DATABASE_SCRIPT_PATH, 'create'], { DATABASE_URL: databaseUrl });
}

async function dropDatabase(databaseUrl) {
  await runPython([DATABASE_SCRIPT_PATH, 'drop'], { DATABASE_URL: databaseUrl });
}

async function migrateDatabase(databaseUrl) {
  await runPython(['-m', 'alembic', 'upgrade', 'head'], { DATABASE_URL: databaseUrl });
}

/** Writes the background removal model to backend/weights/, unless it is current. */
async function prepareModel() {
  await runPython(['-m', 'app.segmentation.prepare', MODEL_PACKAGE_DIRECTORY]);
}

module.exports = {
  API_ARGUMENTS,
  createDatabase,
  dropDatabase,
  migrateDatabase,
  prepareModel,
  runPython,
  WORKER_ARGUMENTS,
};
