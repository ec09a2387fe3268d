import { isDeepStrictEqual } from 'node:util';
import { readValues, saveValue } from '#platform/club-values-repository';
import { incrementRevision } from '#platform/database/revisions';
import { DEFAULT_PROGRAMME, PROGRAMME_REVISION } from './history.js';
import { presentProgramme } from './present.js';
import { endBoosts, insertBoost, insertVersion, listAllVersions } from './repository.js';

const RATE_SETTINGS = ['pointsPerHundredUnits', 'cashbackBasisPoints'];

/** Also makes changes run one at a time, and tells every server of them. */
const startChange = (tx) => incrementRevision(tx, PROGRAMME_REVISION);

/** A change that changes nothing makes no version. The first version has always stood. */
async function addVersion(tx, changes, { now, adminId = null }) {
  const latest = (await listAllVersions(tx)).at(-1);
  const before = latest ?? DEFAULT_PROGRAMME;
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const after = { ...before, ...Object.fromEntries(given) };
  if (isDeepStrictEqual(after, latest)) return latest;
  const version = { ...after, number: before.number + 1, startsAt: latest ? now : 0, adminId };
  await insertVersion(tx, version);
  return version;
}

export const changeProgramme = (club, admin, { pointsPerUnit, cashbackPercent, ...others }) =>
  club.db.write(async (tx) => {
    await startChange(tx);
    const rates = { pointsPerHundredUnits: pointsPerUnit, cashbackBasisPoints: cashbackPercent };
    const origin = { now: club.clock.now(), adminId: admin.id };
    return presentProgramme(await addVersion(tx, { ...others, ...rates }, origin));
  });

/** A setting counts only when it differs from the last given, so a restart undoes no owner's change. */
async function newRateSettings(connection, settings) {
  const lastGiven = await readValues(connection);
  return RATE_SETTINGS.map((name) => [name, settings[name]]).filter(
    ([name, value]) => value !== undefined && String(value) !== lastGiven[name],
  );
}

export async function applyRateSettings({ db, settings, clock }) {
  // An ordinary start writes nothing, so it works on a full disk.
  const hasStarted = (await listAllVersions(db.read)).length > 0;
  if (hasStarted && (await newRateSettings(db.read, settings)).length === 0) return;
  await db.write(async (tx) => {
    await startChange(tx);
    const changes = await newRateSettings(tx, settings);
    for (const [name, value] of changes) await saveValue(tx, name, String(value));
    await addVersion(tx, Object.fromEntries(changes), { now: clock.now() });
  });
}

/** What a campaign gave until `now` is kept, for sales that arrive late. */
export async function saveBoostOf(tx, campaign, now) {
  const { id, title, active, endsAt, unitIds, productIds, pointsMultiplier } = campaign;
  const cashbackBasisPoints = campaign.cashbackBasisPoints ?? 0;
  await startChange(tx);
  await endBoosts(tx, id, now);
  if (!active || endsAt < now || (pointsMultiplier === 1 && cashbackBasisPoints === 0)) return;
  await insertBoost(tx, {
    campaignId: id,
    title,
    startsAt: Math.max(campaign.startsAt, now),
    endsAt,
    unitIds,
    productIds,
    pointsMultiplier,
    cashbackBasisPoints,
  });
}
