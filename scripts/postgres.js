import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findPostgresProgram } from './programs.js';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throw-away PostgreSQL on loopback with its default durability, or null if none is installed. */
export async function startPostgres() {
  if (!findPostgresProgram('initdb')) return null;
  const folder = mkdtempSync(path.join(tmpdir(), 'pharmacy-club-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(findPostgresProgram(program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  call('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  const start = () => call('pg_ctl', 'start', '--wait', '-o', options, '-l', 'server.log');
  const halt = () => call('pg_ctl', 'stop', '--wait', '--mode=immediate');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      halt();
      rmSync(folder, { recursive: true });
    },
  };
}
