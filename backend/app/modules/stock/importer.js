import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findProductsByCodes } from '#modules/catalogue';
import { listUnits } from '#modules/units';
import * as cells from '#platform/imports/cells';
import { instantCell } from '#platform/imports/date-cells';
import { createLineWarning } from '#platform/imports/line-warning';
import { openBatchWriter } from './batch-writer.js';
import {
  IN_THE_FUTURE,
  levelIn,
  LEVELS,
  momentIn,
  momentOf,
  NO_LEVEL,
  pack,
  trustedSince,
} from './levels.js';
import { LEVELS_DIFFER, newestLevels } from './lots.js';
import { findShelf } from './repository.js';
import { loadShelf, Shelf } from './shelf.js';

// A unit's rows wait as three numbers each, since a file may have millions: the product, then
// either its moment and quantity, or its packed level (negated, to tell it apart) and line.
const packRow = ({ product, updatedAt, quantity, level, line }) =>
  quantity == null
    ? [product, -1 - pack({ level, updatedAt }), line]
    : [product, updatedAt, quantity];

function unpackRows(numbers) {
  const reports = [];
  for (let at = 0; at < numbers.length; at += 3) {
    const [product, moment, amount] = [numbers[at], numbers[at + 1], numbers[at + 2]];
    const packed = -1 - moment;
    reports.push(
      moment >= 0
        ? { product, updatedAt: moment, quantity: amount }
        : { product, updatedAt: momentIn(packed), level: levelIn(packed), line: amount },
    );
  }
  return reports;
}

/** Which of a unit's records are to be written, and what they change. */
async function compareWithStored(db, unitId, records) {
  const { number } = await findShelf(db.read, unitId);
  const stored = number === null ? new Shelf() : await loadShelf(db.read, number);
  const outcome = { toWrite: [], changes: [], added: 0, older: 0 };
  for (const record of records) {
    const before = stored.packedOf(record.product);
    if (momentIn(before) > record.updatedAt) {
      outcome.older += 1;
      continue;
    }
    // The same level with a later date is written, so that it stays fresh, but is no change.
    if (before !== pack(record)) outcome.toWrite.push(record);
    if (before === undefined) outcome.added += 1;
    else if (levelIn(before) !== record.level) outcome.changes.push([record, levelIn(before)]);
  }
  return outcome;
}

function findProblem(values, { unitId, product, updatedAt }) {
  const problem = (column, message, value = values[column]) => ({ column, value, message });
  if (!unitId) return problem('unit', 'No unit has this code. Import the units first.');
  if (!product)
    return problem('sku', 'No product has this SKU or barcode. Import the products first.');
  if (values.quantity == null && values.level == null) {
    return problem('quantity' in values ? 'quantity' : 'level', NO_LEVEL);
  }
  if (updatedAt === null) {
    return problem('updatedAt', IN_THE_FUTURE, new Date(values.updatedAt).toISOString());
  }
}

async function begin(club, { modifiedAt, changeList }) {
  const { db, settings } = club;
  const startedAt = club.clock.now();
  // An undated row is as old as its file, so that an old file cannot undo a till's newer report.
  const fileTime = Math.min(modifiedAt ?? startedAt, startedAt);
  const shownSince = trustedSince(startedAt, settings);
  const tooOld = createLineWarning(
    `dated over ${settings.stockUnknownAfterDays} days ago, so members see the level as unknown. A row without a date is as old as its file.`,
  );
  const unitIds = new Map((await listUnits(db.read)).map(({ code, id }) => [code, id]));
  const numbers = new Map();
  const skus = new Map();
  const rowsByUnit = new Map();
  let rowCount = 0;
  let writer;

  async function learnSkus(rows) {
    const unseen = rows.map(({ values }) => values.sku).filter((sku) => !numbers.has(sku));
    if (unseen.length === 0) return;
    for (const [code, { number, sku }] of await findProductsByCodes(db.read, unseen)) {
      numbers.set(code, number);
      skus.set(number, sku);
    }
  }

  return {
    async add(rows) {
      await learnSkus(rows);
      const problems = [];
      for (const { line, values } of rows) {
        const product = numbers.get(values.sku);
        const updatedAt = momentOf({ updatedAt: values.updatedAt ?? fileTime }, startedAt);
        const problem = findProblem(values, {
          unitId: unitIds.get(values.unit),
          product,
          updatedAt,
        });
        if (problem) {
          problems.push({ line, ...problem });
          continue;
        }
        if (updatedAt < shownSince) tooOld.add(line);
        if (!rowsByUnit.has(values.unit)) rowsByUnit.set(values.unit, []);
        const { quantity, level } = values;
        // A placeholder such as 1900-01-01 counts as 1970, which is as unknown.
        const row = { product, updatedAt: Math.max(0, updatedAt), quantity, level, line };
        rowsByUnit.get(values.unit).push(...packRow(row));
        rowCount += 1;
      }
      return problems;
    },

    async check() {
      const problems = [];
      for (const rows of rowsByUnit.values()) {
        for (const { line, level } of newestLevels(unpackRows(rows), settings).conflicts) {
          problems.push({ line, column: 'level', value: level, message: LEVELS_DIFFER });
        }
        await yieldToEventLoop();
      }
      return problems;
    },

    async finish({ apply, onProgress }) {
      if (apply) writer = await openBatchWriter(club);
      const counts = { added: 0, changed: 0, unchanged: 0 };
      let older = 0;
      let done = 0;
      for (const [code, rows] of rowsByUnit) {
        const unitId = unitIds.get(code);
        const { records, conflicts } = newestLevels(unpackRows(rows), settings);
        const { toWrite, changes, added, ...found } = await compareWithStored(db, unitId, records);
        for (const [{ product, level }, before] of changes) {
          changeList.compare(`${skus.get(product)} at ${code}`, { level: before }, { level });
        }
        counts.added += added;
        counts.changed += changes.length;
        counts.unchanged += rows.length / 3 - conflicts.length - added - changes.length;
        older += found.older;
        const replacesRows = toWrite.length > added;
        if (toWrite.length > 0) await writer?.write(unitId, toWrite, { replacesRows });
        done += rows.length / 3;
        onProgress?.({
          verb: apply ? 'Staged' : 'Compared',
          rows: done,
          fraction: done / rowCount,
        });
        await yieldToEventLoop();
      }
      await writer?.publish();
      const kept = `Rows older than the stock on record, which was kept: ${older}.`;
      return { ...counts, warnings: [...(older > 0 ? [kept] : []), ...tooOld.toList()] };
    },

    close: () => writer?.close(),
  };
}

export const stockImporter = {
  kind: 'stock',
  maxRows: 20_000_000,
  columns: ({ settings }, { dateOrder }) => ({
    unit: cells.code,
    sku: cells.code,
    quantity: cells.wholeNumber,
    level: cells.choice(LEVELS),
    updatedAt: instantCell({ timeZone: settings.timeZone, dateOrder }),
  }),
  required: ['unit', 'sku'],
  oneOf: ['quantity', 'level'],
  begin,
};
