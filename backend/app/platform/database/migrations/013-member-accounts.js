import { createTable } from '../tables.js';

export async function up(db) {
  // The part of the total earned that came from an earlier scheme, and so is in no ledger entry.
  await db.schema
    .alterTable('members')
    .addColumn('cashbackEarnedCarried', db.engine === 'sqlite' ? 'integer' : 'bigint', (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
  for (const table of ['members', 'admins']) {
    await db.schema.alterTable(table).addColumn('tokenExceptions', 'text').execute();
  }
  await createTable(db, 'retiredMemberNumbers', { digest: 'text' }, { key: ['digest'] });
}
