import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from '../settingsError';
import { getOnlyRow, isDeadlock } from './rows';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 15_000;
/** Releases the row locks of a server that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const MAX_DEADLOCK_RETRY_COUNT = 2;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Inside a transaction, pass the transaction: a second connection can exhaust the pool. */
export type QueryRunner = Database | Transaction;

export function toUnreachableDatabaseError(cause: NodeJS.ErrnoException): SettingsError {
  return new SettingsError(
    `Cannot connect to PostgreSQL. Check DATABASE_URL (${cause.message || cause.code}).`,
  );
}

/** PostgreSQL rolls back one transaction of a deadlock entirely, so that one is safe to repeat. */
async function retryOnDeadlock<Result>(runTransaction: () => Promise<Result>): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await runTransaction();
    } catch (error) {
      if (!isDeadlock(error) || retryCount === MAX_DEADLOCK_RETRY_COUNT) {
        throw error;
      }
    }
  }
}

/**
 * Replaces Drizzle's `transaction` on a pool, which never releases its connection if BEGIN fails
 * (0.45). Each connection dropped at that moment would shrink the pool until no query could run.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  const databaseByClient = new WeakMap<PoolClient, NodePgDatabase>();
  return async (task, config) => {
    const client = await pool.connect();
    try {
      const db = databaseByClient.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
      databaseByClient.set(client, db);
      return await retryOnDeadlock(() => db.transaction(task, config));
    } finally {
      client.release();
    }
  };
}

async function readServerEncoding(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
  return getOnlyRow(rows).server_encoding;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // Compiling takes about 30 ms, and search's cost estimates trigger it for a 2 ms query.
    options: '-c jit=off',
  });
  // A dropped connection emits 'error' on its client and, if idle, on the pool. Without both
  // listeners Node would end the process.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'Database connection was lost')),
  );
  pool.on('error', () => logger.debug('Removed a broken idle connection from the pool'));

  const encoding = await readServerEncoding(pool).catch((error: Error) => {
    throw toUnreachableDatabaseError(error);
  });
  if (encoding !== 'UTF8') {
    throw new SettingsError(`The database at DATABASE_URL has encoding ${encoding}, not UTF8.`);
  }
  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  db.transaction = createTransactionRunner(pool);
  return db;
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
