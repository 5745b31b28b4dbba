import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { OrderRole } from '@gareichi/core/orders/orderOptions';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller } from '../accounts/authorization';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { implementRoute } from '../http/implementRoute';
import { isOrderOf } from './memberOrders';
import { recordRating } from './ratings';
import { listOrders, type OrderDetail, readOrder } from './readOrder';
import { type OrderRow, orders } from './tables';
import { getCounterpartyId, lockOwnOrder, transitionOrder } from './transitionOrder';

/** Runs `update` under the order's lock and returns the order as the caller then sees it. */
async function updateOwnOrder(
  context: ServerContext,
  { caller, params }: { caller: Caller; params: { id: string } },
  update: (tx: Transaction, order: OrderRow, actor: OrderRole) => Promise<void>,
): Promise<OrderDetail> {
  await context.db.transaction(async tx => {
    const { order, role } = await lockOwnOrder(tx, params.id, caller.id);
    await update(tx, order, role);
  });
  return readOrder(context, params.id, caller);
}

export const orderHandlers = [
  implementRoute(orderRoutes.listOrders, ({ caller, query }, context) => {
    const partyColumn = query.role === 'buyer' ? orders.buyerId : orders.sellerId;
    const where = and(eq(partyColumn, caller.id), query.status && eq(orders.status, query.status));
    return listOrders(context, query.role, where, query);
  }),

  implementRoute(orderRoutes.getOrder, ({ caller, params }, context) =>
    readOrder(context, params.id, caller),
  ),

  implementRoute(orderRoutes.findListingOrder, async ({ caller, params }, { db }) => {
    const [order] = await db
      .select({ id: orders.id })
      .from(orders)
      .where(
        and(eq(orders.listingId, params.id), ne(orders.status, 'cancelled'), isOrderOf(caller.id)),
      );
    return { orderId: order?.id ?? null };
  }),

  implementRoute(orderRoutes.shipOrder, (request, context) =>
    updateOwnOrder(context, request, (tx, order, actor) => {
      const { trackingNo, carrier = order.carrier ?? 'other' } = request.body;
      return transitionOrder(context, tx, order, {
        actor,
        action: 'ship',
        shipment: { trackingNo, carrier },
      });
    }),
  ),

  implementRoute(orderRoutes.receiveOrder, (request, context) =>
    updateOwnOrder(context, request, (tx, order, actor) =>
      transitionOrder(context, tx, order, { actor, action: 'receive' }),
    ),
  ),

  implementRoute(orderRoutes.rateOrder, (request, context) =>
    updateOwnOrder(context, request, async (tx, order, actor) => {
      await transitionOrder(context, tx, order, { actor, action: 'rate' });
      await recordRating(context, tx, {
        ...request.body,
        orderId: order.id,
        raterId: request.caller.id,
        rateeId: getCounterpartyId(order, actor),
      });
    }),
  ),

  implementRoute(orderRoutes.cancelOrder, (request, context) =>
    updateOwnOrder(context, request, (tx, order, actor) =>
      transitionOrder(context, tx, order, { actor, action: 'cancel' }),
    ),
  ),

  implementRoute(orderRoutes.disputeOrder, (request, context) =>
    updateOwnOrder(context, request, (tx, order, actor) =>
      transitionOrder(context, tx, order, { actor, action: 'dispute', note: request.body.reason }),
    ),
  ),
];
