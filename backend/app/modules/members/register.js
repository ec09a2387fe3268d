import { readClubSettings } from '#modules/club-settings';
import { newId } from '#platform/database/ids';
import { invalidField } from '#platform/errors';
import { hashPassword } from '#platform/passwords';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { compactCode } from '#shared/text';
import { unusedMemberNumber } from './card-numbers.js';
import { consentTo } from './consent.js';
import { claimIdentity } from './identity.js';
import { insertMember } from './repository.js';

// Wide, because a shop's wi-fi or a mobile network puts many people behind one address.
const registrations = rateLimit('registration', { max: 100, minutes: 5 });

export async function register(club, request, address) {
  const { name, email, password, birthDate, taxId = null, termsVersion } = request;
  const { taxIdRequired, taxIdLabel } = await readClubSettings(club.db.read);
  if (taxIdRequired && !taxId) throw invalidField('taxId', `Enter your ${taxIdLabel}.`);
  await registrations.count(club, address);
  const passwordHash = await hashPassword(password);
  const now = club.clock.now();
  const id = newId();
  const details = {
    id,
    name,
    email,
    passwordHash,
    birthDate,
    taxId,
    taxIdKey: taxId && compactCode(taxId),
  };

  return club.db.write(async (tx) => {
    const row = { ...details, ...(await consentTo(tx, termsVersion, now)), createdAt: now };
    let member;
    // An import takes no locks on these, so the check is made again if it got in between.
    while (!member) {
      await claimIdentity(tx, id, details, { registering: true });
      member = await insertMember(tx, { ...row, memberNumber: await unusedMemberNumber(tx) });
    }
    return member;
  });
}
