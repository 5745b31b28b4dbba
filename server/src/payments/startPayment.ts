import type { Language } from '@gareichi/core/i18n/language';
import { PAYMENT_RETURN_PATH } from '@gareichi/core/orders/orderRules';
import { getCardPayDeadline } from '@gareichi/core/orders/orderTransitions';
import { eq } from 'drizzle-orm';
import type { ServerConfig, ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { getOrderTotal } from '../orders/orderTotal';
import { type OrderRow, orders } from '../orders/tables';
import { lockOrder, recordOrderEvent } from '../orders/transitionOrder';
import type { PaymentChannel } from './paymentProcessor';
import { findOpenAttempt } from './syncPayment';
import { type PaymentAttemptRow, paymentAttempts } from './tables';

export function getCardChannel(config: ServerConfig): PaymentChannel {
  return { type: 'card', returnUrl: config.publicUrl + PAYMENT_RETURN_PATH };
}

/** Concurrent requests get the same attempt, and so one payment. `tx` must hold the order's lock. */
export async function ensureOpenAttempt(
  { clock }: ServerContext,
  tx: Transaction,
  order: OrderRow,
): Promise<PaymentAttemptRow> {
  return (
    (await findOpenAttempt(tx, order.id)) ??
    getOnlyRow(
      await tx
        .insert(paymentAttempts)
        .values({
          orderId: order.id,
          method: order.paymentMethod,
          amount: getOrderTotal(order),
          status: 'open',
          createdAt: clock.now(),
        })
        .returning(),
    )
  );
}

/** Creates a committed `attempt` at the processor and stores how to pay it. Safe to repeat. */
export async function startPayment(
  context: ServerContext,
  attempt: PaymentAttemptRow,
  channel: PaymentChannel,
  language: Language,
): Promise<void> {
  const { id: attemptId, orderId, amount } = attempt;
  const { processorRef, instructions, deadline } = await context.paymentProcessor.createPayment({
    attemptId,
    orderId,
    amount,
    language,
    channel,
  });

  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, orderId);
    const updatedAttempts = await tx
      .update(paymentAttempts)
      .set({ processorRef, instructions })
      .where(eq(paymentAttempts.id, attemptId))
      .returning();
    if (order.status === 'cancelled' || getOnlyRow(updatedAttempts).status === 'closed') {
      return;
    }
    const isFirstAttempt = order.paymentRef === null;
    const payDeadline = isFirstAttempt
      ? (deadline ?? getCardPayDeadline(context.clock.now()))
      : order.payDeadline;
    await tx
      .update(orders)
      .set({ paymentRef: processorRef, payDeadline })
      .where(eq(orders.id, orderId));
    if (isFirstAttempt) {
      await recordOrderEvent(
        context,
        tx,
        { ...order, paymentRef: processorRef, payDeadline },
        'purchased',
      );
    }
  });
}
