import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { QueryRunner, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { sumYen } from './sumYen';
import { balanceEntries } from './tables';

export async function readBalance(db: QueryRunner, userId: string): Promise<number> {
  const rows = await db
    .select({ balance: sumYen(balanceEntries.amount) })
    .from(balanceEntries)
    .where(eq(balanceEntries.userId, userId));
  return getOnlyRow(rows).balance;
}

/**
 * Locks the member's row until `tx` ends and returns their balance. Every debit takes this lock, so
 * the balance cannot decrease while it is held.
 */
export async function lockBalance(tx: Transaction, userId: string): Promise<number> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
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
