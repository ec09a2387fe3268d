// A chain's list as plain JSON passes what Android's AsyncStorage takes: about 2 MB a value, and
// 6 MB in all. So it is cut into parts, field names are left out, and a repeated week is kept once.
// Fields are only ever added at the end, so that an earlier version's list still opens.
const PLAIN_FIELDS = ['id', 'code', 'name', 'address', 'city', 'lat', 'lng', 'phone', 'postcode'];
const UNITS_PER_PART = 1000;

const packHours = (hours) => hours?.map(({ day, open, close }) => `${day}${open}${close}`) ?? null;

const unpackHours = (spans) =>
  spans?.map((span) => ({ day: Number(span[0]), open: span.slice(1, 6), close: span.slice(6) })) ??
  null;

function packPart(units, etag) {
  const schedules = new Map();
  const rows = units.map((unit) => {
    const schedule = JSON.stringify([
      unit.timeZone,
      packHours(unit.hours),
      unit.specialHours,
      unit.services,
    ]);
    if (!schedules.has(schedule)) schedules.set(schedule, schedules.size);
    const afterName = unit.displayName.slice(unit.name.length);
    return [schedules.get(schedule), ...PLAIN_FIELDS.map((field) => unit[field]), afterName];
  });
  return JSON.stringify({
    etag,
    schedules: [...schedules.keys()].map((text) => JSON.parse(text)),
    rows,
  });
}

function unpackPart(text, etag) {
  const part = JSON.parse(text);
  if (part.etag !== etag) throw new Error('The part belongs to another version of the list.');
  const schedules = part.schedules.map(([timeZone, hours, specialHours, services = []]) => ({
    timeZone,
    hours: unpackHours(hours),
    specialHours,
    services,
  }));
  return part.rows.map((row) => {
    const unit = { ...schedules[row[0]], active: true };
    PLAIN_FIELDS.forEach((field, index) => (unit[field] = row[index + 1]));
    unit.postcode ??= '';
    unit.displayName = unit.name + (row[PLAIN_FIELDS.length + 1] ?? '');
    return unit;
  });
}

export const packList = ({ units, etag }) =>
  Array.from({ length: Math.ceil(units.length / UNITS_PER_PART) }, (_, index) =>
    packPart(units.slice(index * UNITS_PER_PART, (index + 1) * UNITS_PER_PART), etag),
  );

/** Throws if a part is missing or was left by an interrupted save. */
export const unpackList = (parts, etag) => parts.flatMap((part) => unpackPart(part, etag));
