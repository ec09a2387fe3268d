import { useMutation, useQueryClient } from '@tanstack/react-query';
import { announce } from '../services/toast.js';

/** A call that changes something. Whatever is on the page is read again, then `done` is announced. */
export function useChange(change, done) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => change(input),
    gcTime: 0,
    // A call whose answer was lost may have gone through, which the page should then show.
    onError: () => void queryClient.invalidateQueries(),
    async onSuccess() {
      await queryClient.invalidateQueries();
      if (done) announce(done);
    },
  });
}
