import { rateLimit } from '#backend/http/rate-limit';
import { notFound } from '#backend/http/refusal';
import { presentUnit } from '#backend/units/present';
import { findUnit } from '#backend/units/repository';
import { findVouchersByCodes } from '#backend/vouchers/repository';

const UNKNOWN_CODE = 'unknown_voucher';

// Only codes that do not exist count, so no amount of real trade reaches this.
const wrongCodes = rateLimit('wrong voucher code', { max: 30, minutes: 1 });

/** The vouchers with those codes, in the same order. */
export async function requireVouchers(session, codes) {
  const found = await findVouchersByCodes(session, codes);
  return codes.map((code) => {
    const voucher = found.find((each) => each.code === code);
    if (voucher) return voucher;
    throw notFound(
      `There is no voucher with the code ${code}. Check it and try again.`,
      UNKNOWN_CODE,
    );
  });
}

/** Runs `work`, which looks up codes, unless this till has been guessing them. */
export async function unlessGuessing(club, till, work) {
  await wrongCodes.check(club, till.id);
  try {
    return await work();
  } catch (error) {
    if (error.code === UNKNOWN_CODE) await wrongCodes.count(club, till.id);
    throw error;
  }
}

/** Where and when a voucher is being shown. The cashier is told times in the unit's own zone. */
export async function counterOf(session, club, { unitId }, now) {
  const { timeZone } = presentUnit(await findUnit(session, unitId), club.settings);
  return { unitId, timeZone, now };
}
