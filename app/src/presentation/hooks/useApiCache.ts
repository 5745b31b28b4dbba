import type { Page } from '@gareichi/core/api/pagination';
import type { RouteContract, RouteInput, RouteOutput } from '@gareichi/core/api/routeContract';
import { createRoutesFilter, getQueryKey, getRouteKey } from '@gareichi/core/client/routeQueries';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type Updater,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface ApiCache {
  /** Refetches `routes`: now on the screen in view, and on other screens when they return. */
  invalidateRoutes: (routes: readonly RouteContract[]) => Promise<void>;
  /** Replaces the response that `useApiQuery(route, input)` holds. */
  setData: <Route extends RouteContract>(
    route: Route,
    input: RouteInput<Route>,
    updater: Updater<RouteOutput<Route> | undefined, RouteOutput<Route> | undefined>,
  ) => void;
  /** Replaces the item with `item`'s id in the lists that `useApiInfiniteQuery` holds for `routes`. */
  replaceListItem: (routes: readonly RouteContract[], item: ListItem) => void;
}

interface ListItem {
  id: string;
}

function replacePageItem(page: Page<ListItem>, item: ListItem): Page<ListItem> {
  return { ...page, items: page.items.map(cached => (cached.id === item.id ? item : cached)) };
}

export function createApiCache(queryClient: QueryClient): ApiCache {
  return {
    invalidateRoutes: routes => queryClient.invalidateQueries(createRoutesFilter(routes)),
    setData(route, input, updater) {
      queryClient.setQueryData<unknown>(getQueryKey(route, input), updater);
    },
    replaceListItem(routes, item) {
      const lists = routes
        .flatMap(route => queryClient.getQueryCache().findAll({ queryKey: [getRouteKey(route)] }))
        // Writing to an invalidated list would cancel the refetch that it is waiting for.
        .filter(query => query.queryKey.at(-1) === 'pages' && !query.state.isInvalidated);
      for (const { queryKey, state } of lists) {
        queryClient.setQueryData<InfiniteData<Page<ListItem>>>(
          queryKey,
          data => data && { ...data, pages: data.pages.map(page => replacePageItem(page, item)) },
          { updatedAt: state.dataUpdatedAt },
        );
      }
    },
  };
}

export function useApiCache(): ApiCache {
  const queryClient = useQueryClient();
  return useMemo(() => createApiCache(queryClient), [queryClient]);
}
