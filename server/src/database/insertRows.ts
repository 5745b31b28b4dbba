import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import type { QueryRunner } from './connection';

/**
 * Inserts any number of `rows`, which must all have the same keys, as one JSON parameter. Drizzle's
 * own insert binds every value separately, which is slow for thousands of rows and fails at 65,536.
 */
export async function insertRows<Table extends PgTable>(
  db: QueryRunner,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = getTableConfig(table).columns.filter(column => column.name in firstRow);
  const columnNames = columns.map(column => sql.identifier(toSnakeCase(column.name)));
  const fields = columns.map(
    column => sql`${sql.identifier(column.name)} ${sql.raw(column.getSQLType())}`,
  );
  await db.execute(sql`
    insert into ${table} (${sql.join(columnNames, sql`, `)}) overriding system value
    select * from json_to_recordset(${JSON.stringify(rows)}) as rows (${sql.join(fields, sql`, `)})`);
}
