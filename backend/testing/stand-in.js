import { openClub } from '#backend/entry/open-club';
import { buildServer } from '#backend/entry/server/build-server';
import { WEB_BUILDS } from '#backend/entry/server/web-builds';
import { findAdminBy } from '#backend/modules/admins/repository';
import { addAdmin, generatePassword } from '#modules/admins';
import { createMovableClock } from '#platform/clock';
import { readSettings } from '#platform/settings';
import { createClient } from './client.js';
import { createSandbox } from './databases.js';
import { addFaultSwitch } from './faults.js';

const ADMIN_EMAIL = 'admin@example.com';

/** Fails any response that is not what the OpenAPI document promises. */
const checkedSerializer =
  ({ schema }) =>
  (response) => {
    const json = JSON.stringify(response);
    schema.parse?.(JSON.parse(json));
    return json;
  };

/**
 * The real backend on a loopback port, on a throw-away SQLite database unless `env` names another, with a
 * movable clock and the fault switch. `serve` has neither.
 */
export async function startStandIn({ env, demo = false, logStream } = {}) {
  const clock = createMovableClock();
  const sandbox = env?.DATA_DIR ? null : await createSandbox();
  const settings = readSettings({
    PORT: 0,
    DATA_DIR: sandbox?.env.DATA_DIR,
    CLUB_TIME_ZONE: 'UTC',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    ...env,
  });
  const club = await openClub({ ...settings, demo }, { clock, logStream });
  const routes = [];
  const server = await buildServer(club, {
    webBuilds: { ...WEB_BUILDS, member: process.env.MEMBER_WEB_DIR ?? WEB_BUILDS.member },
    prepare(root) {
      root.setSerializerCompiler(checkedSerializer);
      root.addHook('onRoute', (route) => routes.push(route));
      addFaultSwitch(root, clock);
    },
  });

  const admin =
    (await findAdminBy(club.db.read, 'email', ADMIN_EMAIL)) ??
    (await addAdmin(club, ADMIN_EMAIL, generatePassword()));
  // Issued afresh each time, so that moving the clock does not sign the tests out.
  server.get('/stand-in/admin-token', () => ({ token: club.tokens.issue('admin', admin) }));

  // A call that a fault left hanging would keep the server from closing.
  const sockets = [];
  server.server.on('connection', (socket) => sockets.push(socket));

  const url = await server.listen({ host: '127.0.0.1', port: settings.port });
  return {
    ...createClient(url),
    club,
    clock,
    server,
    routes,
    async close() {
      // Requests that are cut off here go on to fail, which is no news.
      club.log.level = 'silent';
      const closed = server.close();
      for (const socket of sockets) socket.destroy();
      await closed;
      await club.close();
      await sandbox?.remove();
    },
  };
}
