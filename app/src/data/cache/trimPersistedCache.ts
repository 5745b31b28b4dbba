import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const MAX_QUERIES_PER_ROUTE = 20;
export const MAX_PAGES_PER_QUERY = 2;
/** At three bytes a character this stays under the 2 MB that Android can read as one value. */
export const MAX_CACHE_LENGTH = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of the last good response, even when a later refetch has failed. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGES_PER_QUERY),
        pageParams: data.pageParams.slice(0, MAX_PAGES_PER_QUERY),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the newest queries of each route that fit into `MAX_CACHE_LENGTH` characters. */
export function trimPersistedCache(client: PersistedClient): PersistedClient {
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries: PersistedQuery[] = [];
  const countByRoute = new Map<unknown, number>();
  let remainingLength = MAX_CACHE_LENGTH;

  for (const query of newestFirst) {
    const [routeKey] = query.queryKey;
    const routeCount = countByRoute.get(routeKey) ?? 0;
    if (routeCount === MAX_QUERIES_PER_ROUTE) {
      continue;
    }
    const trimmedQuery = trimQuery(query);
    const length = JSON.stringify(trimmedQuery).length;
    if (length <= remainingLength) {
      queries.push(trimmedQuery);
      countByRoute.set(routeKey, routeCount + 1);
      remainingLength -= length;
    }
  }
  return { ...client, clientState: { mutations: [], queries } };
}
