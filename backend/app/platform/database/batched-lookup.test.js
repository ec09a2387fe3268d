import { expect, it, vi } from 'vitest';
import { batchedLookup } from './batched-lookup.js';

it('reads the ids of one turn together, and afresh in the next, after a failure too', async () => {
  const db = { read: 'session' };
  const load = vi.fn().mockResolvedValueOnce([{ id: 'a' }, { id: 'b' }]);
  const find = batchedLookup(load);
  const found = await Promise.all(['b', 'a', 'b', 'none'].map((id) => find(db, id)));
  expect(found).toEqual([{ id: 'b' }, { id: 'a' }, { id: 'b' }, undefined]);
  expect(load.mock.calls).toEqual([['session', ['b', 'a', 'none']]]);

  load.mockRejectedValueOnce(new Error('away')).mockResolvedValueOnce([{ id: 'a', newer: true }]);
  await expect(find(db, 'a')).rejects.toThrow('away');
  expect(await find(db, 'a')).toEqual({ id: 'a', newer: true });
});
