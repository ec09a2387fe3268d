import { open } from 'node:fs/promises';

/**
 * Does what `synchronous = full` does after each commit, a sync of the write-ahead log, but on
 * another thread: SQLite's own would stop every request for as long as the disk takes.
 */
export function createLogSync(handle) {
  // SQLite follows symbolic links, and keeps its log beside the real file.
  const [{ file }] = handle.pragma('database_list');
  let log;
  let failure;
  let latest;

  async function syncAfter(earlier) {
    try {
      await (await (log ??= open(`${file}-wal`, 'r+'))).datasync();
    } catch (cause) {
      failure ??= Object.assign(new Error(`The disk failed to sync (${cause.code})`), {
        code: 'SQLITE_IOERR_FSYNC',
      });
    }
    // The system reports a failure to one caller only, and it spoils every commit after it.
    await earlier;
  }

  /** A system may drop what it failed to write and then report success, so a failure is final. */
  function assertHealthy() {
    if (failure) throw failure;
  }

  return {
    assertHealthy,
    /** Returns once everything committed so far is on disk. */
    sync: () => (latest = syncAfter(latest)).then(assertHealthy),
    async close() {
      await latest;
      await log?.then(
        (opened) => opened.close(),
        () => {},
      );
    },
  };
}
