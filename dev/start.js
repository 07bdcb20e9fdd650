/** `npm run dev`, and with --fake `npm run dev:fake`. */
const os = require('node:os');

const { concurrently } = require('concurrently');

const { startFakeServer } = require('./fake-server');
const { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } = require('./paths');
const { assertPortIsFree } = require('./ports');
const { prepareRealServer } = require('./realServer');

const API_PORT = 8000;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;

const buildAppCommands = (lanAddress) => [
  {
    name: 'preview',
    command: `expo start --web --port ${PREVIEW_PORT}`,
    cwd: PREVIEW_DIRECTORY,
    env: { BROWSER: 'none', EXPO_PUBLIC_LAN_ADDRESS: lanAddress },
  },
  {
    name: 'expo',
    command: `expo start --go --port ${EXPO_PORT}`,
    cwd: MOBILE_DIRECTORY,
    // Expo prints its QR code and reads key commands only when it has the terminal.
    raw: true,
  },
];

/** The address at which a phone reaches this machine. Expo reads the same override. */
function findLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}

function printSignInCode(email, code) {
  console.log(`[mail] Sign-in code for ${email}: ${code}`);
}

async function prepareFakeServer({ port, publicUrl, onSignInCode }) {
  const { stop } = await startFakeServer({ host: '0.0.0.0', port, publicUrl, onSignInCode });
  console.log(`Delay, 500 and offline switches: http://localhost:${port}/dev/switches`);
  return { commands: [], stop };
}

/** Resolves with the exit code. When one command ends, the others are stopped. */
function runCommands(commands) {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    successCondition: 'first',
  });
  return result.then(
    () => 0,
    () => 1,
  );
}

async function runDevelopment({ isFake }) {
  await Promise.all([API_PORT, EXPO_PORT, PREVIEW_PORT].map(assertPortIsFree));

  const lanAddress = findLanAddress();
  const serverOptions = {
    port: API_PORT,
    publicUrl: `http://${lanAddress}:${API_PORT}`,
    corsOrigins: ['localhost', '127.0.0.1', lanAddress].map(
      (host) => `http://${host}:${PREVIEW_PORT}`,
    ),
    onSignInCode: printSignInCode,
  };
  const server = await (isFake
    ? prepareFakeServer(serverOptions)
    : prepareRealServer(serverOptions));

  console.log(`
  Server           ${serverOptions.publicUrl}
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Expo Go)  exp://${lanAddress}:${EXPO_PORT}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);
  const exitCode = await runCommands([...server.commands, ...buildAppCommands(lanAddress)]);
  await server.stop();
  return exitCode;
}

runDevelopment({ isFake: process.argv.includes('--fake') }).then(process.exit, (error) => {
  console.error(error.message);
  process.exit(1);
});
