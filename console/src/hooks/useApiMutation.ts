import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import { callRoute, withIdempotencyKeys } from '@gareichi/core/client/routeQueries';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api/client';
import { showErrorToast } from '../components/feedback/toasts';

interface ApiMutationOptions<Route extends RouteContract> {
  onSuccess?: (output: RouteOutput<Route>, input: RouteInput<Route>) => unknown;
  /** Defaults to an error toast. */
  onError?: (error: Error) => unknown;
}

// crypto.randomUUID is missing on plain HTTP origins, such as a dev server opened from a phone.
function createIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** Refetches the page's queries after every call: even a failure means that they may be outdated. */
export function useApiMutation<Route extends RouteContract>(
  route: Route,
  { onSuccess, onError = showErrorToast }: ApiMutationOptions<Route> = {},
): UseMutationResult<RouteOutput<Route>, Error, RouteInput<Route>> {
  const queryClient = useQueryClient();
  const [client] = useState(() => withIdempotencyKeys(api, createIdempotencyKey));

  return useMutation({
    mutationFn: (input: RouteInput<Route>) => callRoute(client, route, input),
    onSuccess,
    onError,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
