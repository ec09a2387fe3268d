import { beforeAll, expect, test } from 'vitest';
import { dumpClub } from '#testing/dump';
import { describeOnEachDatabase } from '#testing/each-database';
import { fillSmallClub } from '#testing/small-club';
import { addStaff } from '#testing/staff';

// Where an export shows each table that names a member. Null for one that holds no personal data.
const EXPORTED_AS = {
  favourites: 'favourites',
  inbox: 'messages',
  ledgerEntries: 'ledger',
  memberNameWords: null,
  pointLots: 'pointLots',
  purchases: 'purchases',
  resetCodes: null,
  stockWatches: 'stockWatches',
  vouchers: 'vouchers',
};

describeOnEachDatabase('the helpdesk', (t) => {
  let small, helpdesk;
  beforeAll(async () => {
    small = await fillSmallClub(t);
    helpdesk = await addStaff(t, 'helpdesk');
  });
  const recorded = async ({ id }) =>
    (await t.admin.get(`/admin/changes?recordId=${id}`)).items
      .map(({ action }) => action)
      .reverse();
  const signedIn = async (member) => (await member.call('GET', '/me')).status === 200;

  test('the ledger has receipt numbers and a running balance, across pages', async () => {
    const path = `/admin/members/${small.member.id}/ledger?limit=3`;
    const entries = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await helpdesk.get(`${path}&cursor=${cursor}`);
      entries.push(...page.items);
      cursor = page.nextCursor;
    }
    const column = (wallet, name) =>
      entries
        .filter((entry) => entry.wallet === wallet)
        .map((entry) => entry[name])
        .reverse();
    expect(column('points', 'balance')).toEqual(['1000', '900', '915', '615']);
    expect(column('cashback', 'balance')).toEqual(['30.00', '27.00', '22.00', '22.45']);
    expect(column('points', 'receiptId')).toEqual(['FIRST', 'FIRST', expect.any(String), null]);
  });

  test("a member's export has every table that names them", async () => {
    const tables = await t.club.db.read.introspection.getTables();
    const naming = tables.filter(({ columns }) => columns.some(({ name }) => name === 'memberId'));
    expect(naming.map(({ name }) => name).sort()).toEqual(Object.keys(EXPORTED_AS));

    const data = await small.member.get('/me/export');
    const stored = await dumpClub(t.club.db);
    for (const [table, section] of Object.entries(EXPORTED_AS).filter(([, name]) => name)) {
      const own = stored[table].filter(({ memberId }) => memberId === small.member.id);
      expect(data[section], table).toHaveLength(own.length);
    }
    expect(data).toMatchObject({
      member: await small.member.get('/me'),
      consent: { termsVersion: 1 },
    });
  });

  test("staff see no medicine's name and no voucher's code", async () => {
    const medicine = await t.addProduct({
      sku: 'RX-77',
      name: 'Sertraline',
      requiresPrescription: true,
    });
    const member = await t.addMember({ unit: small.unit });
    await member.put(`/me/favourites/${medicine.id}`);
    const items = [medicine, small.product].map(({ sku }) => ({ sku, qty: 2, unitPrice: '50.00' }));
    const sale = await small.till.sell(member, null, { items });
    const returned = [{ sku: medicine.sku, qty: 1 }];
    await small.till.post('/till/returns', {
      returnId: 'RX',
      receiptId: sale.receiptId,
      items: returned,
    });
    const { code } = await member.post('/me/vouchers', { cashbackAmount: '1.00' });

    const path = `/admin/members/${member.id}`;
    const seen = JSON.stringify([
      await helpdesk.get(`${path}/purchases/${sale.id}`),
      await helpdesk.get(`${path}/ledger`),
      await helpdesk.get(`${path}/vouchers`),
      await helpdesk.post(`${path}/exports`),
    ]);
    const own = JSON.stringify(await member.get('/me/export'));
    expect(seen).toContain(small.product.name);
    for (const secret of [medicine.name, medicine.sku, medicine.id, code]) {
      expect(seen).not.toContain(secret);
      expect(own).toContain(secret);
    }
    expect(await recorded(member)).toEqual(["Exported a member's data"]);
    expect((await helpdesk.call('GET', `${path}/purchases/${small.purchase.id}`)).status).toBe(404);
  });

  test('an export has the voided sales, with their medicines named as in History', async () => {
    const member = await t.addMember();
    const items = [
      { sku: 'RX', name: 'Lithium', qty: 1, unitPrice: 9, requiresPrescription: true },
    ];
    for (const basket of [{}, { member: { taxId: member.taxId } }]) {
      const { receiptId } = await small.till.sell(member, null, { items, ...basket });
      await small.till.post('/till/voids', { receiptId });
    }
    const namesIn = ({ voidedSales }) => voidedSales.map((sale) => sale.items[0].name).sort();
    expect(namesIn(await member.get('/me/export'))).toEqual(['Lithium', 'Prescription item']);
    const forStaff = await helpdesk.post(`/admin/members/${member.id}/exports`);
    expect(namesIn(forStaff)).toEqual(['Prescription item', 'Prescription item']);
  });

  test('a card is found as scanned and replaced as printed, and a wrong number is refused', async () => {
    const { id, memberNumber } = await t.addMember();
    expect((await helpdesk.get(`/admin/members?q=%5DC0${memberNumber}`)).items).toMatchObject([
      { id },
    ]);
    const replace = (number) =>
      helpdesk.call('POST', `/admin/members/${id}/card-replacements`, { memberNumber: number });
    expect(await replace('0000')).toMatchObject({ status: 409 });
    const { body } = await replace(memberNumber.match(/.{4}/g).join(' '));
    expect(body).toMatchObject({ id, memberNumber: expect.not.stringMatching(memberNumber) });
  });

  test('a lost phone is left with nothing that works, and a retry changes no more', async () => {
    const member = await t.addMember({ unit: small.unit });
    await small.till.sell(member, '200.00');
    const voucher = await member.post('/me/vouchers', { cashbackAmount: '5.00' });
    const path = `/admin/members/${member.id}`;
    const voucherIds = [voucher.id, small.voucher.id];
    const { memberNumber } = member;

    await helpdesk.delete(`${path}/sign-ins`);
    const cancel = () => helpdesk.post(`${path}/voucher-cancellations`, { voucherIds });
    expect([await cancel(), await cancel()]).toEqual([{ cancelled: 1 }, { cancelled: 0 }]);
    const replace = () => helpdesk.post(`${path}/card-replacements`, { memberNumber });
    const replaced = await replace();
    expect(await replace()).toEqual(replaced);

    expect(await signedIn(member)).toBe(false);
    expect(replaced.cashbackBalance).toBe('6.00');
    await expect(small.till.sell(member, '1.00')).rejects.toThrow('404');
    await expect(
      small.till.sell(replaced, '9.00', { voucherCodes: [voucher.code] }),
    ).rejects.toThrow('409');
    expect((await small.till.sell(replaced, '10.00')).pointsEarned).toBe(10);
    expect(await recorded(member)).toEqual([
      "Ended a member's sign-ins",
      "Cancelled a member's vouchers",
      'Replaced a card number',
    ]);
  });

  test('an address is corrected and an account deleted, and neither stays in the record', async () => {
    const member = await t.addMember({ name: 'Quentin Gone' });
    const path = `/admin/members/${member.id}`;
    const email = 'corrected@example.com';
    expect((await helpdesk.call('PATCH', path, { email: small.member.email })).status).toBe(409);
    await helpdesk.patch(path, { email: member.email });
    expect(await signedIn(member)).toBe(true);
    await helpdesk.patch(path, { email });
    expect(await signedIn(member)).toBe(false);
    await t.anyone.post('/auth/sign-in', { email, password: member.password });

    await helpdesk.delete(path);
    expect((await helpdesk.call('GET', path)).status).toBe(404);
    expect(await recorded(member)).toEqual([
      "Changed a member's e-mail address",
      'Deleted an account',
    ]);
    const stored = JSON.stringify(await dumpClub(t.club.db));
    for (const detail of ['Quentin', email, member.email]) expect(stored).not.toContain(detail);
  });
});
