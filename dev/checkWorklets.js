/**
 * `npm run lint:worklets`: checks that every function which a worklet reaches is a worklet.
 * Jest and the browser run everything on one thread, so only a phone would throw.
 */
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./paths');
const { findWorkletErrors } = require('./worklets/findWorkletErrors');

const SOURCE_DIRECTORY = 'mobile/src';

function readSources() {
  const fileNames = fs
    .readdirSync(path.join(ROOT_DIRECTORY, SOURCE_DIRECTORY), { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => path.posix.join(SOURCE_DIRECTORY, ...name.split(path.sep)));
  return Object.fromEntries(
    fileNames.map((name) => [name, fs.readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8')]),
  );
}

const errors = findWorkletErrors(readSources());
for (const error of errors) console.error(error);
process.exitCode = errors.length > 0 ? 1 : 0;
