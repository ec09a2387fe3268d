import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { cachedByRevision } from '#platform/database/revision-cache';
import { toPage } from '#platform/http/paging';
import { recordMatcher, toSearchText } from '#platform/record-search';
import { presentUnit, presentUnitToAdmin, warningsAbout } from './present.js';
import { listUnits } from './repository.js';
import { UNITS_REVISION } from './save-units.js';

const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

// Apps show the list in this order, which spares a phone from collating thousands of names.
const alphabetically = (a, b) =>
  collator.compare(a.name, b.name) ||
  collator.compare(a.city, b.city) ||
  Number(a.id > b.id) - Number(a.id < b.id);

const listAlphabetically = async ({ db }) => (await listUnits(db.read)).sort(alphabetically);

/** The members' whole list, ready to send. Equal lists have equal tags on every server. */
export const getUnitDirectory = cachedByRevision(UNITS_REVISION, async (club) => {
  const units = (await listAlphabetically(club)).filter(({ active }) => active);
  const items = units.map((unit) => presentUnit(unit, club.settings));
  const json = Buffer.from(JSON.stringify({ items, nextCursor: null }));
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  return { json, etag, gzipped: await promisify(gzip)(json) };
});

const getSearchEntries = cachedByRevision(UNITS_REVISION, async (club) =>
  (await listAlphabetically(club)).map((unit) => ({
    unit,
    text: toSearchText(unit.name, unit.address, unit.city, unit.postcode, unit.code),
    flagged: warningsAbout(unit).length > 0,
  })),
);

export async function searchUnits(club, { limit, cursor, flagged, ...filter }) {
  const matches = recordMatcher(filter);
  const found = (await getSearchEntries(club))
    .filter(({ unit, text }) => matches(unit, text))
    .filter((entry) => flagged === undefined || entry.flagged === flagged)
    .map(({ unit }) => unit)
    .filter((unit) => !cursor || alphabetically(unit, cursor) > 0);
  return toPage(
    found,
    limit,
    ({ name, city, id }) => ({ name, city, id }),
    (unit) => presentUnitToAdmin(unit, club.settings),
  );
}
