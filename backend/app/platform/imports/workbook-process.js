// Runs as a process of its own: see read-workbook.js. It is sent `{bytes, naming}`, and replies with
// the table's description. Each further message is answered with the next batch of rows.
import { read, utils } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { HEADER_SEARCH_ROWS, withBestHeader } from './header.js';
import { ImportFileError, tooLarge } from './import-file-error.js';
import { BATCH_ROWS, MAX_COLUMNS, MAX_UNPACKED_WORKBOOK_BYTES, MEGABYTE } from './limits.js';

/** A spreadsheet keeps 15 significant digits: anything beyond them is noise, or already lost. */
const DIGITS_KEPT = 15;
const PADS_WITH_ZEROS = /^0{2,64}$/;

const isPadded = ({ v, z }) => Number.isInteger(v) && v >= 0 && PADS_WITH_ZEROS.test(z);
const isBareNumber = (cell) => cell?.t === 'n' && !isPadded(cell);

/** A cell as the same text that a CSV file would hold. */
function cellText(cell) {
  // An error that read as empty would clear its field.
  if (cell?.t === 'e') return utils.format_cell(cell) || '#VALUE!';
  const value = cell?.v ?? '';
  // A date cell has no zone. The library gives its wall time as if in UTC, a millisecond or so off.
  if (value instanceof Date) {
    return new Date(Math.round(value / 1000) * 1000).toISOString().slice(0, 19);
  }
  if (typeof value !== 'number') return String(value);
  if (Math.abs(value) >= 10 ** DIGITS_KEPT) return value.toExponential().toUpperCase();
  const digits = String(Number(value.toPrecision(DIGITS_KEPT)));
  return isPadded(cell) ? digits.padStart(cell.z.length, '0') : digits;
}

/** Without pictures, and within a size that the library, which has no such limit, can rely on. */
function repack(bytes) {
  let size = 0;
  const filter = ({ name, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    size += originalSize;
    if (size <= MAX_UNPACKED_WORKBOOK_BYTES) return true;
    throw tooLarge(
      `The workbook unpacks to over ${MAX_UNPACKED_WORKBOOK_BYTES / MEGABYTE} MB. Save it as CSV.`,
    );
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellDates: true,
  UTC: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** A sheet's `grid` has holes where it has no cells, so a stray cell far away costs nothing. */
function readSheets(bytes) {
  const { SheetNames, Sheets } = read(repack(bytes), READ_OPTIONS);
  return SheetNames.map((name) => {
    const grid = Sheets[name]?.['!data'] ?? [];
    const indexes = Object.keys(grid).map(Number);
    return { name, grid, indexes, rows: rowsOf(grid, indexes.slice(0, HEADER_SEARCH_ROWS)) };
  });
}

function rowsOf(grid, indexes) {
  return indexes.map((index) => {
    const cells = Array.from(grid[index].slice(0, MAX_COLUMNS), cellText);
    return { line: index + 1, cells: cells.slice(0, cells.findLastIndex(Boolean) + 1) };
  });
}

function warnOfStrayCell({ grid, indexes }) {
  const r = indexes.find((index) => grid[index].length > MAX_COLUMNS);
  if (r === undefined) return [];
  const address = utils.encode_cell({ r, c: grid[r].length - 1 });
  return [`Cells beyond the first ${MAX_COLUMNS} columns, such as ${address}, were not read.`];
}

function* repliesTo({ bytes, naming }) {
  const sheets = readSheets(bytes);
  const sheet = withBestHeader(sheets, naming);
  const { name, grid, indexes, header } = sheet;
  const others = sheets.filter((other) => other.name !== name && other.rows.length > 0);
  yield {
    header,
    warnings: [
      ...others.map((other) => `Only the sheet "${name}" was read, not "${other.name}".`),
      ...warnOfStrayCell(sheet),
    ],
    numberColumns: header.columns.filter(
      (column, at) => column && indexes.some((index) => isBareNumber(grid[index][at])),
    ),
  };
  for (let start = 0; start < indexes.length; start += BATCH_ROWS) {
    const rows = rowsOf(grid, indexes.slice(start, start + BATCH_ROWS));
    yield { rows, fraction: (start + rows.length) / indexes.length };
  }
}

let replies;
process.on('message', (request) => {
  try {
    process.send((replies ??= repliesTo(request)).next());
  } catch (cause) {
    const { message, status, code } =
      cause instanceof ImportFileError
        ? cause
        : new ImportFileError(
            'The file is not a readable .xlsx workbook. Save it again as .xlsx or CSV.',
          );
    process.send({ error: { message, status, code } });
  }
});
