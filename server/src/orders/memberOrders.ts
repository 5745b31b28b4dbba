import { OPEN_ORDER_STATUSES } from '@gareichi/core/orders/orderOptions';
import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { paymentAttempts, refunds } from '../payments/tables';
import { isUnpaidPurchaseOf } from './reserveListing';
import { messages, orderEvents, orders, ratings } from './tables';
import { applySystemAction } from './transitionOrder';

export function isOrderOf(userId: string): SQL | undefined {
  return or(eq(orders.buyerId, userId), eq(orders.sellerId, userId));
}

function selectOrderIds(db: QueryRunner, partyColumn: PgColumn, userId: string) {
  return db.select({ id: orders.id }).from(orders).where(eq(partyColumn, userId));
}

/** Call it after updating the member's row in `tx`, whose lock blocks a concurrent purchase. */
export async function cancelUnpaidPurchases(
  context: ServerContext,
  tx: Transaction,
  buyerId: string,
): Promise<void> {
  const unpaidOrders = await tx
    .select()
    .from(orders)
    .where(isUnpaidPurchaseOf(buyerId))
    .for('no key update');
  for (const order of unpaidOrders) {
    await applySystemAction(context, tx, order, 'abort');
  }
}

/** Counts what blocks account deletion. A lock on the member's row keeps new orders out. */
export async function countUnsettledOrders(
  db: QueryRunner,
  userId: string,
): Promise<{ openOrderCount: number; unsettledRefundCount: number }> {
  return {
    openOrderCount: await db.$count(
      orders,
      and(isOrderOf(userId), inArray(orders.status, OPEN_ORDER_STATUSES)),
    ),
    unsettledRefundCount: await db.$count(
      refunds,
      and(
        ne(refunds.status, 'done'),
        inArray(refunds.orderId, selectOrderIds(db, orders.buyerId, userId)),
      ),
    ),
  };
}

/** Erases a deleted member's addresses, photos and own words. Amounts and rating values stay. */
export async function eraseOrderPersonalData(tx: Transaction, userId: string): Promise<void> {
  const purchaseIds = selectOrderIds(tx, orders.buyerId, userId);
  const saleIds = selectOrderIds(tx, orders.sellerId, userId);
  await tx.update(orders).set({ addressSnapshot: null }).where(eq(orders.buyerId, userId));
  await tx
    .update(orders)
    .set({ coverMediaId: null, coverThumbhash: null })
    .where(eq(orders.sellerId, userId));
  await tx
    .update(paymentAttempts)
    .set({ instructions: null })
    .where(inArray(paymentAttempts.orderId, purchaseIds));
  await tx.update(refunds).set({ bankAccount: null }).where(inArray(refunds.orderId, purchaseIds));
  await tx.delete(messages).where(eq(messages.senderId, userId));
  await tx.update(ratings).set({ comment: null }).where(eq(ratings.raterId, userId));
  await tx
    .update(orderEvents)
    .set({ note: null })
    .where(
      or(
        and(eq(orderEvents.type, 'buyer_disputed'), inArray(orderEvents.orderId, purchaseIds)),
        and(eq(orderEvents.type, 'seller_disputed'), inArray(orderEvents.orderId, saleIds)),
      ),
    );
}
