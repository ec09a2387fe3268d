import { insertRows, isOneOf } from '#platform/database/many-rows';
import { forUpdate, statement } from '#platform/database/statement';
import { retiredDigestOf } from './card-numbers.js';
import { wordsOfName } from './name-words.js';
import { existingMembers } from './repository.js';

function lookUpBy(column, finish = (db, select) => select) {
  const query = statement((db, { values }) =>
    finish(db, existingMembers(db).where(isOneOf(db, column, values))),
  );
  return async (connection, values) => {
    const rows = await query.all(connection, { values: JSON.stringify(values.filter(Boolean)) });
    return new Map(rows.map((row) => [row[column], row]));
  };
}

export const findMembersByNumbers = lookUpBy('memberNumber');
export const lockMembersByNumbers = lookUpBy('memberNumber', forUpdate);
export const findMembersByEmails = lookUpBy('email');
export const findMembersByTaxIdKeys = lookUpBy('taxIdKey');

const retiredAmong = statement((db, { digests }) =>
  db
    .selectFrom('retiredMemberNumbers')
    .select('digest')
    .where(isOneOf(db, 'digest', digests)),
);

export async function findRetiredNumbers(connection, numbers) {
  const byDigest = new Map(numbers.map((number) => [retiredDigestOf(number), number]));
  const rows = await retiredAmong.all(connection, {
    digests: JSON.stringify([...byDigest.keys()]),
  });
  return new Set(rows.map(({ digest }) => byDigest.get(digest)));
}

const insertMembers = insertRows('members', [
  'id',
  'memberNumber',
  'name',
  'email',
  'birthDate',
  'taxId',
  'taxIdKey',
  'homeUnitId',
  'termsVersion',
  'termsAcceptedAt',
  'revision',
  'pointsBalance',
  'cashbackBalance',
  'cashbackEarnedTotal',
  'cashbackEarnedCarried',
  'nextExpiryAt',
  'createdAt',
]);

const insertNameWords = insertRows('memberNameWords', ['word', 'memberId']);

const NO_CONSENT = { termsVersion: 0, termsAcceptedAt: 0 };

export async function insertUnclaimedMembers(tx, members) {
  await insertMembers(
    tx,
    members.map((member) => ({ ...member, ...NO_CONSENT })),
  );
  await insertNameWords(
    tx,
    members.flatMap(({ id, name }) => wordsOfName(name).map((word) => ({ word, memberId: id }))),
  );
}
