import { once } from 'node:events';
import { CommandError } from '#platform/errors';
import { scheduleNightlyJob } from '../jobs/nightly.js';
import { buildServer } from './build-server.js';

function explainListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE')
    return new CommandError(`Port ${port} is in use. Set PORT to another.`);
  if (error.syscall) return new CommandError(`Cannot listen on ${host}:${port} (${error.code}).`);
  return error;
}

/** A connection that is kept alive after its last response would hold the server up for a minute. */
async function finishAndClose(server) {
  const sweeper = setInterval(() => server.server.closeIdleConnections(), 50);
  await server.close().finally(() => clearInterval(sweeper));
}

/** Serves until SIGINT or SIGTERM, then finishes the requests that are under way. */
export async function serveUntilStopped(club, onListening) {
  const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const server = await buildServer(club);
  try {
    const { host, port } = club.settings;
    const url = await server.listen({ host, port }).catch((error) => {
      throw explainListenError(error, club.settings);
    });
    const stopNightlyJob = scheduleNightlyJob(club);
    onListening(url);
    await stopped;
    await stopNightlyJob();
  } finally {
    await finishAndClose(server);
  }
}
