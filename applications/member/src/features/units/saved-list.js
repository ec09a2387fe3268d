import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseKeys, keysUnder } from '@shared/storage/keys';
import { packList, unpackList } from './packed-list';

// The list is nobody's personal data, so it is kept apart from the member's and outlives a sign-out.
const PREFIX = 'units:v1:';
const INDEX_KEY = `${PREFIX}index`;
/** Leaves the rest of Android's 6 MB to the balance, the card and the reminders. */
const MAX_CHARACTERS = 4_000_000;

/** Goes up when units gain a field. */
const FORMAT = 2;

const partKey = (index) => `${PREFIX}part:${index}`;

/**
 * Returns `{units, etag, checkedAt}`, or null when there is no whole copy. A copy in an earlier
 * format has no `etag`, since it lacks fields that the server's list with that tag may have.
 */
export async function loadList() {
  try {
    const { etag, checkedAt, partCount, format } = JSON.parse(
      await AsyncStorage.getItem(INDEX_KEY),
    );
    if (!etag) return null;
    const keys = Array.from({ length: partCount }, (_, index) => partKey(index));
    const parts = (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
    return { units: unpackList(parts, etag), etag: format === FORMAT ? etag : null, checkedAt };
  } catch {
    return null;
  }
}

export async function saveList(list) {
  const parts = packList(list);
  const fits = parts.reduce((sum, part) => sum + part.length, 0) <= MAX_CHARACTERS;
  const index = {
    etag: list.etag,
    checkedAt: list.checkedAt,
    partCount: parts.length,
    format: FORMAT,
  };
  await eraseKeys(await keysUnder(PREFIX));
  if (!fits) return;
  await AsyncStorage.multiSet([
    ...parts.map((part, position) => [partKey(position), part]),
    [INDEX_KEY, JSON.stringify(index)],
  ]);
}

export const saveCheckedAt = (checkedAt) =>
  AsyncStorage.mergeItem(INDEX_KEY, JSON.stringify({ checkedAt }));
