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

  // A members file between being read and being written. A batch's records are JSON.
  await createTable(db, 'stagedMemberImports', {
    id: 'text primary key',
    state: "text not null check (state in ('staging', 'accepted', 'abandoned'))",
    touchedAt: 'integer not null',
  });
  await createTable(
    db,
    'stagedMemberBatches',
    { importId: 'text', firstLine: 'integer', records: 'text not null' },
    { key: ['importId', 'firstLine'] },
  );
}
