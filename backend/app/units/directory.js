import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { readRevision } from '#backend/db/revisions';
import { toPage } from '#backend/http/paging';
import { matcherFor, searchableText } from '#shared/unit-search';
import { presentUnit, presentUnitToAdmin } from './present.js';
import { listUnits } from './repository.js';
import { UNITS_REVISION } from './save-units.js';

const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

// Apps show the list in this order, which spares a phone from collating thousands of names.
const alphabetically = (a, b) =>
  collator.compare(a.name, b.name) ||
  collator.compare(a.city, b.city) ||
  Number(a.id > b.id) - Number(a.id < b.id);

/** A value worked out from the units, and again only after some process has changed them. */
function keptPerRevision(db, build) {
  const kept = new LRUCache({
    max: 1,
    memoMethod: async () => build((await listUnits(db.read)).sort(alphabetically)),
  });
  return async () => {
    const revision = await readRevision(db.read, UNITS_REVISION);
    return kept.memo(revision).catch((error) => {
      kept.delete(revision);
      throw error;
    });
  };
}

export function createUnitDirectory({ db, settings }) {
  const searchEntries = keptPerRevision(db, (units) =>
    units.map((unit) => ({
      unit,
      text: searchableText(unit.name, unit.address, unit.city, unit.code),
    })),
  );

  return {
    /** The members' whole list, ready to send. Equal lists have equal tags on every server. */
    memberList: keptPerRevision(db, async (units) => {
      const items = units.filter(({ active }) => active).map((unit) => presentUnit(unit, settings));
      const json = Buffer.from(JSON.stringify({ items, nextCursor: null }));
      const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
      return { json, etag, gzipped: await promisify(gzip)(json) };
    }),

    async search({ q, active, limit, cursor }) {
      const matches = matcherFor(q);
      const found = (await searchEntries())
        .filter(
          ({ unit, text }) => matches(text) && (active === undefined || unit.active === active),
        )
        .map(({ unit }) => unit)
        .filter((unit) => !cursor || alphabetically(unit, cursor) > 0);
      return toPage(
        found,
        limit,
        ({ name, city, id }) => ({ name, city, id }),
        (unit) => presentUnitToAdmin(unit, settings),
      );
    },
  };
}
