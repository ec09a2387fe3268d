import { useEffect } from 'react';
import { announce } from '../utils/announce';

/** Reads `text` out as they appear. On a phone, the roles `alert` and `status` are silent. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
