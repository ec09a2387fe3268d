import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'adminChanges', {
    id: 'text primary key',
    adminId: 'text not null references admins (id)',
    action: 'text not null',
    resource: 'text not null',
    recordId: 'text',
    label: 'text',
    // Null until the change is known to have been made.
    details: 'text',
    createdAt: 'integer not null',
  });
  await createTable(
    db,
    'memberNameWords',
    { word: 'text not null', memberId: 'text not null references members (id)' },
    { key: ['word', 'memberId'] },
  );
  await createIndex(db, 'memberNameWords', ['memberId', 'word']);
}
