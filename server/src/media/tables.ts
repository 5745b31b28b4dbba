import { type AnyPgColumn, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineIdColumn, defineTimestampColumn } from '../database/columns';

export const media = pgTable(
  'media',
  {
    id: defineIdColumn(),
    ownerId: uuid()
      .notNull()
      .references((): AnyPgColumn => users.id),
    thumbhash: text().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index('media_owner_index').on(table.ownerId)],
);
export type MediaRow = typeof media.$inferSelect;
