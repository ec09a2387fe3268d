import { expect, test, vi } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { useShop, item } from '#testing/shop';
import { runNightlyJob } from './nightly.js';

describeOnEachDatabase('the nightly job', (standIn) => {
  const shop = useShop(standIn);
  const storedPoints = async () =>
    (await standIn.club.db.read.selectFrom('members').selectAll().executeTakeFirst()).pointsBalance;

  test('is resumed after it was stopped or failed, and then not run again', async () => {
    const { club } = standIn;
    await shop.sell([item('120.00')]);
    shop.travelTo('2028-01-11T04:00:00Z');

    expect(await runNightlyJob(club, AbortSignal.abort())).toBe(false);
    const { write } = club.db;
    const spy = vi
      .spyOn(club.db, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error('killed'));
    await expect(runNightlyJob(club)).rejects.toThrow('killed');
    spy.mockRestore();
    expect(await storedPoints()).toBe(120);

    expect(await runNightlyJob(club)).toBe(true);
    expect(await storedPoints()).toBe(0);
    expect(await runNightlyJob(club)).toBe(false);
  });
});
