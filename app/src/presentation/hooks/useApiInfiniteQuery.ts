import type { Page } from '@gareichi/core/api/pagination';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { getQueryKey } from './useApiQuery';
import { callRoute, useRouteQueryOptions, type QueryArguments } from './useRouteQueryOptions';
import { useApi } from './useServices';

interface PagedRoute extends RouteContract {
  response: z.ZodType<Page<unknown>>;
}

type PageOf<Route extends PagedRoute> = z.output<Route['response']>;

export type ApiInfiniteQuery<ResponsePage extends Page<unknown>> = UseInfiniteQueryResult<
  InfiniteData<ResponsePage>
> & {
  /** The items of all loaded pages. */
  items: ResponsePage['items'];
};

/** A list that the user has scrolled through reloads only after a change, not because of its age. */
function shouldRefetchList({
  state,
}: {
  state: { isInvalidated: boolean; data?: unknown };
}): boolean {
  const data = state.data as InfiniteData<unknown> | undefined;
  return state.isInvalidated || (data?.pages.length ?? 0) <= 1;
}

export function useApiInfiniteQuery<Route extends PagedRoute>(
  route: Route,
  ...[input, options]: QueryArguments<Route>
): ApiInfiniteQuery<PageOf<Route>> {
  const api = useApi();

  function fetchPage(cursor: string | null): Promise<PageOf<Route>> {
    const request: { query?: object } = input ?? {};
    const query = { ...request.query, cursor: cursor ?? undefined };
    return callRoute(api, route, { ...request, query }) as Promise<PageOf<Route>>;
  }

  const result = useInfiniteQuery({
    ...useRouteQueryOptions(route, options),
    queryKey: [...getQueryKey(route, input), 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    refetchOnMount: shouldRefetchList,
    refetchOnWindowFocus: shouldRefetchList,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return { ...result, items };
}
