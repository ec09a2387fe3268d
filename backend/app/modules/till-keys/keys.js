import { randomBytes } from 'node:crypto';
import { findUnit, NO_SUCH_UNIT } from '#modules/units';
import { newId } from '#platform/database/ids';
import { cachedByRevision } from '#platform/database/revision-cache';
import { incrementRevision } from '#platform/database/revisions';
import { digestOf } from '#platform/digest';
import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { presentTillKey } from './present.js';
import { findKey, findLiveKey, insertKey, listKeys, saveRevocation } from './repository.js';

const PREFIX = 'till_';
const EVERY_KEY = 1_000_000;
const REVOCATIONS = 'till key revocations';

/** `findTillByKey(club, key)`. Revoking works at once, from any process. */
export const findTillByKey = cachedByRevision(REVOCATIONS, (club, key) =>
  findLiveKey(club.db.read, { keyHash: digestOf(key) }),
);

/** Returns the record together with the key itself, which is not stored. */
export function addTillKey(club, unitId, label = '') {
  const key = PREFIX + randomBytes(24).toString('hex');
  const id = newId();
  return club.db.write(async (tx) => {
    if (!(await findUnit(tx, unitId))) throw notFound(NO_SUCH_UNIT);
    const createdAt = club.clock.now();
    await insertKey(tx, {
      id,
      unitId,
      label,
      keyHash: digestOf(key),
      hint: key.slice(-4),
      createdAt,
    });
    return { ...(await findKey(tx, id)), key };
  });
}

/** Takes the key itself too, for when a key has leaked and nobody knows its id. */
export const revokeTillKey = (club, idOrKey) =>
  club.db.write(async (tx) => {
    const record = idOrKey.startsWith(PREFIX)
      ? await findKey(tx, digestOf(idOrKey), 'keyHash')
      : await findKey(tx, idOrKey);
    if (!record) throw notFound('There is no such till key.');
    await saveRevocation(tx, record.id, club.clock.now());
    await incrementRevision(tx, REVOCATIONS);
    return { ...(await findKey(tx, record.id)), wasRevoked: record.revokedAt !== null };
  });

export async function getTillKeys({ db }, query) {
  const keys = await listKeys(db.read, query);
  return toPage(keys, query.limit, ({ createdAt, id }) => [createdAt, id], presentTillKey);
}

export const listAllTillKeys = async (connection, unitId) =>
  (await listKeys(connection, { unitId, limit: EVERY_KEY })).map(presentTillKey);
