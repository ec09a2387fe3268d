import { advisoryLock } from '#platform/database/statement';
import { conflict } from '#platform/errors';
import { isClaimed } from './consent.js';
import { findMemberBy } from './repository.js';

const UNIQUE = [
  {
    column: 'email',
    field: 'email',
    code: 'email_taken',
    message: 'That e-mail address already has an account.',
    unclaimed:
      'That e-mail address already has a club card. Choose “I already have a card” to use it here.',
  },
  {
    column: 'taxIdKey',
    field: 'taxId',
    code: 'tax_id_taken',
    message: 'That tax ID already has an account. If it is not yours, ask at the pharmacy.',
    unclaimed:
      'That tax ID already has a club card. Choose “I already have a card”, or ask at the pharmacy.',
  },
];

/**
 * The constraints keep these unique. This says which one is taken, and holds it until commit.
 * Someone who is `registering` with an imported member's details is led to claim that account.
 */
export async function claimIdentity(tx, memberId, columns, { registering = false } = {}) {
  for (const { column, field, code, message, unclaimed } of UNIQUE) {
    if (!columns[column]) continue;
    await advisoryLock(tx, `${column} ${columns[column]}`);
    const owner = await findMemberBy(tx, column, columns[column]);
    if (!owner || owner.id === memberId) continue;
    if (registering && !isClaimed(owner)) {
      throw conflict('account_unclaimed', unclaimed, { [field]: unclaimed });
    }
    throw conflict(code, message, { [field]: message });
  }
}
