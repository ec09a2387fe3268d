import { openClub } from '#backend/club/open-club';
import { readSettings } from '#backend/club/settings';

/** Opens the club that the settings name for the length of one command. */
export async function withClub(work, settings = readSettings(process.env)) {
  const club = await openClub(settings);
  try {
    return await work(club);
  } finally {
    await club.close();
  }
}
