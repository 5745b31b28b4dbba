import { randomBytes } from 'node:crypto';
import { getOnlyRow } from '@gareichi/server/database/rows';
import type { MediaStore } from '@gareichi/server/media/mediaStore';
import { SettingsError } from '@gareichi/server/settingsError';
import { escapeIdentifier, Pool } from 'pg';
import type { TestLogin } from '../seed/seedMembers';
import { createDatabaseIfMissing } from './databaseAdmin';

const MARK_TABLE = 'dev.mark';

export interface DevDatabase {
  tokenSecret: string;
  /** `null` until the seed has finished. */
  logins: TestLogin[] | null;
  mediaStore: MediaStore;
  saveLogins: (logins: TestLogin[]) => Promise<void>;
  close: () => Promise<void>;
}

/** Keeps files beside the rows that refer to them, so any checkout can open the same database. */
function createDatabaseMediaStore(pool: Pool): MediaStore {
  return {
    async writeFile(key, bytes) {
      await pool.query('insert into dev.files (key, bytes) values ($1, $2)', [key, bytes]);
    },
    async readFile(key) {
      const { rows } = await pool.query<{ bytes: Buffer<ArrayBuffer> }>(
        'select bytes from dev.files where key = $1',
        [key],
      );
      return rows[0]?.bytes ?? null;
    },
    async deleteFile(key) {
      await pool.query('delete from dev.files where key = $1', [key]);
    },
  };
}

async function listTables(pool: Pool): Promise<{ schema: string; name: string }[]> {
  const { rows } = await pool.query<{ schema: string; name: string }>(
    `select schemaname as schema, format('%I.%I', schemaname, tablename) as name
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows;
}

async function readMark(pool: Pool): Promise<Pick<DevDatabase, 'tokenSecret' | 'logins'>> {
  const { rows } = await pool.query<DevDatabase>(
    `select token_secret as "tokenSecret", logins from ${MARK_TABLE}`,
  );
  return getOnlyRow(rows);
}

/** Drops `schemas` and marks the database, in one transaction. */
async function resetDatabase(pool: Pool, schemas: Set<string>): Promise<void> {
  await pool.query(`
    ${[...schemas].map(schema => `drop schema ${escapeIdentifier(schema)} cascade;`).join('\n')}
    create schema if not exists public;
    create schema dev;
    create table dev.files (key text primary key, bytes bytea not null);
    create table ${MARK_TABLE} (token_secret text not null, logins jsonb);
    insert into ${MARK_TABLE} (token_secret) values ('${randomBytes(32).toString('hex')}');
  `);
}

/**
 * Creates and marks the database if it is missing or empty, and empties it after an interrupted
 * seed. Rejects a database that has tables but no mark, which may be a real market.
 */
export async function openDevDatabase(databaseUrl: string): Promise<DevDatabase> {
  await createDatabaseIfMissing(databaseUrl);
  const pool = new Pool({ connectionString: databaseUrl, max: 4, allowExitOnIdle: true });
  pool.on('error', error => console.warn(`Dev database connection was lost: ${error.message}`));

  const tables = await listTables(pool);
  const isMarked = tables.some(table => table.name === MARK_TABLE);
  if (tables.length > 0 && !isMarked) {
    await pool.end();
    throw new SettingsError(
      'DATABASE_URL names a database with data that the dev server did not create. Name an empty or new one.',
    );
  }
  if (!isMarked || (await readMark(pool)).logins === null) {
    await resetDatabase(pool, new Set(tables.map(table => table.schema)));
  }

  return {
    ...(await readMark(pool)),
    mediaStore: createDatabaseMediaStore(pool),
    async saveLogins(logins) {
      await pool.query(`update ${MARK_TABLE} set logins = $1`, [JSON.stringify(logins)]);
    },
    close: () => pool.end(),
  };
}
