import { TRADER_STATUSES, USER_TYPES } from '@gareichi/core/accounts/accountFields';
import { PREFECTURES } from '@gareichi/core/geography/prefectures';
import { LANGUAGES } from '@gareichi/core/i18n/language';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineEnumCheck,
  defineIdColumn,
  defineSequenceColumn,
  defineTimestampColumn,
} from '../database/columns';
import { media } from '../media/tables';

export const users = pgTable(
  'users',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    email: text().unique(),
    emailVerifiedAt: defineTimestampColumn(),
    /** An unconfirmed address that its real owner has claimed. It serves for sign-in only. */
    releasedEmail: text(),
    passwordHash: text(),
    /** In E.164 format. Stored only once verified. */
    phone: text().unique(),
    nickname: text().notNull(),
    avatarMediaId: uuid().references((): AnyPgColumn => media.id),
    language: text({ enum: LANGUAGES }).notNull(),
    receivesActivityMail: boolean().notNull().default(true),
    traderStatus: text({ enum: TRADER_STATUSES }).notNull().default('none'),
    type: text({ enum: USER_TYPES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when trader_status = 'approved' then 'trader' else 'private' end`,
      ),
    isStaff: boolean().notNull().default(false),
    ratingGood: integer().notNull().default(0),
    ratingBad: integer().notNull().default(0),
    suspended: boolean().notNull().default(false),
    termsAcceptedAt: defineTimestampColumn().notNull(),
    createdAt: defineTimestampColumn().notNull(),
    /** The row outlives account deletion, without personal data, because the books refer to it. */
    deletedAt: defineTimestampColumn(),
  },
  table => [
    index().on(table.sequence),
    index('users_released_email_index').on(table.releasedEmail),
    index('users_avatar_media_index').on(table.avatarMediaId),
    defineEnumCheck('users_trader_status_check', table.traderStatus, TRADER_STATUSES),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** One sign-in on one device. Its times are real time, as token lifetimes are. */
export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Increments with each rotation of the refresh token. */
    generation: integer().notNull().default(0),
    /** When a token of this generation was first used, or `null` if its reply may have been lost. */
    generationUsedAt: defineTimestampColumn(),
    authenticatedAt: defineTimestampColumn().notNull(),
    refreshedAt: defineTimestampColumn().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** The one valid code for each purpose and destination. It expires in real time. */
export const oneTimeCodes = pgTable('one_time_codes', {
  targetHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestampColumn().notNull(),
});

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    sequence: defineSequenceColumn(),
  },
  table => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);

export const addresses = pgTable(
  'addresses',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    postalCode: text().notNull(),
    prefecture: text({ enum: PREFECTURES }).notNull(),
    line1: text().notNull(),
    line2: text(),
    /** Domestic digits without separators. */
    phone: text().notNull(),
  },
  table => [index('addresses_user_index').on(table.userId, table.sequence)],
);
