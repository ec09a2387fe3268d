import { api } from '@shared/api/client';
import { fetchAll } from '@shared/api/lists';
import { useNow } from '@shared/hooks/useNow';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useQuery } from '@tanstack/react-query';
import { hasEnded } from './campaign-dates';

const LIST = {
  queryKey: ['campaigns'],
  queryFn: ({ signal }) => fetchAll('/campaigns', { signal }),
  meta: { persist: true },
};

export function useRunningCampaigns() {
  const now = useNow();
  const query = useQuery({ ...LIST, select: (all) => all.filter((one) => !hasEnded(one, now)) });
  useRefetchOnFocus(query.refetch);
  return query;
}

/** Until its own response arrives, and offline, a campaign shows what the list holds of it. */
export function useCampaign(id) {
  const now = useNow();
  const listed = useQuery({ ...LIST, select: (all) => all.find((one) => one.id === id) });
  const own = useQuery({
    queryKey: ['campaigns', id],
    queryFn: ({ signal }) => api.get(`/campaigns/${encodeURIComponent(id)}`, { signal }),
  });
  const { data, dataUpdatedAt } = own.data ? own : listed;
  const ended = data !== undefined && hasEnded(data, now);
  // Only the server knows whether one that it will not show is over or still to come.
  const serverReason = own.error?.status === 404 && own.error.message.replace(/\.$/, '');
  const notRunning = ended ? 'This campaign has ended' : serverReason;
  return { query: { ...own, data, dataUpdatedAt }, notRunning };
}
