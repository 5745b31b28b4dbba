import type { QueueCounts } from '@gareichi/core/api/staffRoutes';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../database/connection';
import { reports } from '../listings/tables';
import { orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import { payoutBatches, payouts } from '../proceeds/tables';

export async function countQueues(db: Database): Promise<QueueCounts> {
  return {
    traderApplications: await db.$count(
      users,
      and(eq(users.traderStatus, 'pending'), isNull(users.deletedAt)),
    ),
    disputes: await db.$count(orders, isNotNull(orders.disputedAt)),
    reports: await db.$count(reports, eq(reports.status, 'open')),
    failedRefunds: await db.$count(refunds, eq(refunds.status, 'failed')),
    latePayments: await db.$count(
      refunds,
      and(eq(refunds.reason, 'late_payment'), ne(refunds.status, 'done')),
    ),
    requestedPayouts: await db.$count(payouts, eq(payouts.status, 'requested')),
    unconfirmedBatches: await db.$count(payoutBatches, isNull(payoutBatches.confirmedAt)),
  };
}
