import { fileResponseSchema, type RouteContract } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { Context, Hono, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { authorizeCaller, type Caller } from '../accounts/authorization';
import type { ServerContext } from '../context';
import type { RouteImplementation } from './implementRoute';
import { parseRequest } from './requestParsing';

const MAX_JSON_BODY_BYTES = 512 * 1024;
const MULTIPART_OVERHEAD_BYTES = 4096;

export function limitBodySize(
  upload?: RouteContract['upload'],
  maxBodyBytes = MAX_JSON_BODY_BYTES,
): MiddlewareHandler {
  return bodyLimit({
    maxSize: upload ? upload.maxBytes + MULTIPART_OVERHEAD_BYTES : maxBodyBytes,
    onError() {
      throw new RequestError(upload?.tooLargeCode ?? 'body_too_large');
    },
  });
}

function createResponse(c: Context, contract: RouteContract, result: unknown): Response {
  if (contract.response === fileResponseSchema) {
    const { bytes, contentType, fileName } = fileResponseSchema.parse(result);
    return c.body(new Uint8Array(bytes), 200, {
      'Cache-Control': 'no-store',
      'Content-Type': contentType,
      'Content-Disposition': `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    });
  }
  // Parsing removes every field that the contract does not declare.
  return c.json(contract.response.parse(result), contract.status ?? 200, {
    'Cache-Control': 'no-store',
  });
}

export function toHonoPath({ path }: RouteContract): string {
  return path.replace(/\{(\w+)\}/g, ':$1');
}

/** Registers a route that checks the caller, then the body's size, then the input. */
export function mountRoute(
  app: Hono,
  context: ServerContext,
  { contract, handle }: RouteImplementation,
): void {
  const authorize = createMiddleware<{ Variables: { caller: Caller | null } }>(async (c, next) => {
    c.set('caller', await authorizeCaller(context, contract.access, c.req.header('Authorization')));
    await next();
  });
  const honoPath = toHonoPath(contract);
  const limitBody = limitBodySize(contract.upload, contract.maxBodyBytes);

  app.on(contract.method, honoPath, authorize, limitBody, async c => {
    const request = await parseRequest(c, contract);
    if (contract.upload && request.file && request.file.size > contract.upload.maxBytes) {
      throw new RequestError(contract.upload.tooLargeCode);
    }
    return createResponse(
      c,
      contract,
      await handle({ ...request, caller: c.get('caller') }, context),
    );
  });
}
