import { on, once } from 'node:events';
import WebSocket from 'ws';

/** Connects to the live channel as an app does. `next()` returns the next message but heartbeats. */
export async function connectApp(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/live`);
  const messages = on(socket, 'message');
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  async function next() {
    const message = JSON.parse((await messages.next()).value[0]);
    return message.type === 'heartbeat' ? next() : message;
  }
  return { socket, next, closed };
}
