import Fastify, { LogController } from 'fastify';
import { privacyPage } from '#modules/privacy';
import { applyRateSettings } from '#modules/programme';
import { sendError } from '#platform/http/error-handler';
import { readBodiesAsJson, validateWithZod } from '#platform/http/read-request';
import { UpgradeOnlyToLive } from '#workflows/live-updates';
import { startBackgroundTasks } from '../jobs/background-tasks.js';
import { API_PREFIX, serveApi } from './api.js';
import { checkHealth } from './health.js';
import { serveMetrics } from './metrics.js';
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
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validateWithZod);
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(sendError);
  readBodiesAsJson(server);

  await prepare?.(server);
  serveMetrics(server, club);
  server.get('/health', () => checkHealth(club));
  await server.register(serveApi, { prefix: API_PREFIX, club });
  await server.register(privacyPage, { club });
  await serveWebBuilds(server, webBuilds);
  await applyRateSettings(club);
  await club.events.listen();
  server.addHook('onClose', await startBackgroundTasks(club));
  return server;
}
