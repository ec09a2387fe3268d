import { Cron } from 'croner';
import { DateTime } from 'luxon';
import { deleteEndedMessages } from '#modules/campaigns';
import { expireAllDue } from '#modules/loyalty';
import { deleteLapsedResetCodes } from '#modules/members';
import { deleteFinishedWatches } from '#modules/stock-watches';
import { readValues, saveValue } from '#platform/club-values-repository';
import { advisoryLock } from '#platform/database/statement';
import { deleteOldAttempts } from '#platform/rate-limits/repository';

const NIGHT_HOUR = 3;

/**
 * Runs the job unless some server has already taken tonight's, and returns whether it did. A run
 * that is cut short harms no balance, since whatever is due also expires on a read.
 */
export async function runNightlyJob(club) {
  const now = club.clock.now();
  const night = DateTime.fromMillis(now, { zone: club.settings.timeZone })
    .minus({ hours: NIGHT_HOUR })
    .toISODate();
  const taken = await club.db.write(async (tx) => {
    await advisoryLock(tx, 'nightly job');
    if ((await readValues(tx)).lastNight === night) return false;
    await saveValue(tx, 'lastNight', night);
    await deleteOldAttempts(tx, now);
    await deleteLapsedResetCodes(tx, now);
    await deleteFinishedWatches(tx, now);
    return true;
  });
  if (taken) {
    await expireAllDue(club);
    await deleteEndedMessages(club);
    club.log.info({ night }, 'The nightly job is done');
  }
  return taken;
}

/** Looks every hour, so that a night when no server was up is made up for. */
export function scheduleNightlyJob(club) {
  let running;
  const run = () =>
    (running = runNightlyJob(club).catch((err) =>
      club.log.error({ err }, 'The nightly job failed'),
    ));
  const cron = new Cron('0 * * * *', { timezone: club.settings.timeZone, protect: true }, run);
  cron.trigger();
  return async function stop() {
    cron.stop();
    await running;
  };
}
