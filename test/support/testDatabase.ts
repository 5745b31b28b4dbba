import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/server/databaseAdmin';
import { readDevSettings } from '../../dev/server/devSettings';

/** Creates an empty database on the server at DATABASE_URL and returns its address. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `gareichi_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
