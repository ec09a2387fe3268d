import { findLatestTerms } from '#modules/terms';
import { newId } from '#platform/database/ids';
import { hashPassword } from '#platform/passwords';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { compactCode } from '#shared/text';
import { claimIdentity } from './identity.js';
import { newMemberNumber } from './member-number.js';
import { insertMember } from './repository.js';

// Wide, because a shop's wi-fi or a mobile network puts many people behind one address.
const registrations = rateLimit('registration', { max: 100, minutes: 5 });

export async function register(club, { name, email, password, birthDate, taxId }, address) {
  await registrations.count(club, address);
  const passwordHash = await hashPassword(password);
  const now = club.clock.now();
  const id = newId();
  const details = { id, name, email, passwordHash, birthDate, taxId, taxIdKey: compactCode(taxId) };

  return club.db.write(async (tx) => {
    await claimIdentity(tx, id, details);
    const { version } = await findLatestTerms(tx);
    const row = { ...details, termsVersion: version, termsAcceptedAt: now, createdAt: now };
    let member;
    while (!member) member = await insertMember(tx, { ...row, memberNumber: newMemberNumber() });
    return member;
  });
}
