import { readProgramme } from '#modules/programme';
import { getProducts } from '#modules/stock';
import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { searchRecords } from '#platform/record-search';
import { presentCampaign, presentCampaignToAdmin } from './present.js';
import {
  findCampaign,
  findClosedUnitIds,
  findLinkedProducts,
  findLinkedUnits,
  findRunningCampaign,
  listCampaigns,
  listPublicCampaigns,
  listRunningCampaigns,
} from './repository.js';
import { mayBePromoted, stageOf } from './rules.js';
import { requireCampaign } from './save-campaign.js';

const positionOf = ({ startsAt, id }) => [startsAt, id];

async function withPromotableLinks(club, campaigns) {
  const linkedIds = [...new Set(campaigns.flatMap(({ productIds }) => productIds))];
  const linked = await findLinkedProducts(club.db.read, linkedIds);
  const programme = await readProgramme(club.db.read, club);
  const promotable = new Set(
    linked.filter((product) => mayBePromoted(product, programme)).map(({ id }) => id),
  );
  const closed = await findClosedUnitIds(club.db.read);
  return campaigns.map((campaign) => ({
    ...campaign,
    unitIds: campaign.unitIds.filter((id) => !closed.has(id)),
    productIds: campaign.productIds.filter((id) => promotable.has(id)),
  }));
}

/** `list` is the repository's list for the audience: members, or anyone. */
async function getCampaigns(club, list, page) {
  const { db, clock } = club;
  const now = clock.now();
  const campaigns = await withPromotableLinks(club, await list(db.read, now, page));
  return toPage(campaigns, page.limit, positionOf, (campaign) => presentCampaign(campaign, now));
}

export const getRunningCampaigns = (club, page) => getCampaigns(club, listRunningCampaigns, page);

export const getPublicCampaigns = (club, page) => getCampaigns(club, listPublicCampaigns, page);

function notRunning(campaign, now) {
  const reasons = { scheduled: 'has not started yet', ended: 'has ended' };
  const reason = reasons[campaign && stageOf(campaign, now)] ?? 'is not running';
  return notFound(`This campaign ${reason}.`, 'campaign_not_found');
}

export async function getCampaign(club, id, homeUnitId) {
  const { db, clock } = club;
  const now = clock.now();
  const found = await findRunningCampaign(db.read, id, now);
  if (!found) throw notRunning(await findCampaign(db.read, id), now);
  const [campaign] = await withPromotableLinks(club, [found]);
  const units = await findLinkedUnits(db.read, campaign.unitIds);
  return {
    ...presentCampaign(campaign, now),
    units: units.map(({ active, ...unit }) => unit),
    products: await getProducts(club, campaign.productIds, homeUnitId),
  };
}

export async function getCampaignsForAdmin({ db, clock }, query) {
  const campaigns = searchRecords(await listCampaigns(db.read, query.cursor), 'title', query);
  const closed = await findClosedUnitIds(db.read);
  const present = (campaign) => presentCampaignToAdmin(campaign, clock.now(), closed);
  return toPage(campaigns, query.limit, positionOf, present);
}

export async function withLinkedRecords({ db, clock }, campaign) {
  const units = await findLinkedUnits(db.read, campaign.unitIds);
  const products = await findLinkedProducts(db.read, campaign.productIds);
  return {
    ...presentCampaignToAdmin(campaign, clock.now(), await findClosedUnitIds(db.read)),
    units: units.map((unit) => ({ ...unit, active: Boolean(unit.active) })),
    products: products.map((product) => ({
      id: product.id,
      name: product.name,
      requiresPrescription: Boolean(product.requiresPrescription),
      active: Boolean(product.active),
    })),
  };
}

export const getCampaignForAdmin = async (club, id) =>
  withLinkedRecords(club, requireCampaign(await findCampaign(club.db.read, id)));
