const { on } = require('node:events');

const JSZip = require('jszip');
const sharp = require('sharp');
const { WebSocket } = require('ws');

const { startFakeServer } = require('.');

const PAGE_COUNT = 2;

function createJpeg() {
  const create = { width: 40, height: 20, channels: 3, background: 'red' };
  return sharp({ create }).jpeg().toBuffer();
}

async function createShareForm(title) {
  const project = { title, width: 40, height: 20 };
  const pages = Array.from({ length: PAGE_COUNT }, (_, index) => ({ index }));
  const archive = new JSZip().file(
    'project.json',
    JSON.stringify({ formatVersion: 1, project, pages }),
  );
  const pageImage = new Blob([await createJpeg()]);

  const form = new FormData();
  form.append('book', new Blob([await archive.generateAsync({ type: 'nodebuffer' })]));
  pages.forEach(() => form.append('pages', pageImage));
  return form;
}

/** Starts a server that stops with the test, and returns a client that is signed in to it. */
async function startTestClient(testContext) {
  let lastCode;
  let sessionToken;
  const server = await startFakeServer({ onSignInCode: (email, code) => (lastCode = code) });
  testContext.after(server.stop);

  function sendRequest(method, path, { json, ...options } = {}) {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    if (json) headers['Content-Type'] = 'application/json';
    return fetch(server.url + path, { method, headers, body: JSON.stringify(json), ...options });
  }

  async function requestJson(method, path, options) {
    return (await sendRequest(method, path, options)).json();
  }

  async function signIn(email) {
    await sendRequest('POST', '/auth/request', { json: { email } });
    const session = await requestJson('POST', '/auth/verify', { json: { email, code: lastCode } });
    sessionToken = session.token;
  }

  /** Shares the project `book-1` and returns the path of the link's routes, `/shares/<token>`. */
  async function shareBook(title = 'Summer') {
    const { webLink } = await requestJson('PUT', '/shares/book-1', {
      body: await createShareForm(title),
    });
    return new URL(webLink).pathname.replace('/v/', '/shares/');
  }

  /** Resolves after the `state` event. */
  async function connectToEvents(sharePath) {
    const socket = new WebSocket(`${server.url}${sharePath}/events`);
    const messages = on(socket, 'message', { close: ['close'] });

    /** Skips events of other types. Returns null when the socket closes first. */
    async function readEvent(type) {
      const { done, value } = await messages.next();
      if (done) return null;
      const event = JSON.parse(value[0]);
      return event.type === type ? event : readEvent(type);
    }
    await readEvent('state');
    return { readEvent, sendMessage: (message) => socket.send(JSON.stringify(message)) };
  }

  await signIn('creator@example.com');
  return { connectToEvents, requestJson, sendRequest, sessionToken, shareBook, signIn };
}

module.exports = { createJpeg, createShareForm, startTestClient };
