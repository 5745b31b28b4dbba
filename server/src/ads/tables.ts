import type { LocalizedText } from '@gareichi/core/i18n/language';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineSequenceColumn, defineTimestampColumn } from '../database/columns';
import { media } from '../media/tables';

export const banners = pgTable('banners', {
  id: defineIdColumn(),
  sequence: defineSequenceColumn(),
  title: jsonb().$type<LocalizedText>().notNull(),
  body: jsonb().$type<LocalizedText>().notNull(),
  photoId: uuid().references(() => media.id),
  linkUrl: text().notNull(),
  isActive: boolean().notNull(),
  createdAt: defineTimestampColumn().notNull(),
});
export type BannerRow = typeof banners.$inferSelect;
