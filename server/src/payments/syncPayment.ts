import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { ScheduledTask } from '../jobs/jobQueue';
import { type OrderRow, orders } from '../orders/tables';
import { applySystemAction, lockOrder } from '../orders/transitionOrder';
import { type PaymentEvent, PaymentProcessorError, type PaymentState } from './paymentProcessor';
import { processEach } from './processEach';
import { createRefund } from './refunds';
import { type PaymentAttemptRow, paymentAttempts } from './tables';

/** Runs `task` for an HTTP request, reporting a processor failure as `payment_unavailable`. */
export async function callProcessor(
  { logger }: ServerContext,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    if (!(error instanceof PaymentProcessorError)) {
      throw error;
    }
    logger.warn({ err: error }, 'Payment processor call failed');
    throw new RequestError('payment_unavailable');
  }
}

export async function findOpenAttempt(
  db: QueryRunner,
  orderId: string,
): Promise<PaymentAttemptRow | undefined> {
  const [attempt] = await db
    .select()
    .from(paymentAttempts)
    .where(and(eq(paymentAttempts.orderId, orderId), eq(paymentAttempts.status, 'open')));
  return attempt;
}

/** Pays `order` with a captured attempt or, if it cannot, returns the money. */
async function settleCapture(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
  attempt: PaymentAttemptRow,
): Promise<void> {
  if (order.status !== 'awaiting_payment') {
    await createRefund(context, tx, attempt, 'late_payment');
  } else if (attempt.capturedAmount !== attempt.amount) {
    await createRefund(context, tx, attempt, 'amount_mismatch');
  } else {
    await applySystemAction(context, tx, order, 'confirm_payment');
  }
}

/** Applies what the processor reports. Applying the same state again changes nothing. */
async function applyPaymentState(
  context: ServerContext,
  { id, orderId }: PaymentAttemptRow,
  state: PaymentState,
): Promise<void> {
  if (state.status === 'open') {
    return;
  }
  await context.db.transaction(async tx => {
    // The order's lock also guards its attempts.
    const order = await lockOrder(tx, orderId);
    const isThisAttempt = eq(paymentAttempts.id, id);
    const { status } = getOnlyRow(await tx.select().from(paymentAttempts).where(isThisAttempt));

    if (state.status === 'captured' && status !== 'captured') {
      const capturedAttempts = await tx
        .update(paymentAttempts)
        .set({
          status: 'captured',
          capturedPaymentId: state.paymentId,
          capturedAmount: state.amount,
          capturedAt: context.clock.now(),
        })
        .where(isThisAttempt)
        .returning();
      await settleCapture(context, tx, order, getOnlyRow(capturedAttempts));
    } else if (state.status === 'closed' && status === 'open') {
      await tx.update(paymentAttempts).set({ status: 'closed' }).where(isThisAttempt);
    } else if (state.status === 'refused' && status === 'open') {
      await applySystemAction(context, tx, order, 'refuse_payment');
    }
  });
}

async function syncAttempt(context: ServerContext, attempt: PaymentAttemptRow): Promise<void> {
  const { method, processorRef } = attempt;
  if (processorRef !== null) {
    const state = await context.paymentProcessor.readPayment({ method, processorRef });
    await applyPaymentState(context, attempt, state);
  }
}

export async function syncOpenAttempt(context: ServerContext, orderId: string): Promise<void> {
  const attempt = await findOpenAttempt(context.db, orderId);
  if (attempt) {
    await syncAttempt(context, attempt);
  }
}

export async function handlePaymentEvent(
  context: ServerContext,
  event: PaymentEvent,
): Promise<void> {
  // If the response to createPayment was lost, the event supplies the missing reference.
  const [attempt] = await context.db
    .update(paymentAttempts)
    .set({ processorRef: sql`coalesce(${paymentAttempts.processorRef}, ${event.processorRef})` })
    .where(eq(paymentAttempts.id, event.attemptId))
    .returning();
  if (attempt) {
    await syncAttempt(context, attempt);
  }
}

/** Makes the order's open attempt unpayable. If the buyer has paid meanwhile, records the payment. */
export async function cancelOpenAttempt(context: ServerContext, orderId: string): Promise<void> {
  const attempt = await findOpenAttempt(context.db, orderId);
  if (!attempt) {
    return;
  }
  const { method, processorRef } = attempt;
  const state: PaymentState =
    processorRef === null
      ? { status: 'closed' }
      : await context.paymentProcessor.cancelPayment({ method, processorRef });
  await applyPaymentState(context, attempt, state);
}

/** Revokes the card pages and cash codes of orders that no longer await payment. */
export const cancelStaleAttemptsTask: ScheduledTask = {
  name: 'cancel-stale-payment-attempts',
  cron: '* * * * *',
  async run(context) {
    const staleOrders = await context.db
      .select({ id: orders.id })
      .from(paymentAttempts)
      .innerJoin(orders, eq(orders.id, paymentAttempts.orderId))
      .where(
        and(
          eq(paymentAttempts.status, 'open'),
          isNotNull(paymentAttempts.processorRef),
          ne(orders.status, 'awaiting_payment'),
        ),
      );
    await processEach(context, staleOrders, ({ id }) => cancelOpenAttempt(context, id));
  },
};
