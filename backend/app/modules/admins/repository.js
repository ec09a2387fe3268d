import { totalOfColumn } from '#platform/database/query-helpers';
import { forUpdate } from '#platform/database/statement';

const activeAdmins = (connection) =>
  connection.selectFrom('admins').selectAll().where('removedAt', 'is', null);

export const findAdminBy = (connection, column, value) =>
  activeAdmins(connection).where(column, '=', value).executeTakeFirst();

export const listAdmins = (connection) => activeAdmins(connection).orderBy('email').execute();

/** Returns nothing when that address is already an administrator. A removed one is taken back. */
export const insertAdmin = (tx, admin) =>
  tx
    .insertInto('admins')
    .values(admin)
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ passwordHash: admin.passwordHash, role: admin.role, removedAt: null })
        .where('admins.removedAt', 'is not', null),
    )
    .returningAll()
    .executeTakeFirst();

/** Every change to an administrator ends their sign-ins. */
export const updateAdmin = (tx, email, changes) =>
  tx
    .updateTable('admins')
    .set((eb) => ({ ...changes, tokenVersion: eb('tokenVersion', '+', 1) }))
    .where('email', '=', email)
    .where('removedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();

export const lockAdmin = (tx, id) =>
  forUpdate(tx, tx.selectFrom('admins').selectAll().where('id', '=', id)).executeTakeFirst();

export const saveTokenState = (tx, id, columns) =>
  tx.updateTable('admins').set(columns).where('id', '=', id).execute();

export const insertHelpdeskAdjustment = (tx, adjustment) =>
  tx.insertInto('helpdeskAdjustments').values(adjustment).execute();

export const totalHelpdeskAdjustments = (connection, adminId, since) =>
  connection
    .selectFrom('helpdeskAdjustments')
    .select([totalOfColumn('points').as('points'), totalOfColumn('cashback').as('cashback')])
    .where('adminId', '=', adminId)
    .where('createdAt', '>', since)
    .executeTakeFirst();
