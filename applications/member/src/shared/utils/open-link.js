import * as Linking from 'expo-linking';
import { displayToast } from './toast';

/** Hands `url` to another app. `failure` is shown if none takes it. */
export const openLink = (url, failure) =>
  Linking.openURL(url).catch(() => displayToast(failure, { tone: 'red' }));
