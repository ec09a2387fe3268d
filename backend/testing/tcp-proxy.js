import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Relays connections to a loopback port, and can make them go silent without closing. */
export async function startProxy(port) {
  const pairs = [];
  let silent = false;
  const server = createServer({ allowHalfOpen: true }, (caller) => {
    const target = connect(port, '127.0.0.1');
    pairs.push([caller, target]);
    for (const socket of [caller, target]) socket.on('error', () => {});
    if (!silent) caller.pipe(target).pipe(caller);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    /** Every connection goes silent for good, and so does each new one until `resume`. */
    silence() {
      silent = true;
      for (const socket of pairs.flat()) socket.unpipe();
    },
    resume: () => (silent = false),
    close() {
      server.close();
      for (const socket of pairs.flat()) socket.destroy();
    },
  };
}
