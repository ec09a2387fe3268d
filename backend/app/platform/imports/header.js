import { fold } from '#shared/text';
import { ImportFileError } from './import-file-error.js';

/** How far down a file the header may be, under titles and empty rows. */
export const HEADER_SEARCH_ROWS = 30;

export const headerKey = (title) => fold(title).replace(/[^\p{L}\p{N}]/gu, '') || title.trim();

// `naming` says how titles become columns: `{names, aliases, matches}`. `aliases` lists a column's
// other common titles. `matches` are the operator's own `[title, name]`, where no name means "ignore".

const byKey = (pairs) => new Map(pairs.map(([title, name]) => [headerKey(title), name]));

/** The column that each title names, or undefined. A match beats a name, which beats an alias. */
function columnsNamedBy(titles, { names, aliases = {}, matches = [] }) {
  const keys = titles.map(headerKey);
  const matched = byKey(matches);
  const columns = keys.map((key) => matched.get(key) || undefined);
  const aliased = Object.entries(aliases).flatMap(([name, all]) => all.map((each) => [each, name]));
  for (const known of [byKey(names.map((name) => [name, name])), byKey(aliased)]) {
    const taken = new Set(columns);
    keys.forEach((key, at) => {
      if (!matched.has(key) && !taken.has(known.get(key))) columns[at] ??= known.get(key);
    });
  }
  return columns;
}

const countFilled = (cells) => cells.filter((cell) => cell.trim()).length;

// A record can name one column by chance, with a cell such as "Active" or "Rx".
const rankOf = ({ score }) => (score > 1 ? score : 0);

/**
 * Of a table's first rows, the one that names most columns, which is its `score`. A chain's own
 * header may name none, and is then taken to be the first row that is wider than a title.
 */
function findHeader(rows, naming) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ line, cells: titles }) => {
    const columns = columnsNamedBy(titles, naming);
    const score = new Set(columns.filter(Boolean)).size;
    return { line, titles, columns, score, filled: countFilled(titles) };
  });
  const topRank = Math.max(...candidates.map(rankOf));
  const widest = Math.max(...candidates.map(({ filled }) => filled));
  const header = candidates.find((row) =>
    topRank > 0 ? rankOf(row) === topRank : row.filled > widest / 2,
  );
  if (!header) return { line: 0, titles: [], columns: [], firstRecord: [], score: 0, filled: 0 };
  const below = candidates.find(({ line, filled }) => line > header.line && filled > 0);
  return { ...header, firstRecord: below?.titles ?? [] };
}

/** Of several readings of a file (its delimiters, or its sheets), the first with the best header. */
export function withBestHeader(readings, naming) {
  const isBetter = (a, b) =>
    rankOf(a) + rankOf(b) > 0
      ? rankOf(a) > rankOf(b)
      : (a.filled - b.filled || b.line - a.line) > 0;
  return readings
    .map((reading) => ({ ...reading, header: findHeader(reading.rows, naming) }))
    .reduce((best, reading) => (isBetter(reading.header, best.header) ? reading : best));
}

export function checkHeader(header, { kind, required, oneOf }) {
  const needs = [...required, ...(oneOf ? [oneOf.join(' or ')] : [])].join(', ');
  const hint = `A ${kind} file needs the columns ${needs}. If yours have other titles, match them to these.`;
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
      `Line ${header.line}: the column ${repeated} appears twice. Remove or ignore one.`,
    );
  }
}
