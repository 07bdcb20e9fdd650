/** An in-memory stand-in for the Python server, for work on the app alone. */
const { once } = require('node:events');

const cors = require('cors');
const express = require('express');

const { addAuthRoutes } = require('./authRoutes');
const { ApiError, sendError } = require('./errors');
const { addFontRoutes } = require('./fontRoutes');
const { addMediaRoutes } = require('./mediaRoutes');
const { addReaderRoutes } = require('./readerRoutes');
const { createShareEvents } = require('./shareEvents');
const { addShareRoutes } = require('./shareRoutes');
const { createStore } = require('./store');
const { createSwitchesRouter } = require('./switches');

function createApiRouter(context) {
  const router = express.Router();
  router.get('/health', (request, response) =>
    response.json({ service: 'snipfold', status: 'ok' }),
  );
  // The real server also answers 404 for these until its app identifiers are configured.
  router.get('/.well-known/apple-app-site-association', rejectAsNotFound);
  router.get('/.well-known/assetlinks.json', rejectAsNotFound);
  addAuthRoutes(router, context);
  addFontRoutes(router);
  addMediaRoutes(router);
  addReaderRoutes(router, context);
  addShareRoutes(router, context);
  return router;
}

function rejectAsNotFound(request) {
  throw new ApiError(404, 'not_found', `No resource for ${request.method} ${request.path}`);
}

/**
 * @param {object} options
 * @param {(email: string, code: string) => void} options.onSignInCode Called in place of sending mail.
 * @param {string} [options.publicUrl] The origin of share links; by default the server's own.
 */
async function startFakeServer({ host = '127.0.0.1', port = 0, publicUrl, onSignInCode }) {
  const app = express();
  const server = app.listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${server.address().port}`;

  const switches = { delayMs: 0, isFailing: false, isOffline: false };
  const store = createStore();
  const events = createShareEvents(store);
  app.use(
    cors({ exposedHeaders: ['ETag'] }),
    createSwitchesRouter(switches, { onOffline: events.closeSockets }),
    express.json(),
    createApiRouter({ store, events, onSignInCode, publicUrl: publicUrl ?? url }),
    rejectAsNotFound,
    sendError,
  );
  server.on('upgrade', (request, tcpSocket, head) => {
    if (switches.isOffline || switches.isFailing) tcpSocket.destroy();
    else events.handleUpgrade(request, tcpSocket, head);
  });

  async function stop() {
    server.close();
    server.closeAllConnections();
    events.closeSockets();
    await once(server, 'close');
  }
  return { url, stop };
}

module.exports = { createApiRouter, startFakeServer };
