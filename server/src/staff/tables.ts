import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { defineIdColumn, defineSequenceColumn, defineTimestampColumn } from '../database/columns';
import type { StaffActionType } from '@gareichi/core/staff/staffActionTypes';

export const staffActions = pgTable(
  'staff_actions',
  {
    id: defineIdColumn(),
    sequence: defineSequenceColumn(),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().$type<StaffActionType>().notNull(),
    /** The id of the member, order, listing or other resource that `action` names. */
    targetId: text().notNull(),
    reason: text().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index().on(table.sequence)],
);
