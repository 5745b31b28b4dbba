import { MIN_PAYOUT_AMOUNT } from '@gareichi/core/money/fees';
import { IN_FLIGHT_PAYOUT_STATUSES } from '@gareichi/core/payouts/payoutOptions';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { lockBalance, readBalance } from './ledger';
import { balanceEntries, bankAccounts, payouts } from './tables';

/** Reads the money that can block account deletion, and holds the balance lock until `tx` ends. */
export async function lockProceeds(
  tx: Transaction,
  userId: string,
): Promise<{ balance: number; unsettledPayoutCount: number }> {
  const balance = await lockBalance(tx, userId);
  const unsettledPayoutCount = await tx.$count(
    payouts,
    and(eq(payouts.userId, userId), inArray(payouts.status, IN_FLIGHT_PAYOUT_STATUSES)),
  );
  return { balance, unsettledPayoutCount };
}

/**
 * Forfeits a balance too small to withdraw and erases the saved bank account. Past payouts keep
 * their copy of the account, as accounting records. `tx` must hold the lock of `lockProceeds`.
 */
export async function closeProceeds(
  { clock }: ServerContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const balance = await readBalance(tx, userId);
  if (balance >= MIN_PAYOUT_AMOUNT) {
    throw new Error(`Cannot forfeit the withdrawable balance ${balance} of user ${userId}`);
  }
  if (balance > 0) {
    await tx
      .insert(balanceEntries)
      .values({ userId, kind: 'forfeit', amount: -balance, createdAt: clock.now() });
  }
  await tx.delete(bankAccounts).where(eq(bankAccounts.userId, userId));
}
