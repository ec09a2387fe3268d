import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/node';
import { balanceLines } from '#shared/balance-lines';

// A cell is text, a count, or `{amount}`: a decimal string that the file holds as a number.
const money = (amount = '0.00') => ({ amount });

const UNIT_COLUMNS = {
  Code: (unit) => unit.code,
  Unit: (unit) => unit.name,
  Sales: (unit) => unit.sales,
  Paid: (unit) => money(unit.total),
  'Points earned': (unit) => unit.pointsEarned,
  'Cashback earned': (unit) => money(unit.cashbackEarned),
  'Cashback used': (unit) => money(unit.cashbackUsed),
  'Voucher discounts': (unit) => money(unit.discount),
  Refunds: (unit) => money(unit.refunds),
};

const tablesOf = (report, { currency, timeZone }) => ({
  Balances: [
    ['Month', report.month],
    ['Status', report.provisional ? 'Provisional' : 'Final'],
    ['As of', report.asOf],
    ['Currency', currency],
    ['Time zone', timeZone],
    [],
    ['Movement', 'Points', 'Cashback'],
    ...balanceLines(report).map((line) => [
      line.label,
      Number(line.points ?? 0),
      money(line.cashback),
    ]),
  ],
  Units: [
    Object.keys(UNIT_COLUMNS),
    ...report.units.map((unit) => Object.values(UNIT_COLUMNS).map((cell) => cell(unit))),
  ],
});

const toCsv = ({ Balances, Units }) =>
  stringify([...Balances, [], ...Units], {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A minus before an amount is no formula.
    cast: {
      object: ({ amount }) => ({ value: amount, escape_formulas: false }),
    },
  });

const toWorkbookCell = (cell) =>
  cell.amount ? { type: Number, value: Number(cell.amount), format: '#,##0.00' } : cell;

const WIDTHS = { Balances: [44, 26, 16], Units: [12, 32, 10, 14, 16, 16, 16, 18, 14] };

const toWorkbook = (tables) =>
  writeExcelFile(
    Object.entries(tables).map(([sheet, rows]) => ({
      sheet,
      columns: WIDTHS[sheet].map((width) => ({ width })),
      data: rows.map((row) => row.map(toWorkbookCell)),
    })),
  ).toBuffer();

const FORMATS = {
  csv: { type: 'text/csv; charset=utf-8', write: toCsv },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: toWorkbook,
  },
};

export const toReportFile = async (report, format, settings) => ({
  name: `month-end-${report.month}.${format}`,
  type: FORMATS[format].type,
  content: await FORMATS[format].write(tablesOf(report, settings)),
});
