import { z } from 'zod';
import type { ReasonCode } from '../errors/reasonCodes';

/**
 * Who may call a route.
 * - `public`: anyone; a bearer token is ignored.
 * - `guest_or_member`: anyone; a bearer token identifies the viewer.
 * - `member`: any signed-in user, even a suspended one.
 * - `active_member`: a signed-in user who is not suspended.
 * - `trader`: an active member whose trader application is approved.
 * - `staff`: an active member with the staff role.
 */
export type AccessRule =
  'public' | 'guest_or_member' | 'member' | 'active_member' | 'trader' | 'staff';

export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An OpenAPI path template such as `/listings/{id}`. */
  path: string;
  summary: string;
  access: AccessRule;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Replaces the default size limit of a JSON body. */
  maxBodyBytes?: number;
  /** The request is multipart, with one file in the field `file`. */
  upload?: { maxBytes: number; tooLargeCode: ReasonCode };
  /** The route honours an `Idempotency-Key` header. */
  idempotent?: true;
  /** The success status, when it is not 200. */
  status?: 201;
  /** Handlers return this schema's input. Clients receive its output, without undeclared fields. */
  response: z.ZodType;
}

export const emptyResponseSchema = z.object({});

/** As a route's `response`, sends `bytes` as a download. Clients receive an `ArrayBuffer`. */
export const fileResponseSchema = z.object({
  bytes: z.custom<Uint8Array>(value => value instanceof Uint8Array),
  contentType: z.string(),
  fileName: z.string(),
});

export function defineRoute<const Route extends RouteContract>(route: Route): Route {
  return route;
}

type RequestPart<Name extends string, Schema> = Schema extends z.ZodType
  ? object extends z.input<Schema>
    ? Partial<Record<Name, z.input<Schema>>>
    : Record<Name, z.input<Schema>>
  : unknown;

/** What a client sends. `form` is a `FormData` holding the field `file`. */
export type RouteInput<Route extends RouteContract> = RequestPart<'params', Route['params']> &
  RequestPart<'query', Route['query']> &
  RequestPart<'body', Route['body']> &
  (Route['upload'] extends object ? { form: object } : unknown) &
  (Route['idempotent'] extends true ? { idempotencyKey?: string } : unknown);

/** What a client receives. */
export type RouteOutput<Route extends RouteContract> =
  z.output<Route['response']> extends { bytes: Uint8Array; fileName: string }
    ? ArrayBuffer
    : z.output<Route['response']>;
