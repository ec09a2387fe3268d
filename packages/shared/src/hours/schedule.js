import { dateOf, dayNumberOf, minutesOf, spanMinutes, weekdayOf } from './calendar.js';
import { zoneClock } from './zone-clock.js';

const LATE = minutesOf('21:00');

const specialOn = (unit, dayNumber) =>
  unit.specialHours?.find(({ date }) => dayNumberOf(date) === dayNumber);

/** The spans that start on a day: its special hours, else the week's. Null when they are unknown. */
export function spansOn(unit, dayNumber) {
  const weekday = weekdayOf(dayNumber);
  return (
    specialOn(unit, dayNumber)?.spans ?? unit.hours?.filter(({ day }) => day === weekday) ?? null
  );
}

export const opensOnSundays = ({ hours }) => Boolean(hours?.some(({ day }) => day === 0));

/** Open until 21:00 or later, on at least one day of the usual week. */
export const opensLate = ({ hours }) =>
  Boolean(hours?.some((span) => minutesOf(span.open) + spanMinutes(span) >= LATE));

/** Seven days from the unit's own today, and the special dates that come after them. */
export function comingDays(unit, now) {
  const clock = zoneClock(unit.timeZone, now);
  if (!clock) return { week: [], later: [] };
  const describe = (dayNumber) => ({
    date: dateOf(dayNumber),
    day: weekdayOf(dayNumber),
    spans: spansOn(unit, dayNumber),
    special: specialOn(unit, dayNumber) ?? null,
  });
  return {
    week: Array.from({ length: 7 }, (_, ahead) => describe(clock.today + ahead)),
    later: (unit.specialHours ?? [])
      .map(({ date }) => dayNumberOf(date))
      .filter((dayNumber) => dayNumber >= clock.today + 7)
      .map(describe),
  };
}
