import { ACCOUNT_TYPES } from '@gareichi/core/bank/accountTypes';
import {
  BALANCE_ENTRY_KINDS,
  PAYOUT_FAILURE_REASONS,
  PAYOUT_STATUSES,
} from '@gareichi/core/payouts/payoutOptions';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import {
  defineEnumCheck,
  defineIdColumn,
  defineSequenceColumn,
  defineTimestampColumn,
} from '../database/columns';
import { orders } from '../orders/tables';

function defineBankAccountColumns() {
  return {
    bankCode: text().notNull(),
    branchCode: text().notNull(),
    accountType: text({ enum: ACCOUNT_TYPES }).notNull(),
    accountNo: text().notNull(),
    /** As the bank receives it: half-width, in the Zengin character set. */
    holderKana: text().notNull(),
  };
}

export const bankAccounts = pgTable('bank_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  ...defineBankAccountColumns(),
  updatedAt: defineTimestampColumn().notNull(),
});

export const payoutBatches = pgTable('payout_batches', {
  id: defineIdColumn(),
  sequence: defineSequenceColumn(),
  /** The date in the current file. */
  transferDate: date().notNull(),
  /** The current file. Files with a lower revision are void. */
  fileRevision: integer().notNull(),
  createdAt: defineTimestampColumn().notNull(),
  confirmedAt: defineTimestampColumn(),
});
export type PayoutBatchRow = typeof payoutBatches.$inferSelect;

/** Every bank file ever issued. Append-only. */
export const payoutBatchFiles = pgTable(
  'payout_batch_files',
  {
    batchId: uuid()
      .notNull()
      .references(() => payoutBatches.id),
    revision: integer().notNull(),
    /** The records, before their conversion to Shift_JIS. */
    content: text().notNull(),
    payoutCount: integer().notNull(),
    totalNet: bigint({ mode: 'number' }).notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.batchId, table.revision] })],
);

export const payouts = pgTable(
  'payouts',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amount: bigint({ mode: 'number' }).notNull(),
    fee: integer().notNull(),
    net: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`amount - fee`),
    status: text({ enum: PAYOUT_STATUSES }).notNull(),
    // A copy of the member's account at the time of the request.
    ...defineBankAccountColumns(),
    /** Set while staff keep the payout out of the batch. */
    holdReason: text(),
    /** Lets the payout of a suspended member into the batch. */
    isReleasedWhileSuspended: boolean().notNull().default(false),
    batchId: uuid().references(() => payoutBatches.id),
    failureReason: text({ enum: PAYOUT_FAILURE_REASONS }),
    requestedAt: defineTimestampColumn().notNull(),
    paidAt: defineTimestampColumn(),
  },
  table => [
    index('payouts_user_index').on(table.userId),
    index('payouts_batch_index').on(table.batchId, table.sequence),
    index('payouts_requested_index')
      .on(table.sequence)
      .where(sql`${table.status} = 'requested'`),
    defineEnumCheck('payouts_status_check', table.status, PAYOUT_STATUSES),
    check('payouts_amount_check', sql`${table.amount} > ${table.fee}`),
    check(
      'payouts_weekday_check',
      sql`extract(isodow from ${table.requestedAt} at time zone 'Asia/Tokyo') <= 5`,
    ),
    check('payouts_batch_check', sql`(${table.status} = 'requested') = (${table.batchId} is null)`),
    check(
      'payouts_failure_check',
      sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`,
    ),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;

/** The ledger. It is append-only, and a member's balance is the sum of their entries. */
export const balanceEntries = pgTable(
  'balance_entries',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: BALANCE_ENTRY_KINDS }).notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    orderId: uuid().references(() => orders.id),
    payoutId: uuid().references(() => payouts.id),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('balance_entries_user_index').on(table.userId, table.sequence, table.amount),
    uniqueIndex('balance_entries_order_unique').on(table.orderId),
    uniqueIndex('balance_entries_payout_kind_unique').on(table.payoutId, table.kind),
    defineEnumCheck('balance_entries_kind_check', table.kind, BALANCE_ENTRY_KINDS),
    check(
      'balance_entries_sign_check',
      sql`case when ${table.kind} in ('sale', 'reversal') then ${table.amount} > 0 else ${table.amount} < 0 end`,
    ),
    check(
      'balance_entries_order_check',
      sql`(${table.kind} = 'sale') = (${table.orderId} is not null)`,
    ),
    check(
      'balance_entries_payout_check',
      sql`(${table.kind} in ('payout', 'payout_fee', 'reversal')) = (${table.payoutId} is not null)`,
    ),
  ],
);
