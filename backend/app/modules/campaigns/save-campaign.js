import { saveBoostOf } from '#modules/programme';
import { newId } from '#platform/database/ids';
import { invalidField, notFound } from '#platform/errors';
import {
  findLinkedProducts,
  findLinkedUnits,
  insertCampaign,
  lockCampaign,
  updateCampaign,
} from './repository.js';

const BLANK = {
  imageUrl: null,
  earlyAccessUntil: null,
  unitIds: [],
  productIds: [],
  pointsMultiplier: 1,
  cashbackBasisPoints: null,
  active: true,
  sentAt: null,
  sentCount: 0,
};

export function requireCampaign(campaign) {
  if (!campaign) throw notFound('There is no such campaign.', 'campaign_not_found');
  return campaign;
}

async function check(tx, { startsAt, endsAt, unitIds, productIds }) {
  if (endsAt < startsAt) throw invalidField('endsAt', 'A campaign cannot end before it starts.');
  if ((await findLinkedUnits(tx, unitIds)).length < unitIds.length) {
    throw invalidField('unitIds', 'One of these units does not exist.');
  }
  if ((await findLinkedProducts(tx, productIds)).length < productIds.length) {
    throw invalidField('productIds', 'One of these products does not exist.');
  }
}

function checkEarlyAccess({ startsAt, endsAt, earlyAccessUntil: until }) {
  if (until !== null && (until < startsAt || until > endsAt)) {
    throw invalidField(
      'earlyAccessUntil',
      "Choose a time between the campaign's start and its end.",
    );
  }
}

const DATES = ['startsAt', 'endsAt', 'earlyAccessUntil'];

/** The schema has read the percentage as hundredths. */
const toStored = ({ cashbackPercent, ...fields }) =>
  cashbackPercent === undefined ? fields : { ...fields, cashbackBasisPoints: cashbackPercent };

export const createCampaign = (club, fields) =>
  club.db.write(async (tx) => {
    const campaign = { id: newId(), ...BLANK, ...toStored(fields) };
    await check(tx, campaign);
    checkEarlyAccess(campaign);
    await insertCampaign(tx, campaign);
    await saveBoostOf(tx, campaign, club.clock.now());
    return campaign;
  });

export const editCampaign = (club, id, changes) =>
  club.db.write(async (tx) => {
    const campaign = { ...requireCampaign(await lockCampaign(tx, id)), ...toStored(changes) };
    await check(tx, campaign);
    // Version 1.0 stored any time here, which must not keep a campaign from being deactivated.
    if (DATES.some((name) => name in changes)) checkEarlyAccess(campaign);
    await updateCampaign(tx, campaign);
    await saveBoostOf(tx, campaign, club.clock.now());
    return campaign;
  });
