import { onSessionEnd } from '@shared/session/store';
import { useEffect } from 'react';

const drafts = new Map();

/** The end of a session rebuilds every screen. What was typed is kept for when this form reopens. */
export function useDraft(name, { getValues, reset }) {
  useEffect(() => {
    if (drafts.has(name)) reset(drafts.get(name), { keepDefaultValues: true });
    drafts.delete(name);
    return onSessionEnd(() => drafts.set(name, getValues()));
  }, [name, getValues, reset]);
}
