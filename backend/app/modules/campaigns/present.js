import { toInstant } from '#platform/http/responses';
import { isMembersFirst, stageOf } from './rules.js';

export const presentCampaign = (campaign, now) => ({
  id: campaign.id,
  title: campaign.title,
  body: campaign.body,
  imageUrl: campaign.imageUrl,
  startsAt: toInstant(campaign.startsAt),
  endsAt: toInstant(campaign.endsAt),
  earlyAccessUntil: toInstant(campaign.earlyAccessUntil),
  membersFirst: isMembersFirst(campaign, now),
  unitIds: campaign.unitIds,
  productIds: campaign.productIds,
  pointsMultiplier: campaign.pointsMultiplier,
  cashbackPercent: campaign.cashbackBasisPoints && campaign.cashbackBasisPoints / 100,
});

export const presentCampaignToAdmin = (campaign, now, closedUnitIds) => ({
  ...presentCampaign(campaign, now),
  active: campaign.active,
  stage: stageOf(campaign, now, closedUnitIds),
  sentAt: toInstant(campaign.sentAt),
  sentCount: campaign.sentCount,
});
