import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they use only what Node has.

// Not `import.meta.dirname`, which a Node that is too old lacks: it must get as far as being told so.
export const ROOT = fileURLToPath(new URL('..', import.meta.url)).slice(0, -1);

export function succeeds(command, args, { env, cwd = ROOT, output = 'inherit' } = {}) {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', output, 'inherit'],
    shell: process.platform === 'win32',
  });
  return status === 0;
}

/** For a step on the way: its output is progress, so it goes to standard error. */
export function run(command, args, options) {
  if (succeeds(command, args, { ...options, output: process.stderr })) return;
  console.error(`\nThis failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}

const folders = () => process.env.PATH.split(path.delimiter);

export const findOnPath = (names, extraFolders = []) =>
  names
    .flatMap((name) => [...extraFolders, ...folders()].map((folder) => path.resolve(folder, name)))
    .find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findOnPath([
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ]);

/** Debian keeps PostgreSQL's server programs off the PATH. */
export function findPostgresProgram(name) {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => b - a) : [];
  return findOnPath(
    [name],
    versions.map((version) => path.join(debian, version, 'bin')),
  );
}
