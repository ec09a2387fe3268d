import { useIsRestoring } from '@tanstack/react-query';

/** Leaves its children out of the app's first frame, so that the balance is drawn sooner. */
export const Deferred = ({ children }) => (useIsRestoring() ? null : children);
