import { toPage } from '#platform/http/paging';
import { toInstant } from '#platform/http/responses';
import { listChanges } from './repository.js';

const present = ({ adminId, details, createdAt, ...change }) => ({
  ...change,
  confirmed: details !== null,
  details: JSON.parse(details) ?? {},
  createdAt: toInstant(createdAt),
});

export const getChanges = async ({ db }, page) =>
  toPage(await listChanges(db.read, page), page.limit, ({ id }) => id, present);
