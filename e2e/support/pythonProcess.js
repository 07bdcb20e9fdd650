const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { BACKEND_DIRECTORY, PYTHON_PATH } = require('../../dev/paths');

const STARTUP_TIMEOUT_MS = 120_000;

function waitUntilReady(child, readyMessage) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', function checkOutput(chunk) {
      output += chunk;
      if (!output.includes(readyMessage)) return;
      child.stderr.off('data', checkOutput);
      resolve();
    });
    child.on('error', reject);
    child.on('close', () => {
      const command = child.spawnargs.join(' ');
      reject(new Error(`"${command}" ended before it logged "${readyMessage}":\n${output}`));
    });
  });
}

/**
 * Starts a server process and resolves once its standard error holds `readyMessage`. Later error
 * output is passed on, so that a failing test shows the server's traceback.
 */
async function startPythonProcess(pythonArguments, { environment, readyMessage }) {
  const child = spawn(PYTHON_PATH, pythonArguments, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const killChild = () => child.kill();
  process.on('exit', killChild);
  child.on('exit', () => process.off('exit', killChild));

  const timeout = setTimeout(killChild, STARTUP_TIMEOUT_MS);
  await waitUntilReady(child, readyMessage).finally(() => clearTimeout(timeout));
  child.stderr.pipe(process.stderr);

  async function stop() {
    child.stderr.unpipe(process.stderr).resume();
    if (child.kill()) await once(child, 'exit');
  }
  return { pid: child.pid, stop };
}

module.exports = { startPythonProcess };
