import { jsonList } from '#platform/database/json-rows';
import { forUpdate } from '#platform/database/statement';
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

const all = (connection) => connection.selectFrom('campaigns');

/** A campaign that names no unit runs at all of them. */
const atAnOpenUnit = (connection) => (eb) =>
  eb('unitIds', '=', '[]').or(
    eb.exists(
      eb
        .selectFrom('units')
        .select('units.id')
        .where('units.id', 'in', jsonList(connection, eb.ref('campaigns.unitIds'), 'text'))
        .where('units.active', '=', 1),
    ),
  );

export const running = (connection, now) =>
  all(connection)
    .where('active', '=', 1)
    .where('startsAt', '<=', now)
    .where('endsAt', '>=', now)
    .where(atAnOpenUnit(connection));

const oneOf = async (select, id) =>
  fromRow(await select.selectAll().where('id', '=', id).executeTakeFirst());

export const findCampaign = (connection, id) => oneOf(all(connection), id);

export const lockCampaign = (tx, id) => oneOf(forUpdate(tx, all(tx)), id);

export const findRunningCampaign = (connection, id, now) => oneOf(running(connection, now), id);

async function latestFirst(select, { cursor, limit }) {
  const rows = await select
    .selectAll()
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple('startsAt', 'id'), '<', eb.tuple(...cursor))),
    )
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .$if(Boolean(limit), (query) => query.limit(limit + 1))
    .execute();
  return rows.map(fromRow);
}

export const listCampaigns = (connection, cursor) => latestFirst(all(connection), { cursor });

export const listRunningCampaigns = (connection, now, page) =>
  latestFirst(running(connection, now), page);

export const listPublicCampaigns = (connection, now, page) =>
  latestFirst(
    running(connection, now).where((eb) =>
      eb('earlyAccessUntil', 'is', null).or('earlyAccessUntil', '<=', now),
    ),
    page,
  );

export const insertCampaign = (tx, campaign) =>
  tx.insertInto('campaigns').values(toRow(campaign)).execute();

export const updateCampaign = (tx, { id, ...campaign }) =>
  tx.updateTable('campaigns').set(toRow(campaign)).where('id', '=', id).execute();

/** In the order of `ids`, without those that are unknown. */
async function findLinked(connection, table, columns, ids) {
  if (ids.length === 0) return [];
  const wanted = jsonList(connection, JSON.stringify(ids), 'text');
  const rows = await connection
    .selectFrom(table)
    .select(columns)
    .where('id', 'in', wanted)
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const findLinkedUnits = (connection, ids) =>
  findLinked(connection, 'units', ['id', 'name', 'address', 'city', 'active'], ids);

export const findLinkedProducts = (connection, ids) =>
  findLinked(
    connection,
    'products',
    ['id', 'name', 'requiresPrescription', 'active', 'rewards', 'category'],
    ids,
  );

export async function findClosedUnitIds(connection) {
  const units = await connection.selectFrom('units').select('id').where('active', '=', 0).execute();
  return new Set(units.map(({ id }) => id));
}
