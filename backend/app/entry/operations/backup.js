import { existsSync } from 'node:fs';
import { copyClub } from '#platform/database/copy-club';
import { vacuumInto } from '#platform/database/sqlite-maintenance';
import { CommandError } from '#platform/errors';
import { writeFileAtomically } from './atomic-file.js';

/** A backup is a SQLite file, from either engine. It is written afresh, so it holds no free pages. */
export async function backUp({ db }, file) {
  if (existsSync(file))
    throw new CommandError(`${file} already exists. Give the backup a new name.`);
  await writeFileAtomically(file, (sqliteFile) =>
    db.engine === 'sqlite'
      ? vacuumInto(db.read, sqliteFile)
      : db.snapshot((source) => copyClub(source, { sqliteFile })),
  );
}
