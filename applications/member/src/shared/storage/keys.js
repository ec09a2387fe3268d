import AsyncStorage from '@react-native-async-storage/async-storage';

export const ANY_MEMBER = 'member:';

export const memberPrefix = (memberId) => `${ANY_MEMBER}${memberId}:`;

export const queryPrefix = (memberId) => `${memberPrefix(memberId)}query:`;

export const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function eraseKeys(keys) {
  // On Android, multiRemove rejects an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
