import { toPage } from '#platform/http/paging';
import { toInstant } from '#platform/http/responses';
import { withoutSymbology } from '#shared/barcode';
import { compactCode } from '#shared/text';
import { wordsOfName } from './name-words.js';
import {
  countNameWords,
  listMembersByEmail,
  listMembersByName,
  listMembersWithCode,
  listNewestMembers,
} from './search-repository.js';

const MAX_WORDS = 6;
const COMMON_WORD = 10_000;

const present = ({ id, memberNumber, name, email, createdAt }) => ({
  id,
  memberNumber,
  name,
  email,
  createdAt: toInstant(createdAt),
});

async function rarestFirst(connection, words) {
  const counts = new Map();
  for (const word of words) counts.set(word, await countNameWords(connection, word, COMMON_WORD));
  return words.toSorted((a, b) => counts.get(a) - counts.get(b) || b.length - a.length);
}

async function listFor(connection, q, page) {
  if (q === '') return listNewestMembers(connection, page);
  if (q.includes('@')) return listMembersByEmail(connection, q.toLowerCase(), page);
  const words = await rarestFirst(connection, wordsOfName(q).slice(0, MAX_WORDS));
  return words.length > 0 ? listMembersByName(connection, words, page) : [];
}

/** Every way of finding a member reads an index, never the table. A whole number or tax ID leads. */
export async function searchMembers({ db }, { q, ...page }) {
  const exact = await listMembersWithCode(db.read, compactCode(withoutSymbology(q)));
  const listed = await listFor(db.read, q, page);
  const { items, nextCursor } = toPage(listed, page.limit, ({ sortKey, id }) => [sortKey, id]);
  const others = items.filter(({ id }) => !exact.some((member) => member.id === id));
  return { items: [...(page.cursor ? [] : exact), ...others].map(present), nextCursor };
}
