import type { DevServer } from '../server/startDevServer';
import { seedInterest, seedTraders } from './seedActivity';
import { seedListings } from './seedListings';
import { seedMembers, type TestLogin, toTestLogins } from './seedMembers';
import { seedTrades } from './seedTrades';

/** Fills an empty database through the product's own API, and returns the test logins. */
export async function seedMarket(server: DevServer): Promise<TestLogin[]> {
  const members = await seedMembers(server);
  await seedTraders(members);
  const seededListings = await seedListings(server, members);
  await seedTrades(server, members, seededListings);
  await seedInterest(members, seededListings);
  return toTestLogins(members);
}
