import { parseArgs } from 'node:util';
import { install } from './install.js';
import { startPostgres } from './postgres.js';
import { findChromium, succeeds } from './programs.js';

// `--all` is for CI: it adds the slow packaging suite, and a suite that cannot run is a failure.
const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values;

await install();
await import('./build.js');

const postgres = process.env.TEST_DATABASE_URL ? null : await startPostgres();
const env = {
  TEST_DATABASE_URL: process.env.TEST_DATABASE_URL ?? postgres?.url,
  CHROMIUM_PATH: findChromium(),
};

const suites = [
  { name: 'lint', command: 'npm run lint' },
  { name: 'backend', command: 'npx vitest run' },
  { name: 'app, as iOS and as Android', command: 'npm test -w applications/member' },
  env.CHROMIUM_PATH && { name: 'browser', command: 'npx playwright test' },
  all && { name: 'packaging', command: 'npx vitest run --config packaging-tests/vitest.config.js' },
].filter(Boolean);

const skipped = [
  !env.TEST_DATABASE_URL && 'backend on PostgreSQL (install it, or set TEST_DATABASE_URL)',
  !env.CHROMIUM_PATH && 'browser (install Chromium, or set CHROMIUM_PATH)',
].filter(Boolean);

const failed = suites.filter(({ name, command }) => {
  console.log(`\n== ${name}`);
  const [program, ...args] = command.split(' ');
  return !succeeds(program, args, { env });
});
postgres?.remove();

console.log();
for (const suite of suites)
  console.log(`${failed.includes(suite) ? 'FAILED' : 'ok'}: ${suite.name}`);
for (const name of skipped) console.log(`SKIPPED: ${name}`);
console.log(
  `Suites: ${suites.length - failed.length} passed, ${failed.length} failed, ${skipped.length} skipped`,
);
process.exitCode = failed.length > 0 || (all && skipped.length > 0) ? 1 : 0;
