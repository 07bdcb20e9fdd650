const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

// The headless shell is first because it opens a page faster than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Skia's canvas needs WebGL, which SwiftShader provides on a machine without a GPU.
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}

function launchChromium() {
  return chromium.launch(getLaunchOptions());
}

module.exports = { getLaunchOptions, launchChromium, PHONE_CONTEXT_OPTIONS };
