import Database from 'better-sqlite3';

/**
 * Locks `file` against every other process. Returns a function that unlocks it, or null if it is
 * taken. It is SQLite's lock, because the system lifts that one when its holder is killed.
 */
export function tryLockFile(file) {
  const handle = new Database(file, { timeout: 0 });
  try {
    handle.exec('pragma journal_mode = memory; begin exclusive');
    return () => handle.close();
  } catch (error) {
    handle.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
