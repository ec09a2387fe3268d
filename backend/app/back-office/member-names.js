import { fold } from '#shared/text';

/** "Zoë O'Neil-Díaz" gives zoe, oneil and diaz. */
export const wordsOfName = (name) => [
  ...new Set(
    fold(name)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu),
  ),
];

/** Keeps the words by which an administrator finds a member. A name of null erases them. */
export async function indexMemberName(tx, memberId, name) {
  await tx.deleteFrom('memberNameWords').where('memberId', '=', memberId).execute();
  const rows = wordsOfName(name ?? '').map((word) => ({ word, memberId }));
  if (rows.length > 0) await tx.insertInto('memberNameWords').values(rows).execute();
}
