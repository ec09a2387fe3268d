import { showProducts } from '#backend/catalogue/show-products';
import { toPage } from '#backend/http/paging';
import { notFound } from '#backend/http/refusal';
import { presentCampaign, presentCampaignToAdmin } from './present.js';
import {
  findLinkedProducts,
  findLinkedUnits,
  findRunningCampaign,
  listCampaigns,
} from './repository.js';
import { mayBePromoted } from './rules.js';

const positionOf = ({ startsAt, id }) => [startsAt, id];

async function withPromotableProducts(session, campaigns) {
  const linkedIds = [...new Set(campaigns.flatMap(({ productIds }) => productIds))];
  const linked = await findLinkedProducts(session, linkedIds);
  const promotable = new Set(linked.filter(mayBePromoted).map(({ id }) => id));
  return campaigns.map((campaign) => ({
    ...campaign,
    productIds: campaign.productIds.filter((id) => promotable.has(id)),
  }));
}

/** `list` is the repository's list for the audience: members, or anyone. */
export async function showCampaigns({ db, clock }, list, page) {
  const now = clock.now();
  const campaigns = await withPromotableProducts(db.read, await list(db.read, now, page));
  return toPage(campaigns, page.limit, positionOf, (campaign) => presentCampaign(campaign, now));
}

export async function showCampaign(club, id, homeUnitId) {
  const { db, clock } = club;
  const now = clock.now();
  const found = await findRunningCampaign(db.read, id, now);
  if (!found) throw notFound('This campaign is not running.', 'campaign_not_found');
  const [campaign] = await withPromotableProducts(db.read, [found]);
  const units = await findLinkedUnits(db.read, campaign.unitIds);
  return {
    ...presentCampaign(campaign, now),
    units: units.flatMap(({ active, ...unit }) => (active ? unit : [])),
    products: await showProducts(club, campaign.productIds, homeUnitId),
  };
}

export async function showCampaignsToAdmin({ db, clock }, query) {
  const campaigns = await listCampaigns(db.read, query);
  const present = (campaign) => presentCampaignToAdmin(campaign, clock.now());
  return toPage(campaigns, query.limit, positionOf, present);
}

export async function showCampaignToAdmin({ db, clock }, campaign) {
  const units = await findLinkedUnits(db.read, campaign.unitIds);
  const products = await findLinkedProducts(db.read, campaign.productIds);
  return {
    ...presentCampaignToAdmin(campaign, clock.now()),
    units: units.map((unit) => ({ ...unit, active: Boolean(unit.active) })),
    products: products.map((product) => ({
      ...product,
      requiresPrescription: Boolean(product.requiresPrescription),
      active: Boolean(product.active),
    })),
  };
}
