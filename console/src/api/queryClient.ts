import { shouldRetryQuery } from '@gareichi/core/client/routeQueries';
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetryQuery },
    // By default an offline mutation waits and is sent on reconnection, unseen by the user.
    mutations: { networkMode: 'always' },
  },
});
