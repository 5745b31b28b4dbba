import type { orderSchema, orderSummarySchema } from '@gareichi/core/api/orderSchemas';
import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import type { staffOrderSchema } from '@gareichi/core/api/staffOrderRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import {
  OPEN_ORDER_STATUSES,
  type OrderActor,
  type OrderRole,
} from '@gareichi/core/orders/orderOptions';
import { getOrderProgress } from '@gareichi/core/orders/orderProgress';
import type { OrderAction } from '@gareichi/core/orders/orderTransitions';
import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { isBlockedBetween } from '../accounts/blocks';
import { type UserRow, users } from '../accounts/tables';
import { toPublicUser } from '../accounts/userMappers';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { toCoverPhoto } from '../media/photoUrls';
import { needsBankAccount } from '../payments/refunds';
import { findOpenAttempt } from '../payments/syncPayment';
import { type RefundRow, refunds } from '../payments/tables';
import { getOrderTotal } from './orderTotal';
import { messages, orderEvents, type OrderRow, orders } from './tables';
import { getOrderRole } from './transitionOrder';

const ACTIONS_DENIED_WHILE_SUSPENDED: OrderAction[] = ['pay', 'message'];

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');

export type OrderDetail = z.input<typeof orderSchema>;
type OrderSummary = z.input<typeof orderSummarySchema>;

interface OrderWithParties {
  order: OrderRow;
  buyer: UserRow;
  seller: UserRow;
}

function selectOrdersWithParties(db: Database) {
  return db
    .select({ sequence: orders.sequence, order: orders, buyer: buyers, seller: sellers })
    .from(orders)
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(sellers, eq(sellers.id, orders.sellerId));
}

async function readOrderWithParties(db: Database, orderId: string): Promise<OrderWithParties> {
  const [row] = await selectOrdersWithParties(db).where(eq(orders.id, orderId));
  if (!row) {
    throw new RequestError('order_not_found');
  }
  return row;
}

/** Throws `order_not_found` unless `userId` is the buyer or the seller. */
export async function readOwnOrder(
  db: Database,
  orderId: string,
  userId: string,
): Promise<OrderWithParties & { role: OrderRole }> {
  const row = await readOrderWithParties(db, orderId);
  return { ...row, role: getOrderRole(row.order, userId) };
}

export async function isMessagingClosed(
  db: Database,
  { order, buyer, seller }: OrderWithParties,
): Promise<boolean> {
  if (buyer.deletedAt || seller.deletedAt) {
    return true;
  }
  // A block takes effect once the order has ended, because until then the two have to cooperate.
  return (
    !OPEN_ORDER_STATUSES.includes(order.status) && (await isBlockedBetween(db, buyer.id, seller.id))
  );
}

/** Lists the actions that the parties' accounts rule out, whatever the order's state. */
async function listDeniedActions(
  db: Database,
  row: OrderWithParties,
  viewer: Pick<UserRow, 'suspended'>,
): Promise<OrderAction[]> {
  if (viewer.suspended) {
    return ACTIONS_DENIED_WHILE_SUSPENDED;
  }
  return (await isMessagingClosed(db, row)) ? ['message'] : [];
}

function toOrderSummary(
  { config, clock }: ServerContext,
  { order, buyer, seller }: OrderWithParties,
  viewer: OrderActor,
): OrderSummary {
  const isAddressHidden =
    viewer === 'seller' && (order.status === 'awaiting_payment' || order.status === 'cancelled');
  return {
    ...order,
    ...getOrderProgress(order, viewer, clock.now()),
    buyer: toPublicUser(config, buyer),
    seller: toPublicUser(config, seller),
    coverPhoto: toCoverPhoto(config, order),
    total: getOrderTotal(order),
    addressSnapshot: isAddressHidden ? null : order.addressSnapshot,
  };
}

export function toRefund(refund: RefundRow): RefundRow & { needsBankAccount: boolean } {
  return { ...refund, needsBankAccount: needsBankAccount(refund) };
}

function readTimeline(db: Database, orderId: string) {
  return db
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, orderId))
    .orderBy(orderEvents.sequence);
}

async function readRefunds(db: Database, orderId: string) {
  const rows = await db
    .select()
    .from(refunds)
    .where(eq(refunds.orderId, orderId))
    .orderBy(refunds.sequence);
  return rows.map(toRefund);
}

export async function readOrder(
  context: ServerContext,
  orderId: string,
  viewer: Pick<UserRow, 'id' | 'suspended'>,
): Promise<OrderDetail> {
  const { db } = context;
  const row = await readOwnOrder(db, orderId, viewer.id);
  const { order, role } = row;
  const summary = toOrderSummary(context, row, role);
  const isPayer = role === 'buyer' && order.status === 'awaiting_payment';
  const openAttempt = isPayer ? await findOpenAttempt(db, orderId) : undefined;
  const deniedActions = await listDeniedActions(db, row, viewer);
  return {
    ...summary,
    ...openAttempt?.instructions,
    role,
    actions: summary.actions.filter(action => !deniedActions.includes(action)),
    payAt: order.payAt,
    payDeadline: order.payDeadline,
    wasPaymentRefused: role === 'buyer' && order.wasPaymentRefused,
    // A refused card is the buyer's private matter.
    timeline: (await readTimeline(db, orderId)).filter(
      event => role === 'buyer' || event.type !== 'payment_refused',
    ),
    messageCount: await db.$count(messages, eq(messages.orderId, orderId)),
    refunds: role === 'buyer' ? await readRefunds(db, orderId) : [],
  };
}

export async function readOrderAsStaff(
  context: ServerContext,
  orderId: string,
): Promise<z.input<typeof staffOrderSchema>> {
  const row = await readOrderWithParties(context.db, orderId);
  return {
    ...toOrderSummary(context, row, 'staff'),
    paymentRef: row.order.paymentRef,
    timeline: await readTimeline(context.db, orderId),
    refunds: await readRefunds(context.db, orderId),
  };
}

/** Omits the orders for which `isUnstarted` is true. */
export async function listOrders(
  context: ServerContext,
  viewer: OrderActor,
  where: SQL | undefined,
  page: PageQuery,
): Promise<Page<OrderSummary>> {
  const rows = await fetchPage(selectOrdersWithParties(context.db), {
    where: and(where, or(isNotNull(orders.paymentRef), isNotNull(orders.paidAt))),
    sequenceColumn: orders.sequence,
    page,
  });
  return mapPage(rows, row => toOrderSummary(context, row, viewer));
}
