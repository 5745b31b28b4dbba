import { payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { padAccountNo } from '@gareichi/core/bank/bankAccountInput';
import { toZenginText } from '@gareichi/core/bank/zenginText';
import { normalizeDigitInput } from '@gareichi/core/text/numberInput';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { implementRoute } from '../http/implementRoute';
import { logStaffAction } from '../staff/logStaffAction';
import { failPayout, setPayoutHold } from './payoutActions';
import { isInQueue, readQueueSummary } from './payoutQueues';
import { listBatches, readBatch, readBatchFile } from './readBatches';
import { listPayouts } from './readPayouts';
import { readReconciliation } from './reconciliation';
import { payouts } from './tables';
import { confirmBatch, reissueBatchFile, runBatch } from './writeBatches';

/** Matches what a bank's failure notice quotes: the account, the reference number or the holder. */
function matchesSearchText(text: string): SQL | undefined {
  const digits = normalizeDigitInput(text);
  return /^\d{1,10}$/.test(digits)
    ? or(eq(payouts.accountNo, padAccountNo(digits)), eq(payouts.sequence, Number(digits)))
    : sql`strpos(${payouts.holderKana}, ${toZenginText(text)}) > 0`;
}

export const batchHandlers = [
  implementRoute(payoutBatchRoutes.getQueueSummary, (_request, context) =>
    readQueueSummary(context),
  ),

  implementRoute(payoutBatchRoutes.listQueuedPayouts, ({ query }, context) =>
    listPayouts(context, isInQueue(query.queue, context.clock.now()), query),
  ),

  implementRoute(payoutBatchRoutes.holdPayout, async ({ caller, params, body }, context) => {
    await setPayoutHold(context, caller, { ...body, payoutId: params.id, isHeld: true });
    return {};
  }),

  implementRoute(payoutBatchRoutes.releasePayout, async ({ caller, params, body }, context) => {
    await setPayoutHold(context, caller, { ...body, payoutId: params.id, isHeld: false });
    return {};
  }),

  implementRoute(payoutBatchRoutes.failPayout, async ({ caller, params, body }, context) => {
    await failPayout(context, caller, { ...body, payoutId: params.id });
    return {};
  }),

  implementRoute(payoutBatchRoutes.runBatch, async ({ caller }, context) => {
    const batchId = await runBatch(context, caller.id);
    return readBatch(context.db, batchId);
  }),

  implementRoute(payoutBatchRoutes.listBatches, ({ query }, { db }) => listBatches(db, query)),

  implementRoute(payoutBatchRoutes.getBatch, ({ params }, { db }) => readBatch(db, params.id)),

  implementRoute(payoutBatchRoutes.listBatchPayouts, ({ params, query }, context) =>
    listPayouts(context, and(eq(payouts.batchId, params.id), matchesSearchText(query.q)), query),
  ),

  implementRoute(
    payoutBatchRoutes.downloadBatchFile,
    async ({ caller, params, query }, context) => {
      const file = await readBatchFile(context.db, params.id, query.fileRevision);
      await context.db.transaction(tx =>
        logStaffAction(context, tx, {
          staffId: caller.id,
          action: 'download_batch_file',
          targetId: params.id,
          reason: file.fileName,
        }),
      );
      return file;
    },
  ),

  implementRoute(payoutBatchRoutes.reissueBatchFile, async ({ caller, params, body }, context) => {
    await reissueBatchFile(context, { ...body, staffId: caller.id, batchId: params.id });
    return readBatch(context.db, params.id);
  }),

  implementRoute(payoutBatchRoutes.confirmBatch, async ({ caller, params, body }, context) => {
    await confirmBatch(context, { ...body, staffId: caller.id, batchId: params.id });
    return readBatch(context.db, params.id);
  }),

  implementRoute(payoutBatchRoutes.getReconciliation, (_request, { db }) => readReconciliation(db)),
];
