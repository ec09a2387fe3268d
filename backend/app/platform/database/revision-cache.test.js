import { expect, it, vi } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { cachedByRevision } from './revision-cache.js';
import { incrementRevision } from './revisions.js';

describeOnEachDatabase('kept rows', (standIn) => {
  it('are loaded again straight after a raise, and a miss is never kept', async () => {
    const { club } = standIn;
    const load = vi
      .fn()
      .mockReturnValueOnce(null)
      .mockReturnValueOnce('old')
      .mockReturnValue('new');
    const find = cachedByRevision('things', load);
    expect(await find(club, 'key')).toBeNull();
    expect(await find(club, 'key')).toBe('old');
    expect(await find(club, 'key')).toBe('old');
    await club.db.write((tx) => incrementRevision(tx, 'things'));
    expect(await find(club, 'key')).toBe('new');
  });
});
