import { addMilliseconds, HOUR_MS } from '@gareichi/core/calendar/durations';
import type { OrderAction } from '@gareichi/core/orders/orderTransitions';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { ScheduledTask } from '../jobs/jobQueue';
import { PaymentProcessorError } from '../payments/paymentProcessor';
import { processEach } from '../payments/processEach';
import { cancelOpenAttempt } from '../payments/syncPayment';
import { type OrderRow, orders } from './tables';
import { applySystemAction, lockOrder } from './transitionOrder';

/** How long past its deadline an order waits for an unreachable processor. */
const OUTAGE_GRACE_PERIOD_MS = HOUR_MS;

function runSystemAction(
  context: ServerContext,
  orderId: string,
  action: OrderAction,
): Promise<void> {
  return context.db.transaction(async tx =>
    applySystemAction(context, tx, await lockOrder(tx, orderId), action),
  );
}

async function expireOrder(context: ServerContext, order: OrderRow): Promise<void> {
  try {
    // This also finds a payment whose webhook was lost.
    await cancelOpenAttempt(context, order.id);
  } catch (error) {
    if (!(error instanceof PaymentProcessorError)) {
      throw error;
    }
    context.logger.warn({ err: error, orderId: order.id }, 'Cannot verify an overdue payment');
    const graceStart = addMilliseconds(context.clock.now(), -OUTAGE_GRACE_PERIOD_MS);
    if (order.payDeadline && order.payDeadline > graceStart) {
      return;
    }
    // The attempt stays open, so cancelStaleAttemptsTask later revokes or refunds it.
  }
  await runSystemAction(context, order.id, 'expire');
}

export const expireUnpaidOrdersTask: ScheduledTask = {
  name: 'expire-unpaid-orders',
  cron: '* * * * *',
  async run(context) {
    const dueOrders = await context.db
      .select()
      .from(orders)
      .where(
        and(eq(orders.status, 'awaiting_payment'), lte(orders.payDeadline, context.clock.now())),
      )
      .orderBy(orders.payDeadline);
    await processEach(context, dueOrders, order => expireOrder(context, order));
  },
};

export const autoCompleteOrdersTask: ScheduledTask = {
  name: 'auto-complete-orders',
  cron: '* * * * *',
  async run(context) {
    const dueOrders = await context.db
      .select({ id: orders.id })
      .from(orders)
      .where(
        and(
          inArray(orders.status, ['shipped', 'received']),
          lte(orders.receiveDeadline, context.clock.now()),
          isNull(orders.disputedAt),
        ),
      );
    await processEach(context, dueOrders, ({ id }) => runSystemAction(context, id, 'complete'));
  },
};
