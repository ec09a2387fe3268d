import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { Failure } from '#backend/cli/failure';
import { copyClub } from './copy-club.js';
import { writeWholeFile } from './whole-file.js';

/** A backup is a SQLite file, from either engine. It is written afresh, so it holds no free pages. */
export async function backUp({ db }, file) {
  if (existsSync(file)) throw new Failure(`${file} already exists. Give the backup a new name.`);
  await writeWholeFile(file, (sqliteFile) =>
    db.engine === 'sqlite'
      ? sql`vacuum into ${sqliteFile}`.execute(db.read)
      : db.snapshot((source) => copyClub(source, { sqliteFile })),
  );
}
