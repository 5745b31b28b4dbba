import { connectDatabase } from '@gareichi/server/database/connection';
import { createLogger } from '@gareichi/server/logger';
import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../../dev/server/databaseAdmin';
import { createTestDatabase } from '../../support/testDatabase';

test('a transaction whose connection closes before BEGIN frees its slot in the pool', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const db = await connectDatabase(databaseUrl, createLogger('silent'));
  db.$client.once('acquire', (client: PoolClient) => void client.end());

  await expect(db.transaction(tx => tx.execute(sql`select 1`))).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
});
