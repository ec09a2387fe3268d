import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../session/store';
import { memberPrefix } from './keys';

const keyOf = (name) => `${memberPrefix(useSession.getState().memberId)}${name}`;

/** JSON that belongs to the signed-in member. It outlives a 401; signing out erases it. */
export const memberStorage = {
  get: async (name) => JSON.parse(await AsyncStorage.getItem(keyOf(name))),
  async set(name, value) {
    // Work that finishes after signing out must not leave the member's data behind.
    if (useSession.getState().memberId) {
      await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
    }
  },
  remove: (name) => AsyncStorage.removeItem(keyOf(name)),
};
