import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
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

/** Serializes one member's debits and bank account changes until `tx` ends. */
export async function lockMember(tx: Transaction, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

/** Returns the member's balance, which then cannot decrease until `tx` ends. */
export async function lockBalance(tx: Transaction, userId: string): Promise<number> {
  await lockMember(tx, userId);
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
