import { buffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { withBestHeader } from './header.js';
import { ImportFileError, tooLarge } from './import-file-error.js';
import { BATCH_ROWS, MAX_UNPACKED_WORKBOOK_BYTES, MEGABYTE } from './limits.js';
import { withCellsAsShown } from './shown-cells.js';

/** A spreadsheet keeps 15 significant digits: anything beyond them is noise, or already lost. */
const DIGITS_KEPT = 15;

/** A cell as the same text that a CSV file would hold. */
function cellText(value) {
  if (typeof value === 'number') {
    if (Math.abs(value) >= 10 ** DIGITS_KEPT) return value.toExponential().toUpperCase();
    return String(Number(value.toPrecision(DIGITS_KEPT)));
  }
  // A date cell has no zone. The library gives its wall time as if in UTC, a millisecond or so off.
  if (value instanceof Date) {
    return new Date(Math.round(value / 1000) * 1000).toISOString().slice(0, 19);
  }
  return String(value ?? '');
}

function unpack(bytes) {
  let size = 0;
  const filter = ({ name, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    size += originalSize;
    if (size <= MAX_UNPACKED_WORKBOOK_BYTES) return true;
    throw tooLarge(
      `The workbook unpacks to over ${MAX_UNPACKED_WORKBOOK_BYTES / MEGABYTE} MB. Save it as CSV.`,
    );
  };
  return unzipSync(bytes, { filter });
}

async function readSheets(bytes) {
  try {
    const parts = withCellsAsShown(unpack(bytes));
    return await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError(
      'The file is not a readable .xlsx workbook. Save it again as .xlsx or CSV.',
    );
  }
}

function* inBatches(rows) {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    yield { rows: batch, fraction: (start + batch.length) / rows.length };
  }
}

/** Reads the sheet whose header names most columns. */
export async function readWorkbook(source, names) {
  const sheets = (await readSheets(await buffer(source.stream()))).map(({ sheet, data }) => ({
    sheet,
    data,
    rows: data.map((values, index) => ({ line: index + 1, cells: values.map(cellText) })),
  }));
  if (sheets.length === 0) throw new ImportFileError('The workbook has no sheet.');
  const { sheet, data, rows, header } = withBestHeader(sheets, names);
  const others = sheets.filter((other) => other.sheet !== sheet && other.rows.length > 0);
  return {
    header,
    batches: inBatches(rows),
    warnings: others.map((other) => `Only the sheet "${sheet}" was read, not "${other.sheet}".`),
    holdsNumbers: (position) => data.some((values) => typeof values[position] === 'number'),
  };
}
