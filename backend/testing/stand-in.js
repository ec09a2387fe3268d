import { addAdmin, generatePassword } from '#backend/accounts/admins';
import { findAdminBy } from '#backend/accounts/admin-repository';
import { createMovableClock } from '#backend/club/movable-clock';
import { openClub } from '#backend/club/open-club';
import { readSettings } from '#backend/club/settings';
import { IN_MEMORY } from '#backend/db/sqlite';
import { buildServer } from '#backend/http/server';
import { WEB_BUILDS } from '#backend/http/web-builds';
import { createClient } from './client.js';
import { addFaultSwitch } from './faults.js';

const ADMIN_EMAIL = 'admin@example.com';

/** Fails any answer that is not what the OpenAPI document promises. */
const checkedSerializer =
  ({ schema }) =>
  (answer) => {
    const json = JSON.stringify(answer);
    schema.parse?.(JSON.parse(json));
    return json;
  };

/**
 * The real backend on a loopback port, on an in-memory database unless `env` names another, with a
 * movable clock and the fault switch. `serve` has neither.
 */
export async function startStandIn({ env, demo = false, logStream } = {}) {
  const clock = createMovableClock();
  const settings = readSettings({
    PORT: 0,
    DATA_DIR: IN_MEMORY,
    CLUB_TIME_ZONE: 'UTC',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    ...env,
  });
  const club = await openClub({ ...settings, demo }, { clock, logStream });
  const server = await buildServer(club, {
    webBuilds: { ...WEB_BUILDS, member: process.env.MEMBER_WEB_DIR ?? WEB_BUILDS.member },
    prepare(root) {
      root.setSerializerCompiler(checkedSerializer);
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
    async close() {
      // Requests that are cut off here go on to fail, which is no news.
      club.log.level = 'silent';
      const closed = server.close();
      for (const socket of sockets) socket.destroy();
      await closed;
      await club.close();
    },
  };
}
