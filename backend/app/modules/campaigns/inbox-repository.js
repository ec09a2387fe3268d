import { running } from './repository.js';

// A literal, because neither database uses a partial index for a parameter.
const optedIn = (connection) =>
  connection.selectFrom('members').where((eb) => eb('campaignPushOptIn', '=', eb.lit(1)));

export async function countOptedIn(connection) {
  const counted = optedIn(connection).select((eb) => eb.fn.countAll().as('count'));
  return (await counted.executeTakeFirst()).count;
}

/** Writes to the next `limit` opted-in members. Returns how many they were, and the last one. */
export async function insertMessages(tx, campaignId, { afterId, limit }) {
  const next = optedIn(tx).select('id').where('id', '>', afterId);
  const { lastId } = await tx
    .selectFrom(next.orderBy('id').limit(limit).as('batch'))
    .select((eb) => eb.fn.max('id').as('lastId'))
    .executeTakeFirst();
  if (!lastId) return { count: 0 };
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('inbox')
    .columns(['memberId', 'campaignId'])
    .expression(next.where('id', '<=', lastId).select((eb) => eb.val(campaignId).as('campaignId')))
    .executeTakeFirst();
  return { count: Number(numInsertedOrUpdatedRows), lastId };
}

const inInboxOf = (memberId) => (eb) =>
  eb.exists(
    eb
      .selectFrom('inbox')
      .select('memberId')
      .whereRef('campaignId', '=', 'campaigns.id')
      .where('memberId', '=', memberId),
  );

/** Also those that wait for their campaign to start. */
export const listStoredMessages = (connection, memberId) =>
  connection
    .selectFrom('campaigns')
    .select(['title', 'sentAt'])
    .where(inInboxOf(memberId))
    .orderBy('id')
    .execute();

export const listMessages = (connection, memberId, now) =>
  running(connection, now)
    .select(['id', 'title', 'body', 'sentAt'])
    .where('sentAt', 'is not', null)
    .where(inInboxOf(memberId))
    .orderBy('sentAt')
    .orderBy('id')
    .execute();

/** Of every campaign, unless some are named. */
export const deleteMessages = (tx, memberId, campaignIds) =>
  tx
    .deleteFrom('inbox')
    .where('campaignId', 'in', campaignIds ?? tx.selectFrom('campaigns').select('id'))
    .where('memberId', '=', memberId)
    .execute();

/** Returns how many went. */
export async function deleteMessagesOfEnded(tx, now, limit) {
  const ended = tx.selectFrom('campaigns').select('id').where('endsAt', '<', now);
  const batch = tx.selectFrom('inbox').selectAll().where('campaignId', 'in', ended).limit(limit);
  const { numDeletedRows } = await tx
    .deleteFrom('inbox')
    .where((eb) => eb(eb.refTuple('campaignId', 'memberId'), 'in', batch))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
