import { RequestError } from '@gareichi/core/errors/requestError';
import type { ListingStatus } from '@gareichi/core/listings/listingOptions';
import type { OrderActor, OrderEventType, OrderRole } from '@gareichi/core/orders/orderOptions';
import { getOrderProgress, requireTransition } from '@gareichi/core/orders/orderProgress';
import type { OrderAction } from '@gareichi/core/orders/orderTransitions';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { releaseIdempotencyKey } from '../http/idempotency';
import { listings } from '../listings/tables';
import { createRefund } from '../payments/refunds';
import { paymentAttempts } from '../payments/tables';
import { recordSale } from '../proceeds/ledger';
import { notifyOrderEvent } from './orderNotifications';
import { orderEvents, type OrderRow, orders } from './tables';

export interface TransitionRequest {
  actor: OrderActor;
  action: OrderAction;
  note?: string;
  shipment?: Pick<OrderRow, 'carrier' | 'trackingNo'>;
}

/** Every change to an order, its attempts or its listing happens under this lock. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  const [order] = await tx.select().from(orders).where(eq(orders.id, orderId)).for('no key update');
  if (!order) {
    throw new RequestError('order_not_found');
  }
  return order;
}

/** Throws `order_not_found` for a third party, who may not learn that the order exists. */
export function getOrderRole(
  order: Pick<OrderRow, 'buyerId' | 'sellerId'>,
  userId: string,
): OrderRole {
  if (userId !== order.buyerId && userId !== order.sellerId) {
    throw new RequestError('order_not_found');
  }
  return userId === order.buyerId ? 'buyer' : 'seller';
}

export function getCounterpartyId(order: OrderRow, role: OrderRole): string {
  return role === 'buyer' ? order.sellerId : order.buyerId;
}

export async function lockOwnOrder(
  tx: Transaction,
  orderId: string,
  userId: string,
): Promise<{ order: OrderRow; role: OrderRole }> {
  const order = await lockOrder(tx, orderId);
  return { order, role: getOrderRole(order, userId) };
}

/** Whether the processor never accepted the order, so that neither party has heard of it. */
export function isUnstarted(order: OrderRow): boolean {
  return order.paymentRef === null && order.paidAt === null;
}

export async function recordOrderEvent(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
  type: OrderEventType,
  note?: string,
): Promise<void> {
  await tx
    .insert(orderEvents)
    .values({ orderId: order.id, type, note, createdAt: context.clock.now() });
  if (!isUnstarted(order)) {
    await notifyOrderEvent(context, tx, order, type);
  }
}

async function setListingStatus(
  { clock }: ServerContext,
  tx: Transaction,
  order: OrderRow,
  status: ListingStatus,
): Promise<void> {
  await tx
    .update(listings)
    .set({ status, updatedAt: clock.now() })
    .where(eq(listings.id, order.listingId));
}

async function applyCancellation(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
): Promise<void> {
  await setListingStatus(context, tx, order, order.paidAt ? 'draft' : 'on_sale');
  const capturedAttempts = await tx
    .select()
    .from(paymentAttempts)
    .where(and(eq(paymentAttempts.orderId, order.id), eq(paymentAttempts.status, 'captured')));
  for (const attempt of capturedAttempts) {
    await createRefund(context, tx, attempt, 'order_cancelled');
  }
  if (isUnstarted(order)) {
    // The buyer saw an error, so a retry with the same key must make a new order.
    await releaseIdempotencyKey(tx, order.buyerId, order.id);
  }
}

async function applyStatusEffects(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
): Promise<void> {
  if (order.status === 'paid') {
    await setListingStatus(context, tx, order, 'sold');
  } else if (order.status === 'completed') {
    await recordSale(context, tx, {
      orderId: order.id,
      sellerId: order.sellerId,
      sellerNet: order.sellerNet,
    });
    await notifyOrderEvent(context, tx, order, 'proceeds_released');
  } else if (order.status === 'cancelled') {
    await applyCancellation(context, tx, order);
  }
}

/** The only writer of an order's status. `order` must come from `lockOrder` in the same `tx`. */
export async function transitionOrder(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
  { actor, action, note, shipment }: TransitionRequest,
): Promise<void> {
  const now = context.clock.now();
  const { to, getChanges, event } = requireTransition(order, actor, action, now);
  const enteredStatus = to === order.status ? undefined : to;
  const updatedOrder = getOnlyRow(
    await tx
      .update(orders)
      .set({
        status: to ?? order.status,
        ...getChanges?.(order, now),
        ...shipment,
        paidAt: enteredStatus === 'paid' ? now : order.paidAt,
        completedAt: enteredStatus === 'completed' ? now : order.completedAt,
      })
      .where(eq(orders.id, order.id))
      .returning(),
  );
  if (event) {
    await recordOrderEvent(context, tx, updatedOrder, event, note);
  }
  if (enteredStatus) {
    await applyStatusEffects(context, tx, updatedOrder);
  }
}

/** Applies `action` if it is still available. Timers and webhooks can lose a race, which is no error. */
export async function applySystemAction(
  context: ServerContext,
  tx: Transaction,
  order: OrderRow,
  action: OrderAction,
): Promise<void> {
  if (getOrderProgress(order, 'system', context.clock.now()).actions.includes(action)) {
    await transitionOrder(context, tx, order, { actor: 'system', action });
  }
}
