// OpenAPI does not describe WebSocket messages; see backend/app/schemas/events.py.
import { parseWebLink } from '../../document/links';
import { createApiError } from '../client';
import { buildUrl, ROUTES } from '../routes';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;
// The server echoes each turn, so a missing reply means that the connection is broken.
const REPLY_TIMEOUT_MS = 10_000;
const TRANSIENT_ERROR_CODES = [
  'too_many_connections',
  'database_unavailable',
  'events_interrupted',
];

function getFatalErrorCode({ type, code }) {
  if (type === 'removed') return 'share_not_found';
  if (type === 'locked') return 'passcode_changed';
  return type === 'error' && !TRANSIENT_ERROR_CODES.includes(code) ? code : null;
}

/**
 * Presents a shared book, and reconnects until `stopPresenting` is called or the server refuses.
 *
 * @param {{ serverUrl: string, token: string }} session
 * @param {import('../schema').components['schemas']['ShareSummary']} share
 * @param {object} options
 * @param {number} options.pageIndex
 * @param {(viewerCount: number | null) => void} options.onAudienceChange Null while disconnected.
 * @param {(error: Error) => void} options.onError Called when a refusal ends the presentation.
 */
export function openPresentation(session, share, { pageIndex, onAudienceChange, onError }) {
  const path = ROUTES.shareEvents(parseWebLink(share.webLink).token);
  const keys = { key: share.accessKey, presenterKey: share.presenterKey };
  const url = buildUrl(session.serverUrl.replace(/^http/, 'ws'), path, keys);
  let currentPageIndex = pageIndex;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let socket;
  let retryTimer;
  let replyTimer = null;

  function clearReplyTimer() {
    clearTimeout(replyTimer);
    replyTimer = null;
  }

  function closeSocket() {
    clearTimeout(retryTimer);
    clearReplyTimer();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    onAudienceChange(null);
    retryTimer = setTimeout(openSocket, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function sendCommand(command) {
    socket.send(JSON.stringify({ ...command, pageIndex: currentPageIndex }));
    replyTimer ??= setTimeout(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function handleEvent(event) {
    clearReplyTimer();
    const errorCode = getFatalErrorCode(event);
    if (errorCode) {
      closeSocket();
      onError(createApiError(errorCode));
    } else if (event.type === 'audience') {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      onAudienceChange(event.viewerCount);
    }
  }

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => sendCommand({ type: 'present', sessionToken: session.token });
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = scheduleReconnect;
    replyTimer = setTimeout(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function turnToPage(newPageIndex) {
    if (newPageIndex === currentPageIndex) return;
    currentPageIndex = newPageIndex;
    if (socket.readyState === WebSocket.OPEN) sendCommand({ type: 'turn' });
  }

  // After a close without `stop`, the server waits for a reconnect before it tells the readers.
  function stopPresenting() {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ type: 'stop' }));
    closeSocket();
  }

  openSocket();
  return { turnToPage, stopPresenting };
}
