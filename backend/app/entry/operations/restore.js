import { randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { listAdmins } from '#modules/admins';
import { deleteLapsedResetCodes } from '#modules/members';
import { listAllTillKeys } from '#modules/till-keys';
import { systemClock } from '#platform/clock';
import { deleteValue, readValues, saveValue } from '#platform/club-values-repository';
import { copyToPostgres } from '#platform/database/copy-to-postgres';
import { openDatabase, sqliteFileIn } from '#platform/database/database';
import { migrate } from '#platform/database/migrate';
import { isIntact } from '#platform/database/sqlite-maintenance';
import { CommandError } from '#platform/errors';
import { withScratchFile, writeFileAtomically } from './atomic-file.js';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

async function openChecked(sqliteFile, backup, checks) {
  let db;
  try {
    db = openDatabase({ sqliteFile });
    if ((await isIntact(db.read, checks)) && (await readValues(db.read)).secret) return db;
  } catch (error) {
    if (!/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) throw error;
  }
  await db?.close();
  throw new CommandError(
    `${backup} is damaged, or is not a backup of a club. Nothing was changed.`,
  );
}

/** The backup knows nothing of tokens and codes that were ended after it, so all of them end. */
const endEverySignIn = (db) =>
  db.write(async (tx) => {
    await saveValue(tx, 'signingKey', randomBytes(32).toString('base64url'));
    await deleteLapsedResetCodes(tx, Number.MAX_SAFE_INTEGER);
    await deleteValue(tx, 'backupTakenAt');
    await saveValue(tx, 'restoredAt', String(systemClock.now()));
  });

async function listAccessToReview(db) {
  const keys = await listAllTillKeys(db.read);
  return {
    tillKeys: keys.filter(({ revokedAt }) => !revokedAt),
    admins: await listAdmins(db.read),
  };
}

/** Works on a copy, so that the backup itself is never migrated or otherwise touched. */
async function restoreThrough(scratch, backup, databaseUrl) {
  await pipeline(
    createReadStream(backup, { highWaterMark: COPY_CHUNK_BYTES }),
    createWriteStream(scratch),
  );
  const db = await openChecked(scratch, backup, { indexesToo: !databaseUrl });
  try {
    await migrate(db);
    const { backupTakenAt } = await readValues(db.read);
    await endEverySignIn(db);
    if (databaseUrl) await db.snapshot((source) => copyToPostgres(source, databaseUrl));
    return { backupTakenAt, ...(await listAccessToReview(db)) };
  } finally {
    await db.close();
  }
}

/** Returns `{backupTakenAt, tillKeys, admins}`. Version 1.0.0 did not date its backups. */
export async function restore({ dataDir, databaseUrl }, backup) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) {
    return withScratchFile(dataDir, (scratch) => restoreThrough(scratch, backup, databaseUrl));
  }
  const file = sqliteFileIn(dataDir);
  // A log left by another database would be replayed over the restored one.
  if (existsSync(file) || existsSync(`${file}-wal`)) {
    throw new CommandError(`${dataDir} already holds a club. Set DATA_DIR to an empty folder.`);
  }
  return writeFileAtomically(file, (scratch) => restoreThrough(scratch, backup));
}
