import { fold } from '#shared/text';
import { ImportFileError } from './import-file-error.js';

/** How far down a file the header may be, under titles and empty rows. */
export const HEADER_SEARCH_ROWS = 30;

const headerKey = (title) => fold(title).replace(/[^\p{L}\p{N}]/gu, '');

/** The known column that each cell of a row names, or undefined. */
function columnsNamedBy(row, names) {
  const byKey = new Map(names.map((name) => [headerKey(name), name]));
  return row.cells.map((title) => byKey.get(headerKey(title)));
}

/** Of a table's first rows, the one that names most columns. A `score` of 0 means none does. */
export function findHeader(rows, names) {
  let best = { score: 0 };
  for (const row of rows.slice(0, HEADER_SEARCH_ROWS)) {
    const columns = columnsNamedBy(row, names);
    const score = new Set(columns.filter(Boolean)).size;
    if (score > best.score) best = { score, line: row.line, titles: row.cells, columns };
  }
  return best;
}

/** Of several readings of a file (its delimiters, or its sheets), the first with the best header. */
export function withBestHeader(readings, names) {
  return readings
    .map((reading) => ({ ...reading, header: findHeader(reading.rows, names) }))
    .reduce((best, reading) => (reading.header.score > best.header.score ? reading : best));
}

export function checkHeader(header, { kind, required, oneOf }) {
  const needs = [...required, ...(oneOf ? [oneOf.join(' or ')] : [])].join(', ');
  const hint = `A ${kind} file needs the columns ${needs}.`;
  if (header.score === 0) throw new ImportFileError(`No header row was found. ${hint}`);

  const present = header.columns.filter(Boolean);
  const missing = required.filter((name) => !present.includes(name));
  if (oneOf && !oneOf.some((name) => present.includes(name))) missing.push(oneOf.join(' or '));
  if (missing.length > 0) {
    throw new ImportFileError(
      `Line ${header.line}: the header lacks ${missing.join(', ')}. ${hint}`,
    );
  }
  const repeated = present.find((name, index) => present.indexOf(name) !== index);
  if (repeated) {
    throw new ImportFileError(
      `Line ${header.line}: the column ${repeated} appears twice. Remove one.`,
    );
  }
}
