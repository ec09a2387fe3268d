import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { beginSession, useSession, useSignedIn } from './store';

export const memberKey = ['member'];

const newerOf = (known, answer) =>
  known?.revision > answer.revision ? known : replaceEqualDeep(known, answer);

export function useMemberQuery() {
  return useQuery({
    queryKey: memberKey,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    structuralSharing: newerOf,
    enabled: useSignedIn(),
    meta: { persist: true },
  });
}

/** The signed-in member: always there on a guarded screen, and undefined when signed out. */
export const useMember = () => useMemberQuery().data;

/** Takes a Member that some call answered with, unless a later revision is already known. */
export function storeMember(member) {
  const { queryClient, memberId } = useSession.getState();
  if (member.id === memberId) queryClient.setQueryData(memberKey, (old) => newerOf(old, member));
}

export const refreshMember = () =>
  useSession.getState().queryClient.invalidateQueries({ queryKey: memberKey });

/** Takes the answer to registering, signing in or resetting a password. */
export const admitMember = ({ token, member }) =>
  beginSession(token, member.id, (queryClient) => queryClient.setQueryData(memberKey, member));
