import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { z } from 'zod';
import * as cells from '#platform/imports/cells';
import { dayCell } from '#platform/imports/date-cells';
import { birthDate, email, taxId } from '#shared/schemas/account';
import { text } from '#shared/schemas/fields';
import { compactCode } from '#shared/text';

const NOT_A_NUMBER = 'A card number has 4 to 32 letters or digits.';

/** Stored as a till's scan is compared: in upper case, without the gaps that a card prints. */
const memberNumber = z
  .string()
  .regex(/^[\p{L}\p{N}\s-]+$/u, NOT_A_NUMBER)
  .overwrite(compactCode)
  .regex(/^[A-Z\d]{4,32}$/, NOT_A_NUMBER);

/** Gives the last instant of that day in the club's zone, since the points can be spent on it. */
function expiryCell({ clock, settings }, options) {
  const ends = new LRUCache({
    max: 10_000,
    memoMethod: (day) => DateTime.fromISO(day, { zone: settings.timeZone }).endOf('day').toMillis(),
  });
  return dayCell(options)
    .transform((day) => ends.memo(day))
    .refine(
      (end) => end > clock.now(),
      'This date has passed. Give a later one, or 0 points and no date.',
    );
}

export function memberColumns(club, options) {
  const money = cells.money(club.settings.currency);
  return {
    memberNumber: cells.code.pipe(memberNumber),
    name: z
      .string()
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .pipe(text(200)),
    email,
    taxId: cells.code.pipe(taxId),
    birthDate: dayCell(options).pipe(birthDate(() => club.clock.now())),
    homeUnit: cells.code,
    points: cells.wholeNumber.pipe(z.int().min(0, 'A balance cannot be negative.')),
    pointsExpireOn: expiryCell(club, options),
    cashback: money,
    cashbackEarnedTotal: money,
  };
}

/**
 * A row as `{line, member, opening}`: the member's columns, without those that the file lacks, and
 * the balances that a new account starts with.
 */
export function toRecord({ line, values }, unitIds) {
  const { points, pointsExpireOn, cashback, cashbackEarnedTotal, homeUnit, ...member } = values;
  if (member.taxId !== undefined) member.taxIdKey = member.taxId && compactCode(member.taxId);
  if (homeUnit !== undefined) member.homeUnitId = homeUnit && unitIds.get(homeUnit);
  const opening = {
    points: points ?? 0,
    pointsExpireAt: pointsExpireOn,
    cashback: cashback ?? 0,
    cashbackEarnedTotal: cashbackEarnedTotal ?? cashback ?? 0,
  };
  return { line, member, opening };
}
