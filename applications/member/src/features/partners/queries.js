import { fetchAll } from '@shared/api/lists';
import { useQuery } from '@tanstack/react-query';

/** Kept on disk whole: the instructions are read at the partner's counter, with or without signal. */
export const usePartners = () =>
  useQuery({
    queryKey: ['partners'],
    queryFn: ({ signal }) => fetchAll('/partners', { signal }),
    meta: { persist: true },
  });
