import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { create } from 'zustand';
import { api } from '../api/client';

const KEY = 'club:v1';

/** The club's public settings. Until the server first responds, only the name is known. */
export const useClub = create(() => ({ name: Constants.expoConfig.name }));

export async function restoreClub() {
  const saved = await AsyncStorage.getItem(KEY);
  if (saved) useClub.setState(JSON.parse(saved));
}

export async function refreshClub() {
  const club = await api.get('/club', { anonymous: true });
  useClub.setState(club);
  await AsyncStorage.setItem(KEY, JSON.stringify(club));
  return club;
}
