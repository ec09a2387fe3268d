import { openLiveChannel } from './live-channel';

// Minutes of silence cannot be waited for, so here the clock and the phone's socket are stand-ins.
let sockets;
let heard;
let close;
const onRefused = jest.fn();
const latest = () => sockets.at(-1);
const serverSends = (message) => latest().onmessage({ data: JSON.stringify(message) });

beforeEach(() => {
  jest.useFakeTimers();
  [sockets, heard] = [[], []];
  jest.spyOn(global, 'WebSocket').mockImplementation(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return latest();
  });
  const onRevision = (revision) => heard.push(revision);
  close = openLiveChannel({ url: 'ws://127.0.0.1/live', token: 'secret', onRevision, onRefused });
});

afterEach(() => {
  close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('heartbeats keep the connection, and silence replaces it', () => {
  serverSends({ type: 'ready', revision: 7 });
  jest.advanceTimersByTime(50_000);
  serverSends({ type: 'heartbeat' });
  jest.advanceTimersByTime(59_000);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(2000);

  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(heard).toEqual([7, 7, null]);
});

test('retries slow down, to at most half a minute apart', () => {
  const waits = Array.from({ length: 9 }, () => {
    const failedAt = Date.now();
    latest().onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAt;
  });

  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits[8]).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
});

test('a refused token is not tried again', () => {
  latest().onclose({ code: 4401 });
  jest.advanceTimersByTime(600_000);

  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
