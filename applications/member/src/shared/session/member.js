import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { beginSession, setUnconfirmed, useSession, useSignedIn } from './store';

export const memberKey = ['member'];

const newerOf = (known, response) => (known?.revision > response.revision ? known : response);

/**
 * Only what was learnt while the call was on its way can be newer than its response. An earlier copy
 * with a higher revision means that the server was restored from a backup, and the server wins.
 */
async function fetchMember({ client, signal }) {
  const before = client.getQueryData(memberKey);
  const { unconfirmed } = useSession.getState();
  const response = await api.get('/me', { signal });
  // The token still works, so the change whose reply was lost was not made.
  if (unconfirmed) await setUnconfirmed(null);
  const known = client.getQueryData(memberKey);
  return known?.revision === before?.revision ? response : newerOf(known, response);
}

export function useMemberQuery(options) {
  return useQuery({
    queryKey: memberKey,
    queryFn: fetchMember,
    enabled: useSignedIn(),
    meta: { persist: true },
    ...options,
  });
}

/** The signed-in member: always there on a guarded screen, and undefined when signed out. */
export const useMember = () => useMemberQuery().data;

/** Takes a Member that some call returned, unless a later revision is already known. */
export function storeMember(member) {
  const { queryClient, memberId } = useSession.getState();
  if (member.id === memberId) queryClient.setQueryData(memberKey, (old) => newerOf(old, member));
}

export const refreshMember = () =>
  useSession.getState().queryClient.invalidateQueries({ queryKey: memberKey });

/** Takes the response to registering, signing in or resetting a password. */
export const signInMember = ({ token, member }) =>
  beginSession(token, member.id, (queryClient) => queryClient.setQueryData(memberKey, member));
