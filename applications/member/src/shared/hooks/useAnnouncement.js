import { useEffect } from 'react';
import { announce } from '../utils/announce';

/** Reads `words` out as they appear. On a phone, the roles `alert` and `status` are silent. */
export function useAnnouncement(words) {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
