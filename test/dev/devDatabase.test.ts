import { SettingsError } from '@gareichi/server/settingsError';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { openDevDatabase } from '../../dev/server/devDatabase';
import { createTestDatabase } from '../support/testDatabase';

async function createDatabase() {
  const databaseUrl = await createTestDatabase();
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, client };
}

test('refuses, and leaves intact, a database that it did not mark', async () => {
  const { databaseUrl, client } = await createDatabase();
  await client.query('create table orders as select 1 as id');

  await expect(openDevDatabase(databaseUrl)).rejects.toBeInstanceOf(SettingsError);

  await expect(client.query('select id from orders')).resolves.toMatchObject({ rows: [{ id: 1 }] });
});

test('empties a marked database whose seed was interrupted', async () => {
  const { databaseUrl, client } = await createDatabase();
  await (await openDevDatabase(databaseUrl)).close();
  await client.query('create table orders as select 1 as id');

  await (await openDevDatabase(databaseUrl)).close();

  await expect(client.query('select id from orders')).rejects.toThrow('does not exist');
});

test('keeps the logins and the token secret of a seeded database', async () => {
  const { databaseUrl } = await createDatabase();
  const logins = [{ role: 'member' as const, email: 'member@example.com', password: 'generated' }];
  const firstRun = await openDevDatabase(databaseUrl);
  await firstRun.saveLogins(logins);
  await firstRun.close();

  const secondRun = await openDevDatabase(databaseUrl);
  await secondRun.close();

  expect(secondRun).toMatchObject({ logins, tokenSecret: firstRun.tokenSecret });
});
