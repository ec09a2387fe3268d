import { randomBytes } from 'node:crypto';
import { newId } from '#backend/db/ids';
import { keptUntilRaised } from '#backend/db/kept-rows';
import { raiseRevision } from '#backend/db/revisions';
import { notFound } from '#backend/http/refusal';
import { findUnit } from '#backend/units/repository';
import { digestOf } from './digest.js';
import { findKey, findLiveKey, insertKey, saveRevocation } from './repository.js';

const PREFIX = 'till_';
const REVOCATIONS = 'till key revocations';

/** `findTillByKey(club, key)`. Revoking works at once, from any process. */
export const findTillByKey = keptUntilRaised(REVOCATIONS, (club, key) =>
  findLiveKey(club.db.read, { keyHash: digestOf(key) }),
);

/** Answers the record together with the key itself, which is not stored. */
export function addTillKey(club, unitId, label = '') {
  const key = PREFIX + randomBytes(24).toString('hex');
  const id = newId();
  return club.db.write(async (tx) => {
    if (!(await findUnit(tx, unitId))) throw notFound('There is no such unit.');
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
    await raiseRevision(tx, REVOCATIONS);
    return findKey(tx, record.id);
  });
