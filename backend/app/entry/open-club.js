import { randomBytes } from 'node:crypto';
import pino from 'pino';
import { ensureTerms } from '#modules/terms';
import { systemClock } from '#platform/clock';
import { readValues, saveValue } from '#platform/club-values-repository';
import { assertTwoDecimals } from '#platform/currency';
import { openDatabase } from '#platform/database/database';
import { createEvents } from '#platform/database/events';
import { migrate } from '#platform/database/migrate';
import { advisoryLock } from '#platform/database/statement';
import { CommandError } from '#platform/errors';
import { createTokens } from '#platform/tokens';

// A database error carries the row that caused it, so only its kind and place are logged.
const logSerializers = { err: ({ name, code, stack }) => ({ name, code, stack }) };

/** What every server of a club must agree on is stored. A setting replaces the stored value. */
async function syncStoredSettings(tx, settings) {
  const stored = await readValues(tx);
  if (stored.movedAt) {
    throw new CommandError(`This club moved to PostgreSQL on ${stored.movedAt}. Set DATABASE_URL.`);
  }
  const values = {
    secret: stored.secret ?? randomBytes(32).toString('base64url'),
    // An owner can rename the club, which a restart with the same CLUB_NAME must not undo.
    name:
      (settings.name !== stored.lastGivenName && settings.name) || (stored.name ?? 'Pharmacy Club'),
    lastGivenName: settings.name ?? stored.lastGivenName ?? '',
    currency: settings.currency ?? stored.currency ?? 'USD',
    timeZone:
      settings.timeZone ?? stored.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  // A club that already has such a currency must still open.
  if (values.currency !== stored.currency) assertTwoDecimals(values.currency);
  for (const [name, value] of Object.entries(values)) {
    if (value !== stored[name]) await saveValue(tx, name, value);
  }
  return { ...values, signingKey: stored.signingKey, restoredAt: Number(stored.restoredAt ?? 0) };
}

/** Opens and migrates the database. The result, a "club", is what every service is handed. */
export async function openClub(settings, { clock = systemClock, logStream } = {}) {
  const log = pino(
    { level: settings.logLevel, serializers: logSerializers },
    logStream ?? process.stderr,
  );
  const db = openDatabase(settings);
  try {
    await migrate(db);
    const { secret, signingKey, ...agreed } = await db.write(async (tx) => {
      await advisoryLock(tx, 'club values');
      await ensureTerms(tx, clock.now());
      return syncStoredSettings(tx, settings);
    });
    const events = createEvents({ db, databaseUrl: settings.databaseUrl, log });
    return {
      settings: { ...settings, ...agreed },
      tokens: createTokens({ secret, signingKey }, clock),
      clock,
      db,
      events,
      log,
      async close() {
        await events.close();
        await db.close();
      },
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}
