import { refreshClub, useClub } from '@shared/hooks/useClub';
import { useQuery } from '@tanstack/react-query';

/** The club's rates and exclusions. A screen that states them asks for them afresh as it opens. */
export function useProgramme() {
  useQuery({
    queryKey: ['club'],
    queryFn: refreshClub,
    refetchOnMount: 'always',
    refetchOnReconnect: false,
    notifyOnChangeProps: [],
  });
  return useClub();
}
