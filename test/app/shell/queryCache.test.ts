import { ApiError, NetworkError } from '@gareichi/core/client/apiError';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createQueryClient } from '../../../app/src/data/cache/createQueryClient';
import { persistQueryCache } from '../../../app/src/data/cache/persistQueryCache';
import {
  MAX_CACHE_LENGTH,
  MAX_QUERIES_PER_ROUTE,
} from '../../../app/src/data/cache/trimPersistedCache';
import { eraseCachedResponses } from '../../../app/src/domain/session/eraseCachedResponses';
import { createMemoryDevice, type MemoryDevice } from './memoryDevice';

/** Longer than the persister's throttle and the delay before a retry. */
const SETTLE_DURATION_MS = 5000;

let device: MemoryDevice;
let queryClient: QueryClient;

async function restartApp(): Promise<void> {
  await vi.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  queryClient = createQueryClient();
  await persistQueryCache(queryClient, device);
}

async function cacheResponse(queryKey: QueryKey, data: unknown, isPublic = true): Promise<void> {
  await queryClient.prefetchQuery({ queryKey, queryFn: () => data, meta: { isPublic } });
  await vi.advanceTimersByTimeAsync(1);
}

/** Refetches `queryKey` with a request that always fails, and returns the number of attempts. */
async function failRefetch(queryKey: QueryKey, error: Error): Promise<number> {
  const queryFn = vi.fn(() => Promise.reject(error));
  void queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, meta: { isPublic: true } });
  await vi.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return queryFn.mock.calls.length;
}

beforeEach(async () => {
  vi.useFakeTimers();
  device = createMemoryDevice();
  await restartApp();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('after a restart', () => {
  test('a public response is still cached', async () => {
    await cacheResponse(['listing'], 'マフラー');
    await restartApp();
    expect(queryClient.getQueryData(['listing'])).toBe('マフラー');
  });

  test('a private response is gone', async () => {
    await cacheResponse(['proceeds'], 10_800, false);
    await restartApp();
    expect(queryClient.getQueryData(['proceeds'])).toBeUndefined();
  });

  test('a response whose refetch failed is still cached', async () => {
    await cacheResponse(['listing'], 'マフラー');
    await failRefetch(['listing'], new NetworkError('timeout'));
    await restartApp();
    expect(queryClient.getQueryData(['listing'])).toBe('マフラー');
  });

  test('a list keeps its first two pages', async () => {
    await cacheResponse(['list'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
    await restartApp();
    expect(queryClient.getQueryData(['list'])).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
  });

  test('a route over its limit has lost only its own oldest query', async () => {
    await cacheResponse(['listing'], 'マフラー');
    for (let index = 0; index <= MAX_QUERIES_PER_ROUTE; index++) {
      await cacheResponse(['search', index], index);
    }
    await restartApp();
    expect(queryClient.getQueryData(['search', 0])).toBeUndefined();
    expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_QUERIES_PER_ROUTE + 1);
  });

  test('a response larger than the whole cache is gone', async () => {
    await cacheResponse(['large'], 'x'.repeat(MAX_CACHE_LENGTH));
    await restartApp();
    expect(queryClient.getQueryData(['large'])).toBeUndefined();
  });

  test('a restored response that was erased at sign-out stays erased', async () => {
    await cacheResponse(['listing'], { isLiked: true });
    await restartApp();
    eraseCachedResponses(queryClient);
    await restartApp();
    expect(queryClient.getQueryData(['listing'])).toBeUndefined();
  });
});

test.each([
  ['a timeout', new NetworkError('timeout'), 2],
  ['a 503', new ApiError(503, { code: 'unavailable', message: '' }), 2],
  ['a refusal', new ApiError(404, { code: 'not_found', message: '' }), 1],
])('the attempt count of a query that meets %s', async (_name, error, expectedAttemptCount) => {
  expect(await failRefetch(['listing'], error)).toBe(expectedAttemptCount);
});
