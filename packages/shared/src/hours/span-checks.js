import { DAY_NAMES, minutesOf, spanMinutes } from './calendar.js';

/** Whether any two spans that start on one day share a minute. They must be in order. */
export const overlap = (spans) =>
  spans.some((span, at) => {
    const next = spans[at + 1];
    if (!next || next.day !== span.day) return false;
    return minutesOf(next.open) < minutesOf(span.open) + spanMinutes(span);
  });

function doubtAbout({ open, close }) {
  if (close === '23:59') return 'closes a minute before midnight.';
  if (open >= '01:00' && open < '05:00') return 'opens in the night. Was the afternoon meant?';
  const afternoonFits = minutesOf(close) + 12 * 60 > minutesOf(open);
  if (open < '16:00' && close >= '01:00' && close <= open && afternoonFits) {
    return 'runs overnight. Was the afternoon meant?';
  }
  return null;
}

/** A sentence for each day of a unit whose hours look misread, as from a 12-hour clock. */
export function doubtfulHours({ hours, specialHours }) {
  const days = [
    ...DAY_NAMES.map((name, day) => [name, (hours ?? []).filter((span) => span.day === day)]),
    ...specialHours.map(({ date, spans }) => [date, spans]),
  ];
  return days.flatMap(([name, spans]) => {
    const span = spans.find(doubtAbout);
    if (span) return [`${name} ${span.open}–${span.close} ${doubtAbout(span)}`];
    return overlap(spans) ? [`${name} has spans that overlap.`] : [];
  });
}
