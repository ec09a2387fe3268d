import { fold } from '@pharmacy-club/shared/text';
import { memberStorage } from '@shared/storage/member-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const NAME = 'recent-searches';
const KEPT = 6;

export function useRecentSearches() {
  const queryClient = useQueryClient();
  const { data: searches = [] } = useQuery({
    queryKey: [NAME],
    queryFn: async () => (await memberStorage.get(NAME)) ?? [],
  });

  function replace(next) {
    queryClient.setQueryData([NAME], next);
    return memberStorage.set(NAME, next);
  }

  /** "amoxicillin" takes the place of "amox", which was only a step on the way to it. */
  function remember(text) {
    if (!text) return;
    const others = searches.filter((earlier) => !fold(text).startsWith(fold(earlier)));
    replace([text, ...others].slice(0, KEPT));
  }

  return { searches, remember, clear: () => replace([]) };
}
