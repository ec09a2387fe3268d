import { newId } from '#platform/database/ids';
import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { searchRecords } from '#platform/record-search';
import { findPartner, insertPartner, listPartners, updatePartner } from './repository.js';

const BLANK = { logoUrl: null, category: '', instructions: '', active: true };

function present(row) {
  if (!row) throw notFound('There is no such partner.', 'partner_not_found');
  const { foldedName, active, ...partner } = row;
  return { ...partner, active: Boolean(active) };
}

export async function getPartners({ db }, query) {
  const rows = searchRecords(await listPartners(db.read, query.cursor), 'name', query);
  return toPage(rows, query.limit, ({ foldedName, id }) => [foldedName, id], present);
}

export async function getPartner({ db }, id, { inactiveToo = false } = {}) {
  const row = await findPartner(db.read, id);
  return present((inactiveToo || row?.active) && row);
}

export const createPartner = async ({ db }, fields) =>
  present(await db.write((tx) => insertPartner(tx, { id: newId(), ...BLANK, ...fields })));

export const editPartner = async ({ db }, id, changes) =>
  present(await db.write((tx) => updatePartner(tx, id, changes)));
