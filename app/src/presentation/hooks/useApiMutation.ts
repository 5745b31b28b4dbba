import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { createUuid } from '../../domain/createUuid';
import { useApiCache } from './useApiCache';
import { callRoute } from './useRouteQueryOptions';
import { useApi } from './useServices';

interface ApiMutationOptions<Route extends RouteContract> {
  /** Refetched after a failure too: a refusal or a lost reply means that they may be outdated. */
  invalidates?: readonly RouteContract[];
  onSuccess?: (output: RouteOutput<Route>, input: RouteInput<Route>) => unknown;
  onError?: (error: Error, input: RouteInput<Route>) => unknown;
}

/**
 * An idempotent route gets an `Idempotency-Key` unless the input has one. The key is reused until a
 * call succeeds or the input changes, so that a retry after a lost reply does not act twice.
 */
export function useApiMutation<Route extends RouteContract>(
  route: Route,
  { invalidates = [], onSuccess, onError }: ApiMutationOptions<Route> = {},
): UseMutationResult<RouteOutput<Route>, Error, RouteInput<Route>> {
  const api = useApi();
  const cache = useApiCache();
  const attemptRef = useRef<{ inputHash: string; idempotencyKey: string } | null>(null);

  async function callWithIdempotencyKey(input: unknown): Promise<RouteOutput<Route>> {
    const inputHash = hashKey([input]);
    if (attemptRef.current?.inputHash !== inputHash) {
      attemptRef.current = { inputHash, idempotencyKey: createUuid() };
    }
    const { idempotencyKey } = attemptRef.current;
    const output = await callRoute(api, route, { idempotencyKey, ...(input ?? {}) });
    attemptRef.current = null;
    return output;
  }

  return useMutation({
    mutationFn: (input: RouteInput<Route>) =>
      route.idempotent ? callWithIdempotencyKey(input) : callRoute(api, route, input),
    onSuccess,
    onError,
    onSettled: () => void cache.invalidate(invalidates),
  });
}
