import { toInstant } from '#backend/http/answers';
import { toPage } from '#backend/http/paging';
import { compactCode } from '#shared/text';
import { wordsOfName } from './member-names.js';
import {
  listMembersByEmail,
  listMembersByName,
  listMembersWithCode,
  listNewestMembers,
} from './member-repository.js';

const MOST_WORDS = 6;

const present = ({ id, memberNumber, name, email, createdAt }) => ({
  id,
  memberNumber,
  name,
  email,
  createdAt: toInstant(createdAt),
});

function listFor(session, q, page) {
  if (q === '') return listNewestMembers(session, page);
  if (q.includes('@')) return listMembersByEmail(session, q.toLowerCase(), page);
  // The longest word is likely to be the rarest, which makes it the quickest to read along.
  const words = wordsOfName(q).sort((a, b) => b.length - a.length);
  return words.length > 0 ? listMembersByName(session, words.slice(0, MOST_WORDS), page) : [];
}

/** Every way of finding a member reads an index, never the table. A whole number or tax ID leads. */
export async function findMembers({ db }, { q, ...page }) {
  const exact = await listMembersWithCode(db.read, compactCode(q));
  const listed = await listFor(db.read, q, page);
  const { items, nextCursor } = toPage(listed, page.limit, ({ sortKey, id }) => [sortKey, id]);
  const others = items.filter(({ id }) => !exact.some((member) => member.id === id));
  return { items: [...(page.cursor ? [] : exact), ...others].map(present), nextCursor };
}
