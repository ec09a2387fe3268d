import { sql } from 'kysely';
import { jsonList } from '#platform/database/json-rows';
import { incrementRevision } from '#platform/database/revisions';

export const STOCK_IMPORTS_REVISION = 'stock imports';

export async function openBatch(tx, startedAt) {
  const { number } = await tx
    .insertInto('stockBatches')
    .values({ startedAt, state: 'writing' })
    .returning('number')
    .executeTakeFirst();
  return number;
}

const stillWriting = (tx, state) =>
  tx.updateTable('stockBatches').set({ state }).where('state', '=', 'writing');

/** The swap: one small transaction makes every row of the batch visible. */
export async function publishBatch(tx, batch, shelves) {
  await incrementRevision(tx, STOCK_IMPORTS_REVISION);
  const published = await stillWriting(tx, 'published')
    .where('number', '=', batch)
    .returning('number')
    .executeTakeFirst();
  if (!published) throw new Error('This import took so long that another one gave it up.');
  await tx
    .updateTable('shelves')
    .set({ revision: sql`revision + 1`, importedRevision: sql`revision + 1` })
    .where('number', 'in', jsonList(tx, JSON.stringify(shelves), 'bigint'))
    .execute();
}

/** Makes every server read the shelf whole, as after an import: catching up keeps the later date. */
export const markShelfForReload = (tx, { number, revision }) =>
  tx
    .updateTable('shelves')
    .set({ importedRevision: revision })
    .where('number', '=', number)
    .execute();

/** Gives up `batch` unless it was published, and any that started before `staleBefore`. */
export async function abandonBatches(tx, batch, staleBefore) {
  await stillWriting(tx, 'abandoned')
    .where((eb) => eb.or([eb('number', '=', batch), eb('startedAt', '<', staleBefore)]))
    .execute();
  const abandoned = await tx
    .selectFrom('stockBatches')
    .select('number')
    .where('state', '=', 'abandoned')
    .execute();
  return abandoned.map(({ number }) => number);
}

export const deleteRowsOfBatches = (tx, shelf, batches) =>
  tx.deleteFrom('stock').where('shelf', '=', shelf).where('batch', 'in', batches).execute();

export const deleteBatches = (tx, batches) =>
  tx.deleteFrom('stockBatches').where('number', 'in', batches).execute();
