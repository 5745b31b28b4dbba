import { isBankBusinessDay } from '@gareichi/core/calendar/bankCalendar';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { type JapanDate, toJapanDate } from '@gareichi/core/calendar/japanTime';
import { RequestError } from '@gareichi/core/errors/requestError';
import { formatYen } from '@gareichi/core/money/formatYen';
import { getTransferDate } from '@gareichi/core/payouts/transferDates';
import { and, eq, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { type NewNotification, notifyUsers } from '../notifications/notifyUser';
import { logStaffAction } from '../staff/logStaffAction';
import { withBatchLock } from './batchLock';
import { isInQueue } from './payoutQueues';
import { formatBatchFileName } from './readBatches';
import { payoutBatches, payoutBatchFiles, type PayoutBatchRow, payouts } from './tables';
import { formatZenginFile, sumTransfers } from './zenginFile';

interface BatchAction {
  staffId: string;
  batchId: string;
  /** The revision that the staff member saw. */
  fileRevision: number;
}

function isProcessingIn(batchId: string): SQL | undefined {
  return and(eq(payouts.batchId, batchId), eq(payouts.status, 'processing'));
}

/** Stores the file for the current revision of `batch`. Failed payouts are left out. */
async function issueFile(
  { clock, config }: ServerContext,
  tx: Transaction,
  batch: PayoutBatchRow,
): Promise<void> {
  const transfers = await tx
    .select()
    .from(payouts)
    .where(isProcessingIn(batch.id))
    .orderBy(payouts.sequence);
  if (transfers.length === 0) {
    throw new RequestError('no_payouts_to_transfer');
  }
  await tx.insert(payoutBatchFiles).values({
    batchId: batch.id,
    revision: batch.fileRevision,
    content: formatZenginFile(config.operatorBank, batch.transferDate, transfers),
    payoutCount: transfers.length,
    totalNet: sumTransfers(transfers),
    createdAt: clock.now(),
  });
}

async function getUnconfirmedBatch(tx: Transaction, action: BatchAction): Promise<PayoutBatchRow> {
  const [batch] = await tx.select().from(payoutBatches).where(eq(payoutBatches.id, action.batchId));
  if (!batch) {
    throw new RequestError('not_found');
  }
  if (batch.confirmedAt) {
    throw new RequestError('batch_already_confirmed');
  }
  if (batch.fileRevision !== action.fileRevision) {
    throw new RequestError('batch_file_outdated');
  }
  return batch;
}

/** Moves every due payout into a new batch, issues its file and returns the batch's id. */
export function runBatch(context: ServerContext, staffId: string): Promise<string> {
  return withBatchLock(context, async tx => {
    const now = context.clock.now();
    const today = toJapanDate(now);
    if (!isBankBusinessDay(today)) {
      throw new RequestError('bank_closed');
    }

    const transferDate = getTransferDate(today, context.config.operatorBank.leadDays);
    const batch = getOnlyRow(
      await tx
        .insert(payoutBatches)
        .values({ transferDate, fileRevision: 1, createdAt: now })
        .returning(),
    );
    await tx
      .update(payouts)
      .set({ status: 'processing', batchId: batch.id })
      .from(users)
      .where(and(eq(users.id, payouts.userId), isInQueue('due', now)));
    await issueFile(context, tx, batch);
    await logStaffAction(context, tx, {
      staffId,
      action: 'run_batch',
      targetId: batch.id,
      reason: formatBatchFileName(batch),
    });
    return batch.id;
  });
}

/** Voids the current file and issues one with today's transfer date and settings. */
export function reissueBatchFile(
  context: ServerContext,
  action: BatchAction & { reason: string },
): Promise<void> {
  return withBatchLock(context, async tx => {
    const batch = await getUnconfirmedBatch(tx, action);
    const today = toJapanDate(context.clock.now());
    const changes = {
      transferDate: getTransferDate(today, context.config.operatorBank.leadDays),
      fileRevision: batch.fileRevision + 1,
    };
    await tx.update(payoutBatches).set(changes).where(eq(payoutBatches.id, batch.id));
    await issueFile(context, tx, { ...batch, ...changes });
    await logStaffAction(context, tx, {
      staffId: action.staffId,
      action: 'reissue_batch_file',
      targetId: batch.id,
      reason: action.reason,
    });
  });
}

function createPaidNotification(
  { userId, net }: { userId: string; net: number },
  transferDate: JapanDate,
): NewNotification {
  return {
    userId,
    kind: 'payout',
    title: { ja: '振込が完了しました', en: 'Your payout was transferred' },
    body: {
      ja: `${formatJapanDate(transferDate, 'ja')}に${formatYen(net)}をご指定の口座へ振り込みました。`,
      en: `We sent ${formatYen(net)} to your bank account on ${formatJapanDate(transferDate, 'en')}.`,
    },
    target: { type: 'proceeds' },
    delivery: 'mail',
  };
}

/** Marks every payout of the batch that has not failed as paid. */
export function confirmBatch(context: ServerContext, action: BatchAction): Promise<void> {
  return withBatchLock(context, async tx => {
    const batch = await getUnconfirmedBatch(tx, action);
    const now = context.clock.now();
    if (toJapanDate(now) < batch.transferDate) {
      throw new RequestError('transfer_date_not_reached');
    }

    await tx.update(payoutBatches).set({ confirmedAt: now }).where(eq(payoutBatches.id, batch.id));
    const paidPayouts = await tx
      .update(payouts)
      .set({ status: 'paid', paidAt: now })
      .where(isProcessingIn(batch.id))
      .returning({ userId: payouts.userId, net: payouts.net });
    await notifyUsers(
      context,
      tx,
      paidPayouts.map(payout => createPaidNotification(payout, batch.transferDate)),
    );
    await logStaffAction(context, tx, {
      staffId: action.staffId,
      action: 'confirm_batch',
      targetId: batch.id,
      reason: formatBatchFileName(batch),
    });
  });
}
