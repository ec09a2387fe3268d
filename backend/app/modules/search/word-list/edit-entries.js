import { newId } from '#platform/database/ids';
import { incrementRevision } from '#platform/database/revisions';
import { conflict, invalidField, notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { recordMatcher, toSearchText } from '#platform/record-search';
import { compareText } from '../index/sorted.js';
import { listEntries } from './entries.js';
import { storeEntry, WORDS_REVISION } from './repository.js';
import { phraseKey } from './word-list.js';

const present = (entry) => ({ ...entry, name: entry.phrases[0] });
const positionOf = ({ id, phrases }) => `${toSearchText(phrases[0])} ${id}`;

function requireEntry(entries, id) {
  const entry = entries.find((one) => one.id === id);
  if (!entry) throw notFound('The word list has no such entry.', 'search_word_not_found');
  return entry;
}

export async function getEntries({ db }, { cursor = '', limit, ...filter }) {
  const matches = recordMatcher(filter);
  const entries = (await listEntries(db.read))
    .filter((entry) => matches(entry, toSearchText(...entry.phrases, ...entry.searchFor)))
    .filter((entry) => positionOf(entry) > cursor)
    .sort((a, b) => compareText(positionOf(a), positionOf(b)));
  return toPage(entries, limit, positionOf, present);
}

export const getEntry = async ({ db }, id) => present(requireEntry(await listEntries(db.read), id));

function check(entry) {
  for (const field of ['phrases', 'searchFor']) {
    const empty = entry[field].find((phrase) => phraseKey(phrase) === '');
    if (empty)
      throw invalidField(field, `Search ignores “${empty}”. Give a word that means something.`);
  }
  if (entry.kind !== 'doctor' && entry.searchFor.length === 0) {
    throw invalidField('searchFor', 'Give at least one thing to search for.');
  }
}

/** Two entries for one phrase would hide each other's effect. */
function refuseTaken(phrases, others) {
  const keys = new Map(phrases.map((phrase) => [phraseKey(phrase), phrase]));
  for (const other of others.filter(({ active }) => active)) {
    const taken = other.phrases.map((phrase) => keys.get(phraseKey(phrase))).find(Boolean);
    if (!taken) continue;
    const message = `“${taken}” is already in the entry “${other.phrases[0]}”. Change that one.`;
    throw conflict('search_word_taken', message, { phrases: message });
  }
}

/** `change(entries)` gives the entry as it was and as it is to be. */
async function save(club, change) {
  const saved = await club.db.write(async (tx) => {
    await incrementRevision(tx, WORDS_REVISION);
    const entries = await listEntries(tx);
    const [before, entry] = change(entries);
    check(entry);
    const added = entry.phrases.filter((phrase) => !before?.phrases.includes(phrase));
    refuseTaken(
      added,
      entries.filter((other) => other !== before),
    );
    await storeEntry(tx, entry);
    return entry;
  });
  return present(saved);
}

export const createEntry = (club, fields) =>
  save(club, () => [null, { id: newId(), searchFor: [], active: true, ...fields }]);

export const editEntry = (club, id, changes) =>
  save(club, (entries) => {
    const before = requireEntry(entries, id);
    return [before, { ...before, ...changes }];
  });
