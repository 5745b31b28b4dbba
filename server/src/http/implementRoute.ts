import type { RouteContract } from '@gareichi/core/api/routeContract';
import type { Language } from '@gareichi/core/i18n/language';
import type { z } from 'zod';
import type { Caller } from '../accounts/authorization';
import type { ServerContext } from '../context';
import type { ParsedRequest } from './requestParsing';
import type { UploadedFile } from './uploads';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteRequest<Route extends RouteContract> {
  caller: Route['access'] extends 'public' | 'guest_or_member' ? Caller | null : Caller;
  params: Parsed<Route['params']>;
  query: Parsed<Route['query']>;
  body: Parsed<Route['body']>;
  file: Route['upload'] extends object ? UploadedFile : undefined;
  idempotencyKey: string | undefined;
  language: Language;
}

export interface RouteImplementation {
  contract: RouteContract;
  handle: (
    request: ParsedRequest & { caller: Caller | null; file?: UploadedFile },
    context: ServerContext,
  ) => unknown;
}

type HandlerResult<Route extends RouteContract> = z.input<Route['response']>;

/** Pairs `contract` with its handler, which runs after authorization and validation. */
export function implementRoute<Route extends RouteContract>(
  contract: Route,
  handle: (
    request: RouteRequest<Route>,
    context: ServerContext,
  ) => HandlerResult<Route> | Promise<HandlerResult<Route>>,
): RouteImplementation {
  // mountRoute builds the request from this same contract, which makes the cast safe.
  return {
    contract,
    handle: (request, context) => handle(request as RouteRequest<Route>, context),
  };
}
