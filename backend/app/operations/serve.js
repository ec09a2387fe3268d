import { once } from 'node:events';
import { Failure } from '#backend/cli/failure';
import { buildServer } from '#backend/http/server';
import { scheduleNightlyJob } from './nightly.js';

function explainListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE')
    return new Failure(`Port ${port} is in use. Set PORT to another.`);
  if (error.syscall) return new Failure(`Cannot listen on ${host}:${port} (${error.code}).`);
  return error;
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
    await server.close();
  }
}
