import { newId } from '#platform/database/ids';
import { createLineWarning } from '#platform/imports/line-warning';
import { ABANDONED_AFTER_MS, writeAndPause } from '#platform/imports/short-writes';
import { columnsOf, PRODUCT_ALIASES, productColumns, toRow } from './product-rows.js';
import { findProductsBySkus, startCatalogueChange } from './repository.js';
import { dropSomeStaged, stageProducts, swapInProducts } from './staging-repository.js';

const NO_PRESCRIPTIONS =
  'None of the new products needs a prescription. If some do, match a column to requiresPrescription, or vouchers will discount them.';
const PLAIN_HTTP =
  "a picture's address starts with http://, which phones do not show. Use https://.";

const differs = (columns, stored) =>
  Object.keys(columns).some((name) => columns[name] !== stored[name]);

export const productsImporter = {
  kind: 'products',
  maxRows: 500_000,
  columns: productColumns,
  aliases: PRODUCT_ALIASES,
  required: ['sku', 'name', 'price'],
  uniqueBy: 'sku',

  begin({ db, clock }, { dryRun, changeList }) {
    const importId = newId();
    const stagedAt = clock.now();
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const plainHttp = createLineWarning(PLAIN_HTTP);
    let addsPrescription = false;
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
          if (values.imageUrls?.some((address) => address.startsWith('http:'))) plainHttp.add(line);
          if (stored && !differs(columns, stored)) {
            counts.unchanged += 1;
            continue;
          }
          if (stored)
            changeList.compare(values.sku, toRow(stored), toRow({ ...stored, ...columns }));
          else addsPrescription ||= values.requiresPrescription;
          counts[stored ? 'changed' : 'added'] += 1;
          changes.push({ ...columns, importId, line, stagedAt, id: newId() });
        }
        if (!dryRun && changes.length > 0) await db.write((tx) => stageProducts(tx, changes));
      },

      async finish({ apply }) {
        if (apply && counts.added + counts.changed > 0) {
          await writeAndPause(db, async (tx) =>
            swapInProducts(tx, importId, await startCatalogueChange(tx)),
          );
        }
        const noPrescriptions = counts.added > 0 && !addsPrescription;
        return {
          ...counts,
          warnings: [...(noPrescriptions ? [NO_PRESCRIPTIONS] : []), ...plainHttp.toList()],
        };
      },

      async close() {
        const drop = (tx) => dropSomeStaged(tx, importId, stagedAt - ABANDONED_AFTER_MS);
        for (let hasMore = !dryRun; hasMore;) ({ hasMore } = await writeAndPause(db, drop));
      },
    };
  },
};
