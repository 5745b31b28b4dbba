import type { RouteContract } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import { type Context, Hono } from 'hono';
import { compress } from 'hono/compress';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import { mountHealthChecks } from './healthChecks';
import { mountRoute } from './mountRoute';
import { createOpenApiDocument } from './openApi';
import { logRequests } from './requestLog';
import { getRequestLanguage } from './requestParsing';
import { setSecurityHeaders } from './securityHeaders';

export function sendError(c: Context, error: RequestError): Response {
  return c.json(error.toBody(getRequestLanguage(c)), error.status);
}

function countPathParams({ path }: RouteContract): number {
  return path.split('{').length - 1;
}

/** Hono tries routes in order, so literal paths must precede templates that also match them. */
export function sortLiteralPathsFirst<Route extends { contract: RouteContract }>(
  routes: Route[],
): Route[] {
  return routes.toSorted((a, b) => countPathParams(a.contract) - countPathParams(b.contract));
}

export function createHttpApp(context: ServerContext, features: Feature[]): Hono {
  const app = new Hono();
  let openApiDocument: object | undefined;

  // Health checks precede the middleware, so that polling does not fill the log.
  mountHealthChecks(app, context);
  app.use(logRequests(context.logger), setSecurityHeaders(context.config));
  app.get('/openapi.json', compress(), c =>
    c.json((openApiDocument ??= createOpenApiDocument(context.config.publicUrl))),
  );

  for (const route of sortLiteralPathsFirst(features.flatMap(feature => feature.routes))) {
    mountRoute(app, context, route);
  }
  for (const feature of features) {
    feature.mountHandlers?.(app, context);
  }

  app.notFound(c => sendError(c, new RequestError('not_found')));
  app.onError((error, c) =>
    sendError(c, error instanceof RequestError ? error : new RequestError('internal_error')),
  );
  return app;
}
