import { eq } from 'drizzle-orm';
import { lockActiveUser } from '../accounts/lockActiveUser';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { sumYen } from './aggregates';
import { balanceEntries } from './tables';

/** Options for a transaction whose queries all see the same state of the books. */
export const SNAPSHOT_TRANSACTION = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
} as const;

export async function readBalance(db: QueryRunner, userId: string): Promise<number> {
  const rows = await db
    .select({ balance: sumYen(balanceEntries.amount) })
    .from(balanceEntries)
    .where(eq(balanceEntries.userId, userId));
  return getOnlyRow(rows).balance;
}

/** Every debit takes this lock, so the returned balance cannot decrease until `tx` ends. */
export async function lockBalance(tx: Transaction, userId: string): Promise<number> {
  await lockActiveUser(tx, userId);
  return readBalance(tx, userId);
}

/** Credits a completed order to its seller. The database refuses a second entry for `orderId`. */
export async function recordSale(
  { clock }: ServerContext,
  tx: Transaction,
  sale: { sellerId: string; orderId: string; sellerNet: number },
): Promise<void> {
  await tx.insert(balanceEntries).values({
    userId: sale.sellerId,
    kind: 'sale',
    amount: sale.sellerNet,
    orderId: sale.orderId,
    createdAt: clock.now(),
  });
}
