import { displayNames } from '#shared/units/display-names';
import { addColumns } from '../tables.js';

export async function up(db) {
  await addColumns(db, 'units', {
    postcode: "text not null default ''",
    services: "text not null default '[]'",
    // Follows from the other units' names. It is stored so that any query can join it.
    displayName: "text not null default ''",
  });
  const units = await db.selectFrom('units').select(['id', 'name', 'address', 'city']).execute();
  for (const [id, displayName] of displayNames(units)) {
    await db.updateTable('units').set({ displayName }).where('id', '=', id).execute();
  }
}
