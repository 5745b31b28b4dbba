import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Sums `amount` over the rows that match `condition`. The sum of no rows is 0. */
export function sumYen(amount: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`.mapWith(Number);
}
