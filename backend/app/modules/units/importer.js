import { isDeepStrictEqual } from 'node:util';
import { createLineWarning } from '#platform/imports/line-warning';
import { doubtfulHours } from '#shared/hours/span-checks';
import { listUnits } from './repository.js';
import { changeUnits, saveUnits } from './save-units.js';
import { applyRow, toRow, UNIT_COLUMNS } from './unit-rows.js';
import { isClosing, positionProblem } from './unit-rules.js';

const unitsByCode = async (connection) =>
  new Map((await listUnits(connection)).map((unit) => [unit.code, unit]));

function warnAbout(changes, what) {
  const warning = createLineWarning(what);
  for (const { line } of changes) warning.add(line);
  return warning.toList();
}

function planChanges(rows, known) {
  return rows
    .map(({ line, values }) => {
      const before = known.get(values.code);
      return { line, before, after: applyRow(values, before) };
    })
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

const applyRows = (club, rows, onClose) =>
  changeUnits(club, async (tx) => {
    // Planned against what is stored now, since someone may have edited a unit meanwhile.
    const changes = planChanges(rows, await unitsByCode(tx));
    await saveUnits(club, tx, changes, onClose);
    return changes;
  });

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
        changes.filter(({ after }) => doubtfulHours(after).length > 0),
        'the hours run through the night, as a 12-hour clock does when misread. For half past five in the afternoon, write 17:30.',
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

  async begin(club, { changeList }) {
    const known = await unitsByCode(club.db.read);
    const staged = [];
    return {
      add(rows) {
        const problems = [];
        for (const row of rows) {
          const { lat, lng, code } = row.values;
          const placed = lat !== undefined || lng !== undefined;
          const problem = placed && positionProblem(applyRow(row.values, known.get(code)));
          if (problem)
            problems.push({ line: row.line, column: problem.field, message: problem.message });
          else staged.push(row);
        }
        return problems;
      },

      async finish({ apply }) {
        const changes = apply ? await applyRows(club, staged, onClose) : planChanges(staged, known);
        for (const { before, after } of changes) {
          if (before) changeList.compare(after.code, toRow(before), toRow(after));
        }
        return summarise(staged, changes);
      },
    };
  },
});
