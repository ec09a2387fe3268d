import { AppState } from 'react-native';

/** Calls `listener` with each state that the app enters: active, inactive or background. Returns a function that stops it. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onReturnToApp = (listener) =>
  watchAppState((state) => state === 'active' && listener());
