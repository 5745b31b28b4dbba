import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import type { ReasonCode } from '@gareichi/core/errors/reasonCodes';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { RouteRequest } from '@gareichi/server/http/implementRoute';
import type { ParsedRequest } from '@gareichi/server/http/requestParsing';
import type { z } from 'zod';
import type { MemorySession, MemoryState, MemoryUser } from './state';

interface Authentication {
  caller: MemoryUser;
  session: MemorySession;
}

type MemoryRequest<Route extends RouteContract> = Omit<RouteRequest<Route>, 'caller'> &
  (Route['access'] extends 'public' | 'guest_or_member' ? Partial<Authentication> : Authentication);

export interface MemoryRoute {
  contract: RouteContract;
  handle: (request: ParsedRequest & Partial<Authentication>, state: MemoryState) => unknown;
}

/** Handlers are synchronous, so each is atomic. */
export function implementMemoryRoute<Route extends RouteContract>(
  contract: Route,
  handle: (request: MemoryRequest<Route>, state: MemoryState) => z.input<Route['response']>,
): MemoryRoute {
  // The server builds the request from this same contract, which makes the cast safe.
  return { contract, handle: (request, state) => handle(request as MemoryRequest<Route>, state) };
}

export function getById<Item extends { id: string }>(
  items: Item[],
  id: string,
  reasonCode: ReasonCode = 'not_found',
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new RequestError(reasonCode);
  }
  return item;
}

export function removeById(items: { id: string }[], id: string): void {
  items.splice(items.indexOf(getById(items, id)), 1);
}

/** The cursor is the id of the previous page's last item. */
export function toPage<Item extends { id: string }>(
  allItems: Item[],
  query: PageQuery,
): Page<Item> {
  const startIndex = allItems.findIndex(item => item.id === query.cursor) + 1;
  const items = allItems.slice(startIndex, startIndex + query.limit);
  const hasNextPage = startIndex + query.limit < allItems.length;
  return { items, nextCursor: hasNextPage ? (items.at(-1)?.id ?? null) : null };
}
