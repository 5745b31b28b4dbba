import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const DEADLOCK_SQLSTATE = '40P01';

/** Returns the row of a query that always yields one, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row but the query returned ${rows.length}`);
  }
  return row;
}

function findDatabaseError(error: unknown): DatabaseError | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof DatabaseError
    ? error.cause
    : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}

export function isDeadlock(error: unknown): boolean {
  return findDatabaseError(error)?.code === DEADLOCK_SQLSTATE;
}
