import { toUnreachableDatabaseError } from '@gareichi/server/database/connection';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
async function runAdminQuery(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw toUnreachableDatabaseError(error);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
