import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import type { payoutBatchSchema } from '@gareichi/core/api/payoutBatchRoutes';
import type { fileResponseSchema } from '@gareichi/core/api/routeContract';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import { selectPayoutTotals } from './aggregates';
import { payoutBatches, payoutBatchFiles, type PayoutBatchRow, payouts } from './tables';
import { encodeZenginFile } from './zenginFile';

type PayoutBatchView = z.input<typeof payoutBatchSchema>;

const isCurrentFile = and(
  eq(payoutBatchFiles.batchId, payoutBatches.id),
  eq(payoutBatchFiles.revision, payoutBatches.fileRevision),
);

export function formatBatchFileName(batch: PayoutBatchRow): string {
  const date = batch.transferDate.replaceAll('-', '');
  return `zengin-${date}-${batch.id.slice(0, 8)}-r${batch.fileRevision}.txt`;
}

function selectBatches(db: Database) {
  const { payoutCount, totalNet } = payoutBatchFiles;
  return db
    .select({ ...getTableColumns(payoutBatches), payoutCount, totalNet })
    .from(payoutBatches)
    .innerJoin(payoutBatchFiles, isCurrentFile);
}

async function loadBatchView(
  db: Database,
  batch: Awaited<ReturnType<typeof selectBatches>>[number],
): Promise<PayoutBatchView> {
  const totalRows = await db
    .select({
      processing: selectPayoutTotals(eq(payouts.status, 'processing')),
      paid: selectPayoutTotals(eq(payouts.status, 'paid')),
      failed: selectPayoutTotals(eq(payouts.status, 'failed')),
    })
    .from(payouts)
    .where(eq(payouts.batchId, batch.id));
  return { ...batch, ...getOnlyRow(totalRows), fileName: formatBatchFileName(batch) };
}

export async function readBatch(db: Database, batchId: string): Promise<PayoutBatchView> {
  const [batch] = await selectBatches(db).where(eq(payoutBatches.id, batchId));
  if (!batch) {
    throw new RequestError('not_found');
  }
  return loadBatchView(db, batch);
}

export async function listBatches(db: Database, page: PageQuery): Promise<Page<PayoutBatchView>> {
  const { items, nextCursor } = await fetchPage(selectBatches(db), {
    where: undefined,
    sequenceColumn: payoutBatches.sequence,
    page,
  });
  return { items: await Promise.all(items.map(batch => loadBatchView(db, batch))), nextCursor };
}

/** Returns the stored file, so every download of one revision has the same bytes. */
export async function readBatchFile(
  db: Database,
  batchId: string,
  expectedRevision: number | undefined,
): Promise<z.input<typeof fileResponseSchema>> {
  const [file] = await db
    .select({ batch: payoutBatches, content: payoutBatchFiles.content })
    .from(payoutBatches)
    .innerJoin(payoutBatchFiles, isCurrentFile)
    .where(eq(payoutBatches.id, batchId));
  if (!file) {
    throw new RequestError('not_found');
  }
  if (expectedRevision !== undefined && expectedRevision !== file.batch.fileRevision) {
    throw new RequestError('batch_file_outdated');
  }
  return {
    bytes: encodeZenginFile(file.content),
    contentType: 'text/plain; charset=Shift_JIS',
    fileName: formatBatchFileName(file.batch),
  };
}
