import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createClient } from './client.js';

export const BIN = path.join(import.meta.dirname, '../bin/pharmacy-club.js');

const environmentOf = (sandbox, env) => ({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMITS: 'off',
  LOG_LEVEL: 'error',
  ...sandbox.env,
  ...env,
});

/** Runs `pharmacy-club` on the club in `sandbox`. Returns `{ code, stdout, stderr }`. */
export function runCommand(sandbox, args, { env, bin = BIN } = {}) {
  const options = { cwd: sandbox.folder, env: environmentOf(sandbox, env), maxBuffer: 2 ** 26 };
  return new Promise((resolve) => {
    execFile(process.execPath, [bin, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? (error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Creates an administrator as an operator would, and returns their token. */
export async function signInNewAdmin(sandbox, url, options) {
  const email = `admin-${crypto.randomUUID()}@example.com`;
  const password = (await runCommand(sandbox, ['admin', 'add', email], options)).stdout.trim();
  return (await createClient(url).anyone.post('/admin/sign-in', { email, password })).token;
}

/** Starts `pharmacy-club serve` as its own process, with a client that is signed in to manage it. */
export async function startServer(sandbox, { env, bin = BIN, command = [process.execPath] } = {}) {
  const child = spawn(command[0], [...command.slice(1), bin, 'serve'], {
    cwd: sandbox.folder,
    env: environmentOf(sandbox, env),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const exited = once(child, 'close');
  const [url] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => []),
  ]);
  if (!url) throw new Error(`The server did not start:\n${log}`);
  return {
    ...createClient(url, { adminToken: await signInNewAdmin(sandbox, url, { env, bin }) }),
    pid: child.pid,
    log: () => log,
    /** A limit on file size fails a write as a full disk does, and needs no rights. Linux only. */
    setDiskFull: (isFull) =>
      execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${isFull ? 1 : 'unlimited'}:`]),
    /** Returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
