import { getEventsUrl } from './shareUrls.js';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Keeps the share's WebSocket open. The returned target dispatches each message as an event of the
 * message's type, with the message as its detail. It dispatches `disconnected` on each close.
 */
export function connectShareEvents() {
  const events = new EventTarget();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;
  let socket = null;

  function openSocket() {
    if (socket) return;
    clearTimeout(retryTimer);
    socket = new WebSocket(getEventsUrl());
    socket.addEventListener('message', ({ data }) => {
      const message = JSON.parse(data);
      // A refused connection also gets a message, so only `state` resets the backoff.
      if (message.type === 'state') retryDelayMs = INITIAL_RETRY_DELAY_MS;
      events.dispatchEvent(new CustomEvent(message.type, { detail: message }));
    });
    socket.addEventListener('close', () => {
      socket = null;
      // The jitter spreads out the readers of a restarted server.
      retryTimer = setTimeout(openSocket, retryDelayMs * (0.5 + Math.random()));
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      events.dispatchEvent(new Event('disconnected'));
    });
  }

  openSocket();
  addEventListener('online', openSocket);
  document.addEventListener('visibilitychange', openSocket);
  return events;
}
