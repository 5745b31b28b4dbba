import { RequestError } from '@gareichi/core/errors/requestError';
import { type Context, Hono } from 'hono';
import { routePath } from 'hono/route';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { RouteImplementation } from './implementRoute';
import { mountRoute } from './mountRoute';
import { createOpenApiDocument } from './openApi';
import { getRequestLanguage } from './requestParsing';

function sendError(c: Context, error: RequestError): Response {
  return c.json(error.toBody(getRequestLanguage(c)), error.status);
}

function countPathParams(route: RouteImplementation): number {
  return route.contract.path.split('{').length - 1;
}

export function createHttpApp(context: ServerContext, features: Feature[]): Hono {
  const app = new Hono();
  let openApiDocument: object | undefined;

  app.get('/health', c => c.json({ status: 'ok' }));
  app.get('/openapi.json', c =>
    c.json((openApiDocument ??= createOpenApiDocument(context.config.publicUrl))),
  );

  // Hono tries routes in order, so literal paths are mounted before templates that also match them.
  const routes = features
    .flatMap(feature => feature.routes)
    .sort((a, b) => countPathParams(a) - countPathParams(b));
  for (const route of routes) {
    mountRoute(app, context, route);
  }
  for (const feature of features) {
    feature.mountHandlers?.(app, context);
  }

  app.notFound(c => sendError(c, new RequestError('not_found')));
  app.onError((error, c) => {
    if (error instanceof RequestError) {
      return sendError(c, error);
    }
    context.logger.error(
      { err: error, method: c.req.method, route: routePath(c) },
      'Request failed',
    );
    return sendError(c, new RequestError('internal_error'));
  });
  return app;
}
