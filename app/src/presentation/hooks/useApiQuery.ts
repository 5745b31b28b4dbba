import type { RouteContract, RouteOutput } from '@gareichi/core/api/routeContract';
import { callRoute, getQueryKey } from '@gareichi/core/client/routeQueries';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRouteQueryOptions, type QueryArguments } from './useRouteQueryOptions';
import { useApi } from './useServices';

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
