import type { ServerContext } from '@gareichi/server/context';
import { parseInput, readJsonBody } from '@gareichi/server/http/requestParsing';
import { listings } from '@gareichi/server/listings/tables';
import { orders } from '@gareichi/server/orders/tables';
import { eq } from 'drizzle-orm';
import type { Hono } from 'hono';
import { z } from 'zod';
import type { MovableClock } from './movableClock';
import type { Outbox } from './outbox';

const instantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);
const clockBodySchema = z.object({ now: instantSchema.nullable() });

export interface StandIns {
  clock: MovableClock;
  outbox: Outbox;
}

export function mountClockRoutes(app: Hono, context: ServerContext, clock: MovableClock): void {
  app.get('/dev/clock', c => c.json({ now: clock.now() }));

  app.post('/dev/clock', async c => {
    const { now } = parseInput(clockBodySchema, await readJsonBody(c), 'en');
    clock.moveTo(now === null ? null : new Date(now));
    await context.jobQueue.runDueWork(context);
    return c.json({ now: clock.now() });
  });
}

export function mountDevRoutes(
  app: Hono,
  context: ServerContext,
  { clock, outbox }: StandIns,
): void {
  mountClockRoutes(app, context, clock);

  app.get('/dev/payments', async c => {
    const items = await context.db
      .select({ orderId: orders.id, listingName: listings.name })
      .from(orders)
      .innerJoin(listings, eq(listings.id, orders.listingId))
      .where(eq(orders.status, 'awaiting_payment'));
    return c.json({ items });
  });

  app.get('/dev/outbox', async c => {
    await context.jobQueue.drainJobs();
    return c.json({ items: outbox.messages });
  });
}
