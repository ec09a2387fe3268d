import { toPage } from '#platform/http/paging';
import { toInstant } from '#platform/http/responses';
import { findNames, listChanges } from './repository.js';

const present = ({ adminId, details, before, createdAt, ...change }) => ({
  ...change,
  confirmed: details !== null,
  details: JSON.parse(details) ?? {},
  before: JSON.parse(before),
  createdAt: toInstant(createdAt),
});

const idsIn = ({ recordId, details, before }) =>
  [recordId, ...[details, before].map((set) => [set?.unitId, set?.unitIds, set?.productIds])]
    .flat(2)
    .filter(Boolean);

/** Names are looked up on reading, so that a deleted member's is stored nowhere. */
export async function getChanges({ db }, query) {
  const page = toPage(await listChanges(db.read, query), query.limit, ({ id }) => id, present);
  const found = await findNames(db.read, page.items.flatMap(idsIn));
  const names = new Map(found.map(({ id, name }) => [id, name]));
  const namesIn = (change) =>
    Object.fromEntries(idsIn(change).flatMap((id) => (names.get(id) ? [[id, names.get(id)]] : [])));
  return { ...page, items: page.items.map((change) => ({ ...change, names: namesIn(change) })) };
}
