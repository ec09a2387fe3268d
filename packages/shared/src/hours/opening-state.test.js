import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { timeOf } from './calendar.js';
import { isOpen, lastNightsClosing, openingState } from './opening-state.js';
import { comingDays } from './schedule.js';

const MINUTE = 60_000;
const span = (text) => ({ open: text.slice(0, 5), close: text.slice(6) });
const on = (days, ...spans) => days.flatMap((day) => spans.map((text) => ({ day, ...span(text) })));
const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, ...WEEKDAYS, 6];
const unitWith = (hours, more) => ({ timeZone: 'Europe/London', hours, specialHours: [], ...more });
const labelAt = (unit, instant) => openingState(unit, Date.parse(instant)).label;

// 2027-01-04 is a Monday, and London keeps UTC in January.
describe('what a member is told', () => {
  const lunchBreak = on(WEEKDAYS, '08:30-13:00', '14:00-21:00');
  const mondayNight = on([1], '19:00-02:00');

  test.each([
    [lunchBreak, '2027-01-04T08:29:59Z', 'Opens today 08:30'],
    [lunchBreak, '2027-01-04T08:30:00Z', 'Closes 13:00, reopens 14:00'],
    [lunchBreak, '2027-01-04T12:40:00Z', 'Closes 13:00, reopens 14:00'],
    [lunchBreak, '2027-01-04T20:40:00Z', 'Closes in 20 min'],
    [lunchBreak, '2027-01-04T20:59:59Z', 'Closes in 1 min'],
    [lunchBreak, '2027-01-04T13:00:00Z', 'Opens today 14:00'],
    [lunchBreak, '2027-01-04T15:00:00Z', 'Open until 21:00'],
    [lunchBreak, '2027-01-08T21:00:00Z', 'Opens Monday 08:30'],
    [mondayNight, '2027-01-04T01:00:00Z', 'Opens today 19:00'],
    [mondayNight, '2027-01-04T20:00:00Z', 'Open until 02:00'],
    [mondayNight, '2027-01-05T01:00:00Z', 'Open until 02:00'],
    [on([1], '09:00-12:00'), '2027-01-04T13:00:00Z', 'Opens 11 Jan 09:00'],
    [on([1], '08:00-00:00'), '2027-01-04T12:00:00Z', 'Open until midnight'],
    [on([1], '08:00-00:00'), '2027-01-04T23:45:00Z', 'Closes in 15 min'],
    [on([1], '08:00-12:00', '12:00-18:00'), '2027-01-04T11:50:00Z', 'Open until 18:00'],
    [on(EVERY_DAY, '00:00-00:00'), '2027-01-04T23:50:00Z', 'Open 24 hours'],
    [on(WEEKDAYS, '00:00-00:00'), '2027-01-08T10:00:00Z', 'Open until midnight'],
    [
      [...on([1], '00:00-00:00'), ...on([2], '00:00-20:00')],
      '2027-01-04T22:00:00Z',
      'Open until 20:00 tomorrow',
    ],
    [[], '2027-01-04T12:00:00Z', 'Closed'],
    [null, '2027-01-04T12:00:00Z', 'Hours not listed'],
  ])('case %#', (hours, instant, label) => {
    expect(labelAt(unitWith(hours), instant)).toBe(label);
  });

  test("last night's hours count for today only while they run", () => {
    const closingAt = (instant) => lastNightsClosing(unitWith(mondayNight), Date.parse(instant));
    const instants = ['2027-01-04T23:00:00Z', '2027-01-05T01:00:00Z', '2027-01-05T02:00:00Z'];
    expect(instants.map(closingAt)).toEqual([null, '02:00', null]);
  });

  test("follows the unit's zone: Los Angeles is open at 17:24 in London in December", () => {
    const unit = unitWith(on(EVERY_DAY, '08:00-17:00'), { timeZone: 'America/Los_Angeles' });
    expect(labelAt(unit, '2026-12-15T17:24:00Z')).toBe('Open until 17:00');
  });

  test('a zone that the device does not know reads as unknown, never as closed', () => {
    const unit = unitWith(lunchBreak, { timeZone: 'Mars/Olympus' });
    expect(labelAt(unit, '2027-01-04T10:00:00Z')).toBe('Hours not listed');
  });

  test('counts real minutes on the night that clocks go forward', () => {
    const unit = unitWith(on([6], '19:00-02:10'));
    expect(labelAt(unit, '2027-03-28T00:50:00Z')).toBe('Closes in 20 min');
    expect(labelAt(unit, '2027-03-28T01:10:00Z')).toBe('Opens Saturday 19:00');
  });

  test('stays open through the hour that repeats, and does not open again in it', () => {
    const untilTwo = unitWith(on([6], '19:00-02:00'));
    expect(labelAt(untilTwo, '2027-10-31T00:40:00Z')).toBe('Open until 02:00');
    expect(labelAt(untilTwo, '2027-10-31T01:40:00Z')).toBe('Closes in 20 min');
    expect(labelAt(unitWith(on([6], '19:00-01:30')), '2027-10-31T01:10:00Z')).toBe(
      'Opens Saturday 19:00',
    );
  });

  test("special hours win over the week's", () => {
    const specialHours = [
      { date: '2027-01-04', spans: [], note: 'Holiday' },
      { date: '2027-01-05', spans: [span('10:00-12:00')], note: '' },
    ];
    const unit = unitWith(lunchBreak, { specialHours });
    expect(labelAt(unit, '2027-01-04T10:00:00Z')).toBe('Opens Tuesday 10:00');
    expect(labelAt(unit, '2027-01-05T10:00:00Z')).toBe('Open until 12:00');
    expect(labelAt(unit, '2027-01-05T15:00:00Z')).toBe('Opens Wednesday 08:30');

    const weekUnknown = unitWith(null, { specialHours });
    expect(labelAt(weekUnknown, '2027-01-05T15:00:00Z')).toBe('Closed');
    expect(labelAt(weekUnknown, '2027-01-06T10:00:00Z')).toBe('Hours not listed');
  });

  test("the coming days start on the unit's today, and leave past special dates out", () => {
    const specialHours = ['2027-01-01', '2027-01-06', '2027-03-01'].map((date) => ({
      date,
      spans: [],
    }));
    const unit = unitWith(lunchBreak, { specialHours, timeZone: 'Pacific/Auckland' });
    const { week, later } = comingDays(unit, Date.parse('2027-01-04T20:00:00Z'));
    expect(week.map(({ day }) => day)).toEqual([2, 3, 4, 5, 6, 0, 1]);
    expect(week.map(({ spans }) => spans.length)).toEqual([2, 0, 2, 2, 0, 0, 2]);
    expect(later.map(({ date }) => date)).toEqual(['2027-03-01']);
  });
});

describe('for any week, zone and moment', () => {
  const SETTINGS = { seed: 20270104, numRuns: 500 };
  const anyTime = fc.integer({ min: 0, max: 47 }).map((halfHours) => timeOf(halfHours * 30));
  const anySpan = { open: anyTime, close: anyTime };
  // Each zone is tried around a day on which its clocks change, or in Kathmandu's case do not.
  const anyPlace = fc.constantFrom(
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/Los_Angeles', '2027-03-14'],
    ['America/Los_Angeles', '2027-11-07'],
    ['America/Santiago', '2026-09-06'],
    ['America/Santiago', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Asia/Kathmandu', '2028-02-29'],
  );
  const anyCase = fc
    .record({
      place: anyPlace,
      minutes: fc.oneof(fc.integer({ min: -120, max: 240 }), fc.integer({ min: -5000, max: 5000 })),
      hours: fc.array(fc.record({ day: fc.integer({ min: 0, max: 6 }), ...anySpan }), {
        maxLength: 14,
        size: 'max',
      }),
      special: fc.option(fc.array(fc.record(anySpan), { maxLength: 2 })),
    })
    .map(({ place: [timeZone, date], minutes, hours, special }) => ({
      unit: { timeZone, hours, specialHours: special ? [{ date, spans: special }] : [] },
      now: DateTime.fromISO(date, { zone: timeZone }).toMillis() + minutes * MINUTE,
    }));

  /** The rule put another way, on Luxon: compare the latest wall time yet shown with each span, as text. */
  function expectedOpen(unit, now) {
    const shown = (instant) =>
      DateTime.fromMillis(instant, { zone: unit.timeZone }).toFormat("yyyy-MM-dd'T'HH:mm");
    const lastHalfHour = now - (now % (30 * MINUTE)) - MINUTE;
    const wall = [now, lastHalfHour, lastHalfHour - 30 * MINUTE].map(shown).sort().at(-1);
    return [0, 1].some((daysBack) => {
      const day = DateTime.fromISO(wall, { zone: 'utc' }).minus({ days: daysBack });
      const spans =
        unit.specialHours.find(({ date }) => date === day.toISODate())?.spans ??
        unit.hours.filter((each) => each.day === day.weekday % 7);
      return spans.some(({ open, close }) => {
        const closingDay = day.plus({ days: close <= open ? 1 : 0 });
        return `${day.toISODate()}T${open}` <= wall && wall < `${closingDay.toISODate()}T${close}`;
      });
    });
  }

  test('being open agrees with an independent reading of the rule, and with the label', () => {
    const property = fc.property(anyCase, ({ unit, now }) => {
      const open = expectedOpen(unit, now);
      expect(isOpen(unit, now)).toBe(open);
      expect(openingState(unit, now).status !== 'closed').toBe(open);
    });
    fc.assert(property, SETTINGS);
  });

  test('"Closes in N min" is open for N real minutes', () => {
    let seen = 0;
    const property = fc.property(anyCase, ({ unit, now }) => {
      const { label } = openingState(unit, now);
      if (!label.startsWith('Closes in')) return;
      seen += 1;
      const closing = now + Number(label.match(/\d+/)[0]) * MINUTE;
      expect(expectedOpen(unit, closing - MINUTE)).toBe(true);
      expect(expectedOpen(unit, closing)).toBe(false);
    });
    fc.assert(property, { ...SETTINGS, numRuns: 2000 });
    expect(seen).toBeGreaterThan(20);
  });

  test('unknown hours never read as open or closed', () => {
    const property = fc.property(anyCase, ({ unit, now }) => {
      expect(openingState({ ...unit, hours: null, specialHours: [] }, now).status).toBe('unknown');
    });
    fc.assert(property, SETTINGS);
  });
});
