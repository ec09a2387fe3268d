import { MINUTES_PER_DAY, timeOf } from './calendar.js';

const CLOSED = /^closed$/;
const ALL_DAY = /^(open )?24 ?(h|hrs|hours)$/;
const BETWEEN_SPANS = /[,;/&\n]|\band\b/;
const BETWEEN_TIMES = /[-‐‑–—−]|\bto\b/;
const TIME = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::00)?|(h))? ?(?:([ap])\.?m\.?)?$/;

export const DAY_TEXT_HINT = 'Write a day as 08:30-13:00,14:00-17:30, closed or 24h.';

function parseTime(text) {
  const [, hourText, minuteText, hourMark, half] = TIME.exec(text.trim()) ?? [];
  // A bare "9-5" could be a day shift or a night one.
  if (!minuteText && !hourMark && !half) return null;
  let hours = Number(hourText);
  if (half) {
    if (hours < 1 || hours > 12) return null;
    hours = (hours % 12) + (half === 'p' ? 12 : 0);
  }
  const minutes = hours * 60 + Number(minuteText ?? 0);
  return minutes <= MINUTES_PER_DAY ? minutes : null;
}

function parseSpan(text) {
  const times = text.split(BETWEEN_TIMES).map(parseTime);
  if (times.length !== 2 || times.includes(null) || times[0] === MINUTES_PER_DAY) return null;
  return { open: timeOf(times[0]), close: timeOf(times[1]) };
}

/** Reads one day's hours as a person types them. Gives `[{open, close}]`, or null for anything else. */
export function parseDayText(text) {
  const plain = text
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .toLowerCase();
  if (CLOSED.test(plain)) return [];
  if (ALL_DAY.test(plain)) return [{ open: '00:00', close: '00:00' }];
  const spans = plain
    .split(BETWEEN_SPANS)
    .filter((part) => part.trim())
    .map(parseSpan);
  return spans.length === 0 || spans.includes(null) ? null : spans;
}

/** A day's spans in words, one string each. Joined by commas, `parseDayText` reads them back. */
export function describeSpans(spans) {
  if (spans.length === 0) return ['Closed'];
  if (spans.length === 1 && spans[0].open === '00:00' && spans[0].close === '00:00') {
    return ['Open 24 hours'];
  }
  return spans.map(({ open, close }) => `${open}–${close}`);
}
