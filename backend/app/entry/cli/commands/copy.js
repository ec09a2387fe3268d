import { CommandError } from '#platform/errors';
import { readSettings } from '#platform/settings';
import { backUp } from '../../operations/backup.js';
import { describeRestore } from '../../operations/describe-restore.js';
import { moveToPostgres } from '../../operations/move-to-postgres.js';
import { restore } from '../../operations/restore.js';
import { withExistingClub } from '../with-club.js';

export function addCopyCommands(program) {
  program
    .command('backup')
    .description('write a consistent copy of the club to a new file')
    .argument('<file>')
    .action(async (file) => {
      await withExistingClub((club) => backUp(club, file));
      console.log(file);
    });

  program
    .command('restore')
    .description('restore a backup into an empty DATA_DIR, or into an unused DATABASE_URL')
    .argument('<file>')
    .action(async (file) => {
      console.log(describeRestore(file, await restore(readSettings(process.env), file)));
    });

  program
    .command('move-to-postgres')
    .description('move the club in DATA_DIR into an unused PostgreSQL database')
    .argument('[url]', 'the database, if it is not DATABASE_URL')
    .action(async (url = process.env.DATABASE_URL) => {
      const { databaseUrl, ...sqlite } = readSettings({ ...process.env, DATABASE_URL: url });
      if (!databaseUrl)
        throw new CommandError('Name the PostgreSQL database, or set DATABASE_URL.');
      await withExistingClub((club) => moveToPostgres(club, databaseUrl), sqlite);
      console.error('The club has moved. Start the server with DATABASE_URL set.');
    });
}
