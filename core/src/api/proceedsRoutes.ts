import { z } from 'zod';
import { ORDER_STATUSES } from '../orders/orderOptions';
import { PAYOUT_FAILURE_REASONS, PAYOUT_STATUSES } from '../payouts/payoutOptions';
import { timestampSchema, yenInputSchema } from '../validation/fieldSchemas';
import { maskedBankAccountSchema } from './bankRoutes';
import { photoSchema } from './mediaRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute } from './routeContract';

const proceedsSchema = z.object({
  balance: z.number(),
  /** The sellerNet of orders that are paid but not completed. */
  pending: z.number(),
  serverTime: timestampSchema,
  payoutOpen: z.boolean(),
  /** `null` while `payoutOpen`. */
  nextOpeningAt: timestampSchema.nullable(),
  /** For the earliest possible request. `null` for a suspended member, whose payouts are held. */
  expectedTransferDate: z.iso.date().nullable(),
  bankAccount: maskedBankAccountSchema.nullable(),
});
export type Proceeds = z.output<typeof proceedsSchema>;

export const payoutSchema = z.object({
  id: z.string(),
  /** The customer code of this payout's record in the bank file. */
  referenceNo: z.string(),
  amount: z.number(),
  fee: z.number(),
  net: z.number(),
  status: z.enum(PAYOUT_STATUSES),
  isHeld: z.boolean(),
  failureReason: z.enum(PAYOUT_FAILURE_REASONS).nullable(),
  bankAccount: maskedBankAccountSchema,
  /** The batch's date, or the expected one. `null` while `isHeld`. */
  transferDate: z.iso.date().nullable(),
  requestedAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type Payout = z.output<typeof payoutSchema>;

export const saleSchema = z.object({
  /** The order's id. */
  id: z.string(),
  itemName: z.string(),
  coverPhoto: photoSchema.nullable(),
  price: z.number(),
  salesFee: z.number(),
  sellerNet: z.number(),
  status: z.enum(ORDER_STATUSES),
  disputedAt: timestampSchema.nullable(),
});
export type Sale = z.output<typeof saleSchema>;

const entryFields = { id: z.string(), amount: z.number(), createdAt: timestampSchema };

/** One change of the balance. A payout's `amount` includes its fee. */
const historyEntrySchema = z.discriminatedUnion('kind', [
  z.object({ ...entryFields, kind: z.literal('sale'), sale: saleSchema }),
  z.object({ ...entryFields, kind: z.enum(['payout', 'reversal']), payout: payoutSchema }),
]);
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const proceedsRoutes = {
  getProceeds: defineRoute({
    method: 'GET',
    path: '/proceeds',
    summary: 'Read your balance, your bank account and whether payouts are open',
    access: 'member',
    response: proceedsSchema,
  }),
  listPendingSales: defineRoute({
    method: 'GET',
    path: '/proceeds/pending',
    summary: 'List the orders behind your pending amount',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(saleSchema),
  }),
  listHistory: defineRoute({
    method: 'GET',
    path: '/proceeds/history',
    summary: 'List your sales, payouts and reversals, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(historyEntrySchema),
  }),
  requestPayout: defineRoute({
    method: 'POST',
    path: '/payouts',
    summary: 'Request a payout. Saturday and Sunday in Japan answer 403 payout_weekend',
    access: 'member',
    body: z.object({ amount: yenInputSchema }),
    idempotent: true,
    status: 201,
    response: payoutSchema,
  }),
};
