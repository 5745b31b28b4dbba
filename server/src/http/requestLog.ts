import { RequestError } from '@gareichi/core/errors/requestError';
import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

/** Skips middleware, which is registered for the method `ALL`. */
function findRouteTemplate(c: Context): string | null {
  return matchedRoutes(c).find(route => route.method !== 'ALL')?.path ?? null;
}

/** Logs one line a request. It has the route's template, because a URL can hold personal data. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const entry = {
      method: c.req.method,
      route: findRouteTemplate(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (entry.status === 500) {
      logger.error({ ...entry, err: c.error }, 'Request failed');
    } else {
      const code = c.error instanceof RequestError ? c.error.code : undefined;
      logger.info({ ...entry, code }, 'Request completed');
    }
  };
}
