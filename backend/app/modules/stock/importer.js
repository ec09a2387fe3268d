import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findNumbersBySkus } from '#modules/catalogue';
import { listUnits } from '#modules/units';
import * as cells from '#platform/imports/cells';
import { openBatchWriter } from './batch-writer.js';
import {
  IN_THE_FUTURE,
  levelIn,
  levelOf,
  LEVELS,
  momentIn,
  momentOf,
  newestBy,
  NO_LEVEL,
  pack,
} from './levels.js';
import { findShelf } from './repository.js';
import { loadShelf, Shelf } from './shelf.js';

/** `reports` holds a product number, then its packed level, and so on: 16 bytes a row. */
function newestRecords(reports) {
  const records = [];
  for (let at = 0; at < reports.length; at += 2) {
    const packed = reports[at + 1];
    records.push({ product: reports[at], level: levelIn(packed), updatedAt: momentIn(packed) });
  }
  return [...newestBy('product', records).values()].sort((a, b) => a.product - b.product);
}

/** Which of a unit's reports say something new, and how many of those are a product's first. */
async function compareWithStored(db, unitId, reports) {
  const { number } = await findShelf(db.read, unitId);
  const stored = number === null ? new Shelf() : await loadShelf(db.read, number);
  const outcome = { records: [], added: 0, older: 0 };
  for (const record of newestRecords(reports)) {
    const before = stored.packedOf(record.product);
    if (before === undefined) outcome.added += 1;
    if (momentIn(before) > record.updatedAt) outcome.older += 1;
    else if (before !== pack(record)) outcome.records.push(record);
  }
  return outcome;
}

function findProblem(values, { unitId, product, updatedAt }) {
  const problem = (column, message, value = values[column]) => ({ column, value, message });
  if (!unitId) return problem('unit', 'No unit has this code. Import the units first.');
  if (!product) return problem('sku', 'No product has this SKU. Import the products first.');
  if (values.quantity == null && values.level == null) {
    return problem('quantity' in values ? 'quantity' : 'level', NO_LEVEL);
  }
  if (updatedAt === null) {
    return problem('updatedAt', IN_THE_FUTURE, new Date(values.updatedAt).toISOString());
  }
}

export const stockImporter = {
  kind: 'stock',
  maxRows: 20_000_000,
  columns: ({ settings }) => ({
    unit: cells.code,
    sku: cells.code,
    quantity: cells.wholeNumber,
    level: cells.choice(LEVELS),
    updatedAt: cells.instant(settings.timeZone),
  }),
  required: ['unit', 'sku'],
  oneOf: ['quantity', 'level'],

  async begin(club) {
    const { db, settings } = club;
    // An undated row is as old as the import, so that a till's update meanwhile is not undone.
    const startedAt = club.clock.now();
    const unitIds = new Map((await listUnits(db.read)).map(({ code, id }) => [code, id]));
    const numbers = new Map();
    const reportsByUnit = new Map();
    let rowCount = 0;
    let writer;

    async function learnSkus(rows) {
      const unseen = rows.map(({ values }) => values.sku).filter((sku) => !numbers.has(sku));
      if (unseen.length === 0) return;
      for (const [sku, { number }] of await findNumbersBySkus(db.read, unseen)) {
        numbers.set(sku, number);
      }
    }

    return {
      async add(rows) {
        await learnSkus(rows);
        const problems = [];
        for (const { line, values } of rows) {
          const unitId = unitIds.get(values.unit);
          const product = numbers.get(values.sku);
          const updatedAt = momentOf(values, startedAt);
          const problem = findProblem(values, { unitId, product, updatedAt });
          if (problem) {
            problems.push({ line, ...problem });
            continue;
          }
          if (!reportsByUnit.has(unitId)) reportsByUnit.set(unitId, []);
          const packed = pack({ level: levelOf(values, settings), updatedAt });
          reportsByUnit.get(unitId).push(product, packed);
          rowCount += 1;
        }
        return problems;
      },

      async finish({ apply, onProgress }) {
        if (apply) writer = await openBatchWriter(club);
        const counts = { added: 0, changed: 0, unchanged: 0 };
        let older = 0;
        for (const [unitId, reports] of reportsByUnit) {
          const { records, ...found } = await compareWithStored(db, unitId, reports);
          counts.added += found.added;
          counts.changed += records.length - found.added;
          counts.unchanged += reports.length / 2 - records.length;
          older += found.older;
          const replacesRows = records.length > found.added;
          if (records.length > 0) await writer?.write(unitId, records, { replacesRows });
          const rows = counts.added + counts.changed + counts.unchanged;
          onProgress?.({ verb: apply ? 'Staged' : 'Compared', rows, fraction: rows / rowCount });
          await yieldToEventLoop();
        }
        await writer?.publish();
        const warning = `Rows older than the stock on record, which was kept: ${older}.`;
        return { ...counts, warnings: older > 0 ? [warning] : [] };
      },

      close: () => writer?.close(),
    };
  },
};
