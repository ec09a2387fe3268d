import { advisoryLock } from '#platform/database/statement';
import { conflict } from '#platform/errors';
import { findMemberBy } from './repository.js';

const UNIQUE = [
  {
    column: 'email',
    field: 'email',
    code: 'email_taken',
    message: 'That e-mail address already has an account.',
  },
  {
    column: 'taxIdKey',
    field: 'taxId',
    code: 'tax_id_taken',
    message: 'That tax ID already has an account. If it is not yours, ask at the pharmacy.',
  },
];

/** The constraints keep these unique. This says which one is taken, and holds it until commit. */
export async function claimIdentity(tx, memberId, columns) {
  for (const { column, field, code, message } of UNIQUE) {
    if (columns[column] === undefined) continue;
    await advisoryLock(tx, `${column} ${columns[column]}`);
    const owner = await findMemberBy(tx, column, columns[column]);
    if (owner && owner.id !== memberId) throw conflict(code, message, { [field]: message });
  }
}
