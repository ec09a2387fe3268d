import { existsSync } from 'node:fs';
import { sqliteFileIn } from '#platform/database/database';
import { CommandError } from '#platform/errors';
import { readSettings } from '#platform/settings';
import { openClub } from '../open-club.js';

/** Opens the club that the settings name for the length of one command. */
export async function withClub(work, settings = readSettings(process.env)) {
  const club = await openClub(settings);
  try {
    return await work(club);
  } finally {
    await club.close();
  }
}

/** For a command that would report success on an empty club, were it run in the wrong folder. */
export function withExistingClub(work, settings = readSettings(process.env)) {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new CommandError(
      `There is no club in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  return withClub(work, settings);
}
