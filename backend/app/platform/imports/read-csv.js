import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { HEADER_SEARCH_ROWS, withBestHeader } from './header.js';
import { ImportFileError } from './import-file-error.js';
import { BATCH_ROWS, MAX_ROW_BYTES } from './limits.js';

const SAMPLE_BYTES = 256 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const LINE_BREAK = /\r\n|\n|\r/g;
const OPEN_QUOTE = 'A quotation mark is opened and never closed.';

const dialect = (delimiter) => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
});

/** Returns each record the line that it starts on, as an editor counts them. */
class LineCounter {
  records = 0;
  breaksInCells = 0;

  lineOf(recordIndex) {
    return 1 + recordIndex + this.breaksInCells;
  }

  toRow(cells) {
    const row = { line: this.lineOf(this.records++), cells };
    for (const cell of cells) {
      if (!cell.includes('\n') && !cell.includes('\r')) continue;
      this.breaksInCells += cell.match(LINE_BREAK).length;
      // The parser keeps a quote that was not closed: such a cell has swallowed other rows.
      if (cell.startsWith('"')) row.openQuote = true;
    }
    return row;
  }
}

function firstRows(text, delimiter) {
  const options = { ...dialect(delimiter), to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
  const counter = new LineCounter();
  return parseSync(text, options).map((cells) => counter.toRow(cells));
}

async function* readBatches(source, encoding, delimiter) {
  const parser = parse({ ...dialect(delimiter), max_record_size: MAX_ROW_BYTES });
  const bytes = source.stream();
  // A failure anywhere in the pipeline destroys the parser, and so surfaces in the loop below.
  pipeline(bytes, iconv.decodeStream(encoding), parser, () => {});
  let bytesRead = 0;
  bytes.on('data', (chunk) => (bytesRead += chunk.length));

  const counter = new LineCounter();
  let rows = [];
  try {
    for await (const cells of parser) {
      const row = counter.toRow(cells);
      if (row.openQuote) throw new ImportFileError(`Line ${row.line}: ${OPEN_QUOTE}`);
      rows.push(row);
      if (rows.length < BATCH_ROWS) continue;
      yield { rows, fraction: bytesRead / source.size };
      rows = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `The row is longer than ${MAX_ROW_BYTES / 1024} KB. Is a quotation mark left open?`
        : OPEN_QUOTE;
    throw new ImportFileError(`Line ${counter.lineOf(error.records)}: ${cause}`);
  }
  yield { rows, fraction: 1 };
}

/** Streams a CSV file. The delimiter is the one under which its header names most columns. */
export async function readCsv(source, naming) {
  const sample = await buffer(source.stream(SAMPLE_BYTES));
  const encoding =
    chardet.analyse(sample).find(({ name }) => UNICODE.includes(name))?.name ?? 'windows-1252';
  const text = iconv.decode(sample, encoding);
  const { header, delimiter } = withBestHeader(
    DELIMITERS.map((candidate) => ({ delimiter: candidate, rows: firstRows(text, candidate) })),
    naming,
  );
  return {
    header,
    batches: readBatches(source, encoding, delimiter),
    warnings: UNICODE.includes(encoding)
      ? []
      : ['The file is not Unicode, so it was read as Windows-1252. Check letters with accents.'],
  };
}
