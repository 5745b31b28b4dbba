import type { Page } from '@gareichi/core/api/pagination';
import {
  createPagedQueryOptions,
  type PagedRoute,
  type PageOf,
} from '@gareichi/core/client/routeQueries';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRouteQueryOptions, type QueryArguments } from './useRouteQueryOptions';
import { useApi } from './useServices';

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
  const result = useInfiniteQuery({
    ...useRouteQueryOptions(route, options),
    ...createPagedQueryOptions(api, route, input ?? {}),
    refetchOnMount: shouldRefetchList,
    refetchOnWindowFocus: shouldRefetchList,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return { ...result, items };
}
