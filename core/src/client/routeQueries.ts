import type { z } from 'zod';
import type { Page } from '../api/pagination';
import type { RouteContract, RouteOutput } from '../api/routeContract';
import type { ApiClient, CallArguments } from './apiClient';
import { isRetryableError } from './apiError';

const MAX_QUERY_RETRY_COUNT = 1;

export interface PagedRoute extends RouteContract {
  response: z.ZodType<Page<unknown>>;
}

export type PageOf<Route extends PagedRoute> = z.output<Route['response']>;

interface PagedQueryOptions<ResponsePage> {
  queryKey: unknown[];
  queryFn: (context: { pageParam: string | null }) => Promise<ResponsePage>;
  initialPageParam: string | null;
  getNextPageParam: (page: ResponsePage) => string | null;
}

/** The first element of the key of every query on `route`. */
export function getRouteKey(route: RouteContract): string {
  return `${route.method} ${route.path}`;
}

export function getQueryKey(route: RouteContract, input: unknown = {}): unknown[] {
  return [getRouteKey(route), input];
}

/** Builds the TanStack Query filter that matches every query on one of `routes`. */
export function createRoutesFilter(routes: readonly RouteContract[]): {
  predicate: (query: { queryKey: readonly unknown[] }) => boolean;
} {
  return { predicate: query => routes.some(route => getRouteKey(route) === query.queryKey[0]) };
}

export function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < MAX_QUERY_RETRY_COUNT && isRetryableError(error);
}

/** Calls `route` with an `input` that the calling hook's signature has already checked. */
export function callRoute<Route extends RouteContract>(
  api: ApiClient,
  route: Route,
  input: unknown,
): Promise<RouteOutput<Route>> {
  return api.call(route, ...([input] as CallArguments<Route>));
}

/** Builds the options of a TanStack infinite query that follows the cursors of `route`. */
export function createPagedQueryOptions<Route extends PagedRoute>(
  api: ApiClient,
  route: Route,
  input: { query?: object } = {},
): PagedQueryOptions<PageOf<Route>> {
  return {
    queryKey: [...getQueryKey(route, input), 'pages'],
    queryFn({ pageParam }) {
      const query = { ...input.query, cursor: pageParam ?? undefined };
      return callRoute(api, route, { ...input, query }) as Promise<PageOf<Route>>;
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

/**
 * Returns a client that adds an `Idempotency-Key` to idempotent routes unless the input has one. The
 * key is reused until a call succeeds or the input changes, so a retry after a lost reply acts once.
 */
export function withIdempotencyKeys(api: ApiClient, createKey: () => string): ApiClient {
  let attempt: { inputJson: string; idempotencyKey: string } | null = null;

  return {
    async call<Route extends RouteContract>(route: Route, ...[input]: CallArguments<Route>) {
      if (!route.idempotent) {
        return callRoute(api, route, input);
      }
      const inputJson = JSON.stringify(input ?? {});
      if (attempt?.inputJson !== inputJson) {
        attempt = { inputJson, idempotencyKey: createKey() };
      }
      const output = await callRoute(api, route, {
        idempotencyKey: attempt.idempotencyKey,
        ...input,
      });
      attempt = null;
      return output;
    },
  };
}
