import { describe, expect, onTestFinished, test } from 'vitest';
import { ENGINES } from '#testing/databases';
import { placeForTest } from '#testing/scoped';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { raiseRevision, readRevision } from './revisions.js';

function open({ env }) {
  const db = openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });
  onTestFinished(() => db.close());
  return db;
}

describe.each(ENGINES)('writing (%s)', (engine) => {
  test('a write that fails takes nothing from those that arrived with it', async () => {
    const db = open(await placeForTest(engine));
    await migrate(db);
    const told = [];
    const outcomes = await Promise.allSettled(
      ['kept', 'undone', 'also kept'].map((name) =>
        db.write(async (tx) => {
          await raiseRevision(tx, name);
          tx.afterCommit(() => told.push(name));
          if (name === 'undone') throw new Error('no');
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(told.sort()).toEqual(['also kept', 'kept']);
    expect(await readRevision(db.read, 'undone')).toBe(0);
    expect(await readRevision(db.read, 'also kept')).toBe(1);
  });

  test('two connections that write at once lose nothing', async () => {
    const place = await placeForTest(engine);
    const both = [open(place), open(place)];
    await Promise.all(both.map(migrate));
    await Promise.all(
      Array.from({ length: 200 }, (_, n) => both[n % 2].write((tx) => raiseRevision(tx, 'n'))),
    );
    expect(await readRevision(both[0].read, 'n')).toBe(200);
  });

  test('a snapshot sees one moment while writes go on', async () => {
    const db = open(await placeForTest(engine));
    await migrate(db);
    const seen = await db.snapshot(async (session) => {
      const before = await readRevision(session, 'n');
      await db.write((tx) => raiseRevision(tx, 'n'));
      return [before, await readRevision(session, 'n')];
    });
    expect(seen).toEqual([0, 0]);
  });
});
