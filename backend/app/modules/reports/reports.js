import { latestMonths } from '#platform/calendar';
import { perClub } from '#platform/per-club';
import { computeMonthReport } from './month-report.js';
import { findStoredReport, hasMoreMembersThan, saveStoredReport } from './repository.js';
import { computeTrends } from './trends.js';

// A report reads the whole ledger, which in a large club takes seconds. There it is stored, given
// at once with its `asOf`, and renewed behind the response. A smaller club's is always worked out anew.
export const LARGE_CLUB_MEMBERS = 50_000;
const RENEW_AFTER_MS = 5 * 60_000;

const renewalsOf = perClub(() => new Map());

const isLarge = ({ db }) => hasMoreMembersThan(db.read, LARGE_CLUB_MEMBERS);

const monthReport = (club, month) => ({
  name: `${month} ${club.settings.timeZone}`,
  compute: () => computeMonthReport(club, month),
});

const trends = (club) => ({ name: 'trends', compute: () => computeTrends(club) });

const isOutOfDate = (club, { provisional, asOf }) =>
  provisional !== false && club.clock.now() - Date.parse(asOf) > RENEW_AFTER_MS;

/** Callers that ask while it is being worked out share the result. */
function renew(club, { name, compute }) {
  const renewals = renewalsOf(club);
  async function computeAndStore() {
    const report = await compute();
    await club.db.write((tx) => saveStoredReport(tx, name, report));
    return report;
  }
  if (!renewals.has(name))
    renewals.set(
      name,
      computeAndStore().finally(() => renewals.delete(name)),
    );
  return renewals.get(name);
}

async function getReport(club, report, { fresh }) {
  if (!(await isLarge(club))) return report.compute();
  const stored = !fresh && (await findStoredReport(club.db.read, report.name));
  if (!stored) return renew(club, report);
  if (isOutOfDate(club, stored)) {
    renew(club, report).catch((err) => club.log.error({ err }, 'A report was not renewed'));
  }
  return stored;
}

export const getMonthReport = (club, month, options) =>
  getReport(club, monthReport(club, month), options);

export const getTrends = (club, options) => getReport(club, trends(club), options);

export async function prepareReports(club, signal) {
  if (!(await isLarge(club))) return;
  const months = latestMonths(club.clock.now(), club.settings.timeZone, 13).reverse();
  for (const report of [trends(club), ...months.map(({ month }) => monthReport(club, month))]) {
    if (signal?.aborted) return;
    const stored = await findStoredReport(club.db.read, report.name);
    if (!stored || isOutOfDate(club, stored)) await renew(club, report);
  }
}
