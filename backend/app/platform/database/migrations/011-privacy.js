import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'privacyNotice', {
    id: 'integer primary key',
    text: 'text not null',
    updatedAt: 'integer not null',
  });
}
