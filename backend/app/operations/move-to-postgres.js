import { sql } from 'kysely';
import { saveValue } from '#backend/club/repository';
import { CLUB_MOVED } from '#backend/db/database';
import { raiseRevision } from '#backend/db/revisions';
import { copyClub, listTables } from './copy-club.js';

/** A server left running on the old file must refuse a sale, not keep it where nobody will look. */
async function freeze(tx, now) {
  await saveValue(tx, 'movedAt', new Date(now).toISOString());
  await raiseRevision(tx, CLUB_MOVED);
  for (const { name } of await listTables()) {
    for (const change of ['insert', 'update', 'delete']) {
      await sql`create trigger ${sql.id(`moved_${name}_${change}`)} before ${sql.raw(change)}
        on ${sql.table(name)} begin select raise(abort, ${sql.lit(CLUB_MOVED)}); end`.execute(tx);
    }
  }
}

/** Holds SQLite's write lock throughout, so that no change can fall between the two databases. */
export async function moveToPostgres({ db, clock }, databaseUrl) {
  await db.write(async (tx) => {
    await copyClub(tx, { databaseUrl });
    await freeze(tx, clock.now());
  });
}
