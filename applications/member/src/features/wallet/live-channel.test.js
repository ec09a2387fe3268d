// As on a phone, there is no MessageEvent until the app adds one.
delete global.MessageEvent;
const { openLiveChannel } = require('./live-channel');

// Minutes of silence cannot be waited for, so here the clock and the phone's socket are stand-ins.
let sockets;
let revisions;
let close;
const onUnauthorized = jest.fn();
const latest = () => sockets.at(-1);
const serverSends = (message) => latest().emit('message', { data: JSON.stringify(message) });
const serverCloses = (code) => latest().emit('close', { code }, CLOSED);

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

class FakeSocket extends EventTarget {
  readyState = CONNECTING;
  send = jest.fn();
  close = jest.fn();

  emit(type, fields, readyState = OPEN) {
    this.readyState = readyState;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  [sockets, revisions] = [[], []];
  jest.spyOn(global, 'WebSocket').mockImplementation(() => {
    sockets.push(new FakeSocket());
    return latest();
  });
  const onRevision = (revision) => revisions.push(revision);
  close = openLiveChannel({
    url: 'ws://127.0.0.1/live',
    token: 'secret',
    onRevision,
    onUnauthorized,
  });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('heartbeats keep the connection, and silence replaces it', async () => {
  latest().emit('open');
  serverSends({ type: 'ready', revision: 7 });
  await jest.advanceTimersByTimeAsync(50_000);
  serverSends({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(59_000);
  expect(sockets).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(2000);

  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(revisions).toEqual([7, 7, null]);
});

test('retries slow down, to at most half a minute apart', async () => {
  const waits = [];
  while (waits.length < 9) {
    const failedAt = Date.now();
    serverCloses(1006);
    await jest.advanceTimersToNextTimerAsync();
    waits.push(Date.now() - failedAt);
  }

  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits[8]).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
});

test('a rejected token is not tried again', async () => {
  serverCloses(4401);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
