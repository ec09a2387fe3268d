import { useEffect } from 'react';
import { create } from 'zustand';
import { onSessionEnd } from '@shared/session/store';
import { onReturnToApp } from '@shared/utils/app-state';
import { metresBetween } from './distance';
import { deviceLocation } from './location/device-location';

const LOCATE_TIMEOUT_MS = 10_000;
const APPROXIMATE_METRES = 1000;
/** A phone at rest reports positions that wander. Less than this is not worth a new order. */
const MOVED_METRES = 100;

// Held in memory alone: the position is never stored, and never sent anywhere.
const useLocation = create(() => ({ status: 'checking', position: null }));
let latestAttempt = null;

export function forgetPosition() {
  latestAttempt = null;
  useLocation.setState(useLocation.getInitialState());
}
onSessionEnd(forgetPosition);

function stablePosition({ latitude: lat, longitude: lng, accuracy }) {
  const { position } = useLocation.getState();
  const next = { lat, lng, approximate: accuracy > APPROXIMATE_METRES };
  const same =
    position?.approximate === next.approximate && metresBetween(position, next) < MOVED_METRES;
  return same ? position : next;
}

async function locate({ ask }) {
  // Android's prompt sends the app to the back and returns it, which must not start another attempt.
  if (!ask && latestAttempt?.prompting) return;
  const attempt = (latestAttempt = { prompting: ask });
  const report = (state) => latestAttempt === attempt && useLocation.setState(state);
  const reportIfLost = (status) => useLocation.getState().position || report({ status });
  let timeout;
  try {
    const access = await deviceLocation.access({ ask }).finally(() => (attempt.prompting = false));
    if (access !== 'granted') {
      report({ status: access, position: null });
      return;
    }
    reportIfLost('locating');
    // A position that comes after this is still taken.
    timeout = setTimeout(() => reportIfLost('unavailable'), LOCATE_TIMEOUT_MS);
    report({ status: 'found', position: stablePosition(await deviceLocation.coordinates()) });
  } catch {
    reportIfLost('unavailable');
  } finally {
    clearTimeout(timeout);
  }
}

/** Shows the system's prompt. Call it only from a press, beside a line that says why. */
export const askForPosition = () => locate({ ask: true });

/**
 * `{position, status}`. `position` is `{lat, lng, approximate}` or null; using this never prompts.
 * `status` is checking, unasked, denied, blocked, off, locating, unavailable or found.
 */
export function usePosition() {
  useEffect(() => {
    locate({ ask: false });
    return onReturnToApp(() => locate({ ask: false }));
  }, []);
  return useLocation();
}
