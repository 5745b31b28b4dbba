import { z } from 'zod';
import { PAYOUT_FAILURE_REASONS } from '../payouts/payoutOptions';
import { staffDecisionSchema } from '../staff/staffActionTypes';
import { createTextSchema, idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { payoutSchema } from './proceedsRoutes';
import { defineRoute, emptyResponseSchema, fileResponseSchema } from './routeContract';

/** Payouts outside any batch: requested before today, requested today, or kept out. */
export const PAYOUT_QUEUES = ['due', 'upcoming', 'held'] as const;
export type PayoutQueue = (typeof PAYOUT_QUEUES)[number];

const payoutTotalsSchema = z.object({ payoutCount: z.number(), totalNet: z.number() });
export type PayoutTotals = z.output<typeof payoutTotalsSchema>;

const queueSummarySchema = z.object({
  today: z.iso.date(),
  /** Today if banks are open, and otherwise their next business day. */
  batchDate: z.iso.date(),
  transferDate: z.iso.date(),
  queues: z.record(z.enum(PAYOUT_QUEUES), payoutTotalsSchema),
});
export type PayoutQueueSummary = z.output<typeof queueSummarySchema>;

export const staffPayoutSchema = payoutSchema.extend({
  member: z.object({ id: z.string(), nickname: z.string(), suspended: z.boolean() }),
  holdReason: z.string().nullable(),
});
export type StaffPayout = z.output<typeof staffPayoutSchema>;

/** `payoutCount` and `totalNet` are those of the current file. */
export const payoutBatchSchema = payoutTotalsSchema.extend({
  id: z.string(),
  transferDate: z.iso.date(),
  fileRevision: z.number(),
  fileName: z.string(),
  processing: payoutTotalsSchema,
  paid: payoutTotalsSchema,
  failed: payoutTotalsSchema,
  createdAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
});
export type PayoutBatch = z.output<typeof payoutBatchSchema>;

const reconciliationSchema = z.object({
  received: z.number(),
  refundsMade: z.number(),
  escrow: z.number(),
  refundsOwed: z.number(),
  balances: z.number(),
  payoutsInFlight: z.number(),
  paidOut: z.number(),
  feesEarned: z.number(),
  fees: z.object({
    salesFees: z.number(),
    paymentFees: z.number(),
    payoutFees: z.number(),
    forfeits: z.number(),
  }),
  /** The money received and not refunded, less everything that accounts for it. */
  difference: z.number(),
  /** The part of `balances` that a bank returned after the member had deleted their account. */
  deletedMemberBalances: z.array(z.object({ userId: z.string(), balance: z.number() })),
  /** The largest records on which two tables disagree. */
  discrepancies: z.array(
    z.object({
      kind: z.enum(['order_payment', 'order_ledger', 'payout_ledger']),
      /** The order or payout that `kind` names. */
      id: z.string(),
      expected: z.number(),
      actual: z.number(),
    }),
  ),
});
export type Reconciliation = z.output<typeof reconciliationSchema>;

export const payoutFailureSchema = z.object({
  failureReason: z.enum(PAYOUT_FAILURE_REASONS),
  /** For the staff log only. */
  note: createTextSchema(500).default(''),
});
/** The revision that the staff member saw, so that two of them cannot act on different files. */
const fileRevisionBodySchema = z.object({ fileRevision: z.int() });

export const payoutBatchRoutes = {
  getQueueSummary: defineRoute({
    method: 'GET',
    path: '/staff/payouts/summary',
    summary: 'Read what the next batch would transfer, and when',
    access: 'staff',
    response: queueSummarySchema,
  }),
  listQueuedPayouts: defineRoute({
    method: 'GET',
    path: '/staff/payouts',
    summary: 'List payouts that are not in a batch yet',
    access: 'staff',
    query: pageQuerySchema.extend({ queue: z.enum(PAYOUT_QUEUES).default('due') }),
    response: createPageSchema(staffPayoutSchema),
  }),
  holdPayout: defineRoute({
    method: 'POST',
    path: '/staff/payouts/{id}/hold',
    summary: 'Keep a payout out of the batch',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
  releasePayout: defineRoute({
    method: 'POST',
    path: '/staff/payouts/{id}/release',
    summary: 'Let a held payout, or that of a suspended member, into the batch',
    access: 'staff',
    params: idParamsSchema,
    body: staffDecisionSchema,
    response: emptyResponseSchema,
  }),
  failPayout: defineRoute({
    method: 'POST',
    path: '/staff/payouts/{id}/fail',
    summary: 'Mark a transfer as failed and return its amount and fee to the balance',
    access: 'staff',
    params: idParamsSchema,
    body: payoutFailureSchema,
    response: emptyResponseSchema,
  }),
  runBatch: defineRoute({
    method: 'POST',
    path: '/staff/payout-batches',
    summary: 'Move the due payouts into a new batch and issue its bank file',
    access: 'staff',
    status: 201,
    response: payoutBatchSchema,
  }),
  listBatches: defineRoute({
    method: 'GET',
    path: '/staff/payout-batches',
    summary: 'List batches, newest first',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(payoutBatchSchema),
  }),
  getBatch: defineRoute({
    method: 'GET',
    path: '/staff/payout-batches/{id}',
    summary: 'Read one batch',
    access: 'staff',
    params: idParamsSchema,
    response: payoutBatchSchema,
  }),
  listBatchPayouts: defineRoute({
    method: 'GET',
    path: '/staff/payout-batches/{id}/payouts',
    summary: 'List the payouts of a batch, or find them by holder, account or reference number',
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ q: createTextSchema(100).default('') }),
    response: createPageSchema(staffPayoutSchema),
  }),
  downloadBatchFile: defineRoute({
    method: 'GET',
    path: '/staff/payout-batches/{id}/file',
    summary: 'Download the current Zengin file of a batch. A void `fileRevision` is refused',
    access: 'staff',
    params: idParamsSchema,
    query: z.object({ fileRevision: z.coerce.number<number>().optional() }),
    response: fileResponseSchema,
  }),
  reissueBatchFile: defineRoute({
    method: 'POST',
    path: '/staff/payout-batches/{id}/reissue',
    summary: 'Void a file that the bank did not take and issue a new one',
    access: 'staff',
    params: idParamsSchema,
    body: fileRevisionBodySchema.extend(staffDecisionSchema.shape),
    response: payoutBatchSchema,
  }),
  confirmBatch: defineRoute({
    method: 'POST',
    path: '/staff/payout-batches/{id}/confirm',
    summary: 'Mark every payout of a batch that has not failed as paid',
    access: 'staff',
    params: idParamsSchema,
    body: fileRevisionBodySchema,
    response: payoutBatchSchema,
  }),
  getReconciliation: defineRoute({
    method: 'GET',
    path: '/staff/reconciliation',
    summary: 'Compare the money received with where it is now',
    access: 'staff',
    response: reconciliationSchema,
  }),
};
