import { useMutation, useQueryClient } from '@tanstack/react-query';
import { displayToast } from '../services/toast.js';

/** A mutation that refetches what is on the page, then shows `successMessage` as a toast. */
export function useApiMutation(request, successMessage) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => request(input),
    gcTime: 0,
    // A call whose response was lost may have gone through, which the page should then show.
    onError: () => void queryClient.invalidateQueries(),
    async onSuccess() {
      await queryClient.invalidateQueries();
      if (successMessage) displayToast(successMessage);
    },
  });
}
