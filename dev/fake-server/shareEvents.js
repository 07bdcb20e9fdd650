const { WebSocketServer } = require('ws');

const { ApiError } = require('./errors');
const { getReadableShare } = require('./store');

const EVENTS_PATH = /^\/shares\/([\w-]+)\/events$/;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const EVENT_TYPES_BY_ERROR_CODE = { passcode_required: 'locked', share_not_found: 'removed' };

function sendEvent(socket, event) {
  socket.send(JSON.stringify(event));
}

function closeWithError(socket, { code = 'invalid_message', message }) {
  const type = EVENT_TYPES_BY_ERROR_CODE[code];
  sendEvent(socket, type ? { type } : { type: 'error', code, detail: message });
  socket.close(POLICY_VIOLATION_CLOSE_CODE);
}

/** `WS /shares/{token}/events`: live updates and presentations. */
function createShareEvents(store) {
  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: 4096 });
  const sharesBySocket = new Map();
  const presentationsByShare = new Map();

  function listSockets(share) {
    return [...sharesBySocket.keys()].filter((socket) => sharesBySocket.get(socket) === share);
  }

  function broadcastEvent(share, event) {
    listSockets(share).forEach((socket) => sendEvent(socket, event));
  }

  function disconnectViewers(share, lastEvent) {
    broadcastEvent(share, lastEvent);
    listSockets(share).forEach((socket) => socket.close(POLICY_VIOLATION_CLOSE_CODE));
  }

  function reportAudience(share) {
    const presentation = presentationsByShare.get(share);
    if (!presentation) return;
    sendEvent(presentation.socket, {
      type: 'audience',
      viewerCount: listSockets(share).length - 1,
    });
  }

  function isPresenter(share, socket) {
    return presentationsByShare.get(share)?.socket === socket;
  }

  function presentPage(share, socket, pageIndex) {
    if (!share.pageImages[pageIndex]) {
      throw new ApiError(404, 'page_not_found', `pageIndex=${pageIndex} is out of range`);
    }
    presentationsByShare.set(share, { socket, pageIndex });
    broadcastEvent(share, { type: 'page', pageIndex });
  }

  function endPresentation(share) {
    presentationsByShare.delete(share);
    broadcastEvent(share, { type: 'presentation-ended' });
  }

  function assertIsOwner(share, sessionToken) {
    const email = store.emailsBySessionToken.get(sessionToken);
    if (!email) throw new ApiError(401, 'unauthorized', 'sessionToken is invalid');
    if (email !== share.ownerEmail) {
      throw new ApiError(403, 'not_owner', "Only the share's owner can present");
    }
  }

  function handleMessage(share, socket, { type, sessionToken, pageIndex }) {
    if (type === 'present') {
      assertIsOwner(share, sessionToken);
      presentPage(share, socket, pageIndex);
      reportAudience(share);
    } else if (!isPresenter(share, socket)) {
      throw new ApiError(409, 'not_presenting', 'This connection is not the presenter');
    } else if (type === 'turn') {
      presentPage(share, socket, pageIndex);
    } else if (type === 'stop') {
      endPresentation(share);
    } else {
      throw new ApiError(422, 'invalid_message', `Unknown message type=${type}`);
    }
  }

  function subscribeSocket(share, socket) {
    sharesBySocket.set(socket, share);
    const presentation = presentationsByShare.get(share);
    sendEvent(socket, {
      type: 'state',
      version: share.manifest.version,
      presentation: presentation ? { pageIndex: presentation.pageIndex } : null,
    });
    reportAudience(share);

    socket.on('message', (data) => {
      try {
        handleMessage(share, socket, JSON.parse(data));
      } catch (error) {
        closeWithError(socket, error);
      }
    });
    socket.on('close', () => {
      sharesBySocket.delete(socket);
      if (isPresenter(share, socket)) endPresentation(share);
      reportAudience(share);
    });
  }

  function handleUpgrade(request, tcpSocket, head) {
    const { pathname, searchParams } = new URL(request.url, 'ws://localhost');
    const token = pathname.match(EVENTS_PATH)?.[1];
    webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
      socket.on('error', () => socket.terminate());
      try {
        subscribeSocket(getReadableShare(store, token, searchParams.get('key')), socket);
      } catch (error) {
        closeWithError(socket, error);
      }
    });
  }

  function closeSockets() {
    webSocketServer.clients.forEach((socket) => socket.terminate());
  }

  return { broadcastEvent, closeSockets, disconnectViewers, handleUpgrade };
}

module.exports = { createShareEvents };
