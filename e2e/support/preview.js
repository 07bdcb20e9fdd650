const { execFile } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const express = require('express');

const { PREVIEW_DIRECTORY } = require('../../dev/paths');

/**
 * Serves an empty temporary directory for `exportPreview` to fill. With PREVIEW_URL set, returns
 * that Metro server instead, with no `outputDirectory`.
 */
async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return { url: new URL(process.env.PREVIEW_URL).origin, stop: async () => {} };
  }

  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'snipfold-preview-'));
  const server = express()
    .use(express.static(outputDirectory))
    .use((request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await fs.rm(outputDirectory, { recursive: true, force: true });
  }
  return { url: `http://127.0.0.1:${server.address().port}`, outputDirectory, stop };
}

async function exportPreview(outputDirectory) {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PREVIEW_DIRECTORY,
  });
}

/** Builds and serves the preview in one step, for use outside the test runner. */
async function startPreview() {
  const preview = await startPreviewServer();
  if (preview.outputDirectory) await exportPreview(preview.outputDirectory);
  return preview;
}

/** Points the preview at `apiUrl` in every page of the browser context. */
async function configurePreviewContext(context, { apiUrl }) {
  await context.addInitScript((url) => {
    globalThis.SNIPFOLD_API_URL = url;
  }, apiUrl);

  if (process.env.PREVIEW_URL) {
    // Metro's sockets are left unconnected, so that an edit does not reload the page during a test.
    const metroHost = new URL(process.env.PREVIEW_URL).host;
    await context.routeWebSocket(
      (url) => url.host === metroHost,
      () => {},
    );
  }
}

module.exports = { configurePreviewContext, exportPreview, startPreview, startPreviewServer };
