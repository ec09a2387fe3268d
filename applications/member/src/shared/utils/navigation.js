import { router } from 'expo-router';

/** A screen opened from a link or a notification has nothing behind it. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
