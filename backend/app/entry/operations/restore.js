import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { readValues } from '#platform/club-values-repository';
import { copyClub } from '#platform/database/copy-club';
import { openDatabase, sqliteFileIn } from '#platform/database/database';
import { migrate } from '#platform/database/migrate';
import { isIntact } from '#platform/database/sqlite-maintenance';
import { CommandError } from '#platform/errors';
import { withScratchFile, writeFileAtomically } from './atomic-file.js';

async function openChecked(sqliteFile, backup) {
  let db;
  try {
    db = openDatabase({ sqliteFile });
    if ((await isIntact(db.read)) && (await readValues(db.read)).secret) return db;
  } catch (error) {
    if (!/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) throw error;
  }
  await db?.close();
  throw new CommandError(
    `${backup} is damaged, or is not a backup of a club. Nothing was changed.`,
  );
}

/** Works on a copy, so that the backup itself is never migrated or otherwise touched. */
async function withCopyOf(backup, scratch, work) {
  await pipeline(createReadStream(backup), createWriteStream(scratch));
  const db = await openChecked(scratch, backup);
  try {
    await migrate(db);
    await work?.(db);
  } finally {
    await db.close();
  }
}

export async function restore({ dataDir, databaseUrl }, backup) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) {
    return withScratchFile(path.join(dataDir, `restore.${process.pid}.partial`), (scratch) =>
      withCopyOf(backup, scratch, (db) => copyClub(db.read, { databaseUrl })),
    );
  }
  const file = sqliteFileIn(dataDir);
  // A log left by another database would be replayed over the restored one.
  if (existsSync(file) || existsSync(`${file}-wal`)) {
    throw new CommandError(`${dataDir} already holds a club. Set DATA_DIR to an empty folder.`);
  }
  return writeFileAtomically(file, (scratch) => withCopyOf(backup, scratch));
}
