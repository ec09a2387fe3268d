import { isDeepStrictEqual } from 'node:util';
import { listUnits } from './repository.js';
import { changeUnits, saveUnits } from './save-units.js';
import { applyRow, UNIT_COLUMNS } from './unit-rows.js';
import { HALF_A_POSITION, isClosing, missingCoordinate } from './unit-rules.js';

const LINES_NAMED = 10;

const unitsByCode = async (connection) =>
  new Map((await listUnits(connection)).map((unit) => [unit.code, unit]));

/** `9:00-5:30` runs overnight, though whoever typed it most likely meant 17:30. */
const looksTwelveHour = ({ open, close }) => open < '12:00' && close >= '03:00' && close < open;

function warnAbout(changes, what) {
  if (changes.length === 0) return [];
  const lines = changes
    .slice(0, LINES_NAMED)
    .map(({ line }) => line)
    .join(', ');
  const more = changes.length > LINES_NAMED ? ` and ${changes.length - LINES_NAMED} more` : '';
  return [`${changes.length === 1 ? 'Line' : 'Lines'} ${lines}${more}: ${what}`];
}

function planChanges(rows, known) {
  return rows
    .map(({ line, values }) => {
      const before = known.get(values.code);
      return { line, before, after: applyRow(values, before) };
    })
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

function summarise(rows, changes) {
  const added = changes.filter(({ before }) => !before).length;
  return {
    added,
    changed: changes.length - added,
    unchanged: rows.length - changes.length,
    warnings: [
      ...warnAbout(
        changes.filter(isClosing),
        'the unit closes, and vouchers tied to it are refunded.',
      ),
      ...warnAbout(
        changes.filter(({ after }) => after.hours?.some(looksTwelveHour)),
        'a span opens in the morning and closes the next morning. For half past five in the afternoon, write 17:30.',
      ),
    ],
  };
}

export const createUnitsImporter = (onClose) => ({
  kind: 'units',
  maxRows: 25_000,
  columns: () => UNIT_COLUMNS,
  required: ['code', 'name', 'address', 'city'],
  uniqueBy: 'code',

  async begin(club) {
    const known = await unitsByCode(club.db.read);
    const staged = [];
    return {
      add(rows) {
        const problems = [];
        for (const row of rows) {
          const column = missingCoordinate(applyRow(row.values, known.get(row.values.code)));
          if (column) problems.push({ line: row.line, column, message: HALF_A_POSITION });
          else staged.push(row);
        }
        return problems;
      },

      async finish({ apply }) {
        if (!apply) return summarise(staged, planChanges(staged, known));
        return changeUnits(club, async (tx) => {
          // Planned against what is stored now, since someone may have edited a unit meanwhile.
          const changes = planChanges(staged, await unitsByCode(tx));
          await saveUnits(club, tx, changes, onClose);
          return summarise(staged, changes);
        });
      },
    };
  },
});
