import { expect, onTestFinished, test } from 'vitest';
import { batchedWrite, LOCKED } from './batched-write.js';
import { openDatabase } from './database.js';
import { IN_MEMORY } from './sqlite.js';

function writerOf(outcomeOf) {
  const club = { db: openDatabase({ sqliteFile: IN_MEMORY }) };
  onTestFinished(club.db.close);
  const batches = [];
  const write = batchedWrite((tx, _, jobs) => {
    batches.push(jobs);
    return jobs.map(outcomeOf);
  });
  const writeAll = (jobs) => Promise.all(jobs.map((job) => write(club, job).catch(String)));
  return { batches, writeAll };
}

test('jobs that arrive together share a transaction, and a locked one is tried again', async () => {
  const locked = new Set(['b']);
  const { batches, writeAll } = writerOf((job) => {
    if (locked.delete(job)) return LOCKED;
    return job === 'c' ? new Error('refused') : job.toUpperCase();
  });
  expect(await writeAll(['a', 'b', 'c'])).toEqual(['A', 'B', 'Error: refused']);
  expect(batches).toEqual([['a', 'b', 'c'], ['b']]);
});

test('a job that breaks its batch fails alone', async () => {
  const { writeAll } = writerOf((job) => {
    if (job === 'b') throw new Error('broken');
    return job.toUpperCase();
  });
  expect(await writeAll(['a', 'b', 'c'])).toEqual(['A', 'Error: broken', 'C']);
});
