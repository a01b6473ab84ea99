import { SocketClient } from './socketClient';

let webSockets;
let client;

class FakeWebSocket {
  sentFrames = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    webSockets.push(this);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  receiveFrame(event, data) {
    this.onmessage({ data: JSON.stringify({ event, data }) });
  }
}

function acceptConnection() {
  webSockets.at(-1).onopen();
  webSockets.at(-1).receiveFrame('session:ready', {});
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  webSockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  globalThis.WebSocket = FakeWebSocket;
  webSockets = [];
  client = new SocketClient();
  client.start({ url: 'wss://nabz.test/socket', token: 'secret' });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first frame and not in the URL', () => {
  acceptConnection();

  expect(webSockets[0]).toMatchObject({
    url: 'wss://nabz.test/socket',
    sentFrames: [{ event: 'session:authenticate', data: { token: 'secret' } }],
  });
});

test('doubles the delay between attempts up to a limit', () => {
  const delays = Array.from({ length: 6 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 7500, 7500]);
});

test('returns to the shortest delay after a successful connection', () => {
  measureReconnectDelay();
  measureReconnectDelay();

  acceptConnection();

  expect(measureReconnectDelay()).toBe(500);
});

test('reconnects when a heartbeat gets no reply', async () => {
  acceptConnection();

  await jest.advanceTimersByTimeAsync(40_500);

  expect(webSockets[0].close).toHaveBeenCalled();
  expect(webSockets).toHaveLength(2);
});

test('stays connected when a heartbeat gets its reply', async () => {
  acceptConnection();
  await jest.advanceTimersByTimeAsync(25_000);

  webSockets[0].receiveFrame('request:succeeded', { requestId: 1 });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(client.isConnected()).toBe(true);
});

test('rejects a pending request when the connection drops', async () => {
  acceptConnection();
  const reply = client.sendRequest('message:send', {});

  webSockets[0].onclose({ code: 1006 });

  await expect(reply).rejects.toMatchObject({ code: 'network' });
});

test('reports an ended session and does not reconnect', () => {
  const handleSessionEnded = jest.fn();
  client.subscribe('sessionEnded', handleSessionEnded);

  webSockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(handleSessionEnded).toHaveBeenCalledTimes(1);
  expect(webSockets).toHaveLength(1);
});
