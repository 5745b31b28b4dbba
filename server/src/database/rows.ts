import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Returns the row of a query that always yields one, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row but the query returned ${rows.length}`);
  }
  return row;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}
