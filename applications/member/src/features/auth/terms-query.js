import { api } from '@shared/api/client';
import { useQuery } from '@tanstack/react-query';

export const termsQuery = {
  queryKey: ['terms'],
  queryFn: ({ signal }) => api.get('/club/terms', { signal }),
};

/** The version last shown, or offered by this form. It never moves on while the terms are closed. */
export function useTermsVersion() {
  const { data } = useQuery({
    ...termsQuery,
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
  return data?.version;
}
