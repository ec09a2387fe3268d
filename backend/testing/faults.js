import { setTimeout } from 'node:timers/promises';
import { ApiError } from '#platform/errors';

const STATUS_WORDS = {
  401: ['unauthenticated', 'Please sign in again.'],
  409: ['conflict', 'Something has changed. Try again.'],
};

/**
 * The stand-in's switch. A fault is `{ method?, path?, times?, delayMs?, status?, code?, message?,
 * timeout?, dropReply? }`: `path` is any part of the address, `times` defaults to always, `timeout`
 * never answers, and `dropReply` does the work and then cuts the connection.
 */
export function addFaultSwitch(server, clock) {
  let faults = [];
  server.decorateRequest('fault', null);

  server.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/api/') || request.method === 'OPTIONS') return;
    const fault = faults.find(
      ({ method = request.method, path = '', times = 1 }) =>
        times > 0 && method === request.method && request.url.includes(path),
    );
    if (!fault) return;
    if (fault.times) fault.times -= 1;
    request.fault = fault;
    if (fault.timeout) reply.hijack();
    if (fault.status) {
      const [code, message] = STATUS_WORDS[fault.status] ?? [
        'server_error',
        'Something went wrong.',
      ];
      throw new ApiError(fault.status, fault.code ?? code, fault.message ?? message);
    }
  });

  // The response is held back after it was worked out, as a slow network would hold it.
  server.addHook('onSend', async ({ fault, raw }) => {
    if (fault?.delayMs) await setTimeout(fault.delayMs);
    if (fault?.dropReply) raw.socket.destroy();
  });

  server.put('/stand-in/faults', ({ body }) => (faults = body));
  server.put('/stand-in/clock', ({ body }) => {
    if (body.now) clock.set(body.now);
    else if (body.advanceMs) clock.advance(body.advanceMs);
    else clock.reset();
    return { now: new Date(clock.now()).toISOString() };
  });
}
