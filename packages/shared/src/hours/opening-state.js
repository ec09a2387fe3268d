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
const LONGEST_BREAK_MINUTES = 4 * 60;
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

/** When the doors open again, if `closing` only starts a break in today's hours. */
function endOfBreak(unit, clock, closing) {
  const starts = periodsOn(unit, clock.today).map(({ start }) => start);
  return starts.find((start) => start > closing && start - closing <= LONGEST_BREAK_MINUTES);
}

function whileOpen(unit, clock, shown) {
  const closing = nextClosing(unit, clock);
  if (closing === null) return { status: 'open', label: 'Open 24 hours' };
  const minutesLeft = clock.minutesUntil(closing);
  const status = minutesLeft < CLOSING_SOON_MINUTES ? 'closing' : 'open';
  const reopening = endOfBreak(unit, clock, closing);
  if (reopening) return { status, label: `Closes ${shown(closing)}, reopens ${shown(reopening)}` };
  if (status === 'closing') return { status, label: `Closes in ${minutesLeft} min` };
  const pastMidnight = closing - (clock.today + 1) * MINUTES_PER_DAY;
  const time = pastMidnight === 0 ? 'midnight' : shown(closing);
  return {
    status: 'open',
    label: `Open until ${time}${pastMidnight > END_OF_NIGHT ? ' tomorrow' : ''}`,
  };
}

function whileClosed(unit, clock, shown) {
  const opening = nextOpening(unit, clock);
  if (opening === null) return { status: 'closed', label: 'Closed' };
  const dayNumber = Math.floor(opening / MINUTES_PER_DAY);
  const daysAhead = dayNumber - clock.today;
  let day = shortDate(dateOf(dayNumber));
  if (daysAhead === 0) day = 'today';
  else if (daysAhead < 7) day = DAY_NAMES[weekdayOf(dayNumber)];
  return { status: 'closed', label: `Opens ${day} ${shown(opening)}` };
}

/** Whether a unit is known to be open at the instant `now`. Quick enough to filter a whole chain. */
export function isOpen(unit, now) {
  const clock = zoneClock(unit.timeZone, now);
  return Boolean(clock && periodAround(unit, clock.wall));
}

/**
 * What to tell a member at the instant `now`, by the unit's own clock.
 * `status` is `open`, `closing` (open, for less than an hour), `closed` or `unknown`.
 * `formatTime` writes a time such as "13:00" in the reader's way.
 */
export function openingState(unit, now, formatTime = String) {
  const clock = zoneClock(unit.timeZone, now);
  if (!clock) return UNKNOWN;
  const shown = (wall) => formatTime(timeOf(wall));
  if (periodAround(unit, clock.wall)) return whileOpen(unit, clock, shown);
  return spansOn(unit, clock.today) ? whileClosed(unit, clock, shown) : UNKNOWN;
}

/** While a span that began yesterday is still running, the time at which it ends. */
export function lastNightsClosing(unit, now) {
  const clock = zoneClock(unit.timeZone, now);
  const period = clock && periodsOn(unit, clock.today - 1).find(({ end }) => end > clock.wall);
  return period ? timeOf(period.end) : null;
}
