import { onSessionEnd } from '@shared/session/store';
import { router } from 'expo-router';
import { create } from 'zustand';

/** Carries a typed address to the next form. In the route it would reach a browser's history. */
export const useTypedEmail = create(() => ({ email: '' }));

onSessionEnd(() => useTypedEmail.setState({ email: '' }));

export function continueWithEmail(route, email) {
  useTypedEmail.setState({ email });
  router.push(route);
}
