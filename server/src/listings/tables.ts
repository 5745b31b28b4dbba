import { PREFECTURES } from '@gareichi/core/geography/prefectures';
import {
  CATEGORY_IDS,
  CONDITIONS,
  DAYS_TO_SHIP_OPTIONS,
  LISTING_STATUSES,
  SHIPPING_METHODS,
  SHIPPING_PAYERS,
} from '@gareichi/core/listings/listingOptions';
import { MAX_PHOTO_COUNT, MAX_PRICE, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import {
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
} from '@gareichi/core/listings/reportOptions';
import { between, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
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
import { media } from '../media/tables';

export const listings = pgTable(
  'listings',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    description: text().notNull(),
    categoryId: text({ enum: CATEGORY_IDS }).notNull(),
    bikeMaker: text(),
    bikeModel: text(),
    yearFrom: smallint(),
    yearTo: smallint(),
    partNumber: text(),
    condition: text({ enum: CONDITIONS }).notNull(),
    price: integer().notNull(),
    shippingPayer: text({ enum: SHIPPING_PAYERS }).notNull(),
    shippingMethod: text({ enum: SHIPPING_METHODS }),
    shipFrom: text({ enum: PREFECTURES }).notNull(),
    daysToShip: text({ enum: DAYS_TO_SHIP_OPTIONS }).notNull(),
    status: text({ enum: LISTING_STATUSES }).notNull(),
    likeCount: integer().notNull().default(0),
    // Copied from the first photo, so that grids need no join.
    coverMediaId: uuid(),
    coverThumbhash: text(),
    /** When the listing last went from draft to on sale. */
    publishedAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
    updatedAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('listings_seller_index').on(table.sellerId, table.sequence),
    index('listings_price_guide_index').on(table.categoryId, table.bikeModel),
    defineEnumCheck('listings_status_check', table.status, LISTING_STATUSES),
    check('listings_price_check', between(table.price, MIN_PRICE, MAX_PRICE).inlineParams()),
    check('listings_years_check', sql`${table.yearFrom} <= ${table.yearTo}`),
    check(
      'listings_on_sale_check',
      sql`${table.status} <> 'on_sale' or (${table.coverMediaId} is not null and ${table.publishedAt} is not null)`,
    ),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

export const photos = pgTable(
  'photos',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    order: smallint().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
  },
  table => [
    primaryKey({ columns: [table.listingId, table.order] }),
    index('photos_media_index').on(table.mediaId),
    check('photos_order_check', between(table.order, 0, MAX_PHOTO_COUNT - 1).inlineParams()),
  ],
);

export const likes = pgTable(
  'likes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    sequence: defineSequenceColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index('likes_user_index').on(table.userId, table.sequence),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('comments_listing_index').on(table.listingId, table.sequence),
    index('comments_user_index').on(table.userId),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    reportedMemberId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid().references(() => listings.id),
    /** A copy, because the author can delete the comment before staff read the report. */
    commentBody: text(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    detail: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('reports_status_index').on(table.status, table.sequence),
    uniqueIndex('reports_open_target_index')
      .on(table.reporterId, table.targetId)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
