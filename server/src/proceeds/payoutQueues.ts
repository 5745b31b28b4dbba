import type { PayoutQueue, PayoutQueueSummary } from '@gareichi/core/api/payoutBatchRoutes';
import { getBankBusinessDayOnOrAfter } from '@gareichi/core/calendar/bankCalendar';
import { getStartOfJapanDate, toJapanDate } from '@gareichi/core/calendar/japanTime';
import { getTransferDate } from '@gareichi/core/payouts/transferDates';
import { eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { selectPayoutTotals } from './aggregates';
import { payouts } from './tables';

/** Whether a payout stays out of the batch. The query must join the payout's member. */
export const isHeld = sql<boolean>`(
  ${payouts.status} = 'requested' and (
    ${payouts.holdReason} is not null
    or (${users.suspended} and not ${payouts.isReleasedWhileSuspended})
  )
)`;

/** Matches the payouts in `queue` at `now`. The query must join each payout's member. */
export function isInQueue(queue: PayoutQueue, now: Date): SQL {
  if (queue === 'held') {
    return isHeld;
  }
  const startOfToday = getStartOfJapanDate(toJapanDate(now));
  const isInDateRange =
    queue === 'due'
      ? lt(payouts.requestedAt, startOfToday)
      : gte(payouts.requestedAt, startOfToday);
  return sql`(${payouts.status} = 'requested' and ${isInDateRange} and not ${isHeld})`;
}

export async function readQueueSummary({
  db,
  clock,
  config,
}: ServerContext): Promise<PayoutQueueSummary> {
  const now = clock.now();
  const today = toJapanDate(now);
  const rows = await db
    .select({
      due: selectPayoutTotals(isInQueue('due', now)),
      upcoming: selectPayoutTotals(isInQueue('upcoming', now)),
      held: selectPayoutTotals(isInQueue('held', now)),
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.userId))
    .where(eq(payouts.status, 'requested'));
  return {
    today,
    batchDate: getBankBusinessDayOnOrAfter(today),
    transferDate: getTransferDate(today, config.operatorBank.leadDays),
    queues: getOnlyRow(rows),
  };
}
