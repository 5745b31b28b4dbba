import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { PaymentProcessorError } from './paymentProcessor';

const MAX_CONCURRENCY = 4;

/** Runs `processRow` for every row. A failure is logged and does not hold up the other rows. */
export async function processEach<Row extends { id: string }>(
  { logger }: ServerContext,
  rows: Row[],
  processRow: (row: Row) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENCY);
  await Promise.all(
    rows.map(row =>
      limit(processRow, row).catch((err: unknown) => {
        const level = err instanceof PaymentProcessorError ? 'warn' : 'error';
        logger[level]({ err, rowId: row.id }, 'Scheduled work failed for a row');
      }),
    ),
  );
}
