import { PAYMENT_METHODS } from '@gareichi/core/money/fees';
import { REFUND_REASONS, REFUND_STATUSES } from '@gareichi/core/orders/orderOptions';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineEnumCheck,
  defineIdColumn,
  defineSequenceColumn,
  defineTimestampColumn,
} from '../database/columns';
import { orders } from '../orders/tables';
import type { PaymentInstructions, RefundBankAccount } from './paymentProcessor';

const ATTEMPT_STATUSES = ['open', 'captured', 'closed'] as const;

/** One card page or cash code. The money received is the sum of `capturedAmount`. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: defineIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    amount: integer().notNull(),
    status: text({ enum: ATTEMPT_STATUSES }).notNull(),
    /** `null` until the processor has answered. */
    processorRef: text().unique(),
    instructions: jsonb().$type<PaymentInstructions>(),
    capturedPaymentId: text().unique(),
    capturedAmount: integer(),
    capturedAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('payment_attempts_order_index').on(table.orderId),
    uniqueIndex('payment_attempts_open_index')
      .on(table.orderId)
      .where(sql`${table.status} = 'open'`),
    defineEnumCheck('payment_attempts_status_check', table.status, ATTEMPT_STATUSES),
    check(
      'payment_attempts_capture_check',
      sql`(${table.status} = 'captured') = (${table.capturedAmount} is not null)`,
    ),
  ],
);
export type PaymentAttemptRow = typeof paymentAttempts.$inferSelect;

/** The full return of one captured payment. It is owed until its status is `done`. */
export const refunds = pgTable(
  'refunds',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    paymentId: text()
      .notNull()
      .unique()
      .references(() => paymentAttempts.capturedPaymentId),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    amount: integer().notNull(),
    reason: text({ enum: REFUND_REASONS }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    /** Given by the buyer for a cash payment, and erased when the refund is done. */
    bankAccount: jsonb().$type<RefundBankAccount>(),
    /** Replaced when the processor must treat the next call as a new request. */
    idempotencyKey: uuid().notNull().defaultRandom(),
    failureCount: integer().notNull().default(0),
    lastError: text(),
    /** `null` when the refund is done, or waits for the buyer or staff. */
    nextRunAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
    completedAt: defineTimestampColumn(),
  },
  table => [
    index().on(table.sequence),
    index('refunds_order_index').on(table.orderId),
    index('refunds_due_index').on(table.nextRunAt),
    defineEnumCheck('refunds_status_check', table.status, REFUND_STATUSES),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;
