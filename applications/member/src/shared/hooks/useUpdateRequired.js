import { compareVersions } from 'compare-versions';
import { APP_VERSION } from '../utils/app-version';
import { useClub } from './useClub';

/** True while this app is older than the oldest that the chain supports. */
export const useUpdateRequired = () =>
  useClub(
    ({ minAppVersion }) =>
      Boolean(minAppVersion) && compareVersions(APP_VERSION, minAppVersion) < 0,
  );
