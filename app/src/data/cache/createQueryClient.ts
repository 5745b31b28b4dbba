import { DAY_MS, SECOND_MS } from '@gareichi/core/calendar/durations';
import { shouldRetryQuery } from '@gareichi/core/client/routeQueries';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        gcTime: DAY_MS,
        retry: shouldRetryQuery,
      },
      // By default an offline mutation waits and is sent on reconnection, unseen by the user.
      mutations: { networkMode: 'always' },
    },
  });
}
