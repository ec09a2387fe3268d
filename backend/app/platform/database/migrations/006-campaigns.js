import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'images', {
    id: 'text primary key',
    createdAt: 'integer not null',
    bytes: 'blob not null',
  });
  await createTable(db, 'partners', {
    id: 'text primary key',
    name: 'text not null',
    foldedName: 'text not null',
    logoUrl: 'text',
    category: 'text not null',
    benefit: 'text not null',
    instructions: 'text not null',
    active: 'integer not null',
  });
  await createTable(db, 'campaigns', {
    id: 'text primary key',
    title: 'text not null',
    foldedTitle: 'text not null',
    body: 'text not null',
    imageUrl: 'text',
    startsAt: 'integer not null',
    endsAt: 'integer not null',
    earlyAccessUntil: 'integer',
    unitIds: 'text not null',
    productIds: 'text not null',
    active: 'integer not null',
    // The last member that sending has reached, so that it can go on after a crash.
    sentUpTo: 'text',
    sentCount: 'integer not null default 0',
    sentAt: 'integer',
  });
  await createIndex(db, 'campaigns', ['endsAt']);
  // Keyed by campaign first, so that sending only appends. A member is looked up per campaign.
  // No foreign keys: neither row is ever deleted, and checking them took most of a sending's time.
  await createTable(
    db,
    'inbox',
    {
      campaignId: 'text not null',
      memberId: 'text not null',
    },
    { key: ['campaignId', 'memberId'] },
  );
  await createIndex(db, 'members', ['campaignPushOptIn', 'id'], {
    where: '"campaignPushOptIn" = 1',
  });
}
