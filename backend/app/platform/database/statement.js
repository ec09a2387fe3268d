import { sql } from 'kysely';

class Parameter {
  constructor(name) {
    this.name = name;
  }
}

const parameters = new Proxy({}, { get: (_, name) => new Parameter(name) });
let statementCount = 0;

/**
 * A query that is built and prepared once for each database, for paths where Kysely's building
 * would cost more than the query.
 *
 *   const byId = statement((db, { id }) => db.selectFrom('units').selectAll().where('id', '=', id));
 *   await byId.first(tx, { id });
 */
export function statement(build) {
  const name = `s${(statementCount += 1)}`;
  const compiled = {};

  function execute(connection, values) {
    const query = (compiled[connection.engine] ??= build(connection, parameters).compile());
    const bound = query.parameters.map((value) =>
      value instanceof Parameter ? (values[value.name] ?? null) : value,
    );
    return connection.client.query(query.sql, bound, name);
  }

  return {
    all: async (connection, values) => (await execute(connection, values)).rows,
    first: async (connection, values) => (await execute(connection, values)).rows[0],
    /** Returns how many rows changed. */
    run: async (connection, values) => (await execute(connection, values)).changes,
  };
}

/** Locks the selected rows until commit. SQLite has one writer at a time, and no such clause. */
export function forUpdate(connection, select, { skipLocked = false } = {}) {
  if (connection.engine !== 'postgres') return select;
  return skipLocked ? select.forNoKeyUpdate().skipLocked() : select.forNoKeyUpdate();
}

const namedLock = statement((db, { name }) =>
  db.selectNoFrom((eb) =>
    eb.fn('pg_advisory_xact_lock', [eb.fn('hashtextextended', [eb.val(name), eb.lit(0)])]).as('ok'),
  ),
);

/** Makes transactions that take the same name run one after another, where no row can be locked. */
export async function advisoryLock(tx, name) {
  if (tx.engine === 'postgres') await namedLock.run(tx, { name });
}

const freeLocks = statement((db, { names }) =>
  db
    .selectFrom(sql`unnest(cast(${names} as text[]))`.as('name'))
    .select('name')
    .where(sql`pg_try_advisory_xact_lock(hashtextextended(name, 0))`),
);

/** `advisoryLock` for those of `names` that are free, without waiting. Returns them. */
export const tryAdvisoryLocks = async (tx, names) =>
  tx.engine === 'postgres' ? (await freeLocks.all(tx, { names })).map(({ name }) => name) : names;
