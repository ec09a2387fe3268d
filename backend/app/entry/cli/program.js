import { existsSync, readFileSync } from 'node:fs';
import { Command } from 'commander';
import { isDatabaseAway, isDiskFull } from '#platform/database/database';
import { ApiError, CommandError } from '#platform/errors';
import { addAdminCommand } from './commands/admin.js';
import { addAuditCommand } from './commands/audit.js';
import { addCopyCommands } from './commands/copy.js';
import { addDemoCommand } from './commands/demo.js';
import { addImportCommand } from './commands/import.js';
import { addServeCommand } from './commands/serve.js';
import { addTillKeyCommand } from './commands/till-key.js';

const COMMANDS = [
  addServeCommand,
  addDemoCommand,
  addImportCommand,
  addTillKeyCommand,
  addAdminCommand,
  addAuditCommand,
  addCopyCommands,
];

function explain(error) {
  if (error instanceof CommandError || error instanceof ApiError) return error.message;
  if (isDiskFull(error)) return `The disk is full or cannot be written: ${error.message}.`;
  if (isDatabaseAway(error)) return `Cannot reach the database: ${error.message || error.code}.`;
  // The system's and the databases' own words name the file, the user or the right that is missing.
  return error.syscall || error.severity || /^SQLITE_/.test(error.code)
    ? error.message
    : error.stack;
}

export async function runProgram(argv) {
  const { version, description } = JSON.parse(
    readFileSync(new URL('../../../../package.json', import.meta.url)),
  );
  const program = new Command('pharmacy-club').description(description).version(version);
  program.showHelpAfterError('Add --help to see how it is used.');
  for (const addCommand of COMMANDS) addCommand(program);
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await program.parseAsync(argv);
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}
