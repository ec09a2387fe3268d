import { MINUTES_PER_DAY, minutesOf, timeOf } from './calendar.js';

const CLOSED = /^closed$/;
const ALL_DAY = /^(open )?24 ?(h|hrs|hours)$/;
const BETWEEN_SPANS = /[,;/&\n]|\band\b/;
const BETWEEN_TIMES = /[-‐‑–—−]|\bto\b/;
const TIME = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::00)?|(h))? ?(?:([ap])\.?m\.?)?$/;
const HALF_A_DAY = MINUTES_PER_DAY / 2;
/** A 12-hour time before this is not taken for a morning's opening. */
const EARLY_MORNING = 6 * 60;

export const DAY_TEXT_HINT = 'Write a day as 08:30-13:00,14:00-17:30, closed or 24h.';

/** `half` is `a` or `p`. `either` marks a time that a 12-hour clock could show, as 5:30 but not 05:30. */
function parseTime(text) {
  const [, hourText, minuteText, hourMark, half] = TIME.exec(text.trim()) ?? [];
  const hours = Number(hourText);
  const onDial = hours >= 1 && hours <= 12;
  if (!hourText || (half && !onDial)) return null;
  const minutes =
    (half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours) * 60 + Number(minuteText ?? 0);
  if (minutes > MINUTES_PER_DAY) return null;
  const bare = !minuteText && !hourMark && !half;
  return { minutes, half, bare, onDial, either: onDial && !half && hourText[0] !== '0' };
}

/** The openings that "2:00" can mean before "6:00 PM". */
function openingsBefore(close, open, earliest) {
  const morning = open.minutes % HALF_A_DAY;
  const evening = morning + HALF_A_DAY;
  if (close.half === 'a') return morning < close.minutes ? [morning] : [morning, evening];
  if (evening >= close.minutes) return [morning];
  return morning < Math.max(EARLY_MORNING, earliest) ? [evening] : [morning, evening];
}

/** What a span can mean, as one or two `[open, close]` in minutes. The span before ends at `earliest`. */
function readingsOf(open, close, earliest) {
  if (close.half && !open.half && open.onDial) {
    return openingsBefore(close, open, earliest).map((minutes) => [minutes, close.minutes]);
  }
  const written = [open.minutes, close.minutes];
  const laterClose = close.minutes + HALF_A_DAY;
  if (!close.either) return [written];
  if (close.minutes <= open.minutes) {
    return laterClose > open.minutes ? [[open.minutes, laterClose], written] : [written];
  }
  const afternoon = open.either && open.minutes < Math.max(EARLY_MORNING, earliest);
  return afternoon ? [[open.minutes + HALF_A_DAY, laterClose], written] : [written];
}

function parseSpan(text, earliest) {
  const [open, close, ...more] = text.split(BETWEEN_TIMES).map(parseTime);
  if (!open || !close || more.length > 0 || open.minutes === MINUTES_PER_DAY) return null;
  // A bare "9-5" could be a day shift or a night one.
  if (close.bare || (open.bare && !close.half)) return null;
  return readingsOf(open, close, earliest);
}

const toSpan = ([open, close]) => ({ open: timeOf(open), close: timeOf(close) });

const withHalf = (time) =>
  /^(0[1-9]|1[0-2])/.test(time) ? time + (time < '12' ? 'am' : 'pm') : time;

/** A time such as 10:00 has no leading zero to show which clock it is on, so it may need "am". */
function spanText({ open, close }, at, spans) {
  const text = `${open}–${close}`;
  if (parseSpan(text, spans[at - 1] ? minutesOf(spans[at - 1].close) : 0).length === 1) return text;
  return `${withHalf(open)}–${withHalf(close)}`;
}

function describeDoubt(readings) {
  const [first, second] = [0, -1].map((which) => {
    const spans = readings.map((each) => toSpan(each.at(which)));
    const overnight = spans.some(({ open, close }) => close <= open && close !== '00:00');
    return `"${toDayText(spans)}"${overnight ? ' (overnight)' : ''}`;
  });
  return `This could mean ${first} or ${second}. Write the one that you mean, as shown here.`;
}

/**
 * Reads one day's hours as a person types them, and never guesses.
 * Gives `{spans: [{open, close}]}`, or `{problem}` with a sentence to show.
 */
export function parseDayText(text) {
  const plain = text
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .toLowerCase();
  if (CLOSED.test(plain)) return { spans: [] };
  if (ALL_DAY.test(plain)) return { spans: [{ open: '00:00', close: '00:00' }] };
  const readings = [];
  for (const part of plain.split(BETWEEN_SPANS).filter((each) => each.trim())) {
    const span = parseSpan(part, (readings.at(-1)?.[0][1] ?? 0) % MINUTES_PER_DAY);
    if (!span) return { problem: DAY_TEXT_HINT };
    readings.push(span);
  }
  if (readings.length === 0) return { problem: DAY_TEXT_HINT };
  if (readings.some((each) => each.length > 1)) return { problem: describeDoubt(readings) };
  return { spans: readings.map(([only]) => toSpan(only)) };
}

/** A day's spans in words, one string each. */
export function describeSpans(spans, describe = ({ open, close }) => `${open}–${close}`) {
  if (spans.length === 0) return ['Closed'];
  if (spans.length === 1 && spans[0].open === '00:00' && spans[0].close === '00:00') {
    return ['Open 24 hours'];
  }
  return spans.map(describe);
}

/** A day's spans as text that `parseDayText` reads back. */
export const toDayText = (spans) => describeSpans(spans, spanText).join(', ');
