export const MEGABYTE = 1024 * 1024;

/** A CSV file is streamed, so this bounds time and not memory. */
export const MAX_CSV_BYTES = 1024 * MEGABYTE;
export const MAX_ROW_BYTES = 128 * 1024;

/** A workbook is parsed whole, so its packed size, its unpacked size and its reader's heap are bounded. */
export const MAX_WORKBOOK_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_WORKBOOK_BYTES = 100 * MEGABYTE;
export const WORKBOOK_HEAP_MEGABYTES = 448;
export const MAX_COLUMNS = 256;

export const MAX_COLUMN_MATCHES = 100;
export const MAX_SHOWN_VALUE_LENGTH = 80;
export const MAX_LISTED_PROBLEMS = 1000;
export const BATCH_ROWS = 2000;
