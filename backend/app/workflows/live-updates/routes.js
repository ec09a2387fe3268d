import websocket from '@fastify/websocket';
import { forAnyone } from '#platform/http/access';
import { CLOSE, liveChannelOf } from './channel.js';

const TOKEN_TIMEOUT_MS = 10_000;
const LONGEST_MESSAGE_BYTES = 4096;

function tokenIn(message) {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return '';
  }
}

async function serveLiveChannel(api, { club }) {
  await api.register(websocket, { options: { maxPayload: LONGEST_MESSAGE_BYTES } });
  const channel = liveChannelOf(club);
  api.addHook('preClose', async () => {
    // A phone that has lost its signal would never answer a polite close, and would hold up stopping.
    for (const socket of api.websocketServer.clients) socket.terminate();
  });

  // Open to anyone, because the token comes in the first message: an address ends up in logs.
  api.get('/live', forAnyone({}, { websocket: true }), (socket) => {
    const timeout = setTimeout(() => socket.close(CLOSE.silent), TOKEN_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (message) => {
      clearTimeout(timeout);
      channel.join(socket, tokenIn(message));
    });
  });
}

/** In a scope of its own, which keeps the WebSocket plugin's hooks off every other call. */
export const liveRoutes = (api, club) => api.register(serveLiveChannel, { club });
