import { bigint, integer, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** Rows never expire, because an offline draft may repeat its request at any later time. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    scope: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    resourceId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.scope, table.key] })],
);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
