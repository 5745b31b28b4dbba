import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { RefundReason } from '@gareichi/core/orders/orderOptions';
import { and, eq, lte, ne } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import type { JobDefinition, ScheduledTask } from '../jobs/jobQueue';
import {
  PaymentProcessorError,
  type RefundBankAccount,
  type RefundState,
} from './paymentProcessor';
import { processEach } from './processEach';
import { notifyRefund } from './refundNotifications';
import { type PaymentAttemptRow, type RefundRow, refunds } from './tables';

const RETRY_DELAY_MS = 10 * MINUTE_MS;
const PENDING_POLL_INTERVAL_MS = HOUR_MS;
const REJECTED_CARD_RETRY_DELAY_MS = DAY_MS;
/** Consecutive failures to reach the processor after which staff see the refund as failed. */
const MAX_SILENT_FAILURE_COUNT = 3;

type RefundOutcome = RefundState | { status: 'unreachable'; cause: string };

export function needsBankAccount(refund: RefundRow): boolean {
  return refund.method === 'konbini' && refund.status !== 'done' && refund.nextRunAt === null;
}

function getRefundChanges(
  refund: RefundRow,
  outcome: RefundOutcome,
  now: Date,
): Partial<RefundRow> {
  const failureCount = refund.failureCount + 1;
  switch (outcome.status) {
    case 'done':
      return {
        status: 'done',
        completedAt: now,
        nextRunAt: null,
        bankAccount: null,
        lastError: null,
      };
    case 'pending':
      return {
        status: 'pending',
        failureCount: 0,
        nextRunAt: addMilliseconds(now, PENDING_POLL_INTERVAL_MS),
      };
    case 'rejected':
      return {
        status: 'failed',
        failureCount,
        lastError: outcome.cause,
        idempotencyKey: randomUUID(),
        // A rejected bank transfer waits for a corrected account, since each request is charged.
        nextRunAt:
          refund.method === 'card' ? addMilliseconds(now, REJECTED_CARD_RETRY_DELAY_MS) : null,
      };
    case 'unreachable':
      return {
        status: failureCount >= MAX_SILENT_FAILURE_COUNT ? 'failed' : refund.status,
        failureCount,
        lastError: outcome.cause,
      };
  }
}

async function requestRefund(
  { paymentProcessor }: ServerContext,
  refund: RefundRow,
): Promise<RefundOutcome> {
  try {
    return await paymentProcessor.refundPayment(refund);
  } catch (error) {
    if (error instanceof PaymentProcessorError) {
      return { status: 'unreachable', cause: error.message };
    }
    throw error;
  }
}

async function processRefund(context: ServerContext, refundId: string): Promise<void> {
  const { db, clock } = context;
  // Postponing nextRunAt claims the refund for this server, and schedules the retry after a crash.
  const [refund] = await db
    .update(refunds)
    .set({ nextRunAt: addMilliseconds(clock.now(), RETRY_DELAY_MS) })
    .where(and(eq(refunds.id, refundId), lte(refunds.nextRunAt, clock.now())))
    .returning();
  if (!refund) {
    return;
  }

  const outcome = await requestRefund(context, refund);
  await db.transaction(async tx => {
    const [updatedRefund] = await tx
      .update(refunds)
      .set(getRefundChanges(refund, outcome, clock.now()))
      .where(
        and(
          eq(refunds.id, refund.id),
          eq(refunds.idempotencyKey, refund.idempotencyKey),
          ne(refunds.status, 'done'),
        ),
      )
      .returning();
    if (updatedRefund?.status === 'done') {
      await notifyRefund(context, tx, updatedRefund, 'done');
    } else if (updatedRefund && needsBankAccount(updatedRefund)) {
      await notifyRefund(context, tx, updatedRefund, 'account_rejected');
    }
  });
}

export const processRefundJob: JobDefinition<{ refundId: string }> = {
  name: 'process-refund',
  run: (context, { refundId }) => processRefund(context, refundId),
};

export const processDueRefundsTask: ScheduledTask = {
  name: 'process-due-refunds',
  cron: '*/5 * * * *',
  async run(context) {
    const dueRefunds = await context.db
      .select({ id: refunds.id })
      .from(refunds)
      .where(lte(refunds.nextRunAt, context.clock.now()));
    await processEach(context, dueRefunds, ({ id }) => processRefund(context, id));
  },
};

/** Records that the whole of a captured `attempt` is owed back, unless that is already recorded. */
export async function createRefund(
  context: ServerContext,
  tx: Transaction,
  attempt: PaymentAttemptRow,
  reason: RefundReason,
): Promise<void> {
  const { orderId, method, capturedPaymentId: paymentId, capturedAmount: amount } = attempt;
  if (paymentId === null || amount === null) {
    throw new Error(`Cannot refund attempt ${attempt.id} with status ${attempt.status}`);
  }
  const now = context.clock.now();
  const [refund] = await tx
    .insert(refunds)
    .values({
      orderId,
      paymentId,
      method,
      amount,
      reason,
      status: 'pending',
      nextRunAt: method === 'card' ? now : null,
      createdAt: now,
    })
    .onConflictDoNothing({ target: refunds.paymentId })
    .returning();
  if (!refund) {
    return;
  }
  if (needsBankAccount(refund)) {
    await notifyRefund(context, tx, refund, 'account_needed');
  } else {
    await context.jobQueue.enqueueJob(tx, processRefundJob, { refundId: refund.id });
  }
}

/** Submits a refund again at once. `tx` must hold the lock on `refund`. */
export async function resubmitRefund(
  { clock, jobQueue }: ServerContext,
  tx: Transaction,
  refund: RefundRow,
  bankAccount: RefundBankAccount | null = refund.bankAccount,
): Promise<RefundRow> {
  await jobQueue.enqueueJob(tx, processRefundJob, { refundId: refund.id });
  return getOnlyRow(
    await tx
      .update(refunds)
      .set({ status: 'pending', bankAccount, nextRunAt: clock.now() })
      .where(eq(refunds.id, refund.id))
      .returning(),
  );
}

/** Records that the operator returned the money itself. `tx` must hold the lock on `refund`. */
export async function recordManualRefund(
  context: ServerContext,
  tx: Transaction,
  refund: RefundRow,
): Promise<RefundRow> {
  await notifyRefund(context, tx, refund, 'done');
  return getOnlyRow(
    await tx
      .update(refunds)
      .set(getRefundChanges(refund, { status: 'done' }, context.clock.now()))
      .where(eq(refunds.id, refund.id))
      .returning(),
  );
}
