import assert from 'node:assert/strict';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { addMilliseconds } from '@gareichi/core/calendar/durations';
import { ApiError } from '@gareichi/core/client/apiError';
import type { ListingStatus } from '@gareichi/core/listings/listingOptions';
import { readReconciliation } from '@gareichi/server/proceeds/reconciliation';
import type { Payment } from '../../dev/komoju/resources';
import type { Trade } from './orders';
import type { TestServer } from './testServer';

export function advanceClock(server: TestServer, durationMs: number): Promise<void> {
  return server.moveClock(addMilliseconds(server.clock.now(), durationMs));
}

export async function getListingStatus({
  seller,
  listing,
}: Pick<Trade, 'seller' | 'listing'>): Promise<ListingStatus> {
  return (await seller.call(listingRoutes.getListing, { params: { id: listing.id } })).status;
}

/** Throws unless every yen received is in escrow, refunded, a balance, a payout or a fee. */
export async function assertBooksReconciled(server: TestServer): Promise<void> {
  const { difference, discrepancies } = await readReconciliation(server.context.db);
  assert.deepEqual({ difference, discrepancies }, { difference: 0, discrepancies: [] });
}

/** Resolves to `ok`, or to the code with which the API refused `call`. */
export async function getOutcomeCode(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) {
      return error.code;
    }
    throw error;
  }
}

/** Returns the order's payments as the processor holds them, newest first. */
export function readProcessorPayments(
  server: TestServer,
  order: { id: string },
): Promise<Payment[]> {
  return server.komoju.store.findDocuments<Payment>({
    resource: 'payment',
    metadata: { order_id: order.id },
  });
}
