import { QueryClient } from '@tanstack/react-query';

// A call that fails says so at once. None waits in silence for the network to come back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
