import { listStoredEntries } from './repository.js';
import { STARTING_ENTRIES } from './word-list.js';

// A club's change to a starting entry is stored under this id, so its first phrase must not change.
const startingId = ({ kind, phrases }) => `${kind}-${phrases[0].replaceAll(' ', '-')}`;

/** The starting list with the club's changes and additions, switched-off entries included. */
export async function listEntries(connection) {
  const starting = STARTING_ENTRIES.map((entry) => ({
    id: startingId(entry),
    ...entry,
    active: true,
  }));
  const all = [...starting, ...(await listStoredEntries(connection))];
  return [...new Map(all.map((entry) => [entry.id, entry])).values()];
}
