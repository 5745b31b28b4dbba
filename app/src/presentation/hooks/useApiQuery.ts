import type { RouteContract, RouteOutput } from '@gareichi/core/api/routeContract';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import {
  callRoute,
  getRouteKey,
  useRouteQueryOptions,
  type QueryArguments,
} from './useRouteQueryOptions';
import { useApi } from './useServices';

export function getQueryKey(route: RouteContract, input: unknown = {}): QueryKey {
  return [getRouteKey(route), input];
}

export function useApiQuery<Route extends RouteContract>(
  route: Route,
  ...[input, options]: QueryArguments<Route>
): UseQueryResult<RouteOutput<Route>> {
  const api = useApi();
  return useQuery({
    ...useRouteQueryOptions(route, options),
    queryKey: getQueryKey(route, input),
    queryFn: () => callRoute(api, route, input),
  });
}
