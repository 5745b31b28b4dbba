import type { PayoutTotals } from '@gareichi/core/api/payoutBatchRoutes';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { payouts } from './tables';

/** Sums `amount` over the rows that match `condition`. The sum of no rows is 0. */
export function sumYen(amount: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`.mapWith(Number);
}

export function selectPayoutTotals(condition: SQL): Record<keyof PayoutTotals, SQL<number>> {
  return {
    payoutCount: sql`count(*) filter (where ${condition})`.mapWith(Number),
    totalNet: sumYen(payouts.net, condition),
  };
}
