const { setTimeout: sleep } = require('node:timers/promises');

const express = require('express');

const { ApiError } = require('./errors');

function renderSwitchesPage({ delayMs, isFailing, isOffline }) {
  return `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Snipfold in-memory server</title>
<form method="post">
  <p><label>Delay (ms) <input name="delayMs" type="number" min="0" value="${delayMs}"></label>
  <p><label><input name="isFailing" type="checkbox" ${isFailing ? 'checked' : ''}> Answer 500</label>
  <p><label><input name="isOffline" type="checkbox" ${isOffline ? 'checked' : ''}> Offline</label>
  <p><button>Apply</button>
</form>`;
}

/** Serves the form that edits `switches`, and applies them to every other request. */
function createSwitchesRouter(switches, { onOffline }) {
  const router = express.Router();

  router.get('/dev/switches', (request, response) => response.send(renderSwitchesPage(switches)));

  router.post('/dev/switches', express.urlencoded(), (request, response) => {
    const form = request.body ?? {};
    switches.delayMs = Number(form.delayMs) || 0;
    switches.isFailing = form.isFailing === 'on';
    switches.isOffline = form.isOffline === 'on';
    if (switches.isOffline) onOffline();
    response.redirect(303, '/dev/switches');
  });

  router.use(async (request, response, next) => {
    if (switches.isOffline) {
      request.socket.destroy();
      return;
    }
    await sleep(switches.delayMs, undefined, { ref: false });
    if (switches.isFailing) throw new ApiError(500, 'internal_error', 'isFailing is on');
    next();
  });

  return router;
}

module.exports = { createSwitchesRouter };
