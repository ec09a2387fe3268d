import { findVouchersByCodes } from '#modules/loyalty';
import { findUnit, presentUnit } from '#modules/units';
import { notFound } from '#platform/errors';
import { rateLimit } from '#platform/rate-limits/rate-limit';

const UNKNOWN_CODE = 'unknown_voucher';

// Only codes that do not exist count, so no amount of real trade reaches this.
const wrongCodes = rateLimit('wrong voucher code', { max: 30, minutes: 1 });

/** The vouchers with those codes, in the same order. */
export async function requireVouchers(connection, codes) {
  const found = await findVouchersByCodes(connection, codes);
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
export async function limitCodeGuesses(club, till, work) {
  await wrongCodes.check(club, till.id);
  try {
    return await work();
  } catch (error) {
    if (error.code === UNKNOWN_CODE) await wrongCodes.count(club, till.id);
    throw error;
  }
}

/** Where and when a voucher is being shown. The cashier is told times in the unit's own zone. */
export async function tillContextOf(connection, club, { unitId }, now) {
  const { timeZone } = presentUnit(await findUnit(connection, unitId), club.settings);
  return { unitId, timeZone, now };
}
