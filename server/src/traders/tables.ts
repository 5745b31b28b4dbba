import { PREFECTURES } from '@gareichi/core/geography/prefectures';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineIdColumn, defineSequenceColumn, defineTimestampColumn } from '../database/columns';
import { listings } from '../listings/tables';

/** A member's latest application. Its status is `users.traderStatus`. */
export const traderProfiles = pgTable(
  'trader_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    sequence: defineSequenceColumn(),
    businessName: text().notNull(),
    representativeName: text().notNull(),
    registrationNo: text().notNull(),
    licensePrefecture: text({ enum: PREFECTURES }),
    postalCode: text().notNull(),
    prefecture: text({ enum: PREFECTURES }).notNull(),
    line1: text().notNull(),
    line2: text(),
    phone: text().notNull(),
    returnPolicy: text().notNull(),
    rejectionReason: text(),
    submittedAt: defineTimestampColumn().notNull(),
    reviewedAt: defineTimestampColumn(),
  },
  table => [index().on(table.sequence)],
);

/** Kept apart from `media`, whose files are public. */
export const traderDocuments = pgTable(
  'trader_documents',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    fileName: text().notNull(),
    contentType: text().notNull(),
    /** Whether the owner's latest application includes it. */
    isSubmitted: boolean().notNull().default(false),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('trader_documents_owner_index').on(table.ownerId)],
);
export type TraderDocumentRow = typeof traderDocuments.$inferSelect;

/** The listing that each imported row became, so that sending the row again creates nothing. */
export const importedRows = pgTable(
  'imported_rows',
  {
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    fingerprint: text().notNull(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.sellerId, table.fingerprint] }),
    index('imported_rows_listing_index').on(table.listingId),
  ],
);
