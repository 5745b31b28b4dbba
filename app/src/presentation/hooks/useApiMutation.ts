import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import { callRoute, withIdempotencyKeys } from '@gareichi/core/client/routeQueries';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createUuid } from '../../domain/createUuid';
import { useApiCache } from './useApiCache';
import { useApi } from './useServices';

interface ApiMutationOptions<Route extends RouteContract> {
  /** Refetched after a failure too: a refusal or a lost reply means that they may be outdated. */
  invalidates?: readonly RouteContract[];
  onSuccess?: (output: RouteOutput<Route>, input: RouteInput<Route>) => unknown;
  onError?: (error: Error, input: RouteInput<Route>) => unknown;
}

/** An idempotent route gets an `Idempotency-Key` unless the input has one. */
export function useApiMutation<Route extends RouteContract>(
  route: Route,
  { invalidates = [], onSuccess, onError }: ApiMutationOptions<Route> = {},
): UseMutationResult<RouteOutput<Route>, Error, RouteInput<Route>> {
  const api = useApi();
  const cache = useApiCache();
  const client = useMemo(() => withIdempotencyKeys(api, createUuid), [api]);

  return useMutation({
    mutationFn: (input: RouteInput<Route>) => callRoute(client, route, input),
    onSuccess,
    onError,
    onSettled: () => void cache.invalidateRoutes(invalidates),
  });
}
