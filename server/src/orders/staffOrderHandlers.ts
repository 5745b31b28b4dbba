import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import type { OrderStatus } from '@gareichi/core/orders/orderOptions';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authorization';
import type { ServerContext } from '../context';
import { implementRoute } from '../http/implementRoute';
import { assertNoConflictOfInterest } from '../staff/conflictOfInterest';
import { logStaffAction } from '../staff/logStaffAction';
import { isOrderOf } from './memberOrders';
import { listOrders, readOrderAsStaff } from './readOrder';
import { orders } from './tables';
import { lockOrder, transitionOrder } from './transitionOrder';

interface DecisionRequest {
  caller: Caller;
  params: { id: string };
  body: { reason: string };
}

function hasStatus(status: OrderStatus | 'disputed'): SQL {
  return status === 'disputed' ? isNotNull(orders.disputedAt) : eq(orders.status, status);
}

async function decideOrder(
  context: ServerContext,
  { caller, params, body: { reason } }: DecisionRequest,
  action: 'resume' | 'complete' | 'cancel',
) {
  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, params.id);
    assertNoConflictOfInterest(caller.id, [order.buyerId, order.sellerId]);
    await transitionOrder(context, tx, order, { actor: 'staff', action, note: reason });
    await logStaffAction(context, tx, {
      staffId: caller.id,
      action: `${action}_order`,
      targetId: order.id,
      reason,
    });
  });
  return readOrderAsStaff(context, params.id);
}

export const staffOrderHandlers = [
  implementRoute(staffOrderRoutes.listOrders, ({ query }, context) => {
    const where = and(
      query.status && hasStatus(query.status),
      query.userId ? isOrderOf(query.userId) : undefined,
    );
    return listOrders(context, 'staff', where, query);
  }),
  implementRoute(staffOrderRoutes.getOrder, ({ params }, context) =>
    readOrderAsStaff(context, params.id),
  ),
  implementRoute(staffOrderRoutes.resumeOrder, (request, context) =>
    decideOrder(context, request, 'resume'),
  ),
  implementRoute(staffOrderRoutes.completeOrder, (request, context) =>
    decideOrder(context, request, 'complete'),
  ),
  implementRoute(staffOrderRoutes.cancelOrder, (request, context) =>
    decideOrder(context, request, 'cancel'),
  ),
];
