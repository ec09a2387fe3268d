import { sql } from 'kysely';
import { systemClock } from '#platform/clock';
import { toAsciiDigits } from '#shared/text';
import { addColumns, createIndex, createTable } from '../tables.js';

const unit = 'text not null references units (id)';

async function createProgramme(db) {
  await createTable(db, 'programmeVersions', {
    number: 'integer primary key',
    startsAt: 'integer not null',
    pointsPerHundredUnits: 'integer not null',
    cashbackBasisPoints: 'integer not null',
    prescriptionsEarn: 'integer not null',
    cashbackPaysPrescriptions: 'integer not null',
    excludedCategories: 'text not null',
    // Null for a version that a server's settings made.
    adminId: 'text references admins (id)',
  });
  // One row for each stretch of time in which a campaign gave the same boost.
  await createTable(db, 'campaignBoosts', {
    id: 'text primary key',
    campaignId: 'text not null references campaigns (id)',
    title: 'text not null',
    startsAt: 'integer not null',
    endsAt: 'integer not null',
    unitIds: 'text not null',
    productIds: 'text not null',
    pointsMultiplier: 'integer not null',
    cashbackBasisPoints: 'integer not null',
  });
  await addColumns(db, 'campaigns', {
    pointsMultiplier: 'integer not null default 1',
    cashbackBasisPoints: 'integer',
  });
  await addColumns(db, 'products', { rewards: 'integer not null default 1' });
  await addColumns(db, 'stagedProducts', { rewards: 'integer' });
  await createIndex(db, 'products', ['barcode']);
}

async function extendSales(db) {
  // `addedBy` is the administrator who added a missed receipt, which has no key.
  await addColumns(db, 'purchases', {
    tillKeyId: 'text',
    addedBy: 'text',
    receivedAt: 'integer',
    voidedAt: 'integer',
  });
  await createIndex(db, 'purchases', ['unitId', 'soldAt']);
  await addColumns(db, 'returns', {
    tillKeyId: 'text',
    cashbackShortfall: 'integer not null default 0',
    withheld: 'integer not null default 0',
  });
  // Apart from the purchases, because a void can come before its sale.
  const receipt = { unitId: unit, receiptId: 'text not null' };
  const byReceipt = { key: ['unitId', 'receiptId'] };
  await createTable(
    db,
    'voids',
    { ...receipt, activeCodes: 'text not null', tillKeyId: 'text', createdAt: 'integer not null' },
    byReceipt,
  );
  await createTable(db, 'abandonedReceipts', { ...receipt, until: 'integer not null' }, byReceipt);
  await createTable(db, 'unitClosings', {
    unitId: `${unit} primary key`,
    closedAt: 'integer not null',
  });
}

/** Only the record of changes says when a unit closed. One that a file closed counts from now. */
async function dateEarlierClosings(db) {
  const closings = await db
    .selectFrom('adminChanges')
    .select(['recordId', 'createdAt'])
    .where('resource', '=', 'units')
    .where('details', 'like', '%"active":false%')
    .orderBy('createdAt')
    .execute();
  const recorded = new Map(closings.map(({ recordId, createdAt }) => [recordId, createdAt]));
  for (const { id } of await db
    .selectFrom('units')
    .select('id')
    .where('active', '=', 0)
    .execute()) {
    const closedAt = recorded.get(id) ?? systemClock.now();
    await db.insertInto('unitClosings').values({ unitId: id, closedAt }).execute();
  }
}

/** Tax IDs are now compared with their digits as 0 to 9. Of two that become one, the first keeps it. */
async function rewriteTaxIdKeys(db) {
  const hasOtherScript =
    db.engine === 'sqlite' ? sql`"taxIdKey" glob '*[^ -~]*'` : sql`"taxIdKey" ~ '[^ -~]'`;
  const members = db.selectFrom('members').select(['id', 'taxIdKey']);
  for (const { id, taxIdKey } of await members.where(hasOtherScript).execute()) {
    const key = toAsciiDigits(taxIdKey);
    if (await members.where('taxIdKey', '=', key).executeTakeFirst()) continue;
    await db.updateTable('members').set({ taxIdKey: key }).where('id', '=', id).execute();
  }
}

export async function up(db) {
  await createProgramme(db);
  await extendSales(db);
  await dateEarlierClosings(db);
  await rewriteTaxIdKeys(db);
}
