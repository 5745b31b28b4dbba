import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import { useQueryClient, type QueryClient, type Updater } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getQueryKey } from './useApiQuery';
import { getRouteKey } from './useRouteQueryOptions';

export interface ApiCache {
  /** Refetches `routes`: now on the screen in view, and on other screens when they return. */
  invalidate: (routes: readonly RouteContract[]) => Promise<void>;
  /** Replaces the response that `useApiQuery(route, input)` holds. */
  setData: <Route extends RouteContract>(
    route: Route,
    input: RouteInput<Route>,
    updater: Updater<RouteOutput<Route> | undefined, RouteOutput<Route> | undefined>,
  ) => void;
}

export function createApiCache(queryClient: QueryClient): ApiCache {
  return {
    invalidate: routes =>
      queryClient.invalidateQueries({
        predicate: query => routes.some(route => getRouteKey(route) === query.queryKey[0]),
      }),
    setData(route, input, updater) {
      queryClient.setQueryData<unknown>(getQueryKey(route, input), updater);
    },
  };
}

export function useApiCache(): ApiCache {
  const queryClient = useQueryClient();
  return useMemo(() => createApiCache(queryClient), [queryClient]);
}
