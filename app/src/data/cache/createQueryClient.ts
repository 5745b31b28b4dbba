import { DAY_MS, SECOND_MS } from '@gareichi/core/calendar/durations';
import { isRetryableError } from '@gareichi/core/client/apiError';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // By default an offline mutation waits and is sent on reconnection, unseen by the user.
      mutations: { networkMode: 'always' },
    },
  });
}
