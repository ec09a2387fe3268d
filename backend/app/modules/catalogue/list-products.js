import { cachedByRevision } from '#platform/database/revision-cache';
import { recordMatcher, toSearchText } from '#platform/record-search';
import { CATALOGUE_REVISION, findProductsByIds, listProductSummaries } from './repository.js';

const getSearchEntries = cachedByRevision(CATALOGUE_REVISION, async ({ db }) =>
  (await listProductSummaries(db.read)).map(
    ({ name, activeIngredient, sku, barcode, ...rest }) => ({
      ...rest,
      text: toSearchText(name, activeIngredient, sku, barcode),
    }),
  ),
);

export async function listProducts(club, { category, cursor, limit, ...filter }) {
  const entries = await getSearchEntries(club);
  const matches = recordMatcher(filter);
  const ids = entries
    .slice(entries.findIndex(({ number }) => number === cursor) + 1)
    .filter((entry) => (!category || entry.category === category) && matches(entry, entry.text))
    .slice(0, limit + 1)
    .map(({ id }) => id);
  const rows = await findProductsByIds(club.db.read, ids);
  return ids.map((id) => rows.get(id));
}
