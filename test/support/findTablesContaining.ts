import { sql } from 'drizzle-orm';
import type { TestServer } from './testServer';

/** Lists the tables, the job queue's included, with a row that matches the regular expression. */
export async function findTablesContaining(server: TestServer, pattern: string): Promise<string[]> {
  const { db } = server.context;
  const { rows: tables } = await db.execute<{ schemaname: string; tablename: string }>(
    sql`select schemaname, tablename from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );

  const matchingTables = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await db.execute(
      sql`select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as candidate
          where to_jsonb(candidate)::text ~ ${pattern} limit 1`,
    );
    if (rows.length > 0) {
      matchingTables.push(tablename);
    }
  }
  return matchingTables;
}
