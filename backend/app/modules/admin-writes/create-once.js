import { advisoryLock } from '#platform/database/statement';
import { digestOf } from '#platform/digest';
import { conflict } from '#platform/errors';
import { findRequest, insertRequest } from './repository.js';
import { inOneTransaction } from './transaction.js';

const KEY_REUSED =
  'An earlier try went through, with other values. Check the list before you add this again.';

/** The response is stored with the record, so a retry gets it again and makes no second one. */
export async function createOnce(club, request, create) {
  const key = request.headers['idempotency-key'];
  if (!key) return { record: await create(club, request) };

  const sender = { adminId: request.admin.id, key };
  const digest = digestOf([request.routeOptions.url, request.params, request.body]);
  return inOneTransaction(club, async (joined, tx) => {
    await advisoryLock(tx, `request ${sender.adminId} ${key}`);
    const earlier = await findRequest(tx, sender);
    if (earlier) {
      if (earlier.digest !== digest) throw conflict('idempotency_key_reused', KEY_REUSED);
      return { record: JSON.parse(earlier.response), replayed: true };
    }
    const record = await create(joined, request);
    await insertRequest(tx, { ...sender, digest, response: JSON.stringify(record) });
    return { record };
  });
}
