import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  // A deleted member keeps a row, so that the ledger still adds up, with every personal column null.
  await createTable(db, 'members', {
    id: 'text primary key',
    memberNumber: 'text unique',
    name: 'text',
    email: 'text unique',
    passwordHash: 'text',
    birthDate: 'text',
    taxId: 'text',
    taxIdKey: 'text unique',
    homeUnitId: 'text references units (id)',
    campaignPushOptIn: 'integer not null default 0',
    termsVersion: 'integer not null',
    termsAcceptedAt: 'integer not null',
    tokenVersion: 'integer not null default 1',
    revision: 'integer not null default 1',
    pointsBalance: 'integer not null default 0',
    cashbackBalance: 'integer not null default 0',
    cashbackEarnedTotal: 'integer not null default 0',
    nextExpiryAt: 'integer',
    createdAt: 'integer not null',
    deletedAt: 'integer',
  });
  await createTable(db, 'resetCodes', {
    codeHash: 'text primary key',
    memberId: 'text not null references members (id)',
    expiresAt: 'integer not null',
  });
  await createIndex(db, 'resetCodes', ['memberId']);
  await createTable(db, 'admins', {
    id: 'text primary key',
    email: 'text not null unique',
    passwordHash: 'text not null',
    tokenVersion: 'integer not null default 1',
    createdAt: 'integer not null',
    removedAt: 'integer',
  });
}
