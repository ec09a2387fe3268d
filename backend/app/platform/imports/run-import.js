import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { code } from './cells.js';
import { checkHeader } from './header.js';
import { ImportFileError, tooLarge } from './import-file-error.js';
import { MAX_LISTED_PROBLEMS } from './limits.js';
import { readTable } from './read-table.js';
import { createRowReader } from './row-reader.js';

const SHOWN_VALUE_LENGTH = 80;

function describeColumns({ header, warnings, holdsNumbers }, schemas) {
  const codesAsNumbers = header.columns.filter(
    (name, position) => schemas[name] === code && holdsNumbers?.(position),
  );
  return {
    ignoredColumns: header.titles.filter((title, at) => title.trim() && !header.columns[at]),
    warnings: [
      ...warnings,
      ...codesAsNumbers.map(
        (name) =>
          `The column ${name} holds numbers, which keep no leading zeros. If yours have any, format it as text and enter them again.`,
      ),
    ],
  };
}

/** Checks every row, and hands the good ones to the importer batch by batch. */
async function stageRows({ batches, readRow, run, maxRows, onProgress }) {
  const tally = { rows: 0, invalid: 0, problems: [] };
  for await (const batch of batches) {
    const results = batch.rows.map(readRow).filter(Boolean);
    tally.rows += results.length;
    if (tally.rows > maxRows) {
      throw tooLarge(`The file has over ${maxRows.toLocaleString('en-US')} rows. Split it.`);
    }
    const valid = results.filter((result) => result.values);
    const refused = (valid.length > 0 && (await run.add(valid))) || [];
    const problems = [...results.flatMap((result) => result.problems ?? []), ...refused];
    tally.invalid += new Set(problems.map(({ line }) => line)).size;
    problems.sort((a, b) => a.line - b.line);
    for (const problem of problems.slice(0, MAX_LISTED_PROBLEMS - tally.problems.length)) {
      tally.problems.push({
        ...problem,
        value: String(problem.value ?? '').slice(0, SHOWN_VALUE_LENGTH),
      });
    }
    onProgress?.({ rows: tally.rows, fraction: batch.fraction });
    // A server that imports an upload keeps answering meanwhile.
    await yieldToEventLoop();
  }
  return tally;
}

/**
 * Runs a file (a path or a buffer) through an importer, all or nothing, and reports on it.
 * Bad rows are data in the report; a file that cannot be read at all throws `ImportFileError`.
 *
 * An importer is `{kind, maxRows, columns(context), required, oneOf?, uniqueBy?, begin}`.
 * `begin(context, {columns, dryRun})` returns the run:
 * - `add(rows)` stages a batch of `{line, values}`, and may return problems for rows that it refuses.
 *   In `values`, an empty cell is null and an absent column has no key.
 * - `finish({apply, onProgress})` gives `{added, changed, unchanged, warnings?}`, and writes only if
 *   `apply`. If that takes long, it reports `{verb, rows, fraction}` on the way.
 * - `close()`, if present, runs last whatever happened.
 */
export async function runImport(
  importer,
  context,
  { file, dryRun = false, skipInvalid = false, onProgress },
) {
  const schemas = importer.columns(context);
  const table = await readTable(file, Object.keys(schemas));
  const { header, batches } = table;
  checkHeader(header, importer);
  const { ignoredColumns, warnings } = describeColumns(table, schemas);

  const run = await importer.begin(context, {
    columns: header.columns.filter(Boolean),
    dryRun,
  });
  try {
    const readRow = createRowReader(header, schemas, importer);
    const tally = await stageRows({
      batches,
      readRow,
      run,
      maxRows: importer.maxRows,
      onProgress,
    });
    if (tally.rows === 0) throw new ImportFileError('The file has a header but no rows.');
    const applied = !dryRun && (tally.invalid === 0 || skipInvalid);
    const outcome = await run.finish({ apply: applied, onProgress });
    return {
      kind: importer.kind,
      applied,
      ...tally,
      ...outcome,
      ignoredColumns,
      warnings: [...warnings, ...(outcome.warnings ?? [])],
    };
  } finally {
    await run.close?.();
  }
}
