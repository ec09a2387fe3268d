import { addColumns, createTable } from '../tables.js';

export async function up(db) {
  // The part of the total earned that came from an earlier scheme, and so is in no ledger entry.
  await addColumns(db, 'members', { cashbackEarnedCarried: 'integer not null default 0' });
  // Whether staff have changed the e-mail address or released the tax ID.
  await addColumns(db, 'members', { correctedByStaff: 'integer not null default 0' });
  for (const table of ['members', 'admins'])
    await addColumns(db, table, { tokenExceptions: 'text' });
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
