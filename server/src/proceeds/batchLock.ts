import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';

/** Runs `task` in a transaction. Staff changes to payouts and batches run one at a time. */
export function withBatchLock<Result>(
  { db }: ServerContext,
  task: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('gareichi_payout_batches'))`);
    return task(tx);
  });
}
