import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { readOrder, toRefund } from '../orders/readOrder';
import { orders } from '../orders/tables';
import { lockOwnOrder } from '../orders/transitionOrder';
import { findBank } from '../proceeds/bankDirectory';
import { assertNoConflictOfInterest } from '../staff/conflictOfInterest';
import { logStaffAction } from '../staff/logStaffAction';
import { needsBankAccount, recordManualRefund, resubmitRefund } from './refunds';
import { type RefundRow, refunds } from './tables';

async function lockRefundAsStaff(
  tx: Transaction,
  refundId: string,
  staffId: string,
): Promise<RefundRow> {
  const [row] = await tx
    .select({ refund: refunds, buyerId: orders.buyerId, sellerId: orders.sellerId })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(eq(refunds.id, refundId))
    .for('no key update', { of: refunds });
  if (!row) {
    throw new RequestError('not_found');
  }
  assertNoConflictOfInterest(staffId, [row.buyerId, row.sellerId]);
  return row.refund;
}

export const refundHandlers = [
  implementRoute(orderRoutes.setRefundAccount, async ({ caller, params, body }, context) => {
    await context.db.transaction(async tx => {
      const { role } = await lockOwnOrder(tx, params.id, caller.id);
      if (role !== 'buyer') {
        throw new RequestError('forbidden');
      }
      const orderRefunds = await tx
        .select()
        .from(refunds)
        .where(eq(refunds.orderId, params.id))
        .for('no key update');
      const waitingRefunds = orderRefunds.filter(needsBankAccount);
      if (waitingRefunds.length === 0) {
        throw new RequestError('refund_account_not_needed');
      }
      const bankAccount = { ...body, bankName: findBank(body.bankCode)?.name ?? body.bankCode };
      for (const refund of waitingRefunds) {
        await resubmitRefund(context, tx, refund, bankAccount);
      }
    });
    return readOrder(context, params.id, caller);
  }),

  implementRoute(staffOrderRoutes.listRefunds, async ({ query }, { db }) => {
    const page = await fetchPage(db.select().from(refunds), {
      where: and(
        query.status && eq(refunds.status, query.status),
        query.reason && eq(refunds.reason, query.reason),
      ),
      sequenceColumn: refunds.sequence,
      page: query,
    });
    return mapPage(page, toRefund);
  }),

  implementRoute(staffOrderRoutes.retryRefund, ({ caller, params, body }, context) =>
    context.db.transaction(async tx => {
      const refund = await lockRefundAsStaff(tx, params.id, caller.id);
      if (refund.status !== 'failed') {
        throw new RequestError('refund_not_failed');
      }
      await logStaffAction(context, tx, {
        staffId: caller.id,
        action: 'retry_refund',
        targetId: refund.orderId,
        reason: body.reason,
      });
      return toRefund(await resubmitRefund(context, tx, refund));
    }),
  ),

  implementRoute(staffOrderRoutes.settleRefund, ({ caller, params, body }, context) =>
    context.db.transaction(async tx => {
      const refund = await lockRefundAsStaff(tx, params.id, caller.id);
      // In every other unsettled state the processor may still pay it, which would refund twice.
      if (!needsBankAccount(refund)) {
        throw new RequestError('refund_not_settleable');
      }
      await logStaffAction(context, tx, {
        staffId: caller.id,
        action: 'settle_refund',
        targetId: refund.orderId,
        reason: body.reason,
      });
      return toRefund(await recordManualRefund(context, tx, refund));
    }),
  ),
];
