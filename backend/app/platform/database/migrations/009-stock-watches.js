import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(
    db,
    'stockWatches',
    {
      memberId: 'text references members (id)',
      productId: 'text references products (id)',
      unitId: 'text not null references units (id)',
      // The id of the watch's one message. Watching again makes a new one.
      messageId: 'text not null',
      createdAt: 'integer not null',
      notifiedAt: 'integer',
    },
    { key: ['memberId', 'productId'] },
  );
}
