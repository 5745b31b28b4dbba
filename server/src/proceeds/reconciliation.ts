import type { Reconciliation } from '@gareichi/core/api/payoutBatchRoutes';
import { ESCROW_ORDER_STATUSES } from '@gareichi/core/orders/orderOptions';
import { IN_FLIGHT_PAYOUT_STATUSES } from '@gareichi/core/payouts/payoutOptions';
import { desc, eq, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { orders } from '../orders/tables';
import { paymentAttempts, refunds } from '../payments/tables';
import { sumYen } from './aggregates';
import { SNAPSHOT_TRANSACTION } from './ledger';
import { balanceEntries, payouts } from './tables';

type Discrepancy = Reconciliation['discrepancies'][number];
type Totals = Omit<Reconciliation, 'difference' | 'deletedMemberBalances' | 'discrepancies'>;

/** Compares, for each row of `table`, what the row implies with what other tables recorded. */
interface CrossCheck {
  kind: Discrepancy['kind'];
  table: typeof orders | typeof payouts;
  expectedAmount: SQL;
  /** A query that yields the id of a row in `table`, then an amount. */
  recordedAmounts: SQL;
}

const MAX_DISCREPANCIES_PER_CHECK = 20;

const buyerTotal = sql`${orders.price} + ${orders.paymentFee}`;
const isInEscrow = inArray(orders.status, ESCROW_ORDER_STATUSES);
const isCompleted = eq(orders.status, 'completed');
const hasNotFailed = ne(payouts.status, 'failed');

const CROSS_CHECKS: CrossCheck[] = [
  {
    kind: 'order_payment',
    table: orders,
    expectedAmount: sql`case when ${isInEscrow} or ${isCompleted} then ${buyerTotal} else 0 end`,
    recordedAmounts: sql`
      select ${paymentAttempts.orderId}, ${paymentAttempts.capturedAmount} from ${paymentAttempts}
      union all select ${refunds.orderId}, -${refunds.amount} from ${refunds}`,
  },
  {
    kind: 'order_ledger',
    table: orders,
    expectedAmount: sql`case when ${isCompleted} then ${orders.sellerNet} else 0 end`,
    recordedAmounts: sql`select ${balanceEntries.orderId}, ${balanceEntries.amount} from ${balanceEntries}`,
  },
  {
    kind: 'payout_ledger',
    table: payouts,
    expectedAmount: sql`case when ${hasNotFailed} then -${payouts.amount} else 0 end`,
    recordedAmounts: sql`select ${balanceEntries.payoutId}, ${balanceEntries.amount} from ${balanceEntries}`,
  },
];

async function findDiscrepancies(
  tx: Transaction,
  { kind, table, expectedAmount, recordedAmounts }: CrossCheck,
): Promise<Discrepancy[]> {
  const actualAmount = sumYen(sql`recorded.amount`);
  const rows = await tx
    .select({ id: table.id, expected: expectedAmount.mapWith(Number), actual: actualAmount })
    .from(table)
    .leftJoin(sql`(${recordedAmounts}) as recorded (id, amount)`, eq(table.id, sql`recorded.id`))
    .groupBy(table.id)
    .having(ne(actualAmount, expectedAmount))
    .orderBy(desc(sql`abs(${actualAmount} - ${expectedAmount})`))
    .limit(MAX_DISCREPANCIES_PER_CHECK);
  return rows.map(row => ({ ...row, kind }));
}

/** Each figure comes from one table alone, so that a fault in any table shows as a difference. */
async function readTotals(tx: Transaction): Promise<Totals> {
  const paymentTotals = getOnlyRow(
    await tx.select({ received: sumYen(paymentAttempts.capturedAmount) }).from(paymentAttempts),
  );
  const refundTotals = getOnlyRow(
    await tx
      .select({
        refundsMade: sumYen(refunds.amount, eq(refunds.status, 'done')),
        refundsOwed: sumYen(refunds.amount, ne(refunds.status, 'done')),
      })
      .from(refunds),
  );
  const { escrow, salesFees, paymentFees } = getOnlyRow(
    await tx
      .select({
        escrow: sumYen(buyerTotal, isInEscrow),
        salesFees: sumYen(orders.salesFee, isCompleted),
        paymentFees: sumYen(orders.paymentFee, isCompleted),
      })
      .from(orders),
  );
  const { balances, forfeits } = getOnlyRow(
    await tx
      .select({
        balances: sumYen(balanceEntries.amount),
        forfeits: sumYen(sql`-${balanceEntries.amount}`, eq(balanceEntries.kind, 'forfeit')),
      })
      .from(balanceEntries),
  );
  const { payoutsInFlight, paidOut, payoutFees } = getOnlyRow(
    await tx
      .select({
        payoutsInFlight: sumYen(payouts.net, inArray(payouts.status, IN_FLIGHT_PAYOUT_STATUSES)),
        paidOut: sumYen(payouts.net, eq(payouts.status, 'paid')),
        payoutFees: sumYen(payouts.fee, hasNotFailed),
      })
      .from(payouts),
  );

  return {
    ...paymentTotals,
    ...refundTotals,
    escrow,
    balances,
    payoutsInFlight,
    paidOut,
    feesEarned: salesFees + paymentFees + payoutFees + forfeits,
    fees: { salesFees, paymentFees, payoutFees, forfeits },
  };
}

function listDeletedMemberBalances(
  tx: Transaction,
): Promise<Reconciliation['deletedMemberBalances']> {
  const balance = sumYen(balanceEntries.amount);
  return tx
    .select({ userId: users.id, balance })
    .from(users)
    .innerJoin(balanceEntries, eq(balanceEntries.userId, users.id))
    .where(isNotNull(users.deletedAt))
    .groupBy(users.id)
    .having(ne(balance, 0))
    .orderBy(desc(users.deletedAt));
}

export function readReconciliation(db: Database): Promise<Reconciliation> {
  return db.transaction(async tx => {
    const totals = await readTotals(tx);
    const discrepancies: Discrepancy[] = [];
    for (const check of CROSS_CHECKS) {
      discrepancies.push(...(await findDiscrepancies(tx, check)));
    }

    const { escrow, refundsOwed, balances, payoutsInFlight, paidOut, feesEarned } = totals;
    const accountedFor = escrow + refundsOwed + balances + payoutsInFlight + paidOut + feesEarned;
    const difference = totals.received - totals.refundsMade - accountedFor;
    const deletedMemberBalances = await listDeletedMemberBalances(tx);
    return { ...totals, difference, deletedMemberBalances, discrepancies };
  }, SNAPSHOT_TRANSACTION);
}
