import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'products', {
    id: 'text primary key',
    sku: 'text not null unique',
    name: 'text not null',
    price: 'integer not null',
    requiresPrescription: 'integer not null default 0',
    active: 'integer not null default 1',
  });
}
