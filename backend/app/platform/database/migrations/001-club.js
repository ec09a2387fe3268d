import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'clubValues', { name: 'text', value: 'text not null' }, { key: ['name'] });
  await createTable(
    db,
    'revisions',
    { name: 'text', value: 'integer not null' },
    { key: ['name'] },
  );
  await createTable(db, 'terms', {
    version: 'integer primary key',
    text: 'text not null',
    createdAt: 'integer not null',
  });
  await createTable(
    db,
    'attempts',
    { key: 'text', count: 'integer not null', resetsAt: 'integer not null' },
    { key: ['key'] },
  );
}
