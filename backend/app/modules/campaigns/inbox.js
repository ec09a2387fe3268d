import { toInstant } from '#platform/http/responses';
import { deleteMessages, deleteMessagesOfEnded, listMessages } from './inbox-repository.js';

const DELETED_AT_ONCE = 5000;

/** A message waits for its campaign to start, and goes when it ends or the member opts out. */
export async function readCampaignMessages(club, member) {
  if (!member.campaignPushOptIn) return [];
  const messages = await listMessages(club.db.read, member.id, club.clock.now());
  return messages.map(({ id, title, body, sentAt }) => ({
    id,
    campaignId: id,
    title,
    body,
    sentAt: toInstant(sentAt),
  }));
}

export const acknowledgeCampaignMessage = (club, member, campaignId) =>
  club.db.write((tx) => deleteMessages(tx, member.id, [campaignId]));

export const deleteInboxOf = (tx, memberId) => deleteMessages(tx, memberId);

/** In short transactions, so that tills are not kept waiting. */
export async function deleteEndedMessages(club, signal) {
  const now = club.clock.now();
  while (
    !signal?.aborted &&
    (await club.db.write((tx) => deleteMessagesOfEnded(tx, now, DELETED_AT_ONCE)))
  );
}
