import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import type { staffPayoutSchema } from '@gareichi/core/api/payoutBatchRoutes';
import { getExpectedTransferDate } from '@gareichi/core/payouts/transferDates';
import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import { toMaskedBankAccount } from './bankAccounts';
import { isHeld } from './payoutQueues';
import { payoutBatches, payouts } from './tables';
import { formatReferenceNo } from './zenginFile';

/** Members' routes declare a subset of these fields, and the response schema drops the rest. */
export type PayoutView = z.input<typeof staffPayoutSchema>;

function selectPayouts(db: QueryRunner) {
  return db
    .select({
      ...getTableColumns(payouts),
      isHeld,
      batchTransferDate: payoutBatches.transferDate,
      member: { id: users.id, nickname: users.nickname, suspended: users.suspended },
    })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.userId))
    .leftJoin(payoutBatches, eq(payoutBatches.id, payouts.batchId));
}

function toPayoutView(
  { clock, config }: ServerContext,
  row: Awaited<ReturnType<typeof selectPayouts>>[number],
): PayoutView {
  const transferDate =
    row.batchTransferDate ??
    getExpectedTransferDate(row.requestedAt, clock.now(), config.operatorBank.leadDays);
  return {
    ...row,
    referenceNo: formatReferenceNo(row.sequence),
    bankAccount: toMaskedBankAccount(row),
    transferDate: row.isHeld ? null : transferDate,
  };
}

export async function readPayouts(
  context: ServerContext,
  payoutIds: string[],
): Promise<PayoutView[]> {
  const rows = await selectPayouts(context.db).where(inArray(payouts.id, payoutIds));
  return rows.map(row => toPayoutView(context, row));
}

export async function listPayouts(
  context: ServerContext,
  where: SQL | undefined,
  page: PageQuery,
): Promise<Page<PayoutView>> {
  const rows = await fetchPage(selectPayouts(context.db), {
    where,
    sequenceColumn: payouts.sequence,
    page,
  });
  return mapPage(rows, row => toPayoutView(context, row));
}
