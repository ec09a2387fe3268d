import './message-event';
import ReconnectingWebSocket from 'partysocket/ws';

const UNAUTHORIZED = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s. A phone that changes network gets no close event.
const MAX_SILENCE_MS = 60_000;
const MIN_RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;

/**
 * Keeps a connection to the server's live channel, and returns a function that closes it.
 * `onRevision` gets the wallet's latest revision with every message, and null on a disconnection.
 * `onHomeUnitChanged` is also called after a gap in the connection, when that news may have been missed.
 */
export function openLiveChannel({ url, token, onRevision, onHomeUnitChanged, onUnauthorized }) {
  // Spreads the retries out, so that a restarted server is not met by every phone at once.
  const jitter = (1 + Math.random()) / 2;
  const socket = new ReconnectingWebSocket(url, null, {
    connectionTimeout: CONNECT_TIMEOUT_MS,
    minReconnectionDelay: MIN_RETRY_MS * jitter,
    maxReconnectionDelay: MAX_RETRY_MS * jitter,
    reconnectionDelayGrowFactor: 2,
    shouldReconnectOnClose: ({ code }) => code !== UNAUTHORIZED,
  });
  let revision = null;
  let silenceTimer;

  function expectMessageWithin(delayMs) {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => socket.reconnect(), delayMs);
  }

  function reportDisconnected() {
    clearTimeout(silenceTimer);
    onRevision(null);
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ token }));
    expectMessageWithin(CONNECT_TIMEOUT_MS);
  };
  socket.onmessage = ({ data }) => {
    expectMessageWithin(MAX_SILENCE_MS);
    const message = JSON.parse(data);
    const reconnected = message.type === 'ready' && revision !== null;
    if (reconnected || message.type === 'home_unit_changed') onHomeUnitChanged?.();
    revision = message.revision ?? revision;
    onRevision(revision);
  };
  socket.onclose = ({ code }) => {
    reportDisconnected();
    if (code === UNAUTHORIZED) onUnauthorized();
  };

  return () => {
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    reportDisconnected();
  };
}
