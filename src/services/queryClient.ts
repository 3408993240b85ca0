import { QueryClient } from '@tanstack/react-query';

/** Runs the calls that need the server. They fail at once when offline, so that a screen can offer a retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
