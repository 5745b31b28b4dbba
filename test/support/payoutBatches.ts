import { type PayoutBatch, payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import type { Payout } from '@gareichi/core/api/proceedsRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { payouts } from '@gareichi/server/proceeds/tables';
import { eq } from 'drizzle-orm';
import type { Member } from './members';
import { createFundedSeller, requestPayout, TUESDAY, WEDNESDAY } from './proceeds';
import type { ServerAccess, TestServer } from './testServer';
import { type ParsedZenginFile, parseZenginFile } from './zenginParser';

/** Requests 10,800 yen on Tuesday and leaves the clock on Wednesday, when the payout is due. */
export async function createDuePayout(
  server: TestServer,
): Promise<{ seller: Member; payout: Payout }> {
  server.clock.moveTo(new Date(TUESDAY));
  const seller = await createFundedSeller(server);
  const payout = await requestPayout(seller, 10_800);
  server.clock.moveTo(new Date(WEDNESDAY));
  return { seller, payout };
}

/** Keeps the payouts that earlier tests left behind out of the next batch. */
export async function holdAllPayouts(server: ServerAccess): Promise<void> {
  await server.context.db
    .update(payouts)
    .set({ holdReason: 'Left by an earlier test' })
    .where(eq(payouts.status, 'requested'));
}

export function runBatch(staff: ApiClient): Promise<PayoutBatch> {
  return staff.call(payoutBatchRoutes.runBatch);
}

export function confirmBatch(
  staff: ApiClient,
  { id, fileRevision }: PayoutBatch,
): Promise<PayoutBatch> {
  return staff.call(payoutBatchRoutes.confirmBatch, { params: { id }, body: { fileRevision } });
}

export function reissueFile(
  staff: ApiClient,
  { id, fileRevision }: PayoutBatch,
): Promise<PayoutBatch> {
  return staff.call(payoutBatchRoutes.reissueBatchFile, {
    params: { id },
    body: { fileRevision, reason: 'Missed the cutoff time' },
  });
}

export async function failPayout(staff: ApiClient, { id }: { id: string }): Promise<void> {
  await staff.call(payoutBatchRoutes.failPayout, {
    params: { id },
    body: { failureReason: 'holder_mismatch' },
  });
}

export async function readBankFile(
  staff: ApiClient,
  { id }: PayoutBatch,
): Promise<ParsedZenginFile> {
  return parseZenginFile(await staff.call(payoutBatchRoutes.downloadBatchFile, { params: { id } }));
}
