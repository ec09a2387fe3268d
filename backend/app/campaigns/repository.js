import { filterRecords } from '#backend/back-office/record-filter';
import { jsonList } from '#backend/db/json-rows';
import { locked } from '#backend/db/statement';
import { fold } from '#shared/text';

const fromRow = (row) =>
  row && {
    ...row,
    unitIds: JSON.parse(row.unitIds),
    productIds: JSON.parse(row.productIds),
    active: Boolean(row.active),
  };

const toRow = (campaign) => ({
  ...campaign,
  foldedTitle: fold(campaign.title),
  unitIds: JSON.stringify(campaign.unitIds),
  productIds: JSON.stringify(campaign.productIds),
  active: Number(campaign.active),
});

const all = (session) => session.selectFrom('campaigns');

export const running = (session, now) =>
  all(session).where('active', '=', 1).where('startsAt', '<=', now).where('endsAt', '>=', now);

const oneOf = async (select, id) =>
  fromRow(await select.selectAll().where('id', '=', id).executeTakeFirst());

export const findCampaign = (session, id) => oneOf(all(session), id);

export const lockCampaign = (tx, id) => oneOf(locked(tx, all(tx)), id);

export const findRunningCampaign = (session, id, now) => oneOf(running(session, now), id);

async function latestFirst(select, { cursor, limit }) {
  const rows = await select
    .selectAll()
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple('startsAt', 'id'), '<', eb.tuple(...cursor))),
    )
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return rows.map(fromRow);
}

export const listCampaigns = (session, query) =>
  latestFirst(filterRecords(all(session), 'foldedTitle', query), query);

export const listRunningCampaigns = (session, now, page) =>
  latestFirst(running(session, now), page);

export const listPublicCampaigns = (session, now, page) =>
  latestFirst(
    running(session, now).where((eb) =>
      eb('earlyAccessUntil', 'is', null).or('earlyAccessUntil', '<=', now),
    ),
    page,
  );

export const insertCampaign = (tx, campaign) =>
  tx.insertInto('campaigns').values(toRow(campaign)).execute();

export const updateCampaign = (tx, { id, ...campaign }) =>
  tx.updateTable('campaigns').set(toRow(campaign)).where('id', '=', id).execute();

/** In the order of `ids`, without those that are unknown. */
async function findLinked(session, table, columns, ids) {
  if (ids.length === 0) return [];
  const wanted = jsonList(session, JSON.stringify(ids), 'text');
  const rows = await session.selectFrom(table).select(columns).where('id', 'in', wanted).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const findLinkedUnits = (session, ids) =>
  findLinked(session, 'units', ['id', 'name', 'address', 'city', 'active'], ids);

export const findLinkedProducts = (session, ids) =>
  findLinked(session, 'products', ['id', 'name', 'requiresPrescription', 'active'], ids);
