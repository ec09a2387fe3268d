import { acknowledgeCampaignMessage, readCampaignMessages } from '#modules/campaigns';
import { acknowledgeStockMessage, readStockMessages } from '#modules/stock-watches';

const ofKind = (kind, messages) => messages.map((message) => ({ kind, ...message }));

/** Version 1.0 of the app opens every message as a campaign, so other kinds must be asked for. */
export async function readInbox(club, member, { include }) {
  return [
    ...ofKind('campaign', await readCampaignMessages(club, member)),
    ...ofKind('back_in_stock', include ? await readStockMessages(club, member) : []),
  ].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}

export async function acknowledgeMessage(club, member, id) {
  await Promise.all([
    acknowledgeCampaignMessage(club, member, id),
    acknowledgeStockMessage(club, member, id),
  ]);
}
