import { z } from 'zod';
import * as cells from '#platform/imports/cells';
import { DAY_NAMES } from '#shared/hours/calendar';
import { parseDayText, toDayText } from '#shared/hours/day-text';
import { daySpans, splitServices, unitFields } from '#shared/schemas/unit';
import { blankUnit } from './unit-rules.js';

/** Indexed by a span's `day`. */
const DAY_COLUMNS = DAY_NAMES.map((name) => name.toLowerCase());

const dayCell = z
  .transform((cell, { issues }) => {
    const { spans, problem } = parseDayText(cell);
    if (problem) issues.push({ code: 'custom', message: problem, input: cell });
    return spans;
  })
  .pipe(daySpans);

/** A cell that was typed over several lines, as addresses often are, becomes one line. */
const oneLine = (schema, joiner = ' ') =>
  schema
    .transform((text) => text.replace(/,? *[\r\n]\s*/g, joiner).replace(/\s+/g, ' '))
    .pipe(schema);

export const UNIT_COLUMNS = {
  code: cells.code,
  name: oneLine(unitFields.name),
  address: oneLine(unitFields.address, ', '),
  city: oneLine(unitFields.city),
  lat: cells.decimal.pipe(unitFields.lat),
  lng: cells.decimal.pipe(unitFields.lng),
  phone: unitFields.phone,
  postcode: unitFields.postcode,
  services: z.transform(splitServices).pipe(unitFields.services),
  timeZone: unitFields.timeZone,
  active: cells.yesNo,
  ...Object.fromEntries(DAY_COLUMNS.map((column) => [column, dayCell])),
};

/** A day without a column keeps its spans. An empty day is closed, unless that leaves nothing known. */
function hoursFrom(values, current) {
  const dayCells = DAY_COLUMNS.map((column) => values[column]);
  if (dayCells.every((spans) => spans === undefined)) return current;
  const hours = dayCells.flatMap((spans, day) =>
    spans === undefined
      ? (current ?? []).filter((span) => span.day === day)
      : (spans ?? []).map((span) => ({ day, ...span })),
  );
  const statedClosed = dayCells.every(Boolean);
  return hours.length > 0 || statedClosed ? hours : null;
}

/** The unit as a row leaves it. An absent column changes nothing, and an empty cell clears its field. */
export function applyRow(values, unit = blankUnit()) {
  const { code, name, address, city, lat, lng, phone, postcode, services, timeZone, active } = {
    ...unit,
    ...values,
  };
  return {
    ...unit,
    code,
    name,
    address,
    city,
    lat,
    lng,
    timeZone,
    phone: phone ?? '',
    postcode: postcode ?? '',
    services: services ?? [],
    active: active ?? unit.active,
    hours: hoursFrom(values, unit.hours),
  };
}

/** The unit by column, as a file would hold it. */
export function toRow(unit) {
  const valueOf = (column) => {
    const day = DAY_COLUMNS.indexOf(column);
    if (day < 0) return unit[column];
    return unit.hours && toDayText(unit.hours.filter((span) => span.day === day));
  };
  return Object.fromEntries(Object.keys(UNIT_COLUMNS).map((column) => [column, valueOf(column)]));
}
