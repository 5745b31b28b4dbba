/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */
import { inArray } from 'drizzle-orm';
import { type AnyPgColumn, bigint, check, timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Has no default, because every stored time comes from the `Clock`. */
export function defineTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Insertion order, which `fetchPage` uses as its key. */
export function defineSequenceColumn() {
  return bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
}

export function defineEnumCheck(name: string, column: AnyPgColumn, values: readonly string[]) {
  return check(name, inArray(column, values).inlineParams());
}
