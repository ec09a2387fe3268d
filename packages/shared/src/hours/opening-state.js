import {
  DAY_NAMES,
  MINUTES_PER_DAY,
  dateOf,
  minutesOf,
  shortDate,
  spanMinutes,
  timeOf,
  weekdayOf,
} from './calendar.js';
import { spansOn } from './schedule.js';
import { zoneClock } from './zone-clock.js';

const CLOSING_SOON_MINUTES = 60;
/** Until then, "Open until 02:00" is understood as tonight. */
const END_OF_NIGHT = minutesOf('06:00');
const UNKNOWN = { status: 'unknown', label: 'Hours not listed' };

/** A day's spans as `{start, end}` on the zone's wall clock. */
function periodsOn(unit, dayNumber) {
  return (spansOn(unit, dayNumber) ?? []).map((span) => {
    const start = dayNumber * MINUTES_PER_DAY + minutesOf(span.open);
    return { start, end: start + spanMinutes(span) };
  });
}

function periodAround(unit, wall) {
  const dayNumber = Math.floor(wall / MINUTES_PER_DAY);
  const holds = ({ start, end }) => start <= wall && wall < end;
  return periodsOn(unit, dayNumber).find(holds) ?? periodsOn(unit, dayNumber - 1).find(holds);
}

/** When the doors next close, through spans that touch or overlap. Null if not within a day. */
function nextClosing(unit, clock) {
  let wall = clock.wall;
  while (wall - clock.wall <= MINUTES_PER_DAY) {
    const period = periodAround(unit, wall);
    if (!period) return wall;
    wall = period.end;
  }
  return null;
}

/** When the doors next open. Null if never, or if a day of unknown hours comes first. */
function nextOpening(unit, clock) {
  // Each special date can put the week's only opening off by another week.
  const lastDay = clock.today + 7 * (1 + (unit.specialHours?.length ?? 0));
  for (let day = clock.today; day <= lastDay && spansOn(unit, day); day += 1) {
    const starts = periodsOn(unit, day)
      .map(({ start }) => start)
      .filter((start) => start > clock.wall);
    if (starts.length > 0) return Math.min(...starts);
  }
  return null;
}

function whileOpen(unit, clock) {
  const closing = nextClosing(unit, clock);
  if (closing === null) return { status: 'open', label: 'Open 24 hours' };
  const minutesLeft = clock.minutesUntil(closing);
  if (minutesLeft < CLOSING_SOON_MINUTES) {
    return { status: 'closing', label: `Closes in ${minutesLeft} min` };
  }
  const pastMidnight = closing - (clock.today + 1) * MINUTES_PER_DAY;
  const time = pastMidnight === 0 ? 'midnight' : timeOf(closing);
  return {
    status: 'open',
    label: `Open until ${time}${pastMidnight > END_OF_NIGHT ? ' tomorrow' : ''}`,
  };
}

function whileClosed(unit, clock) {
  const opening = nextOpening(unit, clock);
  if (opening === null) return { status: 'closed', label: 'Closed' };
  const dayNumber = Math.floor(opening / MINUTES_PER_DAY);
  const daysAhead = dayNumber - clock.today;
  let day = shortDate(dateOf(dayNumber));
  if (daysAhead === 0) day = 'today';
  else if (daysAhead < 7) day = DAY_NAMES[weekdayOf(dayNumber)];
  return { status: 'closed', label: `Opens ${day} ${timeOf(opening)}` };
}

/** Whether a unit is known to be open at the instant `now`. Quick enough to filter a whole chain. */
export function isOpen(unit, now) {
  const clock = zoneClock(unit.timeZone, now);
  return Boolean(clock && periodAround(unit, clock.wall));
}

/**
 * What to tell a member at the instant `now`, by the unit's own clock.
 * `status` is `open`, `closing` (open, for less than an hour), `closed` or `unknown`.
 */
export function openingState(unit, now) {
  const clock = zoneClock(unit.timeZone, now);
  if (!clock) return UNKNOWN;
  if (periodAround(unit, clock.wall)) return whileOpen(unit, clock);
  return spansOn(unit, clock.today) ? whileClosed(unit, clock) : UNKNOWN;
}
