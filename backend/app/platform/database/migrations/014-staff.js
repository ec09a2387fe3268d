import { createIndex, createTable } from '../tables.js';

const admin = 'text not null references admins (id)';

export async function up(db) {
  // Before there were roles, every administrator could do everything.
  await db.schema
    .alterTable('admins')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('owner'))
    .execute();
  await db.schema.alterTable('adminChanges').addColumn('before', 'text').execute();
  await createIndex(db, 'adminChanges', ['recordId']);
  await createTable(
    db,
    'idempotentRequests',
    { adminId: admin, key: 'text', digest: 'text not null', response: 'text not null' },
    { key: ['adminId', 'key'] },
  );
  await createTable(db, 'helpdeskAdjustments', {
    id: 'text primary key',
    adminId: admin,
    points: 'integer not null',
    cashback: 'integer not null',
    createdAt: 'integer not null',
  });
  await createIndex(db, 'helpdeskAdjustments', ['adminId', 'createdAt']);
  await createTable(db, 'storedReports', {
    name: 'text primary key',
    report: 'text not null',
  });
}
