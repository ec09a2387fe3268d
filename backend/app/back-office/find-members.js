import { toInstant } from '#backend/http/answers';
import { toPage } from '#backend/http/paging';
import { compactCode } from '#shared/text';
import { wordsOfName } from './member-names.js';
import {
  countNameWords,
  listMembersByEmail,
  listMembersByName,
  listMembersWithCode,
  listNewestMembers,
} from './member-repository.js';

const MOST_WORDS = 6;
const COMMON_WORD = 10_000;

const present = ({ id, memberNumber, name, email, createdAt }) => ({
  id,
  memberNumber,
  name,
  email,
  createdAt: toInstant(createdAt),
});

async function rarestFirst(session, words) {
  const counts = new Map();
  for (const word of words) counts.set(word, await countNameWords(session, word, COMMON_WORD));
  return words.toSorted((a, b) => counts.get(a) - counts.get(b) || b.length - a.length);
}

async function listFor(session, q, page) {
  if (q === '') return listNewestMembers(session, page);
  if (q.includes('@')) return listMembersByEmail(session, q.toLowerCase(), page);
  const words = await rarestFirst(session, wordsOfName(q).slice(0, MOST_WORDS));
  return words.length > 0 ? listMembersByName(session, words, page) : [];
}

/** Every way of finding a member reads an index, never the table. A whole number or tax ID leads. */
export async function findMembers({ db }, { q, ...page }) {
  const exact = await listMembersWithCode(db.read, compactCode(q));
  const listed = await listFor(db.read, q, page);
  const { items, nextCursor } = toPage(listed, page.limit, ({ sortKey, id }) => [sortKey, id]);
  const others = items.filter(({ id }) => !exact.some((member) => member.id === id));
  return { items: [...(page.cursor ? [] : exact), ...others].map(present), nextCursor };
}
