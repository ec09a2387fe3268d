import websocket from '@fastify/websocket';
import { forAnyone } from '#backend/http/access';
import { CLOSE, LiveChannel } from './channel.js';

const TOKEN_PATIENCE_MS = 10_000;
const LONGEST_MESSAGE_BYTES = 4096;
const HEARTBEAT_MS = 25_000;

function tokenIn(message) {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return '';
  }
}

async function serveLiveChannel(api, { club }) {
  await api.register(websocket, { options: { maxPayload: LONGEST_MESSAGE_BYTES } });
  const channel = new LiveChannel(club);
  // The next beat is timed from the end of this one, so that beats never overlap.
  const heartbeat = setTimeout(async () => {
    await channel.beat();
    heartbeat.refresh();
  }, HEARTBEAT_MS).unref();
  api.addHook('preClose', async () => {
    clearTimeout(heartbeat);
    // A phone that has lost its signal would never answer a polite close, and would hold up stopping.
    for (const socket of api.websocketServer.clients) socket.terminate();
  });

  // Open to anyone, because the token comes in the first message: an address ends up in logs.
  api.get('/live', forAnyone({}, { websocket: true }), (socket) => {
    const patience = setTimeout(() => socket.close(CLOSE.silent), TOKEN_PATIENCE_MS);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', (message) => {
      clearTimeout(patience);
      channel.join(socket, tokenIn(message));
    });
  });
}

/** In a scope of its own, which keeps the WebSocket plugin's hooks off every other call. */
export const liveRoutes = (api, club) => api.register(serveLiveChannel, { club });
