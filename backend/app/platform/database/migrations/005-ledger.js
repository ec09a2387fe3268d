import { createIndex, createTable } from '../tables.js';

const amounts = (...names) =>
  Object.fromEntries(names.map((name) => [name, `integer not null check ("${name}" >= 0)`]));

const member = 'text not null references members (id)';
const unit = 'text not null references units (id)';

// Both tables are stored in their key's order, so a member's rows lie together and a sale adds to
// no index of theirs.
async function createLedger(db) {
  await createTable(
    db,
    'ledgerEntries',
    {
      memberId: member,
      createdAt: 'integer not null',
      // The member's revision, which makes it unique for the member and orders entries of one instant.
      number: 'integer not null',
      wallet: 'text not null',
      reason: 'text not null',
      amount: 'integer not null',
      purchaseId: 'text',
      voucherId: 'text',
      note: 'text',
      idempotencyKey: 'text',
    },
    { key: ['memberId', 'createdAt', 'number'] },
  );
  // Only lots with points left. A lot has the number of the entry that opened it.
  await createTable(
    db,
    'pointLots',
    {
      memberId: member,
      expiresAt: 'integer not null',
      number: 'integer not null',
      points: 'integer not null check (points > 0)',
      purchaseId: 'text',
    },
    { key: ['memberId', 'expiresAt', 'number'] },
  );
  await createTable(db, 'writeOffs', {
    id: 'text primary key',
    cause: 'text not null',
    ...amounts('points', 'cashback'),
    receiptId: 'text',
    createdAt: 'integer not null',
  });
  await createIndex(db, 'members', ['nextExpiryAt'], { where: '"nextExpiryAt" is not null' });
}

async function createSales(db) {
  await createTable(db, 'tillKeys', {
    id: 'text primary key',
    unitId: unit,
    label: 'text not null',
    keyHash: 'text not null unique',
    hint: 'text not null',
    createdAt: 'integer not null',
    revokedAt: 'integer',
  });
  await createTable(db, 'purchases', {
    id: 'text primary key',
    memberId: member,
    unitId: unit,
    receiptId: 'text not null',
    soldAt: 'integer not null',
    lines: 'text not null',
    voucherIds: 'text not null',
    ...amounts('subtotal', 'discount', 'discountLost', 'cashbackUsed', 'total'),
    ...amounts('pointsEarned', 'cashbackEarned', 'pointsPerHundredUnits', 'cashbackBasisPoints'),
    byTaxIdAlone: 'integer not null',
    // What tells a retry from another sale. The buyer's is apart, so that it can be erased.
    basketDigest: 'text not null',
    buyerDigest: 'text',
  });
  await createIndex(db, 'purchases', ['unitId', 'receiptId'], { unique: true });
  await createIndex(db, 'purchases', ['memberId', 'soldAt']);
  await createTable(db, 'returns', {
    id: 'text primary key',
    purchaseId: 'text not null references purchases (id)',
    unitId: unit,
    returnId: 'text not null',
    digest: 'text not null',
    lines: 'text not null',
    whole: 'integer not null',
    ...amounts('refund', 'pointsReversed', 'cashbackReversed', 'cashbackRestored'),
    // Points that the return did not take, because they had expired from the sale's lot.
    ...amounts('pointsLapsed'),
    createdAt: 'integer not null',
  });
  await createIndex(db, 'returns', ['unitId', 'returnId'], { unique: true });
  await createIndex(db, 'returns', ['purchaseId']);
}

async function createVouchers(db) {
  const terms = {
    title: 'text not null',
    kind: 'text not null',
    // Cents, or hundredths of a percent.
    ...amounts('value', 'pointsCost', 'minPurchase'),
    unitId: 'text references units (id)',
  };
  await createTable(db, 'voucherTypes', {
    id: 'text primary key',
    ...terms,
    validityDays: 'integer not null',
    active: 'integer not null',
  });
  await createTable(db, 'vouchers', {
    id: 'text primary key',
    memberId: member,
    typeId: 'text references "voucherTypes" (id)',
    source: 'text not null',
    code: 'text not null unique',
    ...terms,
    // The parts of lots that paid for it, to which a refund goes back.
    lots: "text not null default '[]'",
    status: 'text not null',
    idempotencyKey: 'text',
    createdAt: 'integer not null',
    expiresAt: 'integer not null',
    usedAt: 'integer',
    amountUsed: 'integer',
    purchaseId: 'text references purchases (id)',
    cancelReason: 'text',
  });
  await createIndex(db, 'vouchers', ['memberId', 'createdAt']);
  await createIndex(db, 'vouchers', ['memberId', 'expiresAt'], { where: "status = 'active'" });
  await createIndex(db, 'vouchers', ['memberId', 'idempotencyKey'], { unique: true });
}

export async function up(db) {
  await createLedger(db);
  await createSales(db);
  await createVouchers(db);
}
