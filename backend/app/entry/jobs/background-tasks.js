import { emptySearchesOf, searchIndexOf } from '#modules/search';
import { shelfCacheOf } from '#modules/stock';
import { resumeMemberImports } from '#workflows/import-members';
import { liveChannelOf } from '#workflows/live-updates';
import { repeatTask } from './repeat-task.js';

const CACHE_REFRESH_MS = 200;
const EMPTY_SEARCHES_MS = 5000;
const STALLED_IMPORTS_MS = 2000;
const HEARTBEAT_MS = 25_000;

/** Starts what a server repeats while it runs. Returns a function that stops it all. */
export async function startBackgroundTasks(club) {
  const searchIndex = searchIndexOf(club);
  // No search is served from an index that is still empty.
  await searchIndex.refresh();
  const stops = [
    ['search index', CACHE_REFRESH_MS, searchIndex.refresh],
    ['empty searches', EMPTY_SEARCHES_MS, emptySearchesOf(club).flush],
    ['stock cache', CACHE_REFRESH_MS, shelfCacheOf(club).warm],
    ['member imports', STALLED_IMPORTS_MS, (isStopped) => resumeMemberImports(club, isStopped)],
    ['live heartbeat', HEARTBEAT_MS, () => liveChannelOf(club).heartbeat()],
  ].map(([name, intervalMs, task]) => repeatTask(task, { name, intervalMs, log: club.log }));
  return () => Promise.all(stops.map((stop) => stop()));
}
