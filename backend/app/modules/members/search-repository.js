import { existingMembers } from './repository.js';

// Sorts after every character, so that a range up to it holds all that start with a prefix.
const LAST_CHARACTER = '\u{10FFFF}';

const startsWith = (column, prefix) => (eb) =>
  eb(column, '>=', prefix).and(column, '<', prefix + LAST_CHARACTER);

/** Only members who are not deleted have a number, and its index is far smaller than the table. */
export async function countMembers(connection) {
  const counted = connection
    .selectFrom('members')
    .select((eb) => eb.fn.count('memberNumber').as('n'));
  return (await counted.executeTakeFirst()).n;
}

/** Counts only as far as `limit`, which keeps it quick for a prefix such as "a". */
export async function countNameWords(connection, prefix, limit) {
  const words = connection
    .selectFrom('memberNameWords')
    .select('word')
    .where(startsWith('word', prefix));
  const counted = connection
    .selectFrom(words.limit(limit).as('words'))
    .select((eb) => eb.fn.countAll().as('n'));
  return (await counted.executeTakeFirst()).n;
}

// The three lists give each row the `sortKey` that, with its id, places it in that list.

export const listNewestMembers = (connection, { cursor, limit }) =>
  existingMembers(connection)
    .select('id as sortKey')
    .$if(Boolean(cursor), (query) => query.where('id', '<', cursor[1]))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

export const listMembersByEmail = (connection, prefix, { cursor, limit }) =>
  existingMembers(connection)
    .select('email as sortKey')
    .where(startsWith('email', prefix))
    .$if(Boolean(cursor), (query) => query.where('email', '>', cursor[0]))
    .orderBy('email')
    .limit(limit + 1)
    .execute();

/** Members with a word that starts with each of `prefixes`. The list is read along the first one. */
export function listMembersByName(connection, [leading, ...others], { cursor, limit }) {
  const ownWords = (eb, prefix) =>
    eb
      .selectFrom('memberNameWords as own')
      .select('own.word')
      .whereRef('own.memberId', '=', 'found.memberId')
      .where(startsWith('own.word', prefix));
  const page = connection
    .selectFrom('memberNameWords as found')
    .selectAll()
    .where(startsWith('found.word', leading))
    .where((eb) => eb.and(others.map((prefix) => eb.exists(ownWords(eb, prefix)))))
    // "An" finds Ana Andrade once.
    .where((eb) => eb.not(eb.exists(ownWords(eb, leading).whereRef('own.word', '<', 'found.word'))))
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple('word', 'memberId'), '>', eb.tuple(...cursor))),
    )
    .orderBy('word')
    .orderBy('memberId')
    .limit(limit + 1);
  return existingMembers(connection)
    .innerJoin(page.as('page'), 'page.memberId', 'members.id')
    .select('page.word as sortKey')
    .orderBy('page.word')
    .orderBy('page.memberId')
    .execute();
}

export const listMembersWithCode = (connection, code) =>
  existingMembers(connection)
    .where((eb) => eb('memberNumber', '=', code).or('taxIdKey', '=', code))
    .execute();
