import { connectOnThread } from './sqlite-thread.js';

const COMMITS_BETWEEN = 50;

/**
 * Copies the write-ahead log into the database on another thread. SQLite's own checkpoint stops every
 * request while it runs, and then has little left to do. It also makes up for one that fails here.
 */
export function createCheckpoints(file) {
  let commits = 0;
  let thread;
  let running;

  async function checkpoint() {
    try {
      await (thread ??= connectOnThread(file)).query('pragma wal_checkpoint(passive)');
    } catch {
      await thread?.close();
      thread = null;
    }
    commits = 0;
  }

  return {
    countCommit() {
      if ((commits += 1) === COMMITS_BETWEEN) running = checkpoint();
    },
    async close() {
      await running;
      await thread?.close();
    },
  };
}
