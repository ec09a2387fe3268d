import { conflict } from '#platform/errors';
import { toInstant } from '#platform/http/responses';
import { countOptedIn, insertMessages } from './inbox-repository.js';
import { findCampaign, findClosedUnitIds, lockCampaign, updateCampaign } from './repository.js';
import { stageOf } from './rules.js';
import { requireCampaign } from './save-campaign.js';

const MEMBERS_AT_ONCE = 5000;

const WHY_NOT = {
  inactive: 'This campaign is deactivated, so its message cannot be sent.',
  units_closed: "This campaign's units have closed, so its message cannot be sent.",
  ended: 'This campaign has ended, so its message cannot be sent.',
};

const sentState = ({ sentCount, sentAt }) => ({ recipients: sentCount, sentAt: toInstant(sentAt) });

/** How many members will get the message, or got it. */
export async function previewSending({ db }, id) {
  const campaign = requireCampaign(await findCampaign(db.read, id));
  if (campaign.sentAt !== null) return sentState(campaign);
  return { recipients: await countOptedIn(db.read), sentAt: null };
}

async function sendBatch(tx, id, { now, limit }) {
  const campaign = requireCampaign(await lockCampaign(tx, id));
  if (campaign.sentAt !== null) return { ...campaign, wasSent: true };
  const stage = stageOf(campaign, now, await findClosedUnitIds(tx));
  if (WHY_NOT[stage]) throw conflict(`campaign_${stage}`, WHY_NOT[stage]);

  const afterId = campaign.sentUpTo ?? '';
  const { count, lastId } = await insertMessages(tx, id, { afterId, limit });
  const progress = lastId
    ? { sentUpTo: lastId, sentCount: campaign.sentCount + count }
    : { sentUpTo: null, sentAt: now };
  await updateCampaign(tx, { ...campaign, ...progress });
  return { ...campaign, ...progress };
}

/**
 * Writes to every opted-in member's inbox in short transactions, so that tills are not kept waiting.
 * Each one stores how far it got: a second call, even a concurrent one, only does what is left.
 */
export async function sendCampaign({ db, clock }, id, { limit = MEMBERS_AT_ONCE } = {}) {
  for (;;) {
    const campaign = await db.write((tx) => sendBatch(tx, id, { now: clock.now(), limit }));
    if (campaign.sentAt !== null) return { ...sentState(campaign), wasSent: campaign.wasSent };
  }
}
