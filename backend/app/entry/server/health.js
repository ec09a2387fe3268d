import { statfs } from 'node:fs/promises';
import { deleteValue, saveValue } from '#platform/club-values-repository';
import { CLUB_MOVED } from '#platform/database/database';
import { readRevision } from '#platform/database/revisions';

// More than a sale writes, so that health does not return before sales do.
const PROBE_BYTES = 256 * 1024;

async function isLowOnSpace({ db, settings }) {
  if (db.engine !== 'sqlite') return false;
  const { bavail, bsize } = await statfs(settings.dataDir);
  return bavail * bsize < PROBE_BYTES;
}

async function probeStorage(db) {
  await db.write((tx) => saveValue(tx, 'storageProbe', ' '.repeat(PROBE_BYTES)));
  await db.write((tx) => deleteValue(tx, 'storageProbe'));
  db.ranOutOfSpace = false;
}

/** Throws what a caller would meet: a lost database, a club that has moved, or a full disk. */
export async function checkHealth(club) {
  if (await readRevision(club.db.read, CLUB_MOVED)) throw new Error(CLUB_MOVED);
  if (club.db.ranOutOfSpace || (await isLowOnSpace(club))) await probeStorage(club.db);
  return { status: 'ok' };
}
