import type { RouteContract } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { Handler, Hono, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { authorizeCaller, type Caller } from '../accounts/authorization';
import type { ServerContext } from '../context';
import type { RouteImplementation } from './implementRoute';
import { parseRequest } from './requestParsing';
import { createResponse } from './responses';
import { withUploadedFile } from './uploads';

export const MAX_JSON_BODY_BYTES = 512 * 1024;

interface RouteEnvironment {
  Variables: { caller: Caller | null };
}

export function limitBodySize(maxBodyBytes = MAX_JSON_BODY_BYTES): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBodyBytes,
    onError() {
      throw new RequestError('body_too_large');
    },
  });
}

export function toHonoPath({ path }: RouteContract): string {
  return path.replace(/\{(\w+)\}/g, ':$1');
}

/**
 * Registers a route that checks the caller, then the body's size, then the input. A route whose
 * contract declares no body never reads one.
 */
export function mountRoute(
  app: Hono,
  context: ServerContext,
  { contract, handle }: RouteImplementation,
): void {
  const authorize: MiddlewareHandler<RouteEnvironment> = async (c, next) => {
    c.set('caller', await authorizeCaller(context, contract.access, c.req.header('Authorization')));
    await next();
  };
  const respond: Handler<RouteEnvironment> = async c => {
    const request = { ...(await parseRequest(c, contract)), caller: c.get('caller') };
    const result = contract.upload
      ? await withUploadedFile(c, contract.upload, file => handle({ ...request, file }, context))
      : await handle(request, context);
    return createResponse(c, contract, result);
  };

  const honoPath = toHonoPath(contract);
  if (contract.body) {
    app.on(contract.method, honoPath, authorize, limitBodySize(contract.maxBodyBytes), respond);
  } else {
    app.on(contract.method, honoPath, authorize, respond);
  }
}
