import { openPresentation } from './presentationService';

const SESSION = { serverUrl: 'https://snipfold.test', token: 'session' };
const SHARE = { webLink: 'https://links.test/v/abc', accessKey: 'a', presenterKey: 'p' };

let sockets;
let listeners;
let presentation;

class FakeWebSocket {
  static OPEN = 1;
  messages = [];
  close = jest.fn(() => (this.readyState = 3));

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.messages.push(JSON.parse(text));
  }

  acceptConnection() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.receiveEvent({ type: 'audience', viewerCount: 2 });
  }

  receiveEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  listeners = { onAudienceChange: jest.fn(), onError: jest.fn() };
  presentation = openPresentation(SESSION, SHARE, { pageIndex: 1, ...listeners });
  sockets[0].acceptConnection();
});

afterEach(() => jest.useRealTimers());

test('the socket connects to the session’s server, not the link’s host', () => {
  expect(sockets[0].url).toBe('wss://snipfold.test/shares/abc/events?key=a&presenterKey=p');
});

test('onAudienceChange gets the viewer count, and null while disconnected', () => {
  sockets[0].onclose();

  expect(listeners.onAudienceChange.mock.calls).toEqual([[2], [null]]);
});

test('a reconnect presents the page that was turned to while disconnected', () => {
  sockets[0].onclose();

  presentation.turnToPage(4);
  jest.advanceTimersByTime(500);
  sockets[1].acceptConnection();

  expect(sockets[1].messages).toEqual([{ type: 'present', sessionToken: 'session', pageIndex: 4 }]);
});

test('a turn without a reply causes a reconnect', () => {
  presentation.turnToPage(2);

  jest.advanceTimersByTime(10_500);

  expect(sockets).toHaveLength(2);
});

test('a refusal ends the presentation without a reconnect', () => {
  sockets[0].receiveEvent({ type: 'error', code: 'not_presenting' });
  jest.runAllTimers();

  expect(listeners.onError.mock.calls).toMatchObject([[{ code: 'not_presenting' }]]);
  expect(sockets).toHaveLength(1);
});

test('stopping sends the stop command', () => {
  presentation.stopPresenting();

  expect(sockets[0].messages.at(-1)).toEqual({ type: 'stop' });
});

test('stopping cancels a pending reconnect', () => {
  sockets[0].onclose();

  presentation.stopPresenting();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
