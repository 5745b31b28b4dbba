import { NOTIFICATION_KINDS, type NotificationTarget } from '@gareichi/core/api/notificationRoutes';
import type { LocalizedText } from '@gareichi/core/i18n/language';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineIdColumn, defineSequenceColumn, defineTimestampColumn } from '../database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [
    index('notifications_user_index').on(table.userId, table.sequence),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
  ],
);
