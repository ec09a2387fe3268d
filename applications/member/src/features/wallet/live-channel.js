const SIGN_IN_REFUSED = 4401;
const CONNECT_WITHIN_MS = 15_000;
// The server sends a heartbeat every 25 s. A phone that changes network is told of no close.
const MAX_SILENCE_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * Keeps a connection to the server's live channel until the function it returns is called.
 * `onRevision` hears the wallet's latest revision with every message, and null when the line drops.
 */
export function openLiveChannel({ url, token, onRevision, onRefused }) {
  let socket;
  let timer;
  let revision = null;
  let failures = 0;

  function after(delayMs, work) {
    clearTimeout(timer);
    timer = setTimeout(work, delayMs);
  }

  function hangUp() {
    clearTimeout(timer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    onRevision(null);
  }

  function reconnect() {
    hangUp();
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    // Spread out, so that a restarted server is not met by every phone at once.
    after((longest * (1 + Math.random())) / 2, connect);
  }

  function hear({ data }) {
    failures = 0;
    after(MAX_SILENCE_MS, reconnect);
    revision = JSON.parse(data).revision ?? revision;
    onRevision(revision);
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = hear;
    socket.onerror = () => {}; // A close follows every error.
    socket.onclose = ({ code }) => {
      if (code !== SIGN_IN_REFUSED) return reconnect();
      hangUp();
      return onRefused();
    };
    after(CONNECT_WITHIN_MS, reconnect);
  }

  connect();
  return hangUp;
}
