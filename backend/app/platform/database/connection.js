import { Kysely } from 'kysely';

/**
 * A Kysely instance over one of our database clients. Transactions belong to `db.write`, so the driver
 * has nothing to do but hand the client over.
 *
 * A client is `{ query(sql, parameters, name?) }`, and returns `{ rows, changes }`.
 */
export class Connection extends Kysely {
  commitListeners = [];

  constructor(engine, client) {
    const kyselyConnection = {
      async executeQuery({ sql, parameters }) {
        const { rows, changes } = await client.query(sql, parameters);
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
    this.client = client;
  }

  /** Runs `listener` once this transaction is on disk, and never if it rolls back. */
  afterCommit(listener) {
    this.commitListeners.push(listener);
  }

  takeCommitListeners() {
    return this.commitListeners.splice(0);
  }
}
