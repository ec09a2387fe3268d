import { readValues, saveValue } from '#platform/club-values-repository';
import { headerKey } from './header.js';
import { MAX_COLUMN_MATCHES } from './limits.js';

// A request passes these on, and needs room for new ones.
const MAX_REMEMBERED = MAX_COLUMN_MATCHES / 2;

const nameOf = (kind) => `columns of ${kind} files`;

/** The `[title, name]` matches that earlier imports of this kind of file were given. */
export async function readColumnMatches(connection, kind) {
  return JSON.parse((await readValues(connection))[nameOf(kind)] ?? '[]');
}

export const rememberColumnMatches = (db, kind, matches) =>
  db.write(async (tx) => {
    const all = [...(await readColumnMatches(tx, kind)), ...matches];
    const latest = new Map(all.map((match) => [headerKey(match[0]), match]));
    await saveValue(tx, nameOf(kind), JSON.stringify([...latest.values()].slice(-MAX_REMEMBERED)));
  });
