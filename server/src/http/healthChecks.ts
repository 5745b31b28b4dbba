import type { Hono } from 'hono';
import type { ServerContext } from '../context';

const UNCACHED = { 'Cache-Control': 'no-store' };

export function mountHealthChecks(app: Hono, { db, logger }: ServerContext): void {
  // Every phone polls this route, so it performs no I/O.
  app.get('/health', c => c.json({ status: 'ok' }, 200, UNCACHED));

  app.get('/ready', async c => {
    try {
      await db.$client.query('select 1');
      return c.json({ status: 'ok' }, 200, UNCACHED);
    } catch (err) {
      logger.warn({ err }, 'Readiness check failed');
      return c.json({ status: 'database_unavailable' }, 503, UNCACHED);
    }
  });
}
