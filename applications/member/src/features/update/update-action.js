import { openLink } from '@shared/utils/open-link';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { ios, android } = Constants.expoConfig;
const storeUrl = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;

/** The button that leads to a newer app, if this build knows its page in the store. */
export const updateAction = storeUrl && {
  label: 'Update the app',
  onPress: () => openLink(storeUrl, 'The store did not open. Find the app there by its name.'),
};
