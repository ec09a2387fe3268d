import { newId } from '#platform/database/ids';
import * as cells from '#platform/imports/cells';
import { ABANDONED_AFTER_MS, writeAndPause } from '#platform/imports/short-writes';
import { productFields } from '#shared/schemas/product';
import { findProductsBySkus, startCatalogueChange, toColumns } from './repository.js';
import { dropSomeStaged, stageProducts, swapInProducts } from './staging-repository.js';

const PRODUCT_COLUMNS = {
  ...productFields,
  sku: cells.code,
  price: cells.money,
  barcode: cells.code,
  requiresPrescription: cells.yesNo,
  rewards: cells.yesNo,
  imageUrls: cells.list.pipe(productFields.imageUrls),
  active: cells.yesNo,
};

// An empty cell clears text, but says nothing about a yes or no: a blank never lifts a prescription.
const WHEN_EMPTY = {
  category: '',
  description: '',
  barcode: '',
  activeIngredient: '',
  imageUrls: [],
};

function columnsOf(values) {
  const fields = {};
  for (const name in values) fields[name] = values[name] ?? WHEN_EMPTY[name];
  return toColumns(fields);
}

const differs = (columns, stored) =>
  Object.keys(columns).some((name) => columns[name] != null && columns[name] !== stored[name]);

export const productsImporter = {
  kind: 'products',
  maxRows: 500_000,
  columns: () => PRODUCT_COLUMNS,
  required: ['sku', 'name', 'price'],
  uniqueBy: 'sku',

  begin({ db, clock }, { dryRun }) {
    const importId = newId();
    const stagedAt = clock.now();
    const counts = { added: 0, changed: 0, unchanged: 0 };
    return {
      async add(rows) {
        const known = await findProductsBySkus(
          db.read,
          rows.map(({ values }) => values.sku),
        );
        const changes = [];
        for (const { line, values } of rows) {
          const columns = columnsOf(values);
          const stored = known.get(values.sku);
          if (stored && !differs(columns, stored)) {
            counts.unchanged += 1;
          } else {
            counts[stored ? 'changed' : 'added'] += 1;
            changes.push({ ...columns, importId, line, stagedAt, id: newId() });
          }
        }
        if (!dryRun && changes.length > 0) await db.write((tx) => stageProducts(tx, changes));
      },

      async finish({ apply }) {
        if (apply && counts.added + counts.changed > 0) {
          await writeAndPause(db, async (tx) =>
            swapInProducts(tx, importId, await startCatalogueChange(tx)),
          );
        }
        return counts;
      },

      async close() {
        const drop = (tx) => dropSomeStaged(tx, importId, stagedAt - ABANDONED_AFTER_MS);
        for (let hasMore = !dryRun; hasMore;) ({ hasMore } = await writeAndPause(db, drop));
      },
    };
  },
};
