import { AppState } from 'react-native';

/** Tells `listener` each state that the app enters: active, inactive or background. Gives a way to stop. */
export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onReturnToApp = (listener) =>
  watchAppState((state) => state === 'active' && listener());
