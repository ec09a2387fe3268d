import { onSessionEnd } from '@shared/session/store';
import { create } from 'zustand';

/** Carries the typed address to the reset screen. In the route it would reach a browser's history. */
export const useResetEmail = create(() => ({ email: '' }));

onSessionEnd(() => useResetEmail.setState({ email: '' }));
