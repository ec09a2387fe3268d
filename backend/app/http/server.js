import Fastify, { LogController } from 'fastify';
import { CLUB_MOVED } from '#backend/db/database';
import { readRevision } from '#backend/db/revisions';
import { UpgradeOnlyToLive } from '#backend/live/upgrade';
import { serveMetrics } from '#backend/operations/metrics';
import { API_PREFIX, serveApi } from './api.js';
import { answerError } from './errors.js';
import { readBodiesAsJson, validateWithZod } from './read-request.js';
import { serveWebBuilds, WEB_BUILDS } from './web-builds.js';

const BODY_LIMIT_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** Builds the server without listening. `prepare` lets the stand-in add its hooks before any route. */
export async function buildServer(club, { webBuilds = WEB_BUILDS, prepare } = {}) {
  const server = Fastify({
    http: { IncomingMessage: UpgradeOnlyToLive },
    loggerInstance: club.log,
    // An address can hold what a member searched for, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: club.settings.trustProxy ?? false,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validateWithZod);
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(answerError);
  readBodiesAsJson(server);

  await prepare?.(server);
  serveMetrics(server, club);
  server.get('/health', async () => {
    if (await readRevision(club.db.read, CLUB_MOVED)) throw new Error(CLUB_MOVED);
    return { status: 'ok' };
  });
  await server.register(serveApi, { prefix: API_PREFIX, club });
  await serveWebBuilds(server, webBuilds);
  await club.events.listen();
  return server;
}
