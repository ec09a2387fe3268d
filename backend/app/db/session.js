import { Kysely } from 'kysely';

/**
 * A Kysely instance over one of our connections. Transactions belong to `db.write`, so the driver
 * has nothing to do but hand the connection over.
 *
 * A connection is `{ query(sql, parameters, name?) }`, and answers `{ rows, changes }`.
 */
export class Session extends Kysely {
  commitListeners = [];

  constructor(engine, connection) {
    const kyselyConnection = {
      async executeQuery({ sql, parameters }) {
        const { rows, changes } = await connection.query(sql, parameters);
        return { rows, numAffectedRows: BigInt(changes) };
      },
    };
    const driver = {
      init: async () => {},
      acquireConnection: async () => kyselyConnection,
      releaseConnection: async () => {},
    };
    super({ dialect: { ...engine.dialect, createDriver: () => driver } });
    this.engine = engine.name;
    this.link = connection;
  }

  /** Runs `listener` once this transaction is on disk, and never if it rolls back. */
  afterCommit(listener) {
    this.commitListeners.push(listener);
  }

  takeCommitListeners() {
    return this.commitListeners.splice(0);
  }
}
