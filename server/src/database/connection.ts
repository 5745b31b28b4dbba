import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../settingsError';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 15_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Inside a transaction, pass the transaction: a second connection can exhaust the pool. */
export type QueryRunner = Database | Transaction;

export function toUnreachableDatabaseError(cause: NodeJS.ErrnoException): SettingsError {
  return new SettingsError(
    `Cannot connect to PostgreSQL. Check DATABASE_URL (${cause.message || cause.code}).`,
  );
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits 'error' on its client and, if idle, on the pool. Without both
  // listeners Node would end the process.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'Database connection was lost')),
  );
  pool.on('error', () => logger.debug('Removed a broken idle connection from the pool'));

  await pool.query('select 1').catch((error: Error) => {
    throw toUnreachableDatabaseError(error);
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Runs `task` while no other server that shares the database is starting. */
export async function withStartupLock(db: Database, task: () => Promise<void>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('gareichi_startup'))");
    await task();
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}
