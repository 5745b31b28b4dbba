import type { Page } from '@gareichi/core/api/pagination';
import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import {
  callRoute,
  createPagedQueryOptions,
  getQueryKey,
  type PagedRoute,
  type PageOf,
} from '@gareichi/core/client/routeQueries';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../api/client';

interface ApiQueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  gcTime?: number;
}

/** The input argument is optional when the route requires nothing. */
type QueryArguments<Route extends RouteContract> =
  object extends RouteInput<Route>
    ? [input?: RouteInput<Route>, options?: ApiQueryOptions]
    : [input: RouteInput<Route>, options?: ApiQueryOptions];

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function useApiQuery<Route extends RouteContract>(
  route: Route,
  ...[input, options]: QueryArguments<Route>
): UseQueryResult<RouteOutput<Route>> {
  return useQuery({
    ...options,
    queryKey: getQueryKey(route, input),
    queryFn: () => callRoute(api, route, input),
  });
}

export function useApiInfiniteQuery<Route extends PagedRoute>(
  route: Route,
  ...[input, options]: QueryArguments<Route>
): UseInfiniteQueryResult<InfiniteData<PageOf<Route>>> {
  return useInfiniteQuery({ ...options, ...createPagedQueryOptions(api, route, input ?? {}) });
}
