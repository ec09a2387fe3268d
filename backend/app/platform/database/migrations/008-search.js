import { createTable } from '../tables.js';

export async function up(db) {
  // Only a club's own entries, and its changes to the starting list.
  await createTable(db, 'searchWords', {
    id: 'text primary key',
    kind: 'text not null',
    phrases: 'text not null',
    searchFor: 'text not null',
    active: 'integer not null',
  });
  await createTable(db, 'emptySearches', {
    digest: 'text primary key',
    // Null until several members have typed it.
    query: 'text',
    searches: 'integer not null',
    // One bit for each of 31 groups into which members fall, differently for every query.
    searcherBits: 'integer not null',
    lastSearchedAt: 'integer not null',
  });
  await createTable(db, 'productSales', {
    product: 'integer primary key references products (number)',
    unitsSold: 'integer not null',
  });
}
