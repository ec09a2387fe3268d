import {
  MutationObserver,
  onlineManager,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { api } from '@shared/api/client';
import { errorMessage } from '@shared/api/errors';
import { memberKey, refreshMember, storeMember, useMember } from '@shared/session/member';
import { useSession } from '@shared/session/store';
import { displayToast } from '@shared/utils/toast';
import { displayNameOf } from './unit-text';
import { unitsKey } from './useUnits';

const mutationKey = ['home-unit'];

/** Each sign-in has its own cache. A choice that outlives its member must not reach the next one. */
const isCurrent = (queryClient) => useSession.getState().queryClient === queryClient;

function showAsHome(queryClient, homeUnit) {
  const member = queryClient.getQueryData(memberKey);
  if (member && member.homeUnitId !== homeUnit.id) {
    queryClient.setQueryData(memberKey, { ...member, homeUnit, homeUnitId: homeUnit.id });
  }
}

/** Shows a unit as home until told to stop, even over a response that left the server before it. */
function applyOptimistically(queryClient, unit) {
  showAsHome(queryClient, unit);
  return queryClient.getQueryCache().subscribe(() => showAsHome(queryClient, unit));
}

const homeUnitMutation = (queryClient) => ({
  mutationKey,
  mutationFn: ({ unit }) =>
    isCurrent(queryClient)
      ? api.put('/me/home-unit', { unitId: unit.id })
      : Promise.reject(new Error('The member has signed out.')),
  // Only the reply may have been lost, and asking twice does no harm.
  retry: (failures, error) => failures < 1 && error.kind !== 'rejected',
  retryDelay: 300,
  onMutate: ({ unit, optimistic }) => ({
    stopOptimistic: optimistic ? applyOptimistically(queryClient, unit) : null,
  }),
  onSuccess(member, { unit, previous, undoing }, { stopOptimistic }) {
    stopOptimistic?.();
    if (!isCurrent(queryClient)) return;
    storeMember(member);
    const name = displayNameOf(unit);
    if (undoing) return displayToast(`${name} is your home unit again.`);
    const undo = () => saveHomeUnit(queryClient, { unit: previous, previous: unit, undoing: true });
    displayToast(`${name} is now your home unit.`, {
      action: previous && { label: 'Undo', onPress: undo },
    });
  },
  onError(error, { previous }, { stopOptimistic }) {
    stopOptimistic?.();
    if (!isCurrent(queryClient)) return;
    if (previous) showAsHome(queryClient, previous);
    const title = previous
      ? `Your home unit is still ${displayNameOf(previous)}`
      : 'Your choice was not saved';
    displayToast(errorMessage(error), { tone: 'red', title });
    refreshMember();
    if (error.kind === 'rejected') queryClient.invalidateQueries({ queryKey: unitsKey });
  },
});

/** It belongs to no screen, since a toast can undo a choice after its screen has gone. */
function saveHomeUnit(queryClient, change) {
  if (queryClient.isMutating({ mutationKey })) return;
  const optimistic = onlineManager.isOnline() && change.previous !== null;
  const mutation = new MutationObserver(queryClient, homeUnitMutation(queryClient));
  // `onError` has shown the failure.
  mutation
    .mutate({ ...change, optimistic })
    .catch(() => {})
    .finally(() => mutation.reset());
}

/**
 * `choose(unit)` makes it the home unit; `savingId` names the unit being saved, on any screen.
 * A change shows at once and is put back if it fails. A first choice, with nothing to put back,
 * waits for the server, and then always leads to Home.
 */
export function useSetHomeUnit({ thenGoHome = false } = {}) {
  const queryClient = useQueryClient();
  const homeUnit = useMember()?.homeUnit;
  const previous = homeUnit?.active ? homeUnit : null;
  const [savingId = null] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables.unit.id,
  });

  const [leaveWith, setLeaveWith] = useState(null);
  useEffect(() => {
    if (leaveWith && leaveWith === previous?.id) router.dismissTo('/');
  }, [leaveWith, previous?.id]);

  const choose = useCallback(
    (unit) => {
      if (queryClient.isMutating({ mutationKey })) return;
      if (thenGoHome || !previous) setLeaveWith(unit.id);
      if (unit.id !== previous?.id) saveHomeUnit(queryClient, { unit, previous });
    },
    [previous, queryClient, thenGoHome],
  );
  const homeUnitId = previous?.id ?? null;
  return useMemo(() => ({ choose, savingId, homeUnitId }), [choose, savingId, homeUnitId]);
}
