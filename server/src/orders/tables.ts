import type { AddressFields } from '@gareichi/core/api/addressRoutes';
import { SHIPPING_METHODS, SHIPPING_PAYERS } from '@gareichi/core/listings/listingOptions';
import { PAYMENT_METHODS } from '@gareichi/core/money/fees';
import {
  ORDER_EVENT_TYPES,
  ORDER_STATUSES,
  RATING_VALUES,
} from '@gareichi/core/orders/orderOptions';
import { PAY_AT_OPTIONS } from '@gareichi/core/orders/paymentOptions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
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
import { listings } from '../listings/tables';
import { media } from '../media/tables';

export const orders = pgTable(
  'orders',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    // Copied from the listing, which becomes editable again if the order is cancelled.
    itemName: text().notNull(),
    coverMediaId: uuid().references(() => media.id),
    coverThumbhash: text(),
    shippingPayer: text({ enum: SHIPPING_PAYERS }).notNull(),
    price: integer().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    payAt: text({ enum: PAY_AT_OPTIONS }),
    paymentFee: integer().notNull(),
    salesFee: integer().notNull(),
    sellerNet: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    /** The processor's id for the latest attempt. `null` until the processor accepts one. */
    paymentRef: text(),
    payDeadline: defineTimestampColumn(),
    shipDeadline: defineTimestampColumn(),
    receiveDeadline: defineTimestampColumn(),
    /** The listing's shipping method until the seller names the actual carrier. */
    carrier: text({ enum: SHIPPING_METHODS }),
    trackingNo: text(),
    /** `null` once the buyer has deleted their account. */
    addressSnapshot: jsonb().$type<AddressFields>(),
    wasPaymentRefused: boolean().notNull().default(false),
    hasBuyerRated: boolean().notNull().default(false),
    hasSellerRated: boolean().notNull().default(false),
    /** Set while a dispute freezes the order. */
    disputedAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
    paidAt: defineTimestampColumn(),
    completedAt: defineTimestampColumn(),
  },
  table => [
    uniqueIndex('orders_live_listing_index')
      .on(table.listingId)
      .where(sql`${table.status} <> 'cancelled'`),
    index().on(table.sequence),
    index('orders_buyer_index').on(table.buyerId, table.sequence),
    index('orders_seller_index').on(table.sellerId, table.sequence),
    index('orders_status_index').on(table.status, table.sequence),
    index('orders_cover_media_index').on(table.coverMediaId),
    index('orders_disputed_index')
      .on(table.sequence)
      .where(sql`${table.disputedAt} is not null`),
    defineEnumCheck('orders_status_check', table.status, ORDER_STATUSES),
    check('orders_parties_check', sql`${table.buyerId} <> ${table.sellerId}`),
    check('orders_amounts_check', sql`${table.salesFee} + ${table.sellerNet} = ${table.price}`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderEvents = pgTable(
  'order_events',
  {
    sequence: defineSequenceColumn().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    type: text({ enum: ORDER_EVENT_TYPES }).notNull(),
    /** The reason given for a dispute or a staff decision. Only staff read it. */
    note: text(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('order_events_order_index').on(table.orderId, table.sequence)],
);

export const messages = pgTable(
  'messages',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('messages_order_index').on(table.orderId, table.sequence),
    index('messages_sender_index').on(table.senderId),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    id: defineIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    raterId: uuid()
      .notNull()
      .references(() => users.id),
    rateeId: uuid()
      .notNull()
      .references(() => users.id),
    sequence: defineSequenceColumn(),
    value: text({ enum: RATING_VALUES }).notNull(),
    comment: text(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    uniqueIndex('ratings_rater_index').on(table.raterId, table.orderId),
    index('ratings_ratee_index').on(table.rateeId, table.sequence),
  ],
);
