import { MINUTES_PER_DAY, MS_PER_MINUTE } from './calendar.js';

const formats = new Map();
const latestClocks = new Map();

function formatFor(timeZone) {
  if (!formats.has(timeZone)) {
    const fields = {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    };
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', { ...fields, hour12: false, timeZone }));
  }
  return formats.get(timeZone);
}

/** Minutes ahead of UTC. Needs only `format`, which is all that every phone's Intl can be trusted with. */
function offsetAt(format, minute) {
  const shown = format.format(new Date(minute * MS_PER_MINUTE));
  const [month, day, year, hours, minutes] = shown.match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hours % 24, minutes) / MS_PER_MINUTE - minute;
}

/** The offsets a day before and a day after `minute`, and when one gives way to the other. */
function clockChangeNear(format, minute) {
  let [early, late] = [minute - MINUTES_PER_DAY, minute + MINUTES_PER_DAY];
  const [before, after] = [offsetAt(format, early), offsetAt(format, late)];
  while (before !== after && late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (offsetAt(format, middle) === before) early = middle;
    else late = middle;
  }
  return { before, after, at: late };
}

function readClock(timeZone, minute) {
  const { before, after, at } = clockChangeNear(formatFor(timeZone), minute);
  // When clocks go back, this one waits out the repeated hour, so a unit that has closed stays closed.
  const wall = minute < at ? minute + before : Math.max(minute + after, at + before - 1);
  return {
    wall,
    today: Math.floor(wall / MINUTES_PER_DAY),
    minutesUntil: (later) =>
      (later < at + before ? later - before : Math.max(at, later - after)) - minute,
  };
}

/**
 * The wall clock of a zone at the instant `now`, or null for a zone that this device does not know.
 * `wall` counts minutes from the zone's own 1970-01-01 00:00, and `today` is its day number.
 * `minutesUntil` gives the real minutes until a wall time within the next day.
 * Intl is slow, so a list of thousands of units reads each zone once a minute.
 */
export function zoneClock(timeZone, now) {
  const minute = Math.floor(now / MS_PER_MINUTE);
  if (latestClocks.get(timeZone)?.minute !== minute) {
    let clock = null;
    try {
      clock = readClock(timeZone, minute);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
    }
    latestClocks.set(timeZone, { minute, clock });
  }
  return latestClocks.get(timeZone).clock;
}
