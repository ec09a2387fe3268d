import { expect, test } from 'vitest';
import { runNightlyJob } from '#backend/entry/jobs/nightly';
import { describeOnEachDatabase } from '#testing/each-database';

const DAY_MS = 86_400_000;

describeOnEachDatabase('the sales rank', (club) => {
  test('each night, equal matches are ordered by what sold in the last 30 days', async () => {
    const unit = await club.addUnit();
    const [member, till] = await Promise.all([club.addMember({ unit }), club.addTill(unit)]);
    const skus = {};
    for (const letter of 'ABC')
      skus[letter] = (await club.addProduct({ name: `Balm ${letter}` })).sku;
    const sell = (letter, qty) =>
      till.post('/till/purchases', {
        receiptId: letter,
        member: { memberNumber: member.memberNumber },
        items: [
          { sku: skus[letter], qty, unitPrice: '1.00' },
          { sku: 'UNKNOWN', qty: 1, unitPrice: '1.00' },
        ],
      });
    const order = async () =>
      (await member.get('/products?q=balm')).items.map(({ name }) => name.at(-1)).join('');
    const expectOrder = (letters) => expect.poll(order, { timeout: 30_000 }).toBe(letters);

    await sell('B', 9);
    await club.moveClock({ advanceMs: 20 * DAY_MS });
    await sell('C', 2);
    await sell('A', 50);
    await till.post('/till/voids', { receiptId: 'A' });
    expect(await order()).toBe('ABC');
    await runNightlyJob(club.club);
    await expectOrder('BCA');

    await club.moveClock({ advanceMs: 20 * DAY_MS });
    await runNightlyJob(club.club);
    await expectOrder('CAB');
  });
});
